import { expect, it } from 'vitest';
import { fitsHeadingFont, joinSyllables } from './koreanText';

it('leaves spaces as the only places to break a Korean line', () => {
  expect(joinSyllables('5월의 만남, Tom과 go').replaceAll('\u2060', '+')).toBe('5+월+의 만+남, Tom+과 go');
});

it('knows which names the heading font can draw', () => {
  expect(fitsHeadingFont('달님의 사주, Mia')).toBe(true);
  expect(fitsHeadingFont('설믜의 사주')).toBe(false);
});
