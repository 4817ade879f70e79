import { PixelRatio } from 'react-native';

/** Cards are designed on this grid. Its 4:5 is the shape that photo feeds show uncropped. */
export const CARD = { width: 360, height: 450 };

const PIXELS_PER_UNIT = 3;

export const CARD_PIXELS = { width: CARD.width * PIXELS_PER_UNIT, height: CARD.height * PIXELS_PER_UNIT };

const POINTS_PER_UNIT = PIXELS_PER_UNIT / PixelRatio.get();

/** A length on the grid, in the points that give it the same pixels on every screen. */
export function unit(length: number): number {
  return length * POINTS_PER_UNIT;
}
