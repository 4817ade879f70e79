import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { GOLD, MOONLIGHT } from '../src/constants/theme/palette';
import { assetPath, ROOT } from './paths';
import { sky } from './sky';

const CARD = { width: 190, height: 280 };

const FAN = [
  { teller: 'cheongsan', angle: -14, left: 545, top: 262 },
  { teller: 'yeonu', angle: -5, left: 690, top: 234 },
  { teller: 'dojin', angle: 5, left: 820, top: 234 },
  { teller: 'bori', angle: 14, left: 930, top: 262 },
];

const HEADING = { family: 'Gowun Batang Bold', file: 'GowunBatang-Bold.ttf' };
const BODY = { family: 'Pretendard', file: 'Pretendard-Regular.otf' };

const LINES = [
  { text: '달마실 Dalmasil', font: HEADING, size: 36, color: GOLD, top: 150 },
  { text: '우리 궁합,', font: HEADING, size: 80, color: 'white', top: 232 },
  { text: '같이 볼래요?', font: HEADING, size: 80, color: 'white', top: 334 },
  { text: 'Shall we see how we match?', font: BODY, size: 30, color: MOONLIGHT, top: 452 },
];

const MOON = `<radialGradient id="halo">
    <stop offset=".55" stop-color="${GOLD}" stop-opacity=".35"/><stop offset="1" stop-color="${GOLD}" stop-opacity="0"/>
  </radialGradient>
  <circle cx="862" cy="225" r="260" fill="url(#halo)"/><circle cx="862" cy="225" r="165" fill="${MOONLIGHT}"/>`;

async function card({ teller, angle, left, top }: (typeof FAN)[number]): Promise<OverlayOptions> {
  const corners = `<svg width="${CARD.width}" height="${CARD.height}"><rect width="100%" height="100%" rx="20"/></svg>`;
  const upright = await sharp(assetPath('source', `${teller}.svg`))
    .resize(CARD)
    .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
    .toBuffer();
  return { input: await sharp(upright).rotate(angle, { background: 'transparent' }).toBuffer(), left, top };
}

function line({ text, font, size, color, top }: (typeof LINES)[number]): OverlayOptions {
  const markup = `<span foreground="${color}">${text}</span>`;
  const fontfile = assetPath('fonts', font.file);
  return {
    input: { text: { text: markup, font: `${font.family} ${size}`, fontfile, rgba: true } },
    left: 72,
    top,
  };
}

/** The card that a messenger shows for an invite link. */
export async function makePreview(): Promise<void> {
  await sky(1200, 630, MOON)
    .composite([...(await Promise.all(FAN.map(card))), ...LINES.map(line)])
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT, 'app/public/preview.png'));
}
