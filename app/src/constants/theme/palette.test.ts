import { describe, expect, it } from 'vitest';
import { NIGHT_GRADIENT, PALETTES, type ColorName } from './palette';

const AA = 4.5;

function channels(hex: string, under = '#000000'): number[] {
  const read = (color: string) => color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
  const top = read(hex);
  const alpha = top[3] ?? 1;
  return read(under).map((value, index) => top[index] * alpha + value * (1 - alpha));
}

function luminance(rgb: number[]): number {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink: string, ground: string, under?: string): number {
  const both = [luminance(channels(ink)), luminance(channels(ground, under))];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

const SURFACES: ColorName[] = [
  'page',
  'card',
  'input',
  'track',
  'tint',
  'wallpaper',
  'ownBubble',
  'tellerBubble',
];

const GROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  text: [...SURFACES, 'strongTint', 'dangerTint', 'successTint', 'warningTint'],
  quiet: SURFACES,
  primary: SURFACES,
  danger: [...SURFACES, 'dangerTint'],
  success: ['page', 'card', 'successTint'],
  warning: ['page', 'card', 'warningTint'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onInverse: ['inverse'],
};

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const { colors, elements, accents } = PALETTES[scheme];
  const pairs = Object.entries(GROUNDS).flatMap(([ink, grounds]) =>
    grounds.map((ground) => [ink as ColorName, ground]),
  );

  it.each(pairs)('keeps %s readable on %s', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(AA);
  });

  it.each(Object.entries({ ...elements, ...accents }))('keeps the %s tile readable', (_, { text, tile }) => {
    expect(contrast(text, tile)).toBeGreaterThanOrEqual(AA);
  });
});

describe.each(NIGHT_GRADIENT)('the night palette over %s', (sky) => {
  const { colors, accents } = PALETTES.night;

  it.each(['text', 'quiet', 'danger'] as const)('keeps %s readable, on panels too', (ink) => {
    for (const ground of [sky, colors.card, colors.input, colors.tint]) {
      expect(contrast(colors[ink], ground, sky)).toBeGreaterThanOrEqual(AA);
    }
  });

  it.each(Object.entries(accents))('sets the %s tile off from the sky', (_, { text, tile }) => {
    expect(contrast(tile, sky)).toBeGreaterThanOrEqual(AA);
    expect(contrast(text, tile)).toBeGreaterThanOrEqual(AA);
  });

  it('keeps gold readable, and the text on gold', () => {
    expect(contrast(colors.primary, sky)).toBeGreaterThanOrEqual(AA);
    expect(contrast(colors.primary, colors.tint, sky)).toBeGreaterThanOrEqual(AA);
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(AA);
  });
});
