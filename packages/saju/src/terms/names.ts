import type {
  Direction,
  Element,
  LifeStage,
  Localized,
  LuckyColor,
  Position,
  RelationKind,
  Star,
  Strength,
  TenGod,
  Topic,
} from '../types';

export const ELEMENT_NAMES: Record<Element, Localized> = {
  wood: { ko: '목', en: 'Wood' },
  fire: { ko: '화', en: 'Fire' },
  earth: { ko: '토', en: 'Earth' },
  metal: { ko: '금', en: 'Metal' },
  water: { ko: '수', en: 'Water' },
};

export const ELEMENT_HANJA: Record<Element, string> = {
  wood: '木',
  fire: '火',
  earth: '土',
  metal: '金',
  water: '水',
};

export const POSITION_NAMES: Record<Position, Localized> = {
  year: { ko: '년주', en: 'Year' },
  month: { ko: '월주', en: 'Month' },
  day: { ko: '일주', en: 'Day' },
  hour: { ko: '시주', en: 'Hour' },
};

/** The English names are roles, since "Hurting Officer" and "Seven Killings" tell a beginner nothing. */
export const TEN_GOD_NAMES: Record<TenGod | 'dayMaster', Localized> = {
  dayMaster: { ko: '나', en: 'You' },
  friend: { ko: '비견', en: 'Friend' },
  rival: { ko: '겁재', en: 'Rival' },
  eatingGod: { ko: '식신', en: 'Artisan' },
  hurtingOfficer: { ko: '상관', en: 'Maverick' },
  indirectWealth: { ko: '편재', en: 'Venturer' },
  directWealth: { ko: '정재', en: 'Steward' },
  indirectOfficer: { ko: '편관', en: 'Warrior' },
  directOfficer: { ko: '정관', en: 'Guardian' },
  indirectResource: { ko: '편인', en: 'Seeker' },
  directResource: { ko: '정인', en: 'Mentor' },
};

/** The ten gods in pairs, in the order of TEN_GODS. */
export const GOD_GROUPS = ['peers', 'output', 'money', 'officers', 'resources'] as const;
export type GodGroup = (typeof GOD_GROUPS)[number];

export const GOD_GROUP_NAMES: Record<GodGroup, Localized> = {
  peers: { ko: '비겁', en: 'Peer signs' },
  output: { ko: '식상', en: 'Talent signs' },
  money: { ko: '재성', en: 'Money signs' },
  officers: { ko: '관성', en: 'Duty signs' },
  resources: { ko: '인성', en: 'Learning signs' },
};

export const LIFE_STAGE_NAMES: Record<LifeStage, Localized> = {
  birth: { ko: '장생', en: 'Newborn' },
  bath: { ko: '목욕', en: 'Playful' },
  youth: { ko: '관대', en: 'Rising' },
  prime: { ko: '건록', en: 'Prime' },
  peak: { ko: '제왕', en: 'Peak' },
  decline: { ko: '쇠', en: 'Mellow' },
  sickness: { ko: '병', en: 'Tender' },
  death: { ko: '사', en: 'Still' },
  tomb: { ko: '묘', en: 'Stored' },
  severance: { ko: '절', en: 'Reset' },
  conception: { ko: '태', en: 'Seed' },
  nurture: { ko: '양', en: 'Cradle' },
};

export const RELATION_NAMES: Record<RelationKind, Localized> = {
  stemCombination: { ko: '천간합', en: 'Attraction' },
  stemClash: { ko: '천간충', en: 'Standoff' },
  sixCombination: { ko: '육합', en: 'Bond' },
  trine: { ko: '삼합', en: 'Alliance' },
  halfTrine: { ko: '반합', en: 'Half alliance' },
  seasonal: { ko: '방합', en: 'Full season' },
  clash: { ko: '충', en: 'Clash' },
  punishment: { ko: '형', en: 'Friction' },
  harm: { ko: '해', en: 'Snag' },
  break: { ko: '파', en: 'Crack' },
};

export const STAR_NAMES: Record<Star, Localized> = {
  peachBlossom: { ko: '도화', en: 'Charm star' },
  travellingHorse: { ko: '역마', en: 'Travel star' },
  canopy: { ko: '화개', en: 'Artist star' },
  noble: { ko: '천을귀인', en: 'Helper star' },
  scholar: { ko: '문창', en: 'Scholar star' },
  blade: { ko: '양인', en: 'Blade star' },
  whiteTiger: { ko: '백호', en: 'Tiger star' },
  commander: { ko: '괴강', en: 'Leader star' },
};

export const STRENGTH_NAMES: Record<Strength, Localized> = {
  veryWeak: { ko: '극신약', en: 'Very gentle' },
  weak: { ko: '신약', en: 'Gentle' },
  balanced: { ko: '중화', en: 'Balanced' },
  strong: { ko: '신강', en: 'Strong' },
  veryStrong: { ko: '극신강', en: 'Very strong' },
};

export const STRUCTURE_NAMES: Record<TenGod, Localized> = {
  friend: { ko: '건록격', en: 'Self-made type' },
  rival: { ko: '양인·월겁격', en: 'Contender type' },
  eatingGod: { ko: '식신격', en: 'Artisan type' },
  hurtingOfficer: { ko: '상관격', en: 'Maverick type' },
  indirectWealth: { ko: '편재격', en: 'Venturer type' },
  directWealth: { ko: '정재격', en: 'Steward type' },
  indirectOfficer: { ko: '편관격', en: 'Warrior type' },
  directOfficer: { ko: '정관격', en: 'Guardian type' },
  indirectResource: { ko: '편인격', en: 'Seeker type' },
  directResource: { ko: '정인격', en: 'Mentor type' },
};

export const TOPIC_NAMES: Record<Topic, Localized> = {
  wealth: { ko: '재물', en: 'Wealth' },
  love: { ko: '연애', en: 'Love' },
  career: { ko: '직업', en: 'Career' },
  health: { ko: '건강', en: 'Health' },
  study: { ko: '학업', en: 'Study' },
};

export const LUCKY_COLOR_NAMES: Record<LuckyColor, Localized> = {
  green: { ko: '초록', en: 'Green' },
  teal: { ko: '청록', en: 'Teal' },
  red: { ko: '빨강', en: 'Red' },
  pink: { ko: '분홍', en: 'Pink' },
  yellow: { ko: '노랑', en: 'Yellow' },
  beige: { ko: '베이지', en: 'Beige' },
  white: { ko: '흰색', en: 'White' },
  silver: { ko: '은색', en: 'Silver' },
  navy: { ko: '남색', en: 'Navy' },
  black: { ko: '검정', en: 'Black' },
};

export const DIRECTION_NAMES: Record<Direction, Localized> = {
  east: { ko: '동쪽', en: 'East' },
  south: { ko: '남쪽', en: 'South' },
  center: { ko: '중앙', en: 'Centre' },
  west: { ko: '서쪽', en: 'West' },
  north: { ko: '북쪽', en: 'North' },
};
