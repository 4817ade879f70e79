import type { Tensor } from './tensor';

/** Red, green and blue bytes, row after row. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface Point {
  x: number;
  y: number;
}

/** The part of a picture that the network is shown, centred on a point of it. */
export interface View extends Point {
  /** In the network's pixels. Both are multiples of 32, as it halves them five times. */
  width: number;
  height: number;
  /** Picture pixels to one of the network's. */
  scale: number;
  /** Clockwise, in radians. */
  angle: number;
}

/** Where a point of the view lies in the picture. */
export function toPicture(view: View, x: number, y: number): Point {
  const across = (x - view.width / 2) * view.scale;
  const down = (y - view.height / 2) * view.scale;
  const cos = Math.cos(view.angle);
  const sin = Math.sin(view.angle);
  return { x: view.x + across * cos - down * sin, y: view.y + across * sin + down * cos };
}

/** Samples the view bilinearly, from -1 to 1, with black beyond the picture. */
export function render({ width, height, data }: Picture, view: View): Tensor {
  const planes = [0, 1, 2].map(() => new Float32Array(view.width * view.height).fill(-1));
  const stepX = view.scale * Math.cos(view.angle);
  const stepY = view.scale * Math.sin(view.angle);
  for (let row = 0; row < view.height; row++) {
    let { x, y } = toPicture(view, 0.5, row + 0.5);
    for (let at = row * view.width, end = at + view.width; at < end; at++, x += stepX, y += stepY) {
      if (x < 0.5 || y < 0.5 || x >= width - 0.5 || y >= height - 0.5) continue;
      const left = (x - 0.5) | 0;
      const top = (y - 0.5) | 0;
      const across = x - 0.5 - left;
      const down = y - 0.5 - top;
      for (let channel = 0, above = (top * width + left) * 3; channel < 3; channel++, above++) {
        const below = above + width * 3;
        const upper = data[above] * (1 - across) + data[above + 3] * across;
        const lower = data[below] * (1 - across) + data[below + 3] * across;
        planes[channel][at] = (upper + (lower - upper) * down) / 127.5 - 1;
      }
    }
  }
  return { width: view.width, height: view.height, planes };
}
