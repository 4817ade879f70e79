/** What a model's raw output says, once its markers are told apart from its words. */
export interface MarkerListener {
  onText(text: string): void;
  /** `[F2]`, with findings numbered from 1. */
  onCitation(numbers: number[]): void;
  /** `[Q]`. The rest of its line follows through `onSuggestionText`. */
  onSuggestionStart(): void;
  onSuggestionText(text: string): void;
  /** `[CARE]`: the model saw a risk of self-harm. */
  onConcern(): void;
  /** `opened` is false where the chat template held the `<think>`, so that all before was reasoning. */
  onReasoningEnd(opened: boolean): void;
}

const NUMBERS = String.raw`\^? ?F ?\d[\dF ,;-]{0,40}`;
const WHOLE_MARKER = [
  String.raw`(?<citation>\[\[${NUMBERS}\]\]|[[(【]${NUMBERS}[\])】])`,
  String.raw`(?<suggestion>[[【] ?Q ?\d?[\]】:])`,
  String.raw`(?<concern>\[CARE\])`,
  '(?<reasoningStart><think(?:ing)?>)',
  '(?<reasoningEnd></think(?:ing)?>)',
  // A model may copy the tags that the prompt puts around users' words.
  '</?(?:name|message)>',
].join('|');
const CUT_MARKER = [
  String.raw`\[\[${NUMBERS}\]`,
  String.raw`(?:\[\[|[[(【])(?:${NUMBERS}|\^? ?(?:F ?|Q ?\d?)?)`,
  String.raw`\[C(?:A|AR|ARE)?`,
  '</?(?:[tnm][a-z]{0,7})?',
].join('|');

const MARKER_MID_STREAM = new RegExp(`${WHOLE_MARKER}|(?<cut>${CUT_MARKER})$`, 'i');
const MARKER_AT_END = new RegExp(WHOLE_MARKER, 'i');

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;
const ENDS_MID_CHARACTER = /[\uD800-\uDBFF]$/;

/** Splits a stream into words and markers. It holds back only what may still become a marker. */
export class MarkerReader {
  private halfCharacter = '';
  private halfMarker = '';
  private mode: 'text' | 'suggestion' | 'reasoning' = 'text';

  constructor(private readonly listener: MarkerListener) {}

  get isMidMarker(): boolean {
    return this.halfMarker !== '';
  }

  push(chunk: string): void {
    const raw = this.halfCharacter + chunk;
    const end = ENDS_MID_CHARACTER.test(raw) ? raw.length - 1 : raw.length;
    this.halfCharacter = raw.slice(end);
    this.read(raw.slice(0, end).replace(UNSTORABLE, ''), MARKER_MID_STREAM);
  }

  end(): void {
    this.read('', MARKER_AT_END);
  }

  private read(text: string, pattern: RegExp): void {
    let rest = this.halfMarker + text;
    this.halfMarker = '';
    for (let match = pattern.exec(rest); match; match = pattern.exec(rest)) {
      this.takeText(rest.slice(0, match.index));
      this.takeMarker(match.groups ?? {});
      rest = rest.slice(match.index + match[0].length);
    }
    this.takeText(rest);
  }

  private takeMarker({
    cut,
    citation,
    suggestion,
    concern,
    reasoningStart,
    reasoningEnd,
  }: Record<string, string>): void {
    if (cut) {
      this.halfMarker = cut;
    } else if (reasoningEnd) {
      this.listener.onReasoningEnd(this.mode === 'reasoning');
      this.mode = 'text';
    } else if (reasoningStart || this.mode === 'reasoning') {
      this.mode = 'reasoning';
    } else if (suggestion) {
      this.mode = 'suggestion';
      this.listener.onSuggestionStart();
    } else if (concern) {
      this.listener.onConcern();
    } else if (citation && this.mode === 'text') {
      this.listener.onCitation(Array.from(citation.matchAll(/\d+/g), Number));
    }
  }

  private takeText(text: string): void {
    if (text === '' || this.mode === 'reasoning') return;
    if (this.mode === 'text') return this.listener.onText(text);

    const lineEnd = text.indexOf('\n');
    this.listener.onSuggestionText(lineEnd < 0 ? text : text.slice(0, lineEnd));
    if (lineEnd < 0) return;
    this.mode = 'text';
    this.takeText(text.slice(lineEnd));
  }
}
