import { refusalOf } from '../../app/src/components/birth/birthProblems';
import { PLACES } from '../../app/src/components/birth/places';

test('the birth form takes every place that it lists', () => {
  expect(PLACES.filter(({ timeZone }) => refusalOf({ timeZone }))).toEqual([]);
});
