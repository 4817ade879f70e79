import type { CardText } from '../types';

/** From the ace to the king. */
export const SWORDS: CardText[] = [
  {
    upright: {
      ko: ['명료함, 진실, 돌파구', '핵심을 한 문장으로 말하면 길이 열려요.'],
      en: ['Clarity, truth, breakthrough', 'Put it in one clear sentence and the way opens.'],
    },
    reversed: {
      ko: ['혼란, 오판, 정보 부족', '결론을 내기에는 아직 모르는 것이 많아요.'],
      en: ['Confusion, misjudgement, gaps', 'You know too little yet to make the cut.'],
    },
  },
  {
    upright: {
      ko: ['교착, 보류, 양자택일', '눈을 가린 채로는 어느 쪽도 고를 수 없어요.'],
      en: ['Stalemate, avoidance, dilemma', 'You cannot choose with your eyes covered.'],
    },
    reversed: {
      ko: ['결정 압박, 드러남, 과부하', '더 알아보기보다 이제 하나를 정할 때예요.'],
      en: ['Pressure, exposure, overload', 'More research will not help. It is time to pick.'],
    },
  },
  {
    upright: {
      ko: ['상심, 아픈 진실, 슬픔', '아프다고 인정하는 데서 회복이 시작돼요.'],
      en: ['Heartache, hard truth, sorrow', 'Healing starts when you admit that it hurt.'],
    },
    reversed: {
      ko: ['아무는 상처, 화해, 놓아줌', '박혀 있던 말을 이제 빼내도 괜찮아요.'],
      en: ['Mending, making up, release', 'You can draw out the words that stuck in you.'],
    },
  },
  {
    upright: {
      ko: ['휴식, 재충전, 숨 고르기', '지금은 쉬는 것이 가장 빠른 길이에요.'],
      en: ['Rest, recharge, retreat', 'Right now, rest is the quickest way forward.'],
    },
    reversed: {
      ko: ['복귀, 뒤척임, 쌓인 피로', '다시 움직이되 천천히 속도를 올리세요.'],
      en: ['Return, restlessness, fatigue', 'Start moving again, a little at a time.'],
    },
  },
  {
    upright: {
      ko: ['다툼, 자존심, 씁쓸한 승리', '말싸움에 이기고 사람을 잃을 수 있어요.'],
      en: ['Conflict, pride, hollow win', 'You could win the argument and lose the person.'],
    },
    reversed: {
      ko: ['화해, 뉘우침, 앙금', '먼저 칼을 내려놓는 쪽이 편해져요.'],
      en: ['Amends, remorse, old grudges', 'Whoever lays down the sword first rests first.'],
    },
  },
  {
    upright: {
      ko: ['이동, 회복기, 잔잔한 물', '거친 물을 지나 조용한 곳으로 가고 있어요.'],
      en: ['Passage, recovery, calmer water', 'You are crossing into calmer water.'],
    },
    reversed: {
      ko: ['남은 짐, 발 묶임, 되돌아감', '풀지 않은 짐은 어디로 가든 따라와요.'],
      en: ['Baggage, stuck, turning back', 'What you do not unpack will travel with you.'],
    },
  },
  {
    upright: {
      ko: ['전략, 눈치, 단독 행동', '정면 승부보다 영리한 우회가 통하는 때예요.'],
      en: ['Strategy, stealth, going solo', 'A clever detour beats a head-on charge.'],
    },
    reversed: {
      ko: ['들통, 고백, 양심', '숨긴 것은 내 입으로 말할 때 가장 가벼워요.'],
      en: ['Exposure, confession, conscience', 'A secret weighs least when you tell it yourself.'],
    },
  },
  {
    upright: {
      ko: ['갇힌 느낌, 두려움, 제약', '막혔다고 믿는 곳에 빠져나갈 틈이 있어요.'],
      en: ['Feeling trapped, fear, limits', 'There is a gap in the fence you think is closed.'],
    },
    reversed: {
      ko: ['풀려남, 새 시각, 용기', '할 수 있는 일이 하나둘 보이기 시작해요.'],
      en: ['Freedom, fresh eyes, nerve', 'You are starting to see what you can do.'],
    },
  },
  {
    upright: {
      ko: ['걱정, 잠 못 드는 밤, 불안', '밤에 커진 걱정은 아침에 다시 재 보세요.'],
      en: ['Worry, long nights, dread', 'Measure the worry again in daylight.'],
    },
    reversed: {
      ko: ['안도, 털어놓기, 새벽', '누군가에게 말하는 순간 걱정이 반으로 줄어요.'],
      en: ['Relief, opening up, dawn', 'Tell someone, and the worry halves.'],
    },
  },
  {
    upright: {
      ko: ['끝, 바닥, 받아들임', '가장 힘든 대목은 지났고 동이 트고 있어요.'],
      en: ['Ending, low point, acceptance', 'The worst is behind you and the sky is paling.'],
    },
    reversed: {
      ko: ['재기, 회복, 버텨 냄', '천천히 일어나도 되니 뒤는 돌아보지 마세요.'],
      en: ['Rising, recovery, survival', 'Get up as slowly as you like, and face forward.'],
    },
  },
  {
    upright: {
      ko: ['관찰, 질문, 기민함', '짐작하지 말고 직접 물어보세요.'],
      en: ['Watchfulness, questions, wit', 'Ask directly instead of guessing.'],
    },
    reversed: {
      ko: ['소문, 말실수, 엿보기', '확인하지 않은 말은 옮기지 않는 편이 좋아요.'],
      en: ['Rumour, slips, prying', 'Do not pass on what you have not checked.'],
    },
  },
  {
    upright: {
      ko: ['결단, 직진, 논리', '생각이 섰다면 분명하게 말하고 움직이세요.'],
      en: ['Resolve, directness, logic', 'If your mind is made up, say so and move.'],
    },
    reversed: {
      ko: ['무모함, 날 선 말, 과속', '옳은 말도 너무 빠르면 상처가 돼요.'],
      en: ['Rashness, sharp words, rushing', 'Even the right words wound at that speed.'],
    },
  },
  {
    upright: {
      ko: ['분별, 솔직함, 독립', '선을 분명히 긋는 것도 다정함이에요.'],
      en: ['Discernment, candour, independence', 'A clear boundary is a form of kindness.'],
    },
    reversed: {
      ko: ['냉소, 날카로움, 닫힌 마음', '판단하기 전에 사정을 한 번 더 들어 보세요.'],
      en: ['Cynicism, harshness, closed doors', 'Hear them out once more before you judge.'],
    },
  },
  {
    upright: {
      ko: ['이성, 원칙, 판단력', '원칙대로 정하면 뒤탈이 없어요.'],
      en: ['Reason, principle, judgement', 'Decide on principle and it will hold.'],
    },
    reversed: {
      ko: ['독선, 냉정함, 권위', '논리만 따지다 놓친 사람의 마음도 헤아리세요.'],
      en: ['Dogma, coldness, pulling rank', 'Your reasoning has left out how people feel.'],
    },
  },
];
