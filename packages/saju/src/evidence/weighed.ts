import type { TermId } from '../terms';
import type { Finding, Tone } from '../types';

/** A finding with no dates of its own, and how much it matters beside the others. */
export interface Weighed extends Omit<Finding, 'terms' | 'timing'> {
  terms: TermId[];
  weight: number;
}

const NOTICEABLE = 0.25;

export function toneOf(favour: number): Tone {
  if (favour > NOTICEABLE) return 'good';
  return favour < -NOTICEABLE ? 'hard' : 'mixed';
}

export function heaviestFirst<T extends { weight: number }>(items: T[]): T[] {
  return [...items].sort((a, b) => b.weight - a.weight);
}

/** The heaviest of each kind, so that a reading never gives the same advice twice. */
export function oneOfEachKind<T extends { kind: string; weight: number }>(items: T[]): T[] {
  const sorted = heaviestFirst(items);
  return sorted.filter((item) => item === sorted.find(({ kind }) => kind === item.kind));
}

export function rank(candidates: Weighed[], most: number): Finding[] {
  return heaviestFirst(candidates)
    .slice(0, most)
    .map(({ id, label, text, tone, evidence, terms }) => ({
      id,
      label,
      text,
      tone,
      evidence,
      terms,
      timing: null,
    }));
}
