import { REWARDS, type RouteAnswer, type routes } from '@dalmasil/contract';
import type { Sql } from '../../platform/database';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/problem';
import { readEarnings } from '../earning';
import { addEntry, lockBalance } from '../ledger';
import type { AdView } from './adNetwork';

type ViewStatus = RouteAnswer<typeof routes.confirmAd>;

/** Rewards a view once, within the day's cap. */
export function rewardView({ db, now }: Platform, { transactionId, userId, viewId }: AdView): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await lockBalance(tx, userId)) === undefined) return;
    const at = now();
    const { today, adsLeft } = await readEarnings(tx, userId, at);
    const isNew = await tx.one(
      `insert into ad_views (transaction_id, user_id, view_id, status, day) values ($1, $2, $3, $4, $5)
       on conflict do nothing returning 1`,
      [transactionId, userId, viewId, adsLeft > 0 ? 'granted' : 'capped', today],
    );
    if (!isNew || adsLeft === 0) return;
    await addEntry(tx, { userId, delta: REWARDS.ad, reason: 'ad', refId: transactionId, item: null, at });
  });
}

export async function readViewStatus(sql: Sql, userId: string, viewId: string): Promise<ViewStatus> {
  const view = await sql.one<ViewStatus>(
    `select coalesce(status, 'pending') as status, rights
     from users left join ad_views on user_id = id and view_id = $2 where id = $1`,
    [userId, viewId],
  );
  return view ?? notFound('user');
}
