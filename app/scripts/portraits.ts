import sharp from 'sharp';
import { assetPath } from './paths';

const SCALE = 2.4;
const AVATAR_PIXELS = 240;

/** The square that holds each face, in the units of its SVG. */
const FACES = {
  cheongsan: { left: 65, top: 85, size: 210 },
  yeonu: { left: 70, top: 86, size: 200 },
  dojin: { left: 70, top: 84, size: 200 },
  bori: { left: 60, top: 64, size: 220 },
};

export async function makePortraits(): Promise<void> {
  for (const [name, face] of Object.entries(FACES)) {
    const drawing = sharp(assetPath('source', `${name}.svg`), { density: 72 * SCALE });
    const [left, top, size] = [face.left, face.top, face.size].map((units) => Math.round(units * SCALE));
    await drawing
      .clone()
      .webp({ quality: 90 })
      .toFile(assetPath('tellers', `${name}.webp`));
    await drawing
      .extract({ left, top, width: size, height: size })
      .resize(AVATAR_PIXELS)
      .webp({ quality: 90 })
      .toFile(assetPath('tellers', `${name}-avatar.webp`));
  }
}
