export interface SentenceCheck {
  /** Cheap: whether the text from `from` on may have completed a claim. */
  mayClaim(sentence: string, from: number): boolean;
  /** Where the sentence first goes wrong and what is true instead, or null when nothing is wrong. */
  faultIn(sentence: string): { index: number; corrections: string[] } | null;
}

const SENTENCE_END =
  /(?<!^\s*\d{1,2})(?:[.!?。…]|(?<=[가-힣])~)["'”’)*_]{0,4}(?=\s)|(?<=[가-힣])[.!?](?=[가-힣])|\S(?=[ \t\r]{0,4}\n)/g;
/** How far back the end of a sentence can start from the character that confirms it. */
const SENTENCE_END_REACH = 5;
/** Text with no full stop is cut here, so that checking it stays linear. */
const LONGEST_SENTENCE = 600;
const LIST_OR_HEADING_LEAD = /^\s*(?:(?:[-*•>]|#{1,6}|\d{1,2}[.)]) +)*/;

function sentenceEnd(text: string, from: number): number | null {
  SENTENCE_END.lastIndex = Math.max(0, from - SENTENCE_END_REACH);
  const end = SENTENCE_END.test(text) ? SENTENCE_END.lastIndex : Infinity;
  if (end <= LONGEST_SENTENCE) return end;
  return text.length > LONGEST_SENTENCE + SENTENCE_END_REACH ? cutBetweenCharacters(text) : null;
}

function cutBetweenCharacters(text: string): number {
  return text.slice(0, LONGEST_SENTENCE).isWellFormed() ? LONGEST_SENTENCE : LONGEST_SENTENCE - 1;
}

function leavesBoldOpen(text: string): boolean {
  return text.split('**').length % 2 === 0;
}

export function splitSentences(text: string): string[] {
  const end = sentenceEnd(text, 0);
  return end === null ? [text] : [text.slice(0, end), ...splitSentences(text.slice(end))];
}

/**
 * Text that is checked as it grows. Words show as they come, until a sentence goes wrong: the rest of
 * that one is held back, and at its end the truth takes its place.
 */
export class CheckedText {
  private settled = '';
  /** The sentence under way, with the white space before it. */
  private open = '';
  private faultIndex: number | null = null;
  private readonly corrections = new Set<string>();

  constructor(private readonly check: SentenceCheck) {}

  get written(): string {
    return this.settled + this.open;
  }

  get visible(): string {
    return this.settled + (this.faultIndex === null ? this.open : this.open.slice(0, this.faultIndex));
  }

  append(text: string): void {
    let from = this.open.length;
    this.open += text;
    for (let end = sentenceEnd(this.open, from); end !== null; end = sentenceEnd(this.open, from)) {
      this.settle(end);
      from = 0;
    }
    if (this.faultIndex === null && this.check.mayClaim(this.open, from)) {
      this.faultIndex = this.check.faultIn(this.open)?.index ?? null;
    }
  }

  /** Takes the spaces off the end, and answers whether there were any. */
  dropTrailingSpaces(): boolean {
    const { length } = this.open;
    this.open = this.open.replace(/ +$/, '');
    return this.open.length < length;
  }

  /** Ends the sentence under way, and answers the whole text. */
  end(): string {
    this.settle(this.open.length);
    return this.settled;
  }

  private settle(end: number): void {
    const sentence = this.open.slice(0, end);
    const fault = this.check.faultIn(sentence);
    this.settled += fault ? this.correct(sentence, fault.corrections) : sentence;
    this.open = this.open.slice(end);
    this.faultIndex = null;
  }

  /** A correction is given once. A sentence that repeats the mistake leaves only its paragraph break. */
  private correct(sentence: string, corrections: string[]): string {
    const unsaid = [...new Set(corrections)].filter((correction) => !this.corrections.has(correction));
    for (const correction of unsaid) this.corrections.add(correction);
    const lead = LIST_OR_HEADING_LEAD.exec(sentence)?.[0] ?? '';
    const truth = unsaid.length > 0 ? lead + unsaid.join(' ') : lead.replace(/[^\n]/g, '');
    if (!leavesBoldOpen(sentence)) return truth;
    // Bold that runs over several sentences must keep both its ends.
    return leavesBoldOpen(this.settled) ? `**${truth}` : `${lead}**${unsaid.join(' ') || corrections[0]}`;
  }
}
