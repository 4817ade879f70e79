import { expect, it } from 'vitest';
import { priceOf, savedReadings } from './offer';

const member = { guestAllowance: null };
const guest = (readings: number) => ({ guestAllowance: { readings, questions: 3 } });
const fresh = { freeReadingLeft: true };
const read = { freeReadingLeft: false };

it.each([
  ['saju', fresh, member, 0],
  ['saju', read, member, 1],
  ['saju', fresh, guest(1), 0],
  ['saju', fresh, guest(0), 'signUp'],
  ['compatSolo', fresh, member, 2],
  ['compatRoom', fresh, member, 2],
  ['tarot', undefined, member, 2],
  ['face', fresh, guest(1), 'signUp'],
  ['fortune', read, member, 0],
])('prices %s for %j and %j at %s', (kind, profile, user, price) => {
  expect(priceOf(kind, profile, user)).toBe(price);
});

it('offers to reopen basic Saju readings only', () => {
  const basic = { sessionId: 'a', topic: null, tellerId: 'love' };
  const profile = { readings: [{ sessionId: 'b', topic: 'wealth', tellerId: 'daily' }, basic] };
  expect(savedReadings('saju', profile)).toEqual([basic]);
  expect(savedReadings('fortune', profile)).toEqual([]);
});
