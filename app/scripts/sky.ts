import sharp, { type Sharp } from 'sharp';
import { NIGHT_GRADIENT } from '../src/constants/theme/palette';

/** The night sky as a canvas, with any SVG shapes drawn on it. */
export function sky(width: number, height: number, shapes = ''): Sharp {
  const [top, middle, bottom] = NIGHT_GRADIENT;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <linearGradient id="night" x1=".2" x2=".8" y2="1">
        <stop stop-color="${top}"/><stop offset=".62" stop-color="${middle}"/><stop offset="1" stop-color="${bottom}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#night)"/>${shapes}
    </svg>`),
  );
}
