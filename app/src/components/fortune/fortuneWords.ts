import { pillarLabel } from '@dalmasil/saju/terms';
import { type Branch, BRANCHES, type Fortune } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import { currentLocale, i18n } from '../../locales/i18n';
import type { Period } from '../../store/FortuneStore';

/** A day of this year goes without its year. */
export function periodName({ scope, date }: Period, today: string): string {
  const format = scope === 'day' && !dayjs(date).isSame(today, 'year') ? 'dayOfYear' : scope;
  return dayjs(date).format(i18n.t(`fortune.formats.${format}`));
}

/** A month's name stands above its card already. */
export function captionOf(fortune: Fortune, today: string): string {
  const pillar = pillarLabel(fortune.pillar)[currentLocale()];
  const name = i18n.t(`fortune.pillar.${fortune.scope}`, { pillar });
  return fortune.scope === 'month' ? name : `${periodName(fortune, today)} · ${name}`;
}

function onClock(hour: number): [number, string] {
  return [hour % 12, i18n.t(hour % 24 < 12 ? 'fortune.hours.am' : 'fortune.hours.pm')];
}

/** The first branch begins at 23:00, and each lasts two hours. */
export function hoursOf(branch: Branch): string {
  const start = 23 + 2 * BRANCHES.indexOf(branch);
  const [from, fromHalf] = onClock(start);
  const [to, toHalf] = onClock(start + 2);
  return i18n.t(`fortune.hours.${fromHalf === toHalf ? 'within' : 'across'}`, { from, fromHalf, to, toHalf });
}
