import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@dalmasil/contract';
import type { Authenticate, Caller } from '../platform/api';
import { batched } from '../platform/batched';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/problem';
import { readUser } from './users';

const ACCESS_LIFE = '15 minutes';
const REFRESH_LIFE = '180 days';
/** A token that is sent over and over keeps only its newest successors. */
const MAX_SUCCESSORS = 100;

/** A pair's place in the line of refreshes that began with one sign-in on one device. */
interface Lineage {
  signInId: string;
  generation: number;
}

const newToken = (): string => randomBytes(32).toString('base64url');
const digest = (token: string): Buffer => createHash('sha256').update(token).digest();

export function authenticator({ db, now }: Platform): Authenticate {
  const findCaller = batched<string, Caller>((sql, accessTokens) =>
    sql.query(
      `select n, users.id, sign_in_id as "signInId", auth_id is null as "isGuest", locale
       from unnest($1::bytea[]) with ordinality given (hash, n)
       join tokens on access_hash = hash and access_until > $2 join users on users.id = user_id`,
      [accessTokens.map(digest), now()],
    ),
  );
  return (accessToken) => findCaller(db, accessToken);
}

export async function issueTokens(
  sql: Sql,
  userId: string,
  now: Date,
  { signInId, generation }: Lineage = { signInId: randomUUID(), generation: 0 },
): Promise<Tokens> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await sql.query(
    `insert into tokens (access_hash, refresh_hash, user_id, sign_in_id, generation, access_until, refresh_until)
     values ($1, $2, $3, $4, $5, $6::timestamptz + $7::interval, $6::timestamptz + $8::interval)`,
    [digest(accessToken), digest(refreshToken), userId, signInId, generation, now, ACCESS_LIFE, REFRESH_LIFE],
  );
  return { accessToken, refreshToken, user: await readUser(sql, userId) };
}

/** Finds a token's place under its user's lock, so that refreshes, sign-outs and deletion take turns. */
async function lockLineage(
  tx: Sql,
  refreshToken: string,
  now: Date,
): Promise<(Lineage & { userId: string }) | undefined> {
  await tx.query(
    'select from users where id = (select user_id from tokens where refresh_hash = $1) for no key update',
    [digest(refreshToken)],
  );
  return tx.one(
    `select user_id as "userId", sign_in_id as "signInId", generation from tokens
     where refresh_hash = $1 and refresh_until > $2`,
    [digest(refreshToken), now],
  );
}

/**
 * A refresh token stays good until one of its successors is itself refreshed. Only that proves that
 * the answer arrived and that no other request with the old token is still on its way.
 */
export function refreshTokens({ db, now }: Platform, refreshToken: string): Promise<Tokens> {
  return db.transaction(async (tx) => {
    const used = await lockLineage(tx, refreshToken, now());
    if (!used) throw new Refusal('unauthorized', 'The refresh token is wrong, expired or superseded.');
    const { userId, signInId, generation } = used;
    await tx.query(
      `with line as (select * from tokens where user_id = $1 and sign_in_id = $2)
       delete from tokens where access_hash in (
         select access_hash from line where generation < $3
         union all (select access_hash from line where generation > $3 order by access_until desc offset $4)
       )`,
      [userId, signInId, generation, MAX_SUCCESSORS - 1],
    );
    return issueTokens(tx, userId, now(), { signInId, generation: generation + 1 });
  });
}

/** Ends one device's sign-in. */
export function signOut({ db, now }: Platform, refreshToken: string): Promise<void> {
  return db.transaction(async (tx) => {
    const used = await lockLineage(tx, refreshToken, now());
    if (!used) return;
    await tx.query('delete from tokens where user_id = $1 and sign_in_id = $2', [used.userId, used.signInId]);
  });
}
