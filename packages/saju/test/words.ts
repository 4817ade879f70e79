import { expect } from 'vitest';
import type { Finding, FourPillars } from '../src';
import { isTermId } from '../src/terms';

/** Findings have their own ids, whole sentences in each language, and evidence that is in the charts. */
export function expectSoundFindings(findings: Finding[], people: FourPillars[]): void {
  expect(new Set(findings.map(({ id }) => id)).size).toBe(findings.length);
  for (const { label, text, evidence, terms } of findings) {
    expect(text.ko).toMatch(/^[^a-z]+요\.$/);
    expect(text.en).toMatch(/^[A-Z][^가-힣]+\.$/);
    expect(label.ko + label.en + text.en).not.toMatch(/undefined|object/);
    expect(`${label.ko} ${text.ko}`).not.toMatch(/병신(?!합?\(丙)/);
    expect(evidence.filter(({ person = 0, position }) => !people[person][position])).toEqual([]);
    expect(terms.filter((term) => !isTermId(term))).toEqual([]);
  }
}
