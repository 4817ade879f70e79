import type { Localized } from '@dalmasil/saju/types';
import { CUPS } from './meanings/cups';
import { MAJOR_ARCANA } from './meanings/majorArcana';
import { PENTACLES } from './meanings/pentacles';
import { SWORDS } from './meanings/swords';
import { WANDS } from './meanings/wands';
import type { Card, CardText, DrawnCard, Sense, SenseText, Suit } from './types';
import { SUITS } from './types';

const SUIT_TEXTS: Record<Suit, { name: Localized; cards: CardText[] }> = {
  wands: { name: { ko: '완드', en: 'Wands' }, cards: WANDS },
  cups: { name: { ko: '컵', en: 'Cups' }, cards: CUPS },
  swords: { name: { ko: '소드', en: 'Swords' }, cards: SWORDS },
  pentacles: { name: { ko: '펜타클', en: 'Pentacles' }, cards: PENTACLES },
};

const RANK_NAMES = {
  ko: '에이스 2 3 4 5 6 7 8 9 10 시종 기사 여왕 왕'.split(' '),
  en: 'Ace Two Three Four Five Six Seven Eight Nine Ten Page Knight Queen King'.split(' '),
};

function toSense({ ko, en }: SenseText): Sense {
  return { keywords: { ko: ko[0], en: en[0] }, meaning: { ko: ko[1], en: en[1] } };
}

const majorArcana = MAJOR_ARCANA.map((text, rank) => ({ ...text, suit: null, rank }));

const minorArcana = SUITS.flatMap((suit) => {
  const { name, cards } = SUIT_TEXTS[suit];
  return cards.map((text, index) => ({
    ...text,
    name: { ko: `${name.ko} ${RANK_NAMES.ko[index]}`, en: `${RANK_NAMES.en[index]} of ${name.en}` },
    suit,
    rank: index + 1,
  }));
});

/** In the order of their ids, which stored draws rely on. */
export const CARDS: readonly Card[] = [...majorArcana, ...minorArcana].map((card, id) => ({
  ...card,
  id,
  upright: toSense(card.upright),
  reversed: toSense(card.reversed),
}));

export function cardById(id: number): Card {
  const card = CARDS[id];
  if (!card) throw new RangeError(`No tarot card has the id ${id}`);
  return card;
}

/** A card's name, with the keywords and meaning for the way that it fell. */
export function readCard({ cardId, reversed }: DrawnCard): Sense & { name: Localized } {
  const card = cardById(cardId);
  return { name: card.name, ...(reversed ? card.reversed : card.upright) };
}
