export const GLOSS = '(?: ?\\([^)\\d]{1,12}\\))?';

/** The counts that a word without a number allows. */
export const RANGES = { none: [0, 0], few: [0, 1], one: [1, 1], some: [1, 8], many: [2, 8] };

/** `numbers` gives each element of a list its own number, in order. */
export type Meaning = 'number' | 'numbers' | 'most' | 'half' | keyof typeof RANGES;

export interface CountGrammar {
  /** No pattern matches a text without this, which saves trying them. */
  anyElement: RegExp;
  /** Where two match the same words, the earlier one holds. */
  patterns: [RegExp, Meaning][];
}

export function countGrammar(anyElement: string, patterns: [string, Meaning][]): CountGrammar {
  return {
    anyElement: new RegExp(anyElement),
    patterns: patterns.map(([pattern, meaning]) => [new RegExp(pattern, 'g'), meaning]),
  };
}
