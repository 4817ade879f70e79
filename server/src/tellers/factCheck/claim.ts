import type { Element, Position } from '@dalmasil/saju/types';
import type { Mention, Part } from './mentions';

export interface Span {
  start: number;
  end: number;
}

/** Which luck cycle is meant. A number is one of its years. */
export type When = 'now' | 'next' | 'ever' | number;

/** Something that a stretch of a sentence says about a chart. */
export type Claim = Span &
  (
    | { kind: 'pillar'; position: Position; part: Part; value: Mention }
    | { kind: 'allPillars'; values: Mention[] }
    | { kind: 'hasStem'; value: Mention }
    | { kind: 'hasHour' }
    | { kind: 'luck'; when: When; value: Mention }
    | { kind: 'count'; element: Element; range: number[] }
    | { kind: 'most' | 'half'; element: Element }
  );

const CLAUSE_BREAK =
  /[,;]| (?:but|while|whereas|and|so|because|though) |(?<=[가-힣](?:고|며|지만|는데|인데|서|니까|보면|보니)) (?!있|계|하[셨시])/;

export function clauseBefore(text: string, index: number): string {
  return text.slice(0, index).split(CLAUSE_BREAK).at(-1) ?? '';
}

export function clauseAfter(text: string, index: number): string {
  return text.slice(index).split(CLAUSE_BREAK, 1)[0];
}

/** One pattern out of several, each of which can then have a line and a comment of its own. */
export function either(...patterns: string[]): RegExp {
  return new RegExp(patterns.join('|'));
}

/** Like `matchAll`, which would copy the pattern at every call. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
