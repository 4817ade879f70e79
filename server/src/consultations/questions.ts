import { randomUUID } from 'node:crypto';
import type { Message, RouteRequest, routes } from '@dalmasil/contract';
import { notFound } from '../platform/problem';
import { careReplyFor } from '../tellers';
import type { NewMessage } from './append';
import { type Desk, refuseIfClosed, type ReplyRequest, type Visit } from './desk';
import type { Asker } from './freeCalls';
import type { Wanted } from './situation';

type Question = RouteRequest<typeof routes.ask>['body'];

/** A message that the model never sees, with our own caring reply if there is one. */
export function unpaidExchange(
  asker: Asker,
  { id, text, aside }: Question,
  care: string | null,
): Omit<NewMessage, 'seq'>[] {
  const said = { id, text, senderId: asker.id, kind: aside ? 'aside' : 'question', replyTo: null } as const;
  return care ? [said, { id: randomUUID(), text: care, senderId: null, kind: 'care', replyTo: id }] : [said];
}

/** What the visit found stored. A reply among it that failed is charged and tried again. */
export async function resume(desk: Desk, visit: Visit, photo?: ReplyRequest['photo']): Promise<Message[]> {
  const { found } = visit.situation;
  const failed = found.find(({ status }) => status === 'failed');
  if (!failed) return found;
  const question = found.find(({ id }) => id === failed.replyTo);
  const stored = await desk.charge(desk.platform.db, visit, { question, failed, photo });
  return [...(question ? [question] : []), ...stored.release()];
}

function inSession(
  desk: Desk,
  sessionId: string,
  asker: Asker,
  wanted: Wanted,
  act: (visit: Visit) => Promise<Message[]>,
): Promise<Message[]> {
  return desk.settle(async () => act(await desk.visit(desk.platform.db, sessionId, asker, wanted)));
}

export async function ask(
  desk: Desk,
  sessionId: string,
  asker: Asker,
  question: Question,
): Promise<Message[]> {
  const { db } = desk.platform;
  const care = careReplyFor(question.text, asker.locale);
  const unpaid = care !== null || question.aside;
  if (unpaid) await desk.limitFreeMessages(asker.id);
  return inSession(desk, sessionId, asker, question, async (visit) => {
    if (visit.situation.found.length > 0) return resume(desk, visit);
    refuseIfClosed(visit.situation, care);
    const stored = unpaid
      ? await desk.note(db, visit, unpaidExchange(asker, question, care))
      : await desk.charge(db, visit, { question: { ...question, senderId: asker.id } });
    return stored.release();
  });
}

export function retry(desk: Desk, sessionId: string, asker: Asker, messageId?: string): Promise<Message[]> {
  return inSession(desk, sessionId, asker, messageId ? { id: messageId } : 'last', (visit) =>
    visit.situation.found.length > 0 ? resume(desk, visit) : notFound('reply'),
  );
}
