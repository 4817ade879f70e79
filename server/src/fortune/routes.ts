import { koreaDay, routes } from '@dalmasil/contract';
import { computeChart } from '@dalmasil/saju';
import type { Api } from '../platform/api';
import type { Platform } from '../platform/platform';
import { readBirth } from '../profiles/births';
import { fortuneOn } from './fortune';

export function serveFortune(api: Api, { db, now }: Platform): void {
  api.serve(routes.getFortune, async ({ caller, query }) => {
    const today = koreaDay(now());
    const chart = computeChart(await readBirth(db, query.profileId, caller.id), today);
    const fortune = fortuneOn(chart, query, today);
    return {
      ...fortune,
      userId: caller.id,
      profileId: query.profileId,
      advice: fortune.guidance[caller.locale],
    };
  });
}
