import type { Locale, Localized } from '@dalmasil/saju/types';

export const SUITS = ['wands', 'cups', 'swords', 'pentacles'] as const;
export type Suit = (typeof SUITS)[number];

/** What a card says when it lies one way up. */
export interface Sense {
  /** Three, with commas between. */
  keywords: Localized;
  meaning: Localized;
}

export interface Card {
  id: number;
  name: Localized;
  /** Null for the major arcana. */
  suit: Suit | null;
  /** 0 to 21 for the major arcana. In a suit, 1 to 10, then page, knight, queen and king. */
  rank: number;
  upright: Sense;
  reversed: Sense;
}

export interface DrawnCard {
  cardId: number;
  reversed: boolean;
}

export interface SpreadPosition {
  name: Localized;
  /** The question that the card in this place answers. */
  asks: Localized;
}

export interface Spread {
  id: string;
  name: Localized;
  positions: readonly [SpreadPosition, SpreadPosition, SpreadPosition];
}

export type SenseText = Record<Locale, [keywords: string, meaning: string]>;

export interface CardText {
  upright: SenseText;
  reversed: SenseText;
}
