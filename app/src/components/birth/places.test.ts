import { expect, it } from 'vitest';
import { findPlaces, PLACES } from './places';

it.each(PLACES)('puts $city.en near the meridian of its zone', ({ timeZone, longitude }) => {
  const zone = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(
    Date.UTC(2020, 0),
  );
  const hours = Number(/GMT([-+]\d+)/.exec(zone)?.[1] ?? 0);
  expect(Math.abs(longitude / 15 - hours)).toBeLessThan(1.5);
});

it.each([
  ['뉴요', 'New York'],
  ['newyork', 'New York'],
  [' Sao paulo', 'São Paulo'],
  ['영국', 'London'],
  ['europe/paris', 'Paris'],
])('finds "%s"', (query, city) => {
  expect(findPlaces(query).map((place) => place.city.en)).toEqual([city]);
});
