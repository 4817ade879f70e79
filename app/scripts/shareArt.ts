import { writeFile } from 'node:fs/promises';
import type { Branch } from '@dalmasil/saju/types';
import gameIcons from '@iconify-json/game-icons/icons.json';
import sharp from 'sharp';
import { assetPath } from './paths';

const ANIMALS: Record<Branch, keyof typeof gameIcons.icons> = {
  子: 'rat',
  丑: 'cow',
  寅: 'tiger-head',
  卯: 'rabbit',
  辰: 'sea-dragon',
  巳: 'sand-snake',
  午: 'horse-head',
  未: 'sheep',
  申: 'monkey',
  酉: 'rooster',
  戌: 'sitting-dog',
  亥: 'pig',
};

/** For the share cards: the outline of each branch's animal, on a square of 512, and our mark. */
export async function makeShareArt(): Promise<void> {
  const outlines = Object.entries(ANIMALS).map(([branch, icon]) => [
    branch,
    / d="([^"]+)"/.exec(gameIcons.icons[icon].body)?.[1],
  ]);
  await writeFile(
    assetPath('share/zodiac.json'),
    `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`,
  );
  await sharp(assetPath('source/mark.svg'))
    .resize(72)
    .webp({ lossless: true })
    .toFile(assetPath('share/mark.webp'));
}
