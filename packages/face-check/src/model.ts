import { toByteArray } from 'base64-js';

/** A convolution's numbers: a row for each output channel, with its weights and then its bias. */
export interface PackedMatrix {
  rows: number;
  columns: number;
  /** Base64 of one bit a cell, set where the cell is not zero. */
  kept: string;
  /** Base64 of those cells, as 16-bit floats. */
  values: string;
}

/** `input` and `shortcut` name earlier results: 0 is what the first layer is given, n what the nth made. */
export type Layer = { input: number; shortcut?: number } & (
  | { kind: 'patches' }
  | { kind: 'depthwise'; stride: number; matrix: PackedMatrix }
  | { kind: 'pointwise'; relu: boolean; matrix: PackedMatrix }
  | { kind: 'enlarge'; shortcut: number }
);

export interface Model {
  notice: string;
  /** From a picture to features at a quarter of its size. */
  features: Layer[];
  /** From features to how likely a face is at each anchor. */
  scores: Layer[];
  /** From features to the box and key points at each anchor. */
  shapes: Layer[];
}

/** One output channel of a convolution, without its zero weights. */
export interface Filter {
  bias: number;
  /** The column of each weight. */
  taps: number[];
  weights: number[];
}

function halfToNumber(bits: number): number {
  const exponent = (bits >> 10) & 31;
  const fraction = bits & 1023;
  const size = (exponent === 0 ? fraction : (1024 + fraction) * (1 << (exponent - 1))) / 0x1000000;
  return bits & 0x8000 ? -size : size;
}

function unpack({ rows, columns, kept, values }: PackedMatrix): Filter[] {
  const bits = toByteArray(kept);
  const halves = new Uint16Array(toByteArray(values).buffer);
  const filters: Filter[] = [];
  for (let cell = 0, next = 0; filters.length < rows;) {
    const filter: Filter = { bias: 0, taps: [], weights: [] };
    for (let column = 0; column < columns; column++, cell++) {
      if (!(bits[cell >> 3] & (1 << (cell & 7)))) continue;
      const value = halfToNumber(halves[next++]);
      if (column === columns - 1) {
        filter.bias = value;
      } else {
        filter.taps.push(column);
        filter.weights.push(value);
      }
    }
    filters.push(filter);
  }
  return filters;
}

const unpacked = new Map<PackedMatrix, Filter[]>();

/** Unpacks a layer when it first runs, so that loading the model never holds the thread. */
export function filtersOf(matrix: PackedMatrix): Filter[] {
  const filters = unpacked.get(matrix) ?? unpack(matrix);
  unpacked.set(matrix, filters);
  return filters;
}
