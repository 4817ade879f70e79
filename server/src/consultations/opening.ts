import { randomUUID } from 'node:crypto';
import type { Facts, Session, SessionSummary } from '@dalmasil/contract';
import type { Sql } from '../platform/database';
import { notFound } from '../platform/problem';
import { type Desk, type ReplyRequest, Stale } from './desk';
import type { Asker } from './freeCalls';
import { resume, unpaidExchange } from './questions';
import { readSession, requireSession } from './sessions';

/** What a kind of consultation gives. Charging, streaming, refunds and history are the same for all. */
export interface Subject extends Pick<SessionSummary, 'profileIds' | 'names'> {
  facts: Facts | null;
  /** Our own reply to a question that shows signs of self-harm. It takes the reading's place. */
  care?: { question: string; reply: string };
}

export type Heading = Pick<SessionSummary, 'id' | 'type' | 'tellerId'> &
  Partial<Pick<SessionSummary, 'topic'>>;

/** Throws Stale if the same request has just stored this session. */
export async function insertSession(
  tx: Sql,
  ownerId: string,
  { id, type, topic, tellerId }: Heading,
  { profileIds, names, facts }: Subject,
  at: Date,
): Promise<void> {
  const readingOf = facts?.kind === 'saju' ? profileIds[0] : null;
  const status = type === 'compatRoom' ? 'waiting' : 'open';
  const inserted = await tx.one(
    `insert into sessions
       (id, owner_id, type, topic, teller_id, profile_ids, reading_of, status, names, facts, created_at, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $11) on conflict (id) do nothing returning id`,
    [id, ownerId, type, topic, tellerId, profileIds, readingOf, status, names, facts, at],
  );
  if (inserted) return;
  await requireSession(tx, id, ownerId);
  throw new Stale();
}

/** Opens a consultation and starts its reading. The same id again only retries a reading that failed. */
export async function openSession(
  desk: Desk,
  asker: Asker,
  heading: Heading,
  describe: () => Promise<Subject>,
  photo?: ReplyRequest['photo'],
): Promise<Session> {
  const { db, now } = desk.platform;
  await desk.settle(async () => {
    const earlier = await desk.visit(db, heading.id, asker, 'opening');
    if (earlier) return resume(desk, earlier, photo);
    const subject = await describe();
    const { care } = subject;
    if (care) await desk.limitFreeMessages(asker.id);
    const stored = await db.transaction(async (tx) => {
      await insertSession(tx, asker.id, heading, subject, now());
      const visit = (await desk.visit(tx, heading.id, asker, 'opening')) ?? notFound('session');
      if (!care) return desk.charge(tx, visit, { photo });
      const question = { id: randomUUID(), text: care.question, aside: false };
      return desk.note(tx, visit, unpaidExchange(asker, question, care.reply));
    });
    return stored.release();
  });
  return readSession(desk.platform, heading.id, asker.id);
}
