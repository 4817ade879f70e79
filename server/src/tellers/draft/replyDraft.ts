import type { Finding } from '@dalmasil/saju/types';
import { CheckedText, type SentenceCheck } from './checkedText';
import { MarkerReader, type MarkerListener } from './markers';

interface FinishedReply {
  text: string;
  citations: Finding[];
  suggestions: string[];
  /** Our caring reply stands in place of a reading. */
  isCare?: true;
}

export interface ReplyDraft {
  /** Takes the model's next raw chunk, and answers the whole text to show. It normally only grows. */
  push(chunk: string): string;
  finish(): FinishedReply;
}

interface DraftSources {
  /** In the order that the prompt numbers them. */
  findings: Finding[];
  check: SentenceCheck;
  /** What to show if the model sees a risk of self-harm in the question. */
  careReply: string | null;
  /** Makes the three questions to offer out of those that the model gave. */
  completeSuggestions(given: string[]): string[];
}

/** What a model puts before its suggestions: a bullet, a rule, a heading or a line such as "Ask next:". */
const SUGGESTIONS_LEAD =
  /^[\s*_•-]*(?:\d[.)]|#.*|.{0,60}[:：]|[^.!?]{0,30}(?:질문|questions)[^.!?]{0,10}\*\*)?[\s*_]*$/i;
const HAS_WORDS = /\p{L}/u;
const STARTS_WORD = /^[\p{L}\p{N}]/u;

function withoutSuggestionsLead(text: string): string {
  const lines = text.split('\n');
  const last = lines.findLastIndex((line) => !SUGGESTIONS_LEAD.test(line.trim().slice(0, 100)));
  return (last < 0 ? text : lines.slice(0, last + 1).join('\n')).trimEnd().replace(/\n{3,}/g, '\n\n');
}

export class Draft implements ReplyDraft, MarkerListener {
  private readonly reader = new MarkerReader(this);
  private readonly citations = new Set<Finding>();
  private suggestions: string[] = [];
  private text: CheckedText;
  private shown = '';
  private care: string | null = null;
  /** Set from a marker until the next word, which closes up the gap that the marker left. */
  private gap: 'spaced' | 'tight' | null = null;

  constructor(private readonly sources: DraftSources) {
    this.text = new CheckedText(sources.check);
  }

  push(chunk: string): string {
    this.reader.push(chunk);
    if (this.care) return this.care;
    const visible = this.reader.isMidMarker ? this.text.visible.trimEnd() : this.text.visible;
    // Taking back the end of the text would cost every client a replacement for nothing.
    if (visible.length >= this.shown.length || !this.shown.startsWith(visible)) this.shown = visible;
    return this.shown;
  }

  finish(): FinishedReply {
    this.reader.end();
    if (this.care) return { text: this.care, citations: [], suggestions: [], isCare: true };
    const { check, completeSuggestions } = this.sources;
    const whole = this.text.end();
    const text = this.suggestions.length > 0 ? withoutSuggestionsLead(whole) : whole;
    return {
      text: text.trim() === '' ? '' : text,
      citations: [...this.citations],
      suggestions: completeSuggestions(this.suggestions.filter((question) => !check.faultIn(question))),
    };
  }

  onText(text: string): void {
    if (this.gap === null) return this.text.append(text);

    const words = this.closeGap(text);
    if (words === '') return;
    this.gap = null;
    this.text.append(words);
  }

  onCitation(numbers: number[]): void {
    for (const number of numbers) {
      const finding = this.sources.findings[number - 1];
      if (finding) this.citations.add(finding);
    }
    this.openGap();
  }

  onSuggestionStart(): void {
    this.suggestions.push('');
  }

  onSuggestionText(text: string): void {
    this.suggestions[this.suggestions.length - 1] += text;
  }

  /** After other words, the marker is only being quoted. */
  onConcern(): void {
    if (!HAS_WORDS.test(this.text.written)) this.care = this.sources.careReply;
  }

  onReasoningEnd(opened: boolean): void {
    if (!opened) {
      this.text = new CheckedText(this.sources.check);
      this.shown = '';
      this.care = null;
      this.citations.clear();
      this.suggestions = [];
    }
    this.openGap();
  }

  private openGap(): void {
    this.gap = this.text.dropTrailingSpaces() ? 'spaced' : (this.gap ?? 'tight');
  }

  private closeGap(next: string): string {
    const { written } = this.text;
    if (written === '') return next.trimStart();
    if (written.endsWith('\n')) return next.replace(/^ +/, '');
    return this.gap === 'spaced' && STARTS_WORD.test(next) ? ` ${next}` : next;
  }
}
