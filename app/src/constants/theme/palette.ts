import type { Element, LuckyColor } from '@dalmasil/saju/types';

/** A coloured tile and the ink that reads on it. */
export interface Swatch {
  tile: string;
  text: string;
}

export const NIGHT_GRADIENT = ['#11153A', '#35226E', '#6435A8'] as const;
export const GOLD = '#F2C14E';
export const MOONLIGHT = '#FBEFC8';

export const LUCKY_SWATCHES: Record<LuckyColor, string> = {
  green: '#4FBF7F',
  teal: '#2BB3B1',
  red: '#E5484D',
  pink: '#F58FB5',
  yellow: '#F7D23E',
  beige: '#E3CFA8',
  white: '#FFFFFF',
  silver: '#C3C8D4',
  navy: '#27408B',
  black: '#111114',
};

const lightColors = {
  page: '#F5F5F7',
  card: '#FFFFFF',
  input: '#EFF3FA',
  track: '#E9E8EF',
  border: '#E2E0EA',
  text: '#17151F',
  quiet: '#666375',
  primary: '#7B3FBF',
  onPrimary: '#FFFFFF',
  tint: '#F1E9FB',
  strongTint: '#D9C3F3',
  danger: '#B3291C',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE3DF',
  success: '#17663A',
  successTint: '#DDF2E3',
  warning: '#7D5600',
  warningTint: '#FBEFCF',
  inverse: '#17151F',
  onInverse: '#FFFFFF',
  wallpaper: '#EFEDF5',
  ownBubble: '#E2F5FF',
  tellerBubble: '#FBF9FF',
  scrim: '#070C1F99',
};
export type ColorName = keyof typeof lightColors;
export type Accent = 'purple' | 'rose' | 'blue' | 'green' | 'amber' | 'slate';

export interface Palette {
  colors: Record<ColorName, string>;
  elements: Record<Element, Swatch>;
  accents: Record<Accent, Swatch>;
}

const light: Palette = {
  colors: lightColors,
  elements: {
    wood: { tile: '#DDF2E3', text: '#17663A' },
    fire: { tile: '#FDE3DF', text: '#B3291C' },
    earth: { tile: '#FBEFCF', text: '#7D5600' },
    metal: { tile: '#E9EAF0', text: '#474B5C' },
    water: { tile: '#1F2A4D', text: '#DCE6FF' },
  },
  accents: {
    purple: { tile: '#F1E9FB', text: '#7B3FBF' },
    rose: { tile: '#FDE3EC', text: '#B01E55' },
    blue: { tile: '#E2E8FB', text: '#2B44A0' },
    green: { tile: '#DDF2E3', text: '#17663A' },
    amber: { tile: '#FBEFCF', text: '#7D5600' },
    slate: { tile: '#E9EAF0', text: '#474B5C' },
  },
};

const dark: Palette = {
  colors: {
    page: '#070C1F',
    card: '#151B36',
    input: '#1C2342',
    track: '#1C2342',
    border: '#2B3257',
    text: '#F3F1FA',
    quiet: '#A5A6C0',
    primary: '#BE95F0',
    onPrimary: '#1A0F33',
    tint: '#29234F',
    strongTint: '#4A3880',
    danger: '#FF9C90',
    onDanger: '#33100C',
    dangerTint: '#45201F',
    success: '#8FDDAE',
    successTint: '#173829',
    warning: '#F3D27F',
    warningTint: '#3D3010',
    inverse: '#F3F1FA',
    onInverse: '#17151F',
    wallpaper: '#0B1026',
    ownBubble: '#173450',
    tellerBubble: '#1E1C40',
    scrim: '#000000B3',
  },
  elements: {
    wood: { tile: '#173829', text: '#8FDDAE' },
    fire: { tile: '#45201F', text: '#FFA79C' },
    earth: { tile: '#3D3010', text: '#F3D27F' },
    metal: { tile: '#3A3F55', text: '#E9EAF0' },
    water: { tile: '#1B2F66', text: '#C5D6FF' },
  },
  accents: {
    purple: { tile: '#29234F', text: '#BE95F0' },
    rose: { tile: '#451D33', text: '#FFA3C4' },
    blue: { tile: '#1D2B5C', text: '#A9BDFF' },
    green: { tile: '#173829', text: '#8FDDAE' },
    amber: { tile: '#3D3010', text: '#F3D27F' },
    slate: { tile: '#2B3150', text: '#C9CCDC' },
  },
};

/** For whatever stands on the night sky. Its grounds are see-through, so that the sky shows. */
const night: Palette = {
  ...dark,
  colors: {
    ...dark.colors,
    page: NIGHT_GRADIENT[0],
    card: '#FFFFFF1A',
    input: '#FFFFFF1A',
    track: '#FFFFFF24',
    border: '#FFFFFF33',
    text: '#FFFFFF',
    quiet: '#E6E0F7',
    primary: GOLD,
    onPrimary: '#1D1640',
    tint: '#11153A66',
    danger: '#FFD9D3',
  },
  accents: { ...light.accents, purple: { tile: MOONLIGHT, text: NIGHT_GRADIENT[1] } },
};

export const PALETTES = { light, dark, night };
export type Scheme = keyof typeof PALETTES;
