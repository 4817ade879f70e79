import { randomUUID } from 'node:crypto';
import { COSTS, type Message, type SessionEvent, type User } from '@dalmasil/contract';
import { Refusal } from '../../../server/src/platform/problem';
import { DEFAULT_REPLY } from '../../support/modelServer';
import type { Conversation, State } from './state';

/** The events that tell a message, as though it were being written. */
export function eventsOf(message: Message): SessionEvent[] {
  const messageId = message.id;
  if (message.role === 'user') return [{ event: 'message', data: message }];
  const start: SessionEvent = {
    event: 'message',
    data: { ...message, text: '', status: 'streaming', failure: null },
  };
  if (message.failure) return [start, { event: 'error', data: { messageId, code: message.failure } }];
  const words = message.text
    .split(/(?<= )/)
    .map((text): SessionEvent => ({ event: 'delta', data: { messageId, text } }));
  return [start, ...words, { event: 'done', data: { message } }];
}

/** Adds a message, or replaces the one with the same seq. */
export function post({ session, messages, watchers }: Conversation, fields: Partial<Message>): Message {
  const message: Message = {
    id: randomUUID(),
    sessionId: session.id,
    seq: messages.length + 1,
    senderId: 'teller',
    role: 'teller',
    kind: 'opening',
    replyTo: null,
    text: '',
    status: 'done',
    failure: null,
    citations: [],
    suggestions: [],
    rightsCharged: 0,
    createdAt: new Date().toISOString(),
    ...fields,
    revision: (session.revision += 1),
  };
  messages[message.seq - 1] = message;
  for (const watcher of watchers) watcher.send(eventsOf(message), message.revision);
  return message;
}

/** Takes a reply's charge or refuses. The function that it gives posts the canned reply, or fails and refunds. */
export function charge(state: State, conversation: Conversation, asker: User, isOpening: boolean) {
  const { type, ownerId, profileIds, room } = conversation.session;
  const profile = isOpening && type === 'saju' ? state.profiles.get(profileIds[0]) : undefined;
  const allowance = room ? null : asker.guestAllowance;
  const kind = isOpening ? 'readings' : 'questions';
  if (allowance && (allowance[kind] === 0 || type !== 'saju'))
    throw new Refusal('signup_required', 'Sign up.');
  const cost = allowance || profile?.freeReadingLeft ? 0 : COSTS[isOpening ? type : 'question'];
  const cause = randomUUID();
  state.move(ownerId, -cost, 'spend', cause);

  return (fields: Partial<Message> = {}): Message => {
    if (state.failNextReply) {
      state.failNextReply = false;
      state.move(ownerId, cost, 'refund', cause);
      return post(conversation, { ...fields, status: 'failed', failure: 'model_failed' });
    }
    if (allowance) allowance[kind] -= 1;
    if (profile) profile.freeReadingLeft = false;
    return post(conversation, {
      ...fields,
      status: 'done',
      failure: null,
      text: DEFAULT_REPLY,
      rightsCharged: cost,
    });
  };
}
