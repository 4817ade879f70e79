import type { ByPosition, Pillar, Position, Star } from '../types';
import { orderOf } from './characters';
import { SIXTY, cycleOrderOf } from './sixty';
import { STARS_BY_PILLAR, STARS_BY_STEM, STARS_BY_TRINE } from './tables';

const OWN_STARS = SIXTY.map(({ stem, branch }) =>
  STARS_BY_PILLAR.filter(({ pillars }) => pillars.includes(stem + branch)).map(({ star }) => star),
);

/** The stars that a pillar carries for a chart. Give `position` for its own pillars: none counts from itself. */
export function starsOf({ year, day }: ByPosition<Pillar>, pillar: Pillar, position?: Position): Star[] {
  const stars: Star[] = [];
  for (const { star, branches } of STARS_BY_TRINE) {
    const fromYear = position !== 'year' && branches[orderOf(year.branch) % 4] === pillar.branch;
    const fromDay = position !== 'day' && branches[orderOf(day.branch) % 4] === pillar.branch;
    if (fromYear || fromDay) stars.push(star);
  }
  for (const { star, branches } of STARS_BY_STEM) {
    if (branches[orderOf(day.stem)].includes(pillar.branch)) stars.push(star);
  }
  for (const star of OWN_STARS[cycleOrderOf(pillar)]) stars.push(star);
  return stars;
}
