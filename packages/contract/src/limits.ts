/** What things cost, in usage rights. */
export const COSTS = {
  question: 1,
  /** A profile's first basic reading is free. This is the price of each later one. */
  saju: 1,
  sajuDeep: 3,
  compatSolo: 2,
  compatRoom: 2,
  tarot: 2,
  face: 2,
  fortune: 0,
} as const;

export const REWARDS = { checkin: 1, ad: 1, invite: 3 } as const;

export const PACKS = [
  { id: 'rights_10', rights: 10, amountKRW: 2_200 },
  { id: 'rights_30', rights: 30, amountKRW: 5_500 },
  { id: 'rights_70', rights: 70, amountKRW: 11_000 },
] as const;
export type Pack = (typeof PACKS)[number];

export const LIMITS = {
  questionCharacters: 500,
  nameCharacters: 20,
  searchCharacters: 100,
  replyCharacters: 8_000,
  /** A reply fails after this long with no new text. */
  replySilenceMs: 30_000,
  guestReadings: 1,
  guestQuestions: 3,
  adsPerDay: 5,
  invitesPerMonth: 10,
  inviteHours: 48,
  partnerQuestions: 10,
  maxPartnerQuestions: 100,
  pollMs: 2_000,
  profiles: 100,
  pageSize: 30,
  maxPageSize: 100,
  jsonBytes: 64 * 1024,
  photoBytes: 3 * 1024 * 1024,
  photoPixels: 1024,
} as const;
