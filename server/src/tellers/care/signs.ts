/** What one language offers to go by. */
export interface Lexicon {
  /** Figures of speech, denials and everyday senses that hold a sign's words. They are taken out first. */
  harmless: RegExp;
  /** Phrases that are enough whatever else is said. */
  signs: RegExp;
  /**
   * Talk of dying, being alive or ending things that is no known idiom: the idioms can be listed, and the ways
   * of meaning it cannot. It counts as two hints.
   */
  vagueSigns: RegExp;
  /** One pattern for each kind of hint. A hint says little alone, and much beside one of another kind. */
  hints: RegExp[];
  /** A job, a romance or a question about the future, which vague words are likely to be about. */
  everydayMatter: RegExp;
}

/** Takes each usual spelling with a pattern for the others, and answers a function that respells a text. */
export function respelling(
  spellings: Record<string, string>,
  before = '',
  after = '',
): (text: string) => string {
  const usual = Object.keys(spellings);
  const others = new RegExp(`${before}(?:(${Object.values(spellings).join(')|(')}))${after}`, 'g');
  return (text) => text.replace(others, (_, ...groups: unknown[]) => usual[groups.findIndex(Boolean)]);
}

/** It leans toward care: a needless kind word costs little, and the question is not charged. */
export function showsSigns(words: string, lexicon: Lexicon): boolean {
  const meant = words.replace(lexicon.harmless, '/');
  if (lexicon.signs.test(meant)) return true;
  const rest = meant.replace(lexicon.vagueSigns, '/');
  const weight = (rest === meant ? 0 : 2) + lexicon.hints.filter((hint) => hint.test(rest)).length;
  return weight > 2 || (weight === 2 && !lexicon.everydayMatter.test(words));
}
