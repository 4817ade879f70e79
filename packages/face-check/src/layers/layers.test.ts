import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Filter } from '../model';
import { runInSlices, type Steps } from '../steps';
import type { Tensor } from '../tensor';
import { depthwise } from './depthwise';
import { enlarge } from './enlarge';
import { patches } from './patches';
import { pointwise } from './pointwise';

fc.configureGlobal({ seed: 6, numRuns: 40 });

const even = fc.constantFrom(2, 4, 6);
const tensors = fc
  .tuple(even, even, fc.integer({ min: 1, max: 20 }), fc.nat(999))
  .map(([width, height, channels, salt]) => ({
    width,
    height,
    planes: Array.from({ length: channels }, (_, c) =>
      Float32Array.from({ length: width * height }, (_, i) => Math.sin(salt + 37 * c + i * i)),
    ),
  }));

const filterOf = (taps: number[]): Filter => ({ bias: 0.25, taps, weights: taps.map(Math.cos) });
const tapsBelow = (count: number) => fc.subarray([...Array(count).keys()]);
const apply = ({ bias, taps, weights }: Filter, read: (tap: number) => number) =>
  taps.reduce((sum, tap, i) => sum + weights[i] * read(tap), bias);

const at = ({ width, height, planes }: Tensor, c: number, x: number, y: number) =>
  x < 0 || y < 0 || x >= width || y >= height ? 0 : planes[c][y * width + x];
const around = (input: Tensor, c: number, x: number, y: number, tap: number) =>
  at(input, c, x + (tap % 3) - 1, y + Math.floor(tap / 3) - 1);

async function expectEverywhere(
  steps: Steps<Tensor>,
  definition: (c: number, x: number, y: number) => number,
) {
  const { width, planes } = await runInSlices(steps, {});
  const gaps = planes.flatMap((plane, c) =>
    [...plane].map((value, i) => Math.abs(value - definition(c, i % width, Math.floor(i / width)))),
  );
  expect(Math.max(...gaps)).toBeCloseTo(0, 4);
}

test('pointwise mixes any number of channels, with or without a shortcut and an activation', () =>
  fc.assert(
    fc.asyncProperty(tensors, tapsBelow(20), fc.boolean(), fc.boolean(), (input, taps, relu, hasShortcut) => {
      const filter = filterOf(taps.filter((tap) => tap < input.planes.length));
      return expectEverywhere(pointwise(input, [filter], relu, hasShortcut ? input : undefined), (c, x, y) =>
        Math.max(
          relu ? 0 : -Infinity,
          apply(filter, (tap) => at(input, tap, x, y)) + (hasShortcut ? at(input, c, x, y) : 0),
        ),
      );
    }),
  ));

test('depthwise convolves each channel with zeros beyond its edges', () =>
  fc.assert(
    fc.asyncProperty(tensors, tapsBelow(9), fc.constantFrom(1, 2), (input, taps, stride) => {
      const filters = input.planes.map(() => filterOf(taps));
      return expectEverywhere(depthwise(input, filters, stride), (c, x, y) =>
        apply(filters[c], (tap) => around(input, c, x * stride, y * stride, tap)),
      );
    }),
  ));

test('patches lays out every other 3×3 patch as channels', () =>
  fc.assert(
    fc.asyncProperty(tensors, (input) => {
      const channels = input.planes.length;
      return expectEverywhere(patches(input), (c, x, y) =>
        around(input, c % channels, 2 * x, 2 * y, Math.floor(c / channels)),
      );
    }),
  ));

test('enlarge keeps a slope straight, and flat beyond the outer pixel centres', () => {
  const slope = { width: 3, height: 2, planes: [Float32Array.of(0, 1, 2, 10, 11, 12)] };
  const shortcut = { width: 6, height: 4, planes: [new Float32Array(24).fill(100)] };
  const source = (index: number, last: number) => Math.min(Math.max(index / 2 - 0.25, 0), last);
  return expectEverywhere(enlarge(slope, shortcut), (_, x, y) => 100 + source(x, 2) + 10 * source(y, 1));
});
