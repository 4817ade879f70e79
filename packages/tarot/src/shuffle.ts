import { CARDS } from './cards';
import type { DrawnCard } from './types';

export const DECK_SIZE = CARDS.length;

/** Every order is equally likely, and each card is reversed half the time. */
export function shuffleDeck(randomInt: (below: number) => number): DrawnCard[] {
  const deck = CARDS.map(({ id }) => ({ cardId: id, reversed: randomInt(2) === 1 }));
  for (let last = deck.length - 1; last > 0; last--) {
    const other = randomInt(last + 1);
    [deck[last], deck[other]] = [deck[other], deck[last]];
  }
  return deck;
}
