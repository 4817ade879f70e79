import { randomUUID } from 'node:crypto';
import { type Earnings, koreaDay, LIMITS, REWARDS } from '@dalmasil/contract';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { notFound, Refusal } from '../platform/problem';
import { addEntry, lockBalance } from './ledger';

export async function readEarnings(sql: Sql, userId: string, now: Date): Promise<Earnings> {
  const today = koreaDay(now);
  const firstOfMonth = `${today.slice(0, 8)}01`;
  // Someone who deleted their account and came back has a last check-in with no entry.
  const earnings = await sql.one<Omit<Earnings, 'today'>>(
    `select rights,
       array(
         select ref_id from ledger where user_id = users.id and reason = 'checkin' and ref_id >= $3
         union select day from to_char(last_check_in, 'YYYY-MM-DD') day where day >= $3
         order by 1
       ) as "checkIns",
       (select greatest($4 - count(*), 0) from ad_views
        where user_id = users.id and day = $2 and status = 'granted') as "adsLeft",
       (select greatest($5 - count(*), 0) from ledger
        where user_id = users.id and reason = 'invite'
          and created_at >= $3::timestamp at time zone 'Asia/Seoul') as "invitesLeft"
     from users where id = $1`,
    [userId, today, firstOfMonth, LIMITS.adsPerDay, LIMITS.invitesPerMonth],
  );
  return { ...(earnings ?? notFound('user')), today };
}

/** Gives the new balance. */
export function checkIn({ db, now }: Platform, userId: string): Promise<number> {
  const at = now();
  const today = koreaDay(at);
  return db.transaction(async (tx) => {
    const before = await tx.one<{ rights: number }>(
      `update users set last_check_in = $2
       where id = $1 and (last_check_in is null or last_check_in < $2) returning rights`,
      [userId, today],
    );
    if (!before) throw new Refusal('already_checked_in', 'You have already checked in today, in Korea time.');
    await addEntry(tx, { userId, delta: REWARDS.checkin, reason: 'checkin', refId: today, item: null, at });
    return before.rights + REWARDS.checkin;
  });
}

/** Call it in the transaction that makes the invited account, which happens once. */
export async function rewardInvite(tx: Sql, userId: string, at: Date): Promise<void> {
  if ((await lockBalance(tx, userId)) === undefined) return;
  if ((await readEarnings(tx, userId, at)).invitesLeft === 0) return;
  // The cause does not name the friend, of whom nothing may stay if they delete their data.
  await addEntry(tx, {
    userId,
    delta: REWARDS.invite,
    reason: 'invite',
    refId: randomUUID(),
    item: null,
    at,
  });
}
