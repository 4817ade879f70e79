import type { Message, Room, Session, SessionEvent } from '@dalmasil/contract';
import type { Platform } from '../../platform/platform';
import { type Changes, readChanges } from '../sessions';
import type { EventStream } from './eventStream';
import type { Hub, Listener } from './hub';

export interface Subscription {
  sessionId: string;
  userId: string;
  signInId: string;
  /** Tell only of these messages, and end when the last has ended. */
  only?: string[];
}

/** What one client has been told of a session. It turns the tables and the live words into events. */
export class Feed implements Listener {
  /** The session's revision that the client has been brought up to. */
  revision = 0;
  /** The room as the client last heard of it, if it watches one. */
  room: Room | null = null;
  private sessionState = '';
  /** Replies under way, as the client holds them. */
  private readonly open = new Map<string, Message>();
  private reading: 'no' | 'yes' | 'again' = 'no';

  constructor(
    private readonly platform: Platform,
    private readonly hub: Hub,
    readonly stream: EventStream,
    readonly subscription: Subscription,
  ) {}

  changed(messages?: Message[]): void {
    const isNext = messages?.[0].revision === this.revision + 1 && this.reading === 'no';
    if (isNext) this.tell(messages, messages[0].revision);
    // A message in a room also moves the inviter's balance and the partner's count.
    if (!isNext || this.room) void this.catchUp();
  }

  text(revision: number, text: string): void {
    for (const held of this.open.values()) {
      if (held.revision === revision) this.stream.send(this.advance(held, text));
    }
  }

  isBehind({ revision, inviterCanPay }: { revision: number; inviterCanPay: boolean }): boolean {
    return revision > this.revision || (this.room !== null && this.room.inviterCanPay !== inviterCanPay);
  }

  /** Asks again for the words of replies that another instance writes. */
  follow(): void {
    for (const { sessionId, revision } of this.open.values()) this.hub.follow(sessionId, revision);
  }

  tell(messages: Message[], revision: number): void {
    const { only } = this.subscription;
    const wanted = only ? messages.filter(({ id }) => only.includes(id)) : messages;
    this.revision = revision;
    this.stream.send(
      wanted.flatMap((message) => this.eventsFor(message)),
      revision,
    );
    if (only && this.open.size === 0) this.stream.end();
  }

  /** `id` is for a client that has no event id to resume from yet. */
  tellSession(session: Session, id?: number): void {
    if (this.subscription.only) return;
    const state = JSON.stringify([session.status, session.names, session.room, session.erasedRevision]);
    if (state !== this.sessionState) this.stream.send([{ event: 'session', data: session }], id);
    this.sessionState = state;
    this.room = session.room;
  }

  private eventsFor(stored: Message): SessionEvent[] {
    const message = this.hub.freshen(stored);
    const whole: SessionEvent = { event: 'message', data: message };
    if (message.role === 'user') return [whole];
    const held = this.open.get(message.id);
    if (held?.revision === message.revision) return [];
    if (held) this.hub.forget(held.sessionId, held.revision);
    if (message.status === 'streaming') {
      this.open.set(message.id, { ...message });
      this.hub.follow(message.sessionId, message.revision);
      return [whole];
    }
    this.open.delete(message.id);
    if (message.failure)
      return [whole, { event: 'error', data: { messageId: message.id, code: message.failure } }];
    return [...(held ? this.advance(held, message.text) : [whole]), { event: 'done', data: { message } }];
  }

  private advance(held: Message, text: string): SessionEvent[] {
    const before = held.text;
    if (text === before) return [];
    held.text = text;
    if (!text.startsWith(before)) return [{ event: 'message', data: held }];
    return [{ event: 'delta', data: { messageId: held.id, text: text.slice(before.length) } }];
  }

  private async catchUp(): Promise<void> {
    const idle = this.reading === 'no';
    this.reading = 'again';
    if (!idle) return;
    try {
      while (this.reading === 'again') {
        this.reading = 'yes';
        const { sessionId, userId } = this.subscription;
        const changes = await readChanges(this.platform, sessionId, userId, this.revision);
        if (changes) this.apply(changes);
        else return await this.sayGone();
      }
    } catch (err) {
      this.platform.log.warn({ err }, 'a stream fell behind until the next check');
    } finally {
      this.reading = 'no';
    }
  }

  private apply({ session, messages, revision }: Changes): void {
    const isWhole = revision === session.revision;
    // A reply that is neither under way nor ended was erased with the partner whom it answered.
    for (const id of this.open.keys()) {
      if (isWhole && !messages.some((message) => message.id === id)) this.open.delete(id);
    }
    this.tellSession(session);
    this.tell(messages, revision);
    if (!isWhole) this.reading = 'again';
  }

  private async sayGone(): Promise<void> {
    const { sessionId, userId, only } = this.subscription;
    const exists = await this.platform.db.one<{ user: boolean; session: boolean }>(
      `select exists (select from users where id = $1) as user, exists (select from sessions where id = $2) as session`,
      [userId, sessionId],
    );
    // Deleting a session refunds its replies. Leaving a room lets them finish.
    const refunded = only && !exists?.session ? [...this.open.keys()] : [];
    const errors = refunded.map((messageId): SessionEvent => ({
      event: 'error',
      data: { messageId, code: 'interrupted' },
    }));
    // A guest who has merged into an account still has the session, under new tokens.
    if (exists?.user) this.stream.send([...errors, { event: 'gone', data: { sessionId } }]);
    this.stream.end();
  }
}
