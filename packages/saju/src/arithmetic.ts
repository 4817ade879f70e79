/** The remainder that is never negative, as cycles need. */
export function mod(value: number, length: number): number {
  return value - length * Math.floor(value / length);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  let total = 0;
  for (let index = 0; index < items.length; index++) total += valueOf(items[index]);
  return total;
}

/** Bends any number into a score from 0 to 100, so that extremes crowd together and never overflow. 0 gives 50. */
export function toScore(value: number): number {
  return Math.round(100 / (1 + Math.exp(-value)));
}
