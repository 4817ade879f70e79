/** The field's vocabulary and the shapes that the engine answers in. All of it is plain JSON. */

export const LOCALES = ['ko', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
export type Localized = Record<Locale, string>;

export const STEMS = ['甲', '乙', '丙', '丁', '戊', '己', '庚', '辛', '壬', '癸'] as const;
export type Stem = (typeof STEMS)[number];

export const BRANCHES = ['子', '丑', '寅', '卯', '辰', '巳', '午', '未', '申', '酉', '戌', '亥'] as const;
export type Branch = (typeof BRANCHES)[number];

/** In generating order: each feeds the next and controls the one after. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

export const POSITIONS = ['year', 'month', 'day', 'hour'] as const;
export type Position = (typeof POSITIONS)[number];

export const TEN_GODS = [
  'friend', // 비견
  'rival', // 겁재
  'eatingGod', // 식신
  'hurtingOfficer', // 상관
  'indirectWealth', // 편재
  'directWealth', // 정재
  'indirectOfficer', // 편관
  'directOfficer', // 정관
  'indirectResource', // 편인
  'directResource', // 정인
] as const;
export type TenGod = (typeof TEN_GODS)[number];

export const LIFE_STAGES = [
  'birth', // 장생
  'bath', // 목욕
  'youth', // 관대
  'prime', // 건록
  'peak', // 제왕
  'decline', // 쇠
  'sickness', // 병
  'death', // 사
  'tomb', // 묘
  'severance', // 절
  'conception', // 태
  'nurture', // 양
] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

export const RELATION_KINDS = [
  'stemCombination', // 천간합
  'stemClash', // 천간충
  'sixCombination', // 육합
  'trine', // 삼합
  'halfTrine', // 반합
  'seasonal', // 방합
  'clash', // 충
  'punishment', // 형
  'harm', // 해
  'break', // 파
] as const;
export type RelationKind = (typeof RELATION_KINDS)[number];

export const STARS = [
  'peachBlossom', // 도화
  'travellingHorse', // 역마
  'canopy', // 화개
  'noble', // 천을귀인
  'scholar', // 문창
  'blade', // 양인
  'whiteTiger', // 백호
  'commander', // 괴강
] as const;
export type Star = (typeof STARS)[number];

export const STRENGTHS = ['veryWeak', 'weak', 'balanced', 'strong', 'veryStrong'] as const;
export type Strength = (typeof STRENGTHS)[number];

export const CALENDARS = ['solar', 'lunar', 'lunarLeap'] as const;
export type Calendar = (typeof CALENDARS)[number];

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const TIME_MODES = ['standard', 'solar'] as const;
export type TimeMode = (typeof TIME_MODES)[number];

export const DAY_BOUNDARIES = ['zi', 'midnight'] as const;
export type DayBoundary = (typeof DAY_BOUNDARIES)[number];

export interface Birth {
  /** YYYY-MM-DD in `calendar`. Lunar 02-30 exists, so this is never put in a Gregorian date type. */
  birthDate: string;
  calendar: Calendar;
  /** HH:mm on the wall clock of the birthplace, or null when unknown. */
  birthTime: string | null;
  gender: Gender;
  timeMode?: TimeMode;
  dayBoundary?: DayBoundary;
  timeZone?: string;
  longitude?: number;
}

export const BIRTH_REFUSALS = [
  'before-1900',
  'in-future',
  'no-such-date',
  'no-such-leap-month',
  'bad-time',
  'ambiguous-date',
  'bad-time-zone',
  'longitude-required',
] as const;
export type BirthRefusal = (typeof BIRTH_REFUSALS)[number];

export interface Pillar {
  stem: Stem;
  branch: Branch;
}

/** One value for each pillar. `hour` is null when the birth time is unknown. */
export interface ByPosition<T> {
  year: T;
  month: T;
  day: T;
  hour: T | null;
}

/** The characters alone, with no date: all that a room's members see of each other. */
export interface FourPillars extends ByPosition<Pillar> {
  elements: Record<Element, number>;
}

export interface Pillars extends FourPillars {
  solarDate: string;
}

/** One character of a chart. In a compatibility reading, `person` says whose. */
export interface CharacterRef {
  position: Position;
  part: 'stem' | 'branch';
  person?: 0 | 1;
}

export interface LuckCycle extends Pillar {
  startAge: number;
  startYear: number;
}

export interface Chart extends FourPillars {
  gender: Gender;
  /** The day stem is the day master itself, and is marked so. */
  tenGods: ByPosition<{ stem: TenGod | 'dayMaster'; branch: TenGod }>;
  /** The main stem comes last. */
  hiddenStems: ByPosition<Stem[]>;
  lifeStages: ByPosition<LifeStage>;
  relations: { kind: RelationKind; positions: Position[]; element: Element | null }[];
  voidBranches: Branch[];
  stars: { star: Star; position: Position }[];
  /** `score` is the share of the chart, 0 to 100, that supports the day master. */
  strength: { level: Strength; score: number };
  /** 격국, named by its ten god. `friend` is 건록격 and `rival` is 양인격 or 월겁격. */
  structure: TenGod;
  helpfulElement: Element;
  luck: { direction: 'forward' | 'backward'; startAge: number; cycles: LuckCycle[] };
}

export const ALTERNATIVE_CAUSES = [
  'summerTime',
  'historicOffset',
  'timeMode',
  'dayBoundary',
  'nearTerm',
  'termDay',
] as const;
export type AlternativeCause = (typeof ALTERNATIVE_CAUSES)[number];

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  leap: boolean;
}

/** How the entered time became a chart, and the charts that other conventions would give. */
export interface TimeReading {
  solarDate: string;
  lunarDate: LunarDate;
  enteredTime: string | null;
  /** HH:mm on the clock that the day and hour pillars were read from. */
  correctedTime: string | null;
  timeMode: TimeMode;
  dayBoundary: DayBoundary;
  timeZone: string;
  alternatives: { cause: AlternativeCause; pillars: FourPillars }[];
}

export const TOPICS = ['wealth', 'love', 'career', 'health', 'study'] as const;
export type Topic = (typeof TOPICS)[number];

export const TONES = ['good', 'mixed', 'hard'] as const;
export type Tone = (typeof TONES)[number];

/** A month is YYYY-MM: the calendar month in which that Saju month begins. */
export interface Timing {
  goodMonths: string[];
  hardMonths: string[];
  goodYears: number[];
  hardYears: number[];
}

/** A fact that a teller may cite, with what it rests on. */
export interface Finding {
  id: string;
  /** A few words for a chip, such as "월지 편관". */
  label: Localized;
  text: Localized;
  tone: Tone;
  evidence: CharacterRef[];
  /** Ids of the glossary entries that explain it. */
  terms: string[];
  timing: Timing | null;
}

export const COMPATIBILITY_PARTS = ['attraction', 'home', 'balance', 'conversation'] as const;
export type CompatibilityPart = (typeof COMPATIBILITY_PARTS)[number];

export interface Compatibility {
  score: number;
  headline: Localized;
  parts: Record<CompatibilityPart, number>;
  /** Relations between a character of the first chart and one of the second, weightiest first. */
  links: { kind: RelationKind; from: Position; to: Position; tone: Tone; label: Localized }[];
  findings: Finding[];
}

export const FORTUNE_SCOPES = ['day', 'month'] as const;
export type FortuneScope = (typeof FORTUNE_SCOPES)[number];

/** Two for each element, in the order of the stems. */
export const LUCKY_COLORS = [
  'green',
  'teal',
  'red',
  'pink',
  'yellow',
  'beige',
  'white',
  'silver',
  'navy',
  'black',
] as const;
export type LuckyColor = (typeof LUCKY_COLORS)[number];

/** In the order of the elements. */
export const DIRECTIONS = ['east', 'south', 'center', 'west', 'north'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface Fortune {
  scope: FortuneScope;
  /** The day, or the month's first day. */
  date: string;
  pillar: Pillar;
  score: number;
  /** One line, short enough for the widget. */
  headline: Localized;
  guidance: Localized;
  reasons: Finding[];
  luckyColor: LuckyColor;
  luckyDirection: Direction;
  /** Two-hour branches, best first. Empty for a month. */
  goodHours: Branch[];
  /** Each day of the month with the score that its own fortune has. Empty for a day. */
  days: { date: string; score: number }[];
  bestDays: string[];
}
