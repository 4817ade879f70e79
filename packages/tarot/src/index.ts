export { CARDS, readCard } from './cards';
export { DECK_SIZE, shuffleDeck } from './shuffle';
export { spreadFor } from './spreadFor';
export { SPREAD_SIZE, spreadById } from './spreads';
export type { Card, DrawnCard, Sense, Spread, SpreadPosition, Suit } from './types';
