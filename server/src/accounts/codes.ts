import { randomInt } from 'node:crypto';
import type { Locale } from '@dalmasil/saju/types';
import type { Sql } from '../platform/database';
import type { Mailer } from '../platform/mail';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/problem';
import { codeMail } from './codeMail';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

interface Proof {
  email: string;
  code: string;
}

function hashesOf({ hash }: Platform, { email, code }: Proof): [address: string, code: string] {
  return [hash(`code-for:${email}`), hash(`code:${email}:${code}`)];
}

function expired(): Refusal {
  return new Refusal('code_expired', 'That code has expired or is used up. Ask for a new one.');
}

/** The new code replaces the last one only once it is sent, so a mail outage takes nothing away. */
export async function mailCode(
  platform: Platform,
  mailer: Mailer,
  email: string,
  locale: Locale,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await mailer.send({ to: email, ...codeMail(code, CODE_MINUTES, locale) }).catch((err: unknown) => {
    platform.log.warn({ err }, 'a sign-in code could not be mailed');
    throw new Refusal('unavailable', 'The mail could not be sent. Check the address, or try again shortly.');
  });
  await platform.db.query(
    `insert into sign_in_codes (address_hash, code_hash, tries_left, expires_at)
     values ($1, $2, $3, $4::timestamptz + make_interval(mins => $5))
     on conflict (address_hash) do update
       set code_hash = excluded.code_hash, tries_left = excluded.tries_left, expires_at = excluded.expires_at`,
    [...hashesOf(platform, { email, code }), CODE_TRIES, platform.now(), CODE_MINUTES],
  );
}

/** A wrong code takes one try. This runs outside the sign-in's transaction, whose rollback would give it back. */
export async function checkCode(platform: Platform, proof: Proof): Promise<void> {
  const result = await platform.db.one<{ matches: boolean }>(
    `update sign_in_codes set tries_left = tries_left - (code_hash <> $2)::integer
     where address_hash = $1 and tries_left > 0 and expires_at > $3
     returning code_hash = $2 as matches`,
    [...hashesOf(platform, proof), platform.now()],
  );
  if (!result) throw expired();
  if (!result.matches) throw new Refusal('wrong_code', 'That is not the code that we mailed last.');
}

export async function spendCode(platform: Platform, tx: Sql, proof: Proof): Promise<void> {
  const spent = await tx.one(
    'delete from sign_in_codes where address_hash = $1 and code_hash = $2 returning 1',
    hashesOf(platform, proof),
  );
  if (!spent) throw expired();
}

export async function forgetCode(platform: Platform, tx: Sql, email: string): Promise<void> {
  const [address] = hashesOf(platform, { email, code: '' });
  await tx.query('delete from sign_in_codes where address_hash = $1', [address]);
}
