import { routes } from '@dalmasil/contract';
import type { Api } from '../platform/api';
import type { Platform } from '../platform/platform';
import { readViewStatus } from './ads/views';
import type { Commerce } from './commerce';
import { checkIn, readEarnings } from './earning';
import { listLedger } from './ledger';

export function serveRights(api: Api, platform: Platform, _commerce: Commerce): void {
  const { db, now } = platform;
  api.serve(routes.getEarnings, ({ caller }) => readEarnings(db, caller.id, now()));
  api.serve(routes.listLedger, ({ caller, query }) => listLedger(db, caller.id, query));
  api.serve(routes.checkIn, async ({ caller }) => ({ rights: await checkIn(platform, caller.id) }));
  api.serve(routes.confirmAd, ({ caller, body }) => readViewStatus(db, caller.id, body.viewId));
}
