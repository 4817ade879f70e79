import type { RouteRequest, routes, Tokens } from '@dalmasil/contract';
import { inviterOfGuest, moveConsultations } from '../consultations/ownership';
import type { Caller } from '../platform/api';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/problem';
import { rewardInvite } from '../rights/earning';
import { checkCode, spendCode } from './codes';
import { findDeparture } from './deletion';
import { issueTokens } from './tokens';
import { createUser, DEFAULT_LOCALE } from './users';

type Request = RouteRequest<typeof routes.signUp>['body'];

async function findId(tx: Sql, query: string, value: string): Promise<string | undefined> {
  return (await tx.one<{ id: string }>(query, [value]))?.id;
}

async function ownerOfInviteCode(
  tx: Sql,
  inviteCode: string,
  ownIds: (string | undefined)[],
): Promise<string> {
  const owner = await tx.one<{ id: string; isMember: boolean }>(
    'select id, auth_id is not null as "isMember" from users where invite_code = $1',
    [inviteCode],
  );
  if (owner && ownIds.includes(owner.id))
    throw new Refusal('own_invite_code', 'That invite code is your own.');
  if (!owner?.isMember) throw new Refusal('invalid_invite_code', 'No member has that invite code.');
  return owner.id;
}

/** Turns a guest into a member where it stands, so nothing of theirs has to move. */
async function enrol(
  platform: Platform,
  tx: Sql,
  { userId, email, invitedBy }: { userId: string; email: string; invitedBy: string | null },
): Promise<void> {
  const departure = await findDeparture(platform, tx, email);
  const inviterId = invitedBy ?? (await inviterOfGuest(tx, userId));
  await tx.query('update users set auth_id = $2, last_check_in = $3 where id = $1', [
    userId,
    email,
    departure?.lastCheckIn,
  ]);
  await tx.query('delete from tokens where user_id = $1', [userId]);
  if (inviterId && !departure) await rewardInvite(tx, inviterId, platform.now());
}

async function absorb(tx: Sql, guestId: string, accountId: string): Promise<void> {
  await moveConsultations(tx, guestId, accountId);
  await tx.query('delete from users where id = $1', [guestId]);
}

/** Signs in, or up if the address has no account. A calling guest merges into the account. */
export async function signIn(platform: Platform, request: Request, caller: Caller | null): Promise<Tokens> {
  const { email, inviteCode, locale } = request;
  await checkCode(platform, request);
  return platform.db.transaction(async (tx) => {
    await spendCode(platform, tx, request);
    const guestId = caller?.isGuest
      ? await findId(tx, 'select id from users where id = $1 and auth_id is null for update', caller.id)
      : undefined;
    const accountId = await findId(tx, 'select id from users where auth_id = $1 for no key update', email);
    const invitedBy = inviteCode ? await ownerOfInviteCode(tx, inviteCode, [guestId, accountId]) : null;

    const userId = accountId ?? guestId ?? (await createUser(tx, DEFAULT_LOCALE, platform.now()));
    if (!accountId) await enrol(platform, tx, { userId, email, invitedBy });
    else if (guestId) await absorb(tx, guestId, accountId);
    if (locale) await tx.query('update users set locale = $2 where id = $1', [userId, locale]);
    return issueTokens(tx, userId, platform.now());
  });
}
