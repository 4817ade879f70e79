import { NIGHT_GRADIENT, PALETTES, type Palette } from '../constants/theme/palette';

type Hex = `#${string}`;
export type Ink = Record<'from' | 'to' | 'text' | 'quiet' | 'ring' | 'track', Hex>;

function inkOf({ colors }: Palette, from: string, to: string, track: string): Ink {
  return { from, to, track, text: colors.text, quiet: colors.quiet, ring: colors.primary } as Ink;
}

const { light, night } = PALETTES;

/** The colours and measures that iOS, Android and the guide's preview all draw with. */
export const LOOK = {
  light: inkOf(light, light.colors.card, light.colors.tint, light.colors.strongTint),
  dark: inkOf(night, NIGHT_GRADIENT[0], NIGHT_GRADIENT[1], night.colors.track),
  padding: 16,
  radius: 22,
  gap: 6,
  caption: 12,
  small: { ring: 58, score: 20, line: 14, lines: 3 },
  wide: { ring: 84, score: 28, line: 18, lines: 3 },
};

const RADIUS = 45;
const CRESCENT = 'M47 27a23 23 0 1 0 26 28a19 19 0 0 1-26-28z';

/** The score's ring as an SVG document. With no score, it holds a moon. */
export function ringSvg(score: number | undefined, ink: Ink): string {
  const length = 2 * Math.PI * RADIUS;
  const circle = `cx="50" cy="50" r="${RADIUS}" fill="none" stroke-width="9"`;
  const mark =
    score === undefined
      ? `<path d="${CRESCENT}" fill="${ink.ring}"/>`
      : `<circle ${circle} stroke="${ink.ring}" stroke-linecap="round" stroke-dasharray="${(length * score) / 100} ${length}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><circle ${circle} stroke="${ink.track}"/>${mark}</svg>`;
}
