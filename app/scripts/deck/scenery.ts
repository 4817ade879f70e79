import { circle, GOLD, line, mirrored, place, repeat, solid } from './svg';

/** Draws a shape with smaller copies of its outline inside it, as in a Korean folding screen. */
function contoured(path: string, contours: number, fill: string): string {
  const inner = repeat(contours, (index) => {
    const scale = 1 - (index + 1) / (contours + 1);
    return place(line(path, 1.5 / scale, `${GOLD}80`), { scale });
  });
  return solid(path, fill) + line(path, 2.5, GOLD) + inner;
}

function peaks(fill: string): string {
  const peak = contoured(
    'M-125 0C-92-30-84-78-56-88C-44-126-22-158 0-158S44-126 56-88C84-78 92-30 125 0',
    4,
    fill,
  );
  return (
    mirrored(place(peak, { x: 226, scale: 1.14 }) + place(peak, { x: 122, scale: 0.8 })) +
    place(peak, { scale: 0.92 })
  );
}

function waves(fill: string): string {
  const wave = contoured(circle(54), 3, fill);
  return repeat(4, (row) =>
    repeat(7, (column) => place(wave, { x: (column - 3) * 104 + (row % 2) * 52, y: row * 30 - 66 })),
  );
}

function clouds(fill: string): string {
  const curl = line('M-4 4a8 8 0 1 1 14-6a17 17 0 0 1-33 6a27 27 0 0 1 52-16', 2, `${GOLD}B0`);
  const puff = contoured(circle(48), 0, fill) + curl;
  const bank = [
    { x: 250, y: -128, scale: 0.9 },
    { x: 192, y: -84, scale: 1 },
    { x: 122, y: -62, scale: 0.8 },
    { x: 250, y: -34, scale: 1.1 },
    { x: 64, y: -30, scale: 0.95 },
    { x: 158, y: -4, scale: 1.05 },
  ];
  return mirrored(bank.map((at) => place(puff, at)).join('')) + place(puff, { y: -4 });
}

function hills(fill: string): string {
  const hill = contoured('M-290 0C-170-14-110-136 0-136S170-14 290 0', 6, fill);
  return mirrored(place(hill, { x: 230, scale: 1.1 })) + place(hill, { y: 14, scale: 0.8 });
}

/** Each stands on 0, 0: the middle of the picture's lower edge. */
export const SCENERY = { peaks, waves, clouds, hills };
export type Scenery = keyof typeof SCENERY;
