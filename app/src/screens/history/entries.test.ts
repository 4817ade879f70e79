import type { SessionSummary } from '@dalmasil/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { spanOf, titleOf } from '../../components/history/sessionWords';
import { entriesOf } from './entries';

const NOW = new Date(2027, 0, 3, 0, 30);
const at = (instant: Date) => ({ updatedAt: instant.toISOString() }) as SessionSummary;

it("groups by the phone's calendar, not by hours gone by", () => {
  const instants = [
    new Date(2027, 0, 3, 0, 0),
    new Date(2027, 0, 2, 23, 59),
    new Date(2027, 0, 2, 0, 0),
    new Date(2026, 11, 28, 0, 0),
    new Date(2026, 11, 27, 23, 59),
    new Date(2025, 11, 27),
  ];
  expect(entriesOf(instants.map(at), NOW).map(({ heading }) => heading)).toEqual([
    '오늘',
    '어제',
    undefined,
    '지난 7일',
    '2026년 12월',
    '2025년 12월',
  ]);
});

it('puts every session under its own heading, and names no group twice', () => {
  const instants = fc.array(
    fc.date({ min: new Date(2026, 9), max: new Date(2027, 0, 5), noInvalidDate: true }),
  );
  const holds = fc.property(instants, (dates) => {
    const entries = entriesOf(dates.sort((a, b) => +b - +a).map(at), NOW);
    const names = entries.map(({ session }) => spanOf(session.updatedAt, NOW).name);
    expect(entries.map(({ heading }) => heading)).toEqual(
      names.map((name, i) => (names.indexOf(name) === i ? name : undefined)),
    );
    expect(entries.map(({ endsGroup }) => endsGroup)).toEqual(names.map((name, i) => name !== names[i + 1]));
  });
  fc.assert(holds, { seed: 7 });
});

it('names a room after the other person, while there is one', () => {
  const room = { type: 'compatRoom', ownerId: 'moon', names: ['달님', '연수'] } as SessionSummary;
  expect(titleOf(room, 'moon')).toBe('연수님과 함께 보는 궁합');
  expect(titleOf(room, 'star')).toBe('달님과 함께 보는 궁합');
  expect(titleOf({ ...room, names: ['달님'] }, 'moon')).toBe('함께 보는 궁합');
});
