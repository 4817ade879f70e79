import type { Wording } from '../draft';

export const PATTERN_WORDS = {
  talentFeedsMoney: {
    label: { ko: '식상생재', en: 'Talent feeds money' },
    text: {
      ko: '재능을 뜻하는 식상이 바로 곁의 재성을 키우는 식상생재예요. 만들고 표현한 것이 수입으로 이어지는 길이 나 있어요.',
      en: 'A talent sign stands right beside a money sign and feeds it. There is a ready path from what you make or say to what you earn.',
    },
  },
  strongWithMoney: {
    label: { ko: '신왕재왕', en: 'Strong enough to carry it' },
    text: {
      ko: '나도 튼튼하고 재성도 넉넉한 신왕재왕이에요. 맡는 살림이 커져도 감당해 낼 그릇이 있어요.',
      en: 'Both you and your money signs are strong. You can carry more as what you look after grows.',
    },
  },
  weakWithMoney: {
    label: { ko: '재다신약', en: 'More chances than hands' },
    text: {
      ko: '내 힘에 비해 재성이 많은 재다신약이에요. 눈에 들어오는 기회가 많은 만큼, 감당할 만큼만 고를 때 손에 남아요.',
      en: 'Your money signs outweigh your own strength. You see more chances than one person can take, and keep most when you choose only a few.',
    },
  },
  peersShareMoney: {
    label: { ko: '군겁쟁재', en: 'Many hands, one purse' },
    text: {
      ko: '여러 비겁이 하나뿐인 재성을 나눠 갖는 군겁쟁재예요. 사람을 따라 돈이 나가기 쉬워서, 가까운 사이일수록 몫이 분명할 때 편해요.',
      en: 'Several peer signs share a single money sign. Money tends to leave with company, so the closer the friend, the more a clear split helps.',
    },
  },
  storehouse: {
    label: { ko: '재물 창고', en: 'Money storehouse' },
    text: {
      ko: '지지에 재성을 거두어 두는 글자, 곧 재물 창고가 있어요. 남들이 모르는 비상금처럼, 조용히 챙겨 두는 몫이 힘이 돼요.',
      en: 'One of your branches is the storehouse of your money element. What you quietly put by, unseen by others, becomes a strength.',
    },
  },
  mixedSpouseStars: {
    label: { ko: '두 가지 배우자성', en: 'Two partner signs' },
    text: {
      ko: '편안함과 설렘을 뜻하는 두 가지 배우자성이 함께 있어요. 정반대의 매력에도 눈이 가는 만큼, 내게 더 소중한 쪽을 알면 선택이 쉬워져요.',
      en: 'You have both partner signs, the one for comfort and the one for thrill. The opposite type catches your eye too, so knowing which you value more makes choosing easier.',
    },
  },
  dutyFeedsLearning: {
    label: { ko: '관인상생', en: 'Duty feeds learning' },
    text: {
      ko: '관성이 바로 곁의 인성을 거쳐 나를 돕는 관인상생이에요. 맡은 책임이 경력과 자격으로 차곡차곡 바뀌어요.',
      en: 'A duty sign feeds the learning sign beside it, which in turn feeds you. Each responsibility that you take turns into experience and credentials.',
    },
  },
  moneyFeedsDuty: {
    label: { ko: '재생관', en: 'Results earn rank' },
    text: {
      ko: '재성이 바로 곁의 정관을 받쳐 주는 재생관이에요. 눈에 보이는 성과가 직함과 신뢰로 이어져요.',
      en: 'A money sign supports the Guardian beside it. Visible results lead on to titles and trust.',
    },
  },
  craftTamesPressure: {
    label: { ko: '식신제살', en: 'Skill tames pressure' },
    text: {
      ko: '식신이 바로 곁의 편관을 다스리는 식신제살이에요. 남들이 피하는 난제를 실력으로 풀어내며 이름을 얻어요.',
      en: 'Your Artisan stands beside your Warrior and tames it. You make your name by solving, with sheer skill, the problems that others avoid.',
    },
  },
  witMeetsRules: {
    label: { ko: '상관견관', en: 'Wit meets the rules' },
    text: {
      ko: '틀을 깨는 상관이 규칙을 뜻하는 정관과 맞닿은 상관견관이에요. 불합리한 점이 먼저 보이니, 지적에 대안을 얹으면 마찰이 개선으로 바뀌어요.',
      en: 'Your rule-breaking Maverick stands right beside your rule-keeping Guardian. You spot what is unreasonable first, and offering a fix with the criticism turns friction into reform.',
    },
  },
  witWithLearning: {
    label: { ko: '상관패인', en: 'Wit backed by learning' },
    text: {
      ko: '번뜩이는 상관을 바로 곁의 인성이 잡아 주는 상관패인이에요. 아이디어에 근거를 붙이는 힘이 있어 논술과 발표에 강해요.',
      en: 'A learning sign steadies the quick Maverick beside it. You can back an idea with reasons, which serves you well in essays and presentations.',
    },
  },
  moneyCrowdsLearning: {
    label: { ko: '재극인', en: 'Life crowds out study' },
    text: {
      ko: '여러 재성이 하나뿐인 인성을 누르는 재극인이에요. 눈앞의 일에 공부가 밀리기 쉬워서, 시간을 먼저 떼어 둘 때 진도가 나가요.',
      en: 'Several money signs press on a single learning sign. Errands easily push study aside, so you progress when its time is set apart first.',
    },
  },
  muchLearning: {
    label: { ko: '넉넉한 인성', en: 'Plenty of input' },
    text: {
      ko: '받아들이는 기운인 인성이 셋 이상이에요. 준비가 길어지기 쉬워서, 아는 것을 꺼내 써 보는 연습이 점수를 만들어요.',
      en: 'You have three or more learning signs, which take things in. Preparation can run long, so practice at getting it back out is what earns the marks.',
    },
  },
  woodLightsFire: {
    label: { ko: '목화통명', en: 'Wood lights Fire' },
    text: {
      ko: '튼튼한 나무가 불을 밝히는 목화통명이에요. 예부터 총명함의 상징으로, 아는 것을 환하게 설명해 내요.',
      en: 'Your sturdy Wood feeds a Fire that shows among the stems. It is an old mark of brightness: you make what you know clear to others.',
    },
  },
  metalClearsWater: {
    label: { ko: '금수쌍청', en: 'Metal clears Water' },
    text: {
      ko: '단단한 쇠가 맑은 물을 내는 금수쌍청이에요. 예부터 맑은 머리의 상징으로, 복잡한 내용도 논리로 꿰어 내요.',
      en: 'Your firm Metal feeds a Water that shows among the stems. It is an old mark of a clear head: you thread tangled material with logic.',
    },
  },
} satisfies Record<string, Wording>;

export type Pattern = keyof typeof PATTERN_WORDS;
