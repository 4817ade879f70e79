import { randomUUID } from 'node:crypto';
import type { Facts, Session, SessionSummary } from '@dalmasil/contract';
import type { Desk, ReplyRequest } from './desk';
import type { Asker } from './freeCalls';
import { resume, unpaidExchange } from './questions';
import { readSession } from './sessions';
import type { Heading } from './situation';

/** What a kind of consultation gives. Charging, streaming, refunds and history are the same for all. */
export interface Subject extends Pick<SessionSummary, 'profileIds' | 'names'> {
  facts: Facts | null;
  /** Our own reply to a question that shows signs of self-harm. It takes the reading's place. */
  care?: { question: string; reply: string };
}

/** Opens a consultation and starts its reading. The same id again only retries a reading that failed. */
export async function openSession(
  desk: Desk,
  asker: Asker,
  heading: Heading,
  describe: () => Promise<Subject>,
  photo?: ReplyRequest['photo'],
): Promise<Session> {
  const { db } = desk.platform;
  await desk.settle(async () => {
    const visit = await desk.firstVisit(db, heading, asker);
    if (!visit) return resume(desk, await desk.visit(db, heading.id, asker, 'opening'), photo);
    const { care, ...subject } = await describe();
    Object.assign(visit.situation, subject);
    if (!care) return (await desk.charge(db, visit, { photo })).release();
    await desk.limitFreeMessages(asker.id);
    const question = { id: randomUUID(), text: care.question, aside: false };
    return (await desk.note(db, visit, unpaidExchange(asker, question, care.reply))).release();
  });
  return readSession(desk.platform, heading.id, asker.id);
}
