import { randomBytes } from 'node:crypto';
import type { InvitePreview, Person, Session } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import type { Sql } from '../platform/database';

const TOKEN_BYTES = 12;
/** A pasted link may bring a full stop or a bracket with it. */
const TOKEN = new RegExp(`^[0-9a-f]{${TOKEN_BYTES * 2}}(?![0-9a-z])`);

/** Hex, because messengers cut a link at a trailing dash or underscore. */
export function newInviteToken(): string {
  return randomBytes(TOKEN_BYTES).toString('hex');
}

export interface Invite extends Pick<
  Session,
  'id' | 'ownerId' | 'tellerId' | 'status' | 'profileIds' | 'revision'
> {
  partnerId: string | null;
  joinerId: string | null;
  expiresAt: string;
  inviter: Person;
  inviteCode: string;
  inviterLocale: Locale;
  chargeId: string | null;
  charge: number;
}

export type InviteLookup =
  | { state: 'malformed' | 'deleted'; invite?: undefined }
  | { state: Exclude<InvitePreview['state'], 'malformed' | 'deleted'>; invite: Invite };

/** What an invite link means to this user now. */
export async function lookUpInvite(
  sql: Sql,
  pasted: string,
  userId: string | undefined,
  now: Date,
): Promise<InviteLookup> {
  const token = TOKEN.exec(pasted.trim().toLowerCase())?.[0];
  if (!token) return { state: 'malformed' };
  const invite = await sql.one<Invite>(
    `select s.id, s.owner_id as "ownerId", s.partner_id as "partnerId", s.teller_id as "tellerId", s.status,
       s.profile_ids as "profileIds", s.revision, r.joiner_id as "joinerId", r.expires_at as "expiresAt", r.inviter,
       r.charge_id as "chargeId", r.charge, u.invite_code as "inviteCode", u.locale as "inviterLocale"
     from rooms r join sessions s on s.id = r.session_id join users u on u.id = s.owner_id
     where r.invite_token = $1`,
    [token],
  );
  if (!invite) return { state: 'deleted' };
  if (userId === invite.ownerId) return { state: 'own', invite };
  if (userId === invite.partnerId) return { state: 'member', invite };
  // A seat that was left stays its owner's: nobody else may read what the two said.
  if (invite.status === 'open' && userId !== invite.joinerId) return { state: 'full', invite };
  if (new Date(invite.expiresAt) <= now) return { state: 'expired', invite };
  return { state: invite.status === 'closed' ? 'closed' : 'open', invite };
}

export function previewOf({ state, invite }: InviteLookup): InvitePreview {
  const isInside = state === 'own' || state === 'member';
  // A link that seats nobody any more no longer says whose it was.
  const shown = isInside || state === 'open' ? invite : undefined;
  return {
    state,
    inviterName: shown?.inviter.name ?? null,
    inviteCode: shown?.inviteCode ?? null,
    tellerId: shown?.tellerId ?? null,
    sessionId: isInside ? invite.id : null,
  };
}
