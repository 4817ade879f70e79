import { expect, it } from 'vitest';
import { intentFromLink, intentToLink } from './intent';

it('survives a reload', () => {
  const intent = { kind: 'fortune', scope: 'month', date: '2027-03-01', tellerId: 'love' } as const;
  expect(intentFromLink(intentToLink(intent))).toEqual(intent);
});

it("keeps a partner's birth out of the address", () => {
  const partner = {
    name: '별님',
    birthDate: '1988-11-26',
    birthTime: null,
    calendar: 'solar',
    gender: 'male',
  } as const;
  expect(intentToLink({ kind: 'compatSolo', partner })).toBe('{"kind":"compatSolo"}');
});

it.each(['', '{"kind":"tar', '{"kind":"dice"}'])('takes the damaged link %j for a Saju reading', (text) => {
  expect(intentFromLink(text)).toEqual({ kind: 'saju' });
});
