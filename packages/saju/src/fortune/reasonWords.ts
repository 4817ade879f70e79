import type { FortuneScope, Localized, Position, RelationKind, Star, TenGod, Tone } from '../types';

export const PERIODS: Record<FortuneScope, Localized> = {
  day: { ko: '이날', en: 'day' },
  month: { ko: '이달', en: 'month' },
};

export const GOD_THEMES: Record<TenGod, Localized> = {
  friend: { ko: '내 주관과 동료', en: 'independence and companions' },
  rival: { ko: '경쟁과 나눔', en: 'competing and sharing' },
  eatingGod: { ko: '재능과 즐거움', en: 'craft and enjoyment' },
  hurtingOfficer: { ko: '표현과 변화', en: 'speaking up and changing things' },
  indirectWealth: { ko: '기회와 바깥 활동', en: 'openings and getting about' },
  directWealth: { ko: '실속과 꾸준함', en: 'steady, practical gains' },
  indirectOfficer: { ko: '도전과 결단', en: 'challenge and resolve' },
  directOfficer: { ko: '책임과 신뢰', en: 'duty and trust' },
  indirectResource: { ko: '직감과 사색', en: 'intuition and reflection' },
  directResource: { ko: '배움과 도움', en: 'learning and support' },
};

export const ELEMENT_EFFECTS: Record<Tone | 'helpful', Localized> = {
  helpful: {
    ko: '내 사주에 가장 필요한 기운이라 같은 노력으로도 더 멀리 가요.',
    en: 'It is the element your chart needs most, so the same effort goes further.',
  },
  good: {
    ko: '내 사주의 균형을 거들어 주어 일이 한결 수월해요.',
    en: 'It helps to balance your chart, so things come more easily.',
  },
  mixed: {
    ko: '내 사주의 균형을 크게 흔들지 않아 평소의 흐름대로 가요.',
    en: 'It barely shifts your chart’s balance, so things run as usual.',
  },
  hard: {
    ko: '내 사주를 한쪽으로 기울게 하니 속도를 조금 늦추는 편이 좋아요.',
    en: 'It tips your chart a little off balance, so an easier pace suits you.',
  },
};

export const LIFE_AREAS: Record<Position, Localized> = {
  year: { ko: '집안과 오랜 인연', en: 'family and old ties' },
  month: { ko: '일과 사회생활', en: 'work and public life' },
  day: { ko: '가장 가까운 관계', en: 'your closest relationships' },
  hour: { ko: '앞으로의 계획', en: 'your plans' },
};

/** Each follows one of LIFE_AREAS. */
export const RELATION_EFFECTS: Record<RelationKind, Localized> = {
  stemCombination: { ko: '뜻이 잘 모여요.', en: 'agreement comes easily.' },
  stemClash: {
    ko: '생각이 엇갈릴 수 있으니 결론은 천천히 내세요.',
    en: 'views may pull apart, so decide slowly.',
  },
  sixCombination: { ko: '손발이 잘 맞아요.', en: 'things click into place.' },
  trine: { ko: '흩어져 있던 힘이 한데 모여요.', en: 'scattered efforts come together.' },
  halfTrine: { ko: '힘을 보태 주는 흐름이 생겨요.', en: 'you have the wind at your back.' },
  seasonal: { ko: '하던 일에 탄력이 붙어요.', en: 'what is under way gathers speed.' },
  clash: { ko: '변동이 생기기 쉬우니 여유를 두세요.', en: 'things may shift, so leave some slack.' },
  punishment: { ko: '조율할 일이 생길 수 있어요.', en: 'something may need adjusting.' },
  harm: { ko: '작은 오해가 없도록 한 번 더 확인하면 좋아요.', en: 'a second check saves a small mix-up.' },
  break: { ko: '자잘하게 손볼 일이 보여요.', en: 'a small repair may come up.' },
};

/** The stars that say something about a passing day or month. */
export const STAR_EFFECTS: Partial<Record<Star, Localized>> = {
  noble: {
    ko: '막히는 곳에서 도와주는 사람을 만나기 쉬워요.',
    en: 'Where you get stuck, someone is likely to help.',
  },
  scholar: { ko: '읽고 쓰고 정리하는 일이 잘돼요.', en: 'Reading, writing and sorting out ideas go well.' },
  peachBlossom: {
    ko: '평소보다 눈길과 호감을 끌어요.',
    en: 'You draw more attention and goodwill than usual.',
  },
  travellingHorse: {
    ko: '오갈 일이 늘고 먼 곳의 소식이 닿아요.',
    en: 'Expect more coming and going, or word from afar.',
  },
  canopy: { ko: '혼자 몰입하는 시간이 깊어져요.', en: 'Time spent absorbed on your own runs deep.' },
  blade: {
    ko: '밀어붙이는 힘이 세지니 쓸 곳을 가려 쓰세요.',
    en: 'Your drive runs high, so choose where to point it.',
  },
};

export const BACKDROP_EFFECTS: Record<Tone, Localized> = {
  good: { ko: '뒤에서 든든하게 받쳐 줘요.', en: 'gives you steady backing.' },
  mixed: { ko: '잔잔한 편이에요.', en: 'is a calm backdrop.' },
  hard: { ko: '속도보다 내실을 권해요.', en: 'rewards care more than speed.' },
};
