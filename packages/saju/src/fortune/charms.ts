import { DAY, HOUR } from '../calendar/civil';
import { elementFavour, luckReader } from '../chart/luck';
import { elementOf, isYang } from '../rules/characters';
import { controlledBy, generates } from '../rules/elements';
import { SIXTY, hourOrder } from '../rules/sixty';
import {
  type Branch,
  type Chart,
  DIRECTIONS,
  ELEMENTS,
  type Fortune,
  LUCKY_COLORS,
  type Pillar,
} from '../types';

/** The middle of each two-hour branch from 07:00 to 23:00: nobody can use a good hour at three in the morning. */
const WAKING_HOURS = [8, 10, 12, 14, 16, 18, 20, 22];
const GOOD_HOURS = 2;

/** From the pillar's own element if the chart welcomes it, or else the welcome one that drains or checks it. */
export function charmsOf(chart: Chart, { stem }: Pillar): Pick<Fortune, 'luckyColor' | 'luckyDirection'> {
  const arriving = elementOf(stem);
  const element =
    [arriving, generates(arriving)].find((candidate) => elementFavour(chart, candidate) > 0) ??
    controlledBy(arriving);
  const order = ELEMENTS.indexOf(element);
  return { luckyColor: LUCKY_COLORS[order * 2 + (isYang(stem) ? 0 : 1)], luckyDirection: DIRECTIONS[order] };
}

export function goodHoursOf(chart: Chart, day: number): Branch[] {
  const luckOf = luckReader(chart);
  return WAKING_HOURS.map((hour) => luckOf(SIXTY[hourOrder(day * DAY + hour * HOUR)]))
    .sort((a, b) => b.favour - a.favour)
    .slice(0, GOOD_HOURS)
    .map(({ pillar }) => pillar.branch);
}
