import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DECK_SIZE, shuffleDeck } from './shuffle';

function seeded(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (below: number) => {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * below);
  };
}

test('no card is repeated or lost, whatever the random source gives', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (numbers) => {
      const ids = shuffleDeck((below) => numbers.next().value % below).map(({ cardId }) => cardId);
      expect(ids.sort((a, b) => a - b)).toEqual([...Array(78).keys()]);
    }),
    { seed: 78 },
  );
});

test('every card is equally likely in every slot, either way up', () => {
  const perCell = 100;
  const counts = new Array(DECK_SIZE * DECK_SIZE * 2).fill(0);
  const randomInt = seeded(2027);
  for (let round = 0; round < DECK_SIZE * 2 * perCell; round++) {
    shuffleDeck(randomInt).forEach(({ cardId, reversed }, slot) => {
      counts[(slot * DECK_SIZE + cardId) * 2 + Number(reversed)]++;
    });
  }

  const chiSquare = counts.reduce((sum, count) => sum + (count - perCell) ** 2 / perCell, 0);
  const freedom = counts.length - DECK_SIZE;
  const deviations = Math.abs(chiSquare - freedom) / Math.sqrt(2 * freedom);
  expect(deviations).toBeLessThan(3);
});
