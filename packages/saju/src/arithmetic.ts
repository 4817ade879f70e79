/** The remainder that is never negative, as cycles need. */
export function mod(value: number, length: number): number {
  return ((value % length) + length) % length;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
