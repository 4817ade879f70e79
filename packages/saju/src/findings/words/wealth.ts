import type { GodGroup } from '../../terms';
import type { Element, Localized, Star, Stem, Strength, TenGod } from '../../types';

export const HEADLINES: Record<TenGod, Localized> = {
  friend: { ko: '내 손으로 일구는 밭', en: 'A field cleared by your own hands' },
  rival: { ko: '겨룰수록 커지는 장터', en: 'A market that grows with the bidding' },
  eatingGod: { ko: '솜씨에서 솟는 마르지 않는 샘', en: 'A spring that flows from your craft' },
  hurtingOfficer: { ko: '번뜩임이 값이 되는 공방', en: 'A workshop where ideas fetch a price' },
  indirectWealth: { ko: '먼 바다를 오가는 장삿배', en: 'A trading ship on the open sea' },
  directWealth: { ko: '한 톨씩 차오르는 곳간', en: 'A granary filling grain by grain' },
  indirectOfficer: { ko: '험한 고개 너머의 금맥', en: 'Gold beyond the steep pass' },
  directOfficer: { ko: '믿음 위에 올린 기와집', en: 'A fine house built on trust' },
  indirectResource: { ko: '나만 아는 깊은 산의 약초밭', en: 'A herb patch that only you can find' },
  directResource: { ko: '배움이 열매 맺는 과수원', en: 'An orchard where learning bears fruit' },
};

export const MONEY = {
  indirectWealth: {
    ko: '돈이 흐르는 길목을 알아보는 눈이 있고, 수입은 물결처럼 크게 오가는 편이에요.',
    en: 'You have an eye for where money is moving, and yours tends to come in waves.',
  },
  directWealth: {
    ko: '일한 만큼 꼬박꼬박 들어오는 돈과 인연이 깊고, 셈이 분명해요.',
    en: 'You have an affinity for money that arrives regularly for work done, and you keep clear accounts.',
  },
  hidden: {
    ko: '돈 욕심을 내세우지 않아도 보이지 않는 곳에서 실속을 챙겨요.',
    en: 'You make no show of wanting money, yet quietly look after your interests.',
  },
  absent: {
    ko: '돈이 없다는 뜻이 아니라, 돈보다 일 자체를 좇을 때 보상이 따라온다는 뜻이에요.',
    en: 'That doesn’t mean going without: rewards follow when you chase the work and not the money.',
  },
  void: {
    ko: '얼마를 가져도 덜 찬 듯 느끼기 쉬워서, ‘이만하면 됐다’는 선이 있을 때 마음이 편해요.',
    en: 'No amount quite feels like enough, so you rest easier once you have decided what enough is.',
  },
};

export const EARNING: Record<TenGod, Localized> = {
  friend: {
    ko: '내 이름을 걸고 한 일이 가장 든든한 수입원이 돼요.',
    en: 'Work done under your own name is your surest source of income.',
  },
  rival: {
    ko: '성과만큼 보상받는 자리에서 버는 힘이 커져요.',
    en: 'You earn best where the reward follows the result.',
  },
  eatingGod: {
    ko: '오래 갈고닦은 기술 하나가 평생의 밥그릇이 돼요.',
    en: 'One skill, polished for years, can feed you for life.',
  },
  hurtingOfficer: {
    ko: '남다른 아이디어와 말솜씨에 값이 매겨져요.',
    en: 'People pay for your fresh ideas and your way with words.',
  },
  indirectWealth: {
    ko: '사람과 물건과 정보를 이어 줄 때 이익이 생겨요.',
    en: 'You profit by connecting people, goods and information.',
  },
  directWealth: {
    ko: '새는 곳을 막고 꼼꼼히 관리하는 능력이 곧 재산이에요.',
    en: 'Your gift for managing details and stopping leaks is a fortune in itself.',
  },
  indirectOfficer: {
    ko: '남들이 꺼리는 어려운 일을 맡을 때 몸값이 올라가요.',
    en: 'Your price rises when you take the hard jobs that others avoid.',
  },
  directOfficer: {
    ko: '신용과 직급이 오르는 만큼 살림도 함께 커져요.',
    en: 'Your means grow in step with your standing and your good name.',
  },
  indirectResource: {
    ko: '아무나 흉내 낼 수 없는 전문 지식이 돈이 돼요.',
    en: 'Expertise that few can imitate is what pays.',
  },
  directResource: {
    ko: '자격과 지식처럼 한번 갖추면 오래가는 것이 재산이 돼요.',
    en: 'Things that last once gained, such as credentials and knowledge, are your capital.',
  },
};

export const SPENDING: Record<Stem, Localized> = {
  甲: {
    ko: '나를 성장시키는 일에는 지갑이 선뜻 열려요.',
    en: 'Your purse opens readily for anything that helps you grow.',
  },
  乙: {
    ko: '형편이 달라지면 씀씀이도 유연하게 맞출 줄 알아요.',
    en: 'When your means change, your spending bends to fit.',
  },
  丙: {
    ko: '함께 즐기는 자리에서 먼저 계산하는 기쁨을 알아요.',
    en: 'You know the joy of picking up the bill for a happy table.',
  },
  丁: {
    ko: '아끼는 사람과 오래된 취미에는 아낌없이 써요.',
    en: 'You spare nothing on the people and pastimes closest to your heart.',
  },
  戊: {
    ko: '자잘한 것보다 오래 남는 큼직한 것에 돈을 써요.',
    en: 'You would sooner pay for one big lasting thing than many small ones.',
  },
  己: {
    ko: '살림과 식구처럼 매일의 생활을 돌보는 데 돈을 써요.',
    en: 'Your money goes on looking after home and everyday life.',
  },
  庚: {
    ko: '필요하다고 판단하면 망설이지 않고, 아니면 눈길도 주지 않아요.',
    en: 'If you judge a thing needed you don’t hesitate, and if not you don’t look twice.',
  },
  辛: {
    ko: '여러 개보다 제대로 된 하나를 고르는 안목이 있어요.',
    en: 'You have the eye to choose one fine thing over several ordinary ones.',
  },
  壬: {
    ko: '물건보다 견문을 넓히는 경험에 돈을 써요.',
    en: 'You spend on experiences that widen your world more than on things.',
  },
  癸: {
    ko: '마음을 달래 주는 작은 것들에 조금씩 돈이 나가요.',
    en: 'Your money trickles toward small things that soothe you.',
  },
};

export const DECADES: Record<GodGroup, Localized> = {
  peers: {
    ko: '내 몫과 남의 몫을 나누는 일이 이 10년의 돈 문제에서 중심이 돼요.',
    en: 'In these ten years, money is mostly a matter of what is yours and what is shared.',
  },
  output: {
    ko: '가진 재주를 수입으로 바꿔 보는 일이 이 10년의 과제예요.',
    en: 'The task of these ten years is turning what you can do into income.',
  },
  money: {
    ko: '들고 나는 돈이 모두 커져서, 관리하는 힘이 중요해지는 10년이에요.',
    en: 'More comes in and more goes out in these ten years, so managing it matters.',
  },
  officers: {
    ko: '수입이 자리와 책임을 따라 움직이는 10년이에요.',
    en: 'In these ten years, income moves with position and responsibility.',
  },
  resources: {
    ko: '당장의 수입보다 배움과 자격 같은 밑천에 마음이 가는 10년이에요.',
    en: 'In these ten years, your mind turns from quick income to groundwork such as skills and credentials.',
  },
};

export const STARS: Partial<Record<Star, Localized>> = {
  noble: {
    ko: '형편이 빠듯할 때 길을 일러 주는 사람을 만나곤 해요.',
    en: 'When things are tight, you tend to meet someone who shows you a way.',
  },
  travellingHorse: {
    ko: '발품을 팔거나 먼 곳과 거래할 때 벌이가 넓어져요.',
    en: 'Legwork and dealings with faraway places widen your earnings.',
  },
  peachBlossom: {
    ko: '사람들의 호감이 손님과 일감으로 이어져요.',
    en: 'Being liked brings you customers and commissions.',
  },
  blade: {
    ko: '큰 결정을 단숨에 내리는 기질이 있어서, 하룻밤 묵혀 보면 후회가 줄어요.',
    en: 'You can make a big decision in one stroke, and regret less when you sleep on it.',
  },
};

export const HABITS: Record<Element, Localized> = {
  wood: {
    ko: '돈에 ‘무엇을 위해’라는 목표가 붙을 때 재물의 흐름이 좋아져요.',
    en: 'Money behaves better for you when it has a goal to grow toward.',
  },
  fire: {
    ko: '내가 한 일의 값을 드러내 말할 때 재물의 흐름이 좋아져요.',
    en: 'Money flows better when you say aloud what your work is worth.',
  },
  earth: {
    ko: '같은 날 같은 방식으로 살림을 돌아보는 습관이 재물을 지켜 줘요.',
    en: 'Looking over your accounts on the same day, in the same way, protects what you have.',
  },
  metal: {
    ko: '쓰지 않는 것을 가려내 정리하는 습관이 재물을 지켜 줘요.',
    en: 'A habit of clearing out what you no longer use protects what you have.',
  },
  water: {
    ko: '서두르지 않고 정보를 충분히 모을 때 재물의 흐름이 좋아져요.',
    en: 'Money flows better when you take time to gather the facts.',
  },
};

export const CAPACITIES: Record<Strength, Localized> = {
  veryWeak: {
    ko: '돈 문제는 믿을 만한 전문가와 함께 볼 때 한결 가벼워져요.',
    en: 'Money matters weigh far less with a trusted professional beside you.',
  },
  weak: {
    ko: '돈 걱정은 혼자 안고 있기보다 의논할 때 가벼워져요.',
    en: 'Money worries lighten when you talk them over.',
  },
  balanced: {
    ko: '버는 일과 누리는 일 사이에서 균형을 잘 잡아요.',
    en: 'You balance earning and enjoying well.',
  },
  strong: {
    ko: '벌이에 굴곡이 와도 스스로 다시 일어서는 힘이 있어요.',
    en: 'When income dips, you have the strength to get back up by yourself.',
  },
  veryStrong: {
    ko: '돈 문제에 확신이 강한 만큼, 다른 눈으로 한 번 더 확인하면 든든해요.',
    en: 'You are very sure of yourself about money, so a second pair of eyes is a good safeguard.',
  },
};
