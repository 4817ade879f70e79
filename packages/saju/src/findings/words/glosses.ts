/** A few plain words for each term, so that a sentence explains a term as it uses it. */
import type { GodGroup } from '../../terms';
import type { Localized, Position, RelationKind, Stem, TenGod } from '../../types';

export const STEM_GLOSSES: Record<Stem, Localized> = {
  甲: { ko: '큰 나무', en: 'a tall tree' },
  乙: { ko: '풀꽃과 덩굴', en: 'a flowering vine' },
  丙: { ko: '태양', en: 'the sun' },
  丁: { ko: '등불', en: 'a lantern' },
  戊: { ko: '큰 산', en: 'a mountain' },
  己: { ko: '기름진 밭', en: 'a fertile field' },
  庚: { ko: '무쇠와 바위', en: 'iron and rock' },
  辛: { ko: '보석', en: 'a jewel' },
  壬: { ko: '큰 강과 바다', en: 'a great river' },
  癸: { ko: '비와 이슬', en: 'rain and dew' },
};

export const PLACE_GLOSSES: Record<Position, Localized> = {
  year: { ko: '집안과 초년의', en: 'family and early life' },
  month: { ko: '사회생활의', en: 'working life' },
  day: { ko: '나와 배우자의', en: 'self and partner' },
  hour: { ko: '꿈과 훗날의', en: 'hopes and later life' },
};

export const GOD_GLOSSES: Record<TenGod, Localized> = {
  friend: { ko: '자립심', en: 'self-reliance' },
  rival: { ko: '승부욕', en: 'the will to win' },
  eatingGod: { ko: '솜씨와 여유', en: 'craft and ease' },
  hurtingOfficer: { ko: '재치와 표현력', en: 'wit and expression' },
  indirectWealth: { ko: '기회와 수완', en: 'enterprise' },
  directWealth: { ko: '성실함과 실속', en: 'steady gain' },
  indirectOfficer: { ko: '도전과 담력', en: 'courage under pressure' },
  directOfficer: { ko: '원칙과 신뢰', en: 'order and trust' },
  indirectResource: { ko: '직관과 탐구심', en: 'intuition' },
  directResource: { ko: '배움과 보살핌', en: 'learning and care' },
};

export const GROUP_GLOSSES: Record<GodGroup, Localized> = {
  peers: { ko: '주관과 경쟁', en: 'will and rivalry' },
  output: { ko: '표현과 활동', en: 'expression and activity' },
  money: { ko: '성과와 현실 감각', en: 'results' },
  officers: { ko: '책임과 규율', en: 'responsibility' },
  resources: { ko: '생각과 배움', en: 'thought' },
};

export const RELATION_GLOSSES: Record<RelationKind, Localized> = {
  stemCombination: { ko: '서로 끌어당기는', en: 'attract each other' },
  stemClash: { ko: '서로 맞서는', en: 'face each other in a standoff' },
  sixCombination: { ko: '단짝처럼 묶이는', en: 'form a close bond' },
  trine: { ko: '한뜻으로 뭉치는', en: 'join in a full alliance' },
  halfTrine: { ko: '같은 곳을 바라보는', en: 'pull the same way, in a half alliance' },
  seasonal: { ko: '한 계절로 모이는', en: 'make up one full season' },
  clash: { ko: '정면으로 부딪치는', en: 'meet head-on, in a clash' },
  punishment: { ko: '서로를 깎고 다듬는', en: 'rub against each other, making friction' },
  harm: { ko: '은근히 엇갈리는', en: 'catch on each other, in a small snag' },
  break: { ko: '살짝 틈을 내는', en: 'have a fine crack between them' },
};
