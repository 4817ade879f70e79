import type { Filter } from '../model';
import type { Steps } from '../steps';
import type { Tensor } from '../tensor';

const TAPS_PER_PASS = 8;

/**
 * An interpreter pays far more to read an array than to multiply. So each pass holds eight weights in
 * locals and reads only their planes, and the last pass applies the activation as it writes.
 */
function mix(planes: Float32Array[], filter: Filter, relu: boolean, shortcut?: Float32Array): Float32Array {
  const size = planes[0].length;
  const out = new Float32Array(size);
  const sources = filter.taps.map((tap) => planes[tap]);
  const { weights } = filter;
  for (let at = 0; at === 0 || at < sources.length; at += TAPS_PER_PASS) {
    // prettier-ignore
    const p0 = sources[at], p1 = sources[at + 1], p2 = sources[at + 2], p3 = sources[at + 3],
      p4 = sources[at + 4], p5 = sources[at + 5], p6 = sources[at + 6], p7 = sources[at + 7],
      w0 = weights[at], w1 = weights[at + 1], w2 = weights[at + 2], w3 = weights[at + 3],
      w4 = weights[at + 4], w5 = weights[at + 5], w6 = weights[at + 6], w7 = weights[at + 7];
    const left = sources.length - at;
    const bias = at === 0 ? filter.bias : 0;
    const carried = at === 0 ? shortcut : out;
    const floor = relu && left <= TAPS_PER_PASS ? 0 : -Infinity;
    for (let i = 0; i < size; i++) {
      let sum = carried === undefined ? bias : bias + carried[i];
      if (left >= 4) {
        sum += w0 * p0[i] + w1 * p1[i] + w2 * p2[i] + w3 * p3[i];
        if (left >= 8) sum += w4 * p4[i] + w5 * p5[i] + w6 * p6[i] + w7 * p7[i];
        else if (left >= 7) sum += w4 * p4[i] + w5 * p5[i] + w6 * p6[i];
        else if (left >= 6) sum += w4 * p4[i] + w5 * p5[i];
        else if (left >= 5) sum += w4 * p4[i];
      } else if (left >= 3) sum += w0 * p0[i] + w1 * p1[i] + w2 * p2[i];
      else if (left >= 2) sum += w0 * p0[i] + w1 * p1[i];
      else if (left >= 1) sum += w0 * p0[i];
      out[i] = sum > floor ? sum : floor;
    }
  }
  return out;
}

/** A 1×1 convolution, plus the shortcut. Seven in ten of the model's weights here are zero, and cost nothing. */
export function* pointwise(
  input: Tensor,
  filters: Filter[],
  relu: boolean,
  shortcut?: Tensor,
): Steps<Tensor> {
  const planes: Float32Array[] = [];
  for (const filter of filters) {
    planes.push(mix(input.planes, filter, relu, shortcut?.planes[planes.length]));
    yield planes.length / filters.length;
  }
  return { ...input, planes };
}
