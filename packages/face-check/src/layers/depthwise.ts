import type { Filter } from '../model';
import type { Steps } from '../steps';
import type { Tensor } from '../tensor';

/** Three views of one plane with blank rows around it, so that one index reads a column of three. */
interface Rows {
  top: Float32Array;
  middle: Float32Array;
  bottom: Float32Array;
}

/** Slides a 3×3 window along each row, in locals, and reads only the columns that enter it. */
function slide({ top, middle, bottom }: Rows, width: number, stride: number, filter: Filter): Float32Array {
  const { bias, taps, weights } = filter;
  const kernel = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  taps.forEach((tap, i) => (kernel[tap] = weights[i]));
  const [w0, w1, w2, w3, w4, w5, w6, w7, w8] = kernel;
  const size = middle.length;
  const out = new Float32Array(size / stride / stride);
  for (let start = 0, written = 0; start < size; start += width * stride) {
    const end = start + width;
    // prettier-ignore
    let v0 = 0, v1 = top[start], v2: number,
      v3 = 0, v4 = middle[start], v5: number,
      v6 = 0, v7 = bottom[start], v8: number;
    for (let right = start + 1; right <= end; right++) {
      if (right < end) {
        v2 = top[right];
        v5 = middle[right];
        v8 = bottom[right];
      } else {
        v2 = v5 = v8 = 0;
      }
      out[written++] =
        bias + w0 * v0 + w1 * v1 + w2 * v2 + w3 * v3 + w4 * v4 + w5 * v5 + w6 * v6 + w7 * v7 + w8 * v8;
      if (stride < 2) {
        v0 = v1;
        v3 = v4;
        v6 = v7;
        v1 = v2;
        v4 = v5;
        v7 = v8;
      } else if (++right < end) {
        v0 = v2;
        v3 = v5;
        v6 = v8;
        v1 = top[right];
        v4 = middle[right];
        v7 = bottom[right];
      }
    }
  }
  return out;
}

/** A 3×3 convolution of each channel by itself, with zeros beyond the edges and a stride of 1 or 2. */
export function* depthwise(input: Tensor, filters: Filter[], stride: number): Steps<Tensor> {
  const { width, height } = input;
  const top = new Float32Array(width * (height + 2));
  const rows = { top, middle: top.subarray(width, -width), bottom: top.subarray(2 * width) };
  const planes: Float32Array[] = [];
  for (const filter of filters) {
    rows.middle.set(input.planes[planes.length]);
    planes.push(slide(rows, width, stride, filter));
    yield planes.length / filters.length;
  }
  return { width: width / stride, height: height / stride, planes };
}
