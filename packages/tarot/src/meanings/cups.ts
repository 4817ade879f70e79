import type { CardText } from '../types';

/** From the ace to the king. */
export const CUPS: CardText[] = [
  {
    upright: {
      ko: ['새 감정, 설렘, 열린 마음', '마음이 차오르고 있으니 흐르게 두세요.'],
      en: ['New feeling, tenderness, openness', 'Your heart is filling. Let it spill a little.'],
    },
    reversed: {
      ko: ['눌린 감정, 공허함, 자기 돌봄', '참아 둔 감정에 먼저 이름을 붙여 주세요.'],
      en: ['Bottled up, emptiness, self-care', 'Name the feeling that you have been holding in.'],
    },
  },
  {
    upright: {
      ko: ['교감, 끌림, 동반', '건넨 마음만큼 돌아오는 만남이에요.'],
      en: ['Connection, attraction, partnership', 'What you offer is met in equal measure.'],
    },
    reversed: {
      ko: ['오해, 일방적 관계, 거리감', '어긋난 데를 짚어 보면 다시 맞출 수 있어요.'],
      en: ['Misreading, distance, one-sidedness', 'Find where you fell out of step, and say so.'],
    },
  },
  {
    upright: {
      ko: ['우정, 모임, 기쁨', '좋은 일은 친구들 사이에서 찾아와요.'],
      en: ['Friendship, gathering, cheer', 'Good things reach you through your friends.'],
    },
    reversed: {
      ko: ['소외감, 뒷말, 과한 약속', '여럿보다 믿을 만한 한 사람이 필요한 때예요.'],
      en: ['Left out, gossip, too many plans', 'One trusted friend will do more than a crowd.'],
    },
  },
  {
    upright: {
      ko: ['권태, 무관심, 놓친 제안', '시큰둥한 사이에 누군가 잔을 내밀고 있어요.'],
      en: ['Boredom, apathy, missed offers', 'A cup is being offered while you look away.'],
    },
    reversed: {
      ko: ['의욕 회복, 수용, 새 관심', '닫혔던 마음에 다시 궁금한 것이 생겨요.'],
      en: ['Stirring, acceptance, fresh interest', 'Your appetite for things is coming back.'],
    },
  },
  {
    upright: {
      ko: ['상실감, 후회, 남은 것', '쏟아진 잔 뒤에 아직 두 잔이 서 있어요.'],
      en: ['Loss, regret, what remains', 'Behind the spilled cups, two are still standing.'],
    },
    reversed: {
      ko: ['회복, 용서, 털어 내기', '충분히 아파했으니 이제 돌아서도 돼요.'],
      en: ['Recovery, forgiveness, moving on', 'You have grieved enough to turn around.'],
    },
  },
  {
    upright: {
      ko: ['추억, 재회, 순수함', '오래된 인연이나 기억이 온기를 건네요.'],
      en: ['Memories, reunion, innocence', 'An old friend or memory brings some warmth.'],
    },
    reversed: {
      ko: ['과거에 머묾, 미화, 독립', '기억은 실제보다 곱게 남으니 오늘을 보세요.'],
      en: ['Nostalgia, rosy past, growing up', 'Memory flatters the past. Give today a chance.'],
    },
  },
  {
    upright: {
      ko: ['상상, 많은 선택지, 환상', '반짝이는 것 가운데 손에 잡히는 것을 고르세요.'],
      en: ['Daydreams, options, illusion', 'Of all that glitters, choose what you can hold.'],
    },
    reversed: {
      ko: ['현실 감각, 정리, 결심', '정말 원하는 것이 하나로 좁혀지고 있어요.'],
      en: ['Realism, focus, resolve', 'Your many wishes are narrowing to a real one.'],
    },
  },
  {
    upright: {
      ko: ['떠남, 의미 찾기, 결별', '더는 채워 주지 않는 곳을 떠나도 괜찮아요.'],
      en: ['Leaving, searching, outgrowing', 'You are free to leave what no longer fills you.'],
    },
    reversed: {
      ko: ['미련, 맴돌기, 두려움', '좋아서 남는지 두려워서 남는지 물어보세요.'],
      en: ['Lingering, circling, fear', 'Ask whether you stay from love or from fear.'],
    },
  },
  {
    upright: {
      ko: ['만족, 소원 성취, 여유', '바라던 것이 가까이 왔으니 기쁘게 누리세요.'],
      en: ['Contentment, wishes, ease', 'What you wished for is close. Enjoy it.'],
    },
    reversed: {
      ko: ['허전함, 과욕, 겉치레', '더 갖는다고 채워질 허전함이 아닐 수 있어요.'],
      en: ['Hollowness, excess, show', 'More of the same may not fill this gap.'],
    },
  },
  {
    upright: {
      ko: ['행복, 가족, 평온', '곁에 있는 사람들과의 평범한 날이 답이에요.'],
      en: ['Happiness, family, peace', 'The answer is an ordinary day with those you love.'],
    },
    reversed: {
      ko: ['불화, 이상과 현실, 서운함', '그림 같은 모습보다 우리에게 맞는 모양을 찾으세요.'],
      en: ['Discord, ideals, hurt feelings', 'Let go of the picture and find what suits you all.'],
    },
  },
  {
    upright: {
      ko: ['고백, 감수성, 반가운 연락', '서툴러도 진심 어린 한마디가 통해요.'],
      en: ['Sweet news, wonder, sincerity', 'A clumsy, honest word will get through.'],
    },
    reversed: {
      ko: ['토라짐, 여린 마음, 공상', '기분이 가라앉은 뒤에 말해도 늦지 않아요.'],
      en: ['Sulking, thin skin, fantasy', 'Let the mood pass before you speak.'],
    },
  },
  {
    upright: {
      ko: ['낭만, 제안, 다가옴', '마음을 담은 제안이 오가는 때예요.'],
      en: ['Romance, invitation, approach', 'A heartfelt offer is on its way, or yours to make.'],
    },
    reversed: {
      ko: ['빈 약속, 기분파, 실망', '달콤한 말에 행동이 따르는지 지켜보세요.'],
      en: ['Empty promises, moods, letdown', 'Watch whether deeds follow the sweet words.'],
    },
  },
  {
    upright: {
      ko: ['공감, 다정함, 직감', '고치려 하기보다 들어 줄 때 마음이 열려요.'],
      en: ['Empathy, kindness, instinct', 'Listening will open what fixing cannot.'],
    },
    reversed: {
      ko: ['감정 소모, 의존, 흐린 경계', '남의 감정까지 모두 떠안지 않아도 돼요.'],
      en: ['Drained, dependence, blurred lines', 'Not every feeling in the room is yours to carry.'],
    },
  },
  {
    upright: {
      ko: ['침착함, 포용, 성숙', '물결이 일어도 차분한 쪽이 배를 이끌어요.'],
      en: ['Calm, tolerance, maturity', 'Whoever stays calm in the swell steers the boat.'],
    },
    reversed: {
      ko: ['억누름, 냉담, 감정 기복', '괜찮은 척하기보다 담담하게 털어놓으세요.'],
      en: ['Suppression, coldness, mood swings', 'Say it calmly instead of pretending all is well.'],
    },
  },
];
