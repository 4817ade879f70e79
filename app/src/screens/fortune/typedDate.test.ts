import dayjs from 'dayjs';
import { expect, it } from 'vitest';
import { DATE_RANGE, readTypedDate } from './typedDate';

it.each([
  '2027-03-15',
  '20270315',
  '2027. 3. 15.',
  '2027년 3월 15일'.normalize('NFD'),
  'March 15, 2027',
  '２０２７/３/１５',
])('reads %s', (typed) => expect(readTypedDate(typed)).toEqual({ date: '2027-03-15' }));

it.each([
  ['2027-02-29', 'noSuchDate'],
  ['2027.13.1', 'noSuchDate'],
  ['27.3.15', 'ambiguous'],
  ['03/04/2027', 'ambiguous'],
  ['음력 2027.3.15', 'ambiguous'],
  ['3월 15일', 'unreadable'],
])('refuses %s as %s', (typed, problem) => expect(readTypedDate(typed)).toEqual({ problem }));

it('offers in the picker exactly the dates that the engine takes', () => {
  const beside = (date: string, days: number) => dayjs(date).add(days, 'day').format('YYYY-MM-DD');
  const { min, max } = DATE_RANGE;
  expect([beside(min, -1), min, max, beside(max, 1)].map(readTypedDate)).toEqual([
    { problem: 'outOfRange' },
    { date: min },
    { date: max },
    { problem: 'outOfRange' },
  ]);
});
