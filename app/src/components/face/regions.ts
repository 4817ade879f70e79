export const COURTS = ['upper', 'middle', 'lower'] as const;
export const FEATURES = ['brows', 'eyes', 'ears', 'nose', 'mouth'] as const;
export type Court = (typeof COURTS)[number];
export type Feature = (typeof FEATURES)[number];
export type Region = Court | Feature;

/** The drawing's size. Its x runs out from the middle of the face, and its y down from the top. */
export const CANVAS = { width: 280, height: 280 };

export const HANJA: Record<Region, string> = {
  upper: '上停',
  middle: '中停',
  lower: '下停',
  brows: '眉',
  eyes: '目',
  ears: '耳',
  nose: '鼻',
  mouth: '口',
};

/** Where each region lies. `reach` is how far it extends to either side. */
export const AREAS: Record<Region, { top: number; height: number; reach: number }> = {
  upper: { top: 56, height: 54, reach: 58 },
  middle: { top: 110, height: 62, reach: 58 },
  lower: { top: 172, height: 55, reach: 58 },
  brows: { top: 102, height: 19, reach: 52 },
  eyes: { top: 121, height: 24, reach: 52 },
  ears: { top: 114, height: 56, reach: 80 },
  nose: { top: 134, height: 42, reach: 16 },
  mouth: { top: 180, height: 28, reach: 26 },
};

/** The features' names stand in a column to the right of the face. */
export const CALLOUTS = { x: 84, top: 30, height: 46 };
