import { eraseConsultations } from '../consultations/ownership';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { forgetCode } from './codes';

const DEPARTURE_LIFE = '30 days';

interface Departure {
  lastCheckIn: string | null;
}

const departureKey = ({ hash }: Platform, email: string): string => hash(`departed:${email}`);

/** What is known of an address whose account was deleted lately. */
export function findDeparture(platform: Platform, sql: Sql, email: string): Promise<Departure | undefined> {
  return sql.one<Departure>(
    'select last_check_in as "lastCheckIn" from departures where address_hash = $1 and expires_at > $2',
    [departureKey(platform, email), platform.now()],
  );
}

/** Tokens, profiles and the ledger go with the row. Purchases lose their link. Gives the sessions touched. */
export function deleteUser(platform: Platform, userId: string): Promise<string[]> {
  return platform.db.transaction(async (tx) => {
    const user = await tx.one<Departure & { email: string | null }>(
      'select auth_id as email, last_check_in as "lastCheckIn" from users where id = $1 for update',
      [userId],
    );
    if (!user) return [];
    const sessionIds = await eraseConsultations(tx, userId, platform.now());
    await tx.query('delete from users where id = $1', [userId]);
    if (!user.email) return sessionIds;
    await forgetCode(platform, tx, user.email);
    await tx.query(
      `insert into departures (address_hash, last_check_in, expires_at)
       values ($1, $2, $3::timestamptz + $4::interval)
       on conflict (address_hash) do update
         set last_check_in = excluded.last_check_in, expires_at = excluded.expires_at`,
      [departureKey(platform, user.email), user.lastCheckIn, platform.now(), DEPARTURE_LIFE],
    );
    return sessionIds;
  });
}
