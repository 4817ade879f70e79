import type { Steps } from '../steps';
import type { Tensor } from '../tensor';

function addDoubled(plane: Float32Array, { width, height }: Tensor, base: Float32Array): Float32Array {
  const out = base.slice();
  for (let y = 0, written = 0; y < 2 * height; y++) {
    const row = y >> 1;
    const near = row * width;
    const far = (y % 2 === 0 ? Math.max(row - 1, 0) : Math.min(row + 1, height - 1)) * width;
    let here = 0.75 * plane[near] + 0.25 * plane[far];
    let before = here;
    for (let x = 1; x <= width; x++) {
      const after = x < width ? 0.75 * plane[near + x] + 0.25 * plane[far + x] : here;
      out[written++] += 0.75 * here + 0.25 * before;
      out[written++] += 0.75 * here + 0.25 * after;
      before = here;
      here = after;
    }
  }
  return out;
}

/** Doubles the input's size, bilinearly between pixel centres, and adds the shortcut. */
export function* enlarge(input: Tensor, shortcut: Tensor): Steps<Tensor> {
  const planes: Float32Array[] = [];
  for (const plane of input.planes) {
    planes.push(addDoubled(plane, input, shortcut.planes[planes.length]));
    yield planes.length / input.planes.length;
  }
  return { ...shortcut, planes };
}
