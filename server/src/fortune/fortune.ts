import { parseSolarDate } from '@dalmasil/saju';
import { fortuneFor } from '@dalmasil/saju/fortune';
import type { Chart, Fortune, FortuneScope } from '@dalmasil/saju/types';

/** The fortune for a period as a client names it. A month may be named without its day. */
export function fortuneOn(
  chart: Chart,
  { scope, date }: { scope: FortuneScope; date?: string },
  today: string,
): Fortune {
  const typed = scope === 'month' ? date?.replace(/^\d{4}-\d\d$/, '$&-01') : date;
  return fortuneFor(chart, scope, typed ? parseSolarDate(typed) : today);
}
