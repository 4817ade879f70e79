import { randomUUID } from 'node:crypto';
import { COSTS, koreaDay, LIMITS, type RouteRequest, type routes } from '@dalmasil/contract';
import { type Desk, Stale, type Stored } from '../consultations/desk';
import { type Asker, countersFor, dailyLimitReached } from '../consultations/freeCalls';
import { coupleSubject, personOf } from '../consultations/subjects';
import { refuseIfShort } from '../consultations/terms';
import type { Sql } from '../platform/database';
import { notFound, Refusal } from '../platform/problem';
import { readBirth } from '../profiles/births';
import { addEntry } from '../rights/ledger';
import { type Invite, lookUpInvite, newInviteToken } from './invites';

/** Charges the inviter and makes the invite. The same id again changes nothing. */
export function createRoom(
  desk: Desk,
  asker: Asker,
  { id, tellerId, profileId }: RouteRequest<typeof routes.createRoom>['body'],
): Promise<void> {
  const { db, now } = desk.platform;
  const userId = asker.id;
  return desk.settle(() =>
    db.transaction(async (tx) => {
      const visit = await desk.firstVisit(
        tx,
        { id, tellerId, type: 'compatRoom', profileIds: [profileId] },
        asker,
      );
      if (!visit) return;
      const at = now();
      const [chargeId, cost] = [randomUUID(), COSTS.compatRoom];
      const inviter = personOf(await readBirth(tx, profileId, userId), koreaDay(at));
      visit.situation.names = [inviter.name];
      if (visit.situation.refundLimitReached) throw dailyLimitReached(at);
      await desk.note(tx, visit, []);
      await tx.query(
        `insert into rooms (session_id, invite_token, expires_at, inviter, charge_id, charge, partner_question_limit)
         values ($1, $2, $3::timestamptz + make_interval(hours => $4), $5, $6, $7, $8)`,
        [id, newInviteToken(), at, LIMITS.inviteHours, inviter, chargeId, cost, LIMITS.partnerQuestions],
      );
      await addEntry(tx, {
        userId,
        delta: -cost,
        reason: 'spend',
        refId: chargeId,
        item: 'compatRoom',
        at,
      }).catch((error: unknown) => refuseIfShort(error, cost));
    }),
  );
}

/** Compares the two charts, and hands the inviter's charge to the opening reading. */
async function beginReading(
  desk: Desk,
  tx: Sql,
  invite: Invite,
  partner: Asker,
  profileId: string,
): Promise<Stored | null> {
  if (!invite.chargeId) return null;
  const person = personOf(await readBirth(tx, profileId, partner.id), koreaDay(desk.platform.now()));
  const { profileIds, names, facts } = coupleSubject(
    [...invite.profileIds, profileId],
    [invite.inviter, person],
  );
  await tx.query(
    `with taken as (update rooms set joiner_id = $2, charge_id = null where session_id = $1)
     update sessions set status = 'open', profile_ids = $3, names = $4, facts = $5 where id = $1`,
    [invite.id, partner.id, profileIds, names, facts],
  );
  const visit = await desk.visit(tx, invite.id, partner, 'opening');
  // The inviter gets any refund, so it counts against the inviter.
  const counters = countersFor(desk.platform, { ...partner, id: invite.ownerId });
  return desk.charge(tx, { ...visit, counters }, { prepaid: { id: invite.chargeId, cost: invite.charge } });
}

/** Seats the partner, and gives the session's id. Someone who is in the room already just goes back in. */
export function joinRoom(desk: Desk, partner: Asker, token: string, profileId: string): Promise<string> {
  const { db, now } = desk.platform;
  return desk.settle(async () => {
    const { state, invite } = await lookUpInvite(db, token, partner.id, now());
    if (!invite) notFound('room');
    if (state === 'full') throw new Refusal('room_full', 'Room full: it has two members already.');
    if (state === 'expired' || state === 'closed')
      throw new Refusal('invite_expired', `The invite is ${state}.`);
    if (state !== 'open') return invite.id;

    const opening = await db.transaction(async (tx) => {
      const seated = await tx.one(
        'update sessions set partner_id = $3, revision = revision + 1 where id = $1 and revision = $2 returning id',
        [invite.id, invite.revision, partner.id],
      );
      if (!seated) throw new Stale();
      return beginReading(desk, tx, invite, partner, profileId);
    });
    if (opening) opening.release();
    else desk.hub.announce(invite.id);
    return invite.id;
  });
}

export async function setPartnerQuestionLimit(
  { platform, hub }: Desk,
  sessionId: string,
  limit: number,
): Promise<void> {
  await platform.db.query(
    `with turn as (update sessions set revision = revision + 1 where id = $1 returning id)
     update rooms set partner_question_limit = $2 from turn where session_id = turn.id`,
    [sessionId, limit],
  );
  hub.announce(sessionId);
}
