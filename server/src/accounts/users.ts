import { randomInt } from 'node:crypto';
import type { User } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import { guestAllowanceLeft } from '../consultations/allowances';
import type { Sql } from '../platform/database';
import { notFound } from '../platform/problem';

export const DEFAULT_LOCALE: Locale = 'ko';

/** People read these aloud and type them, so there is no 0, O, 1, I or L. */
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function newInviteCode(): string {
  return Array.from({ length: 8 }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
}

/** Adds a guest, and gives its id. */
export async function createUser(sql: Sql, locale: Locale, now: Date): Promise<string> {
  const user = await sql.one<{ id: string }>(
    `insert into users (invite_code, locale, created_at) values ($1, $2, $3)
     on conflict (invite_code) do nothing returning id`,
    [newInviteCode(), locale, now],
  );
  return user?.id ?? createUser(sql, locale, now);
}

export async function readUser(sql: Sql, id: string): Promise<User> {
  const user =
    (await sql.one<Omit<User, 'guestAllowance'>>(
      `select id, auth_id as "authId", created_at as "createdAt", rights, last_check_in as "lastCheckIn",
         invite_code as "inviteCode", locale
       from users where id = $1`,
      [id],
    )) ?? notFound('user');
  return { ...user, guestAllowance: user.authId === null ? await guestAllowanceLeft(sql, id) : null };
}
