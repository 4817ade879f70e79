import type { TermId } from '../terms';
import type { CharacterRef, Element, Localized, Star, Tone } from '../types';

export interface Wording {
  label: Localized;
  text: Localized;
}

/** What a rule saw in a chart. Only the drafts that rank high enough are worded and timed. */
export interface Draft {
  id: string;
  /** 0 to 100: how much it says about the topic. */
  weight: number;
  tone: Tone;
  evidence: CharacterRef[];
  terms: TermId[];
  /** A month or year that brings this element or star bears on the finding. */
  stirredBy?: Element | Star;
  word: () => Wording;
}
