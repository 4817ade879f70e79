import sharp from 'sharp';

export interface Frame {
  png: Buffer;
  label?: string;
}

const GAP = 20;
const LABEL_HEIGHT = 24;
const LABEL_FONT = { font: 'Pretendard Bold 15', fontfile: 'app/assets/fonts/Pretendard-Bold.otf' };

/** Lays frames of one size out in a grid, with a phone's round corners. */
export async function contactSheet(frames: Frame[], mostColumns = 6) {
  const { width, height } = await sharp(frames[0].png).metadata();
  const corners = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="18"/></svg>`;
  const above = frames[0].label ? LABEL_HEIGHT : 0;
  const rows = Math.ceil(frames.length / mostColumns);
  const columns = Math.ceil(frames.length / rows);
  const leftOf = (column: number) => GAP + column * (width + GAP);
  const topOf = (row: number) => GAP + row * (above + height + GAP);

  const layers = frames.map(async ({ png, label }, index) => {
    const [left, top] = [leftOf(index % columns), topOf(Math.floor(index / columns))];
    const rounded = sharp(png).composite([{ input: Buffer.from(corners), blend: 'dest-in' }]);
    const picture = { input: await rounded.toBuffer(), left, top: top + above };
    return label
      ? [picture, { input: { text: { text: label, ...LABEL_FONT, rgba: true } }, left, top }]
      : [picture];
  });
  const size = { width: leftOf(columns), height: topOf(rows) };
  return sharp({ create: { ...size, channels: 3, background: '#D9D6E3' } }).composite(
    (await Promise.all(layers)).flat(),
  );
}
