import type { CardText } from '../types';

/** From the ace to the king. */
export const WANDS: CardText[] = [
  {
    upright: {
      ko: ['열정, 착상, 시작', '막 붙은 불씨가 식기 전에 움직이세요.'],
      en: ['Spark, idea, start', 'Act on the spark while it is warm.'],
    },
    reversed: {
      ko: ['의욕 저하, 지연, 헛바람', '불이 안 붙는다면 더 작은 장작부터 넣어 보세요.'],
      en: ['False start, delay, low drive', 'If it will not catch, begin with smaller kindling.'],
    },
  },
  {
    upright: {
      ko: ['계획, 전망, 선택', '익숙한 담 너머를 내다보며 계획을 세울 때예요.'],
      en: ['Planning, outlook, options', 'Look past the familiar wall and draw your route.'],
    },
    reversed: {
      ko: ['주저함, 안주, 탁상공론', '계획만 다듬다가 떠날 때를 놓칠 수 있어요.'],
      en: ['Hesitation, comfort, overplanning', 'A perfect map is no use if you never leave.'],
    },
  },
  {
    upright: {
      ko: ['확장, 기대, 진전', '띄워 보낸 배가 소식을 싣고 돌아오고 있어요.'],
      en: ['Expansion, foresight, progress', 'The ships you sent out are turning for home.'],
    },
    reversed: {
      ko: ['차질, 늦은 소식, 좁은 시야', '생각보다 오래 걸리니 다른 길도 열어 두세요.'],
      en: ['Setbacks, late news, narrow view', 'It will take longer, so keep a second route open.'],
    },
  },
  {
    upright: {
      ko: ['축하, 보금자리, 화합', '여기까지 온 것을 가까운 사람들과 축하하세요.'],
      en: ['Celebration, home, welcome', 'Mark how far you have come with your people.'],
    },
    reversed: {
      ko: ['어수선함, 서먹함, 과도기', '겉모양보다 함께 지낼 바탕을 먼저 다지세요.'],
      en: ['Unsettled, strain, transition', 'See to the footing before the decorations.'],
    },
  },
  {
    upright: {
      ko: ['경쟁, 의견 충돌, 자극', '부딪치는 과정에서 더 나은 답이 나와요.'],
      en: ['Rivalry, debate, friction', 'A fair scrap can produce a better answer.'],
    },
    reversed: {
      ko: ['갈등 회피, 타협, 소모전', '이겨도 남는 게 없는 다툼은 내려놓으세요.'],
      en: ['Avoidance, truce, petty fights', 'Drop the fight that gives the winner nothing.'],
    },
  },
  {
    upright: {
      ko: ['인정, 승리, 좋은 소식', '애쓴 것을 사람들이 알아봐 주는 때예요.'],
      en: ['Recognition, victory, good news', 'People are noticing the work you put in.'],
    },
    reversed: {
      ko: ['서운함, 자만, 늦은 보상', '박수가 없어도 해낸 일은 사라지지 않아요.'],
      en: ['Overlooked, pride, late reward', 'What you did still counts without applause.'],
    },
  },
  {
    upright: {
      ko: ['소신, 방어, 버티기', '유리한 자리에 있으니 물러서지 않아도 돼요.'],
      en: ['Conviction, defence, grit', 'You hold the higher ground. Stand on it.'],
    },
    reversed: {
      ko: ['벅참, 예민함, 후퇴', '모두 막으려 하지 말고 꼭 지킬 하나를 고르세요.'],
      en: ['Overwhelm, touchiness, retreat', 'Choose the one thing that is worth defending.'],
    },
  },
  {
    upright: {
      ko: ['속도, 소식, 순풍', '일이 빠르게 움직이니 답을 미루지 마세요.'],
      en: ['Speed, messages, momentum', 'Things are moving fast. Answer promptly.'],
    },
    reversed: {
      ko: ['엇갈린 연락, 서두름, 정체', '급히 보내기 전에 한 번 더 읽어 보세요.'],
      en: ['Crossed wires, rush, hold-ups', 'Read it once more before you send it.'],
    },
  },
  {
    upright: {
      ko: ['끈기, 경계, 막바지', '지쳤어도 한 번 더 버틸 힘은 남아 있어요.'],
      en: ['Resilience, caution, last push', 'You are tired, and you have one more push in you.'],
    },
    reversed: {
      ko: ['피로, 의심, 높은 벽', '예전 상처 때문에 모두를 경계하고 있지 않나요?'],
      en: ['Weariness, suspicion, walls', 'An old hurt has you guarding against everyone.'],
    },
  },
  {
    upright: {
      ko: ['부담, 책임, 과로', '혼자 다 들고 가느라 앞이 안 보여요.'],
      en: ['Burden, duty, overwork', 'You are carrying too much to see the road.'],
    },
    reversed: {
      ko: ['내려놓기, 분담, 한계', '내 것이 아닌 짐은 돌려줘도 괜찮아요.'],
      en: ['Letting go, sharing, limits', 'Hand back the load that was never yours.'],
    },
  },
  {
    upright: {
      ko: ['호기심, 새 소식, 탐색', '재미있어 보이는 쪽으로 가볍게 가 보세요.'],
      en: ['Curiosity, news, exploring', 'Follow what looks fun and see where it goes.'],
    },
    reversed: {
      ko: ['작심삼일, 들뜸, 미숙함', '새 일을 벌이기 전에 하나를 끝내 보세요.'],
      en: ['Restlessness, whims, inexperience', 'Finish one thing before you start the next.'],
    },
  },
  {
    upright: {
      ko: ['돌진, 모험, 패기', '마음이 뜨거울 때 과감하게 나서 보세요.'],
      en: ['Boldness, adventure, passion', 'Go boldly while your heart is in it.'],
    },
    reversed: {
      ko: ['성급함, 변덕, 충동', '빨리 달아오른 만큼 빨리 식을 수 있어요.'],
      en: ['Impulse, fickleness, haste', 'What heats this fast can cool just as fast.'],
    },
  },
  {
    upright: {
      ko: ['당당함, 매력, 활기', '나답게 있을 때 사람들이 모여들어요.'],
      en: ['Confidence, charm, energy', 'People gather when you are most yourself.'],
    },
    reversed: {
      ko: ['비교, 질투, 위축', '남과 견주느라 내 불빛을 줄이지 마세요.'],
      en: ['Comparison, envy, shrinking', 'Comparing yourself only dims your own light.'],
    },
  },
  {
    upright: {
      ko: ['비전, 통솔, 추진력', '큰 그림을 말하면 함께할 사람이 생겨요.'],
      en: ['Vision, leadership, enterprise', 'Say where you are going and others will come.'],
    },
    reversed: {
      ko: ['독단, 무리한 기대, 재촉', '앞서가기 전에 뒤따르는 사람의 속도도 보세요.'],
      en: ['Bossiness, demands, impatience', 'Look back and see whether others can keep up.'],
    },
  },
];
