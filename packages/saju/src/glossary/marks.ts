import type { RelationKind, Star } from '../types';
import type { Definition } from './definition';

export const RELATIONS: Record<RelationKind, Definition> = {
  stemCombination: {
    hanja: '天干合',
    ko: '갑기, 을경, 병신, 정임, 무계처럼 천간 둘이 끌어당기는 관계예요. 마음이 통하고 뜻이 묶이는 것을 뜻해요.',
    en: 'Two stems that draw each other in; there are five such pairs. It means a meeting of minds.',
  },
  stemClash: {
    hanja: '天干沖',
    ko: '갑경, 을신, 병임, 정계처럼 천간 둘이 맞서는 관계예요. 생각이 부딪치며 또렷해지는 것을 뜻해요.',
    en: 'Two stems that oppose each other; there are four such pairs. It means ideas sharpened by disagreement.',
  },
  sixCombination: {
    hanja: '六合',
    ko: '지지 둘이 단짝처럼 묶이는 여섯 쌍이에요. 가깝고 사적인 정을 뜻해요.',
    en: 'Two branches that pair off like best friends; there are six such pairs. It means close, personal attachment.',
  },
  trine: {
    hanja: '三合',
    ko: '지지 셋이 모여 하나의 오행을 크게 이루는 관계예요. 같은 목표를 향한 협력을 뜻해요.',
    en: 'Three branches that join to make one element strong. It means working toward one aim.',
  },
  halfTrine: {
    hanja: '半合',
    ko: '삼합의 세 글자 가운데 중심 글자를 포함한 둘이 모인 관계예요. 나머지 글자가 운에서 오면 힘이 커져요.',
    en: 'Two of an alliance’s three branches, including its central one. It grows stronger when a month or year brings the third.',
  },
  seasonal: {
    hanja: '方合',
    ko: '한 계절의 지지 셋이 모두 모인 관계예요. 가족이나 고향 같은 끈끈한 결속을 뜻해요.',
    en: 'All three branches of one season. It means the kind of solidarity found in a family or a home town.',
  },
  clash: {
    hanja: '沖',
    ko: '정반대 자리의 지지 둘이 부딪치는 관계예요. 나쁜 일이 아니라 이동과 변화의 계기를 뜻해요.',
    en: 'Two branches from opposite sides of the circle. It means movement and change, not misfortune.',
  },
  punishment: {
    hanja: '刑',
    ko: '지지끼리 서로 깎고 다듬는 관계로, 같은 글자끼리면 자형이라고 해요. 맞춰 가는 수고와 바로잡는 재주를 함께 뜻해요.',
    en: 'Branches that grind against each other, also called a punishment. It means both the effort of adjusting and a talent for putting things right.',
  },
  harm: {
    hanja: '害',
    ko: '육합을 사이에서 방해하는 지지끼리의 관계로, 육해라고도 해요. 작은 엇갈림을 뜻하며, 가볍게 읽어요.',
    en: 'One branch gets in the way of another’s bond. It means small crossed wires, and counts for little.',
  },
  break: {
    hanja: '破',
    ko: '지지 사이에 가는 틈이 나는 관계예요. 도중의 수정과 손질을 뜻하며, 가볍게 읽어요.',
    en: 'A fine crack between two branches. It means revisions along the way, and counts for little.',
  },
};

export const STARS: Record<Star, Definition> = {
  peachBlossom: {
    hanja: '桃花',
    ko: '복숭아꽃처럼 눈길을 끄는 별이에요. 매력과 인기를 뜻해요.',
    en: 'Known as the Peach Blossom, because it draws the eye. It means charm and popularity.',
  },
  travellingHorse: {
    hanja: '驛馬',
    ko: '소식을 싣고 달리던 역참의 말이에요. 이동과 여행, 넓은 활동 반경을 뜻해요.',
    en: 'Known as the Post Horse, which carried news between towns. It means journeys, moves and a wide range.',
  },
  canopy: {
    hanja: '華蓋',
    ko: '화려한 덮개 아래 홀로 앉은 모습의 별이에요. 예술성과 사색을 뜻해요.',
    en: 'Known as the Canopy, under which one sits alone. It means artistry and contemplation.',
  },
  noble: {
    hanja: '天乙貴人',
    ko: '신살 가운데 가장 길하게 치는 별이에요. 어려울 때 나타나는 도움을 뜻해요.',
    en: 'Known as the Heavenly Noble, the luckiest of the stars. It means help that arrives when you need it.',
  },
  scholar: {
    hanja: '文昌',
    ko: '글과 학문을 맡은 별이에요. 총명함과 글재주를 뜻해요.',
    en: 'The star of letters and learning. It means a quick mind and a gift for writing.',
  },
  blade: {
    hanja: '羊刃',
    ko: '양의 일간이 가장 강해지는 자리예요. 칼날 같은 결단력과 전문성을 뜻해요.',
    en: 'The branch in which a yang day master is at its fiercest. It means keen decisiveness and specialist skill.',
  },
  whiteTiger: {
    hanja: '白虎',
    ko: '흰 호랑이처럼 기세가 센 일곱 간지예요. 오늘날에는 강한 집중력과 추진력으로 읽어요.',
    en: 'Known as the White Tiger: seven pillars of unusual force. Today it is read as intense focus and drive.',
  },
  commander: {
    hanja: '魁罡',
    ko: '북두칠성의 우두머리에서 이름을 딴 간지예요. 배짱과 통솔력을 뜻해요.',
    en: 'A few pillars named after the head of the Big Dipper. It means nerve and leadership.',
  },
};
