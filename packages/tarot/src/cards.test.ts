import { expect, test } from 'vitest';
import { cardById, CARDS, readCard } from './cards';

test('the deck has 22 major arcana and 14 cards in each suit', () => {
  const sizes = [null, 'wands', 'cups', 'swords', 'pentacles'].map(
    (suit) => CARDS.filter((card) => card.suit === suit).length,
  );
  expect(sizes).toEqual([22, 14, 14, 14, 14]);
});

test.each([
  [0, '바보', 'The Fool'],
  [17, '별', 'The Star'],
  [22, '완드 에이스', 'Ace of Wands'],
  [37, '컵 2', 'Two of Cups'],
  [62, '소드 여왕', 'Queen of Swords'],
  [77, '펜타클 왕', 'King of Pentacles'],
])('card %i is %s', (id, ko, en) => {
  expect(cardById(id)).toMatchObject({ id, name: { ko, en } });
});

test.each([
  ['ko', /^[^a-z]+$/i],
  ['en', /^[^가-힣]+$/],
] as const)('every card has its own words in %s, both ways up', (locale, script) => {
  const senses = CARDS.flatMap((card) => [card.upright, card.reversed]);
  for (const { keywords, meaning } of senses) {
    expect(keywords[locale].split(', ')).toHaveLength(3);
    expect(keywords[locale] + meaning[locale]).toMatch(script);
  }
  expect(new Set(senses.map(({ meaning }) => meaning[locale])).size).toBe(156);
});

test('a card is read the way that it fell', () => {
  expect(readCard({ cardId: 19, reversed: false }).keywords.en).toBe('Joy, success, vitality');
  expect(readCard({ cardId: 19, reversed: true }).keywords.en).toBe('Late joy, high hopes, haze');
});

test.each([-1, 78, 1.5])('there is no card %d', (id) => {
  expect(() => cardById(id)).toThrow(RangeError);
});
