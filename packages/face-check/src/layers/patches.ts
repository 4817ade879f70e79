import type { Steps } from '../steps';
import type { Tensor } from '../tensor';

function everyOtherPixel(
  plane: Float32Array,
  { width, height }: Tensor,
  dx: number,
  dy: number,
): Float32Array {
  const out = new Float32Array(plane.length / 4);
  for (let y = Math.abs(dy); y < height + dy; y += 2) {
    let written = ((y - dy) * width) / 4 + (dx < 0 ? 1 : 0);
    const end = (y + 1) * width + dx;
    for (let at = y * width + Math.abs(dx); at < end; at += 2) out[written++] = plane[at];
  }
  return out;
}

/** Lays out each 3×3 patch, at a stride of 2, as channels. A full convolution is then a pointwise one. */
export function* patches(input: Tensor): Steps<Tensor> {
  const planes: Float32Array[] = [];
  for (let tap = 0; tap < 9; tap++) {
    for (const plane of input.planes) {
      planes.push(everyOtherPixel(plane, input, (tap % 3) - 1, Math.floor(tap / 3) - 1));
    }
    yield (tap + 1) / 9;
  }
  return { width: input.width / 2, height: input.height / 2, planes };
}
