import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { place, solid } from './svg';

const FONT_FILE = require.resolve('@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf');
const font = create(readFileSync(FONT_FILE)) as Font;
const TRACKING = font.unitsPerEm * 0.06;

/** Outlines centred on 0, 0, so that no font needs to be installed. Shrinks to fit `maxWidth`. */
export function lettering(text: string, size: number, maxWidth: number): string {
  let advance = 0;
  let outline = '';
  for (const glyph of font.layout(text.toUpperCase()).glyphs) {
    outline += glyph.path.scale(1, -1).translate(advance, 0).toSVG();
    advance += glyph.advanceWidth + TRACKING;
  }
  const width = advance - TRACKING;
  const centered = place(solid(outline), { x: -width / 2, y: font.capHeight / 2 });
  return place(centered, { scale: Math.min(size / font.unitsPerEm, maxWidth / width) });
}
