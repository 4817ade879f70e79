import { randomUUID } from 'node:crypto';
import { koreaDay, type Message } from '@dalmasil/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { brokenConstraint, type Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { notFound, Refusal } from '../platform/problem';
import type { Limit } from '../platform/rateLimits';
import type { ReplyBrief } from '../tellers';
import { appendMessages, type NewMessage, type NewTry } from './append';
import { briefFor } from './brief';
import { type Asker, countedBy, type Counters, countersFor, dailyLimitReached } from './freeCalls';
import type { Hub } from './live/hub';
import { firstSituation, type Heading, readSituation, type Situation, type Wanted } from './situation';
import { refuseIfShort, termsFor } from './terms';
import type { ReplyWriter } from './writer';

/** The reply being written and the questions that wait behind it. */
const OPEN_REPLIES_IN_A_ROOM = 6;
const WAITING_REQUESTS = 5_000;
const TURN_CHECK_MS = 2_000;

/** The session changed between reading and writing, so the decision must be made again. */
export class Stale extends Error {}

/** A session as one asker found it. */
export interface Visit {
  situation: Situation;
  asker: Asker;
  counters: Counters;
}

export interface ReplyRequest {
  /** Left out for the opening reading. */
  question?: Pick<Message, 'id' | 'senderId' | 'text'>;
  /** The failed reply to try again. Its question is stored already. */
  failed?: Message;
  photo?: ReplyBrief['photo'];
  prepaid?: { id: string; cost: number };
}

/** Messages that are stored, but perhaps not committed. */
export interface Stored {
  /** Tells listeners and starts any reply. Call it after the commit. */
  release(): Message[];
}

/** The one way in which messages enter a session, for every kind of consultation. */
export class Desk {
  /** For messages that cost nothing and call no model. */
  readonly limitFreeMessages: Limit;
  private readonly inTurn: LimitFunction;

  constructor(
    readonly platform: Platform,
    readonly hub: Hub,
    readonly writer: ReplyWriter,
  ) {
    this.limitFreeMessages = platform.limits.shared('messages', { times: 120, seconds: 60 });
    this.inTurn = pLimit(3 * platform.settings.DATABASE_CONNECTIONS);
  }

  /**
   * Runs a round of reading, deciding and writing until it is not stale. A stale round was beaten by one
   * that went through, so the rounds end. In a rush they take turns: otherwise every request's write
   * would queue behind every other's read, and all would reach the model last.
   */
  async settle<Result>(round: () => Promise<Result>): Promise<Result> {
    if (this.inTurn.pendingCount >= WAITING_REQUESTS)
      throw new Refusal('unavailable', 'The server is busy. Try again shortly.');
    for (;;) {
      try {
        return await this.inTurn(round);
      } catch (error) {
        if (!(error instanceof Stale) && brokenConstraint(error) !== 'one_use_per_slot') throw error;
      }
    }
  }

  async visit(sql: Sql, sessionId: string, asker: Asker, wanted: Wanted): Promise<Visit> {
    const counters = countersFor(this.platform, asker);
    const situation = await readSituation(sql, {
      sessionId,
      userId: asker.id,
      refunded: counters.refunded,
      wanted,
    });
    return situation ? { situation, asker, counters } : notFound('session');
  }

  /** A new session, which is stored with what is first noted or charged in it. Null if its id is taken. */
  async firstVisit(sql: Sql, heading: Heading, asker: Asker): Promise<Visit | null> {
    const counters = countersFor(this.platform, asker);
    const situation = await firstSituation(sql, heading, asker.id, counters.refunded);
    return situation ? { situation, asker, counters } : null;
  }

  /** Stores messages that need no model. */
  async note(sql: Sql, { situation }: Visit, drafts: Omit<NewMessage, 'seq'>[]): Promise<Stored> {
    return this.stored(await this.append(sql, situation, numbered(situation, drafts)));
  }

  /** Charges for a reply and opens it. */
  async charge(sql: Sql, visit: Visit, request: ReplyRequest): Promise<Stored> {
    const { situation, asker, counters } = visit;
    const { question, prepaid } = request;
    const now = this.platform.now();
    const terms = { id: randomUUID(), ...termsFor(situation, asker, !question), ...prepaid };
    refuseIfNotReady(situation, request);
    if (situation.refundLimitReached && !prepaid) throw dailyLimitReached(now);

    const drafts = draftsFor(situation, request);
    const attempt = {
      ...terms,
      messageId: drafts[drafts.length - 1].id,
      counters: countedBy(counters, terms.cost),
      prepaid: Boolean(prepaid),
    };
    const messages = await this.append(sql, situation, drafts, attempt).catch((error: unknown) => {
      if (brokenConstraint(error) === 'free_calls_within_cap') throw dailyLimitReached(now);
      return refuseIfShort(error, terms.cost);
    });
    return this.stored(messages, (reply) =>
      this.writer.start(attempt.id, reply, async (signal) => {
        const current =
          situation.openTries.length > 0 ? await this.awaitTurn(visit, reply, signal) : situation;
        return briefFor(current, request, asker.locale, koreaDay(this.platform.now()));
      }),
    );
  }

  /** Stops at once the replies and streams of sessions that a user's deletion has removed or changed. */
  async afterErasure(sessionIds: string[]): Promise<void> {
    for (const sessionId of sessionIds) this.hub.announce(sessionId);
    await this.writer.keepLeases();
  }

  private async append(
    sql: Sql,
    session: Situation,
    messages: NewMessage[],
    attempt?: NewTry,
  ): Promise<Message[]> {
    const added = await appendMessages(sql, { session, messages, at: this.platform.now(), attempt });
    if (!added) throw new Stale();
    return added.messages;
  }

  private stored(messages: Message[], start?: (reply: Message) => void): Stored {
    const last = messages[messages.length - 1];
    return {
      release: () => {
        start?.(last);
        this.hub.announce(last.sessionId, messages);
        return messages;
      },
    };
  }

  /** Waits until the replies opened before this one have ended, and gives the session with their text. */
  private async awaitTurn(
    { situation, counters }: Visit,
    reply: Message,
    signal: AbortSignal,
  ): Promise<Situation> {
    const lookup = {
      sessionId: situation.id,
      userId: situation.ownerId,
      refunded: counters.refunded,
      wanted: reply,
    };
    let wake = (): void => {};
    const stop = this.hub.listen(situation.id, { changed: () => wake() });
    const timer = setInterval(() => wake(), TURN_CHECK_MS);
    try {
      for (;;) {
        signal.throwIfAborted();
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const current = await readSituation(this.platform.db, lookup);
        if (!current?.openTries.some((opened) => opened < reply.revision))
          return current ?? notFound('session');
        await woken;
      }
    } finally {
      stop();
      clearInterval(timer);
    }
  }
}

export function refuseIfClosed({ status }: Situation, detail?: string | null): void {
  if (status !== 'open') throw new Refusal('room_not_open', detail ?? `The room is ${status}.`);
}

function refuseIfNotReady(situation: Situation, { question, photo }: ReplyRequest): void {
  const { type, openTries, opening, facts } = situation;
  refuseIfClosed(situation);
  if (!question && !facts) throw new Refusal('room_not_open', "The partner's chart has been deleted.");
  if (openTries.length >= (type === 'compatRoom' ? OPEN_REPLIES_IN_A_ROOM : 1)) {
    throw new Refusal('reply_in_progress', 'The teller is still answering.');
  }
  if (type === 'face' && !(question ? opening : photo)) {
    throw new Refusal('photo_required', 'The photo was not kept. Send it to /face again, with the same id.');
  }
}

function numbered({ lastSeq }: Situation, drafts: Omit<NewMessage, 'seq'>[]): NewMessage[] {
  return drafts.map((draft, index) => ({ ...draft, seq: lastSeq + 1 + index }));
}

function draftsFor(situation: Situation, { question, failed }: ReplyRequest): NewMessage[] {
  if (failed) return [{ ...failed, senderId: null }];
  const reply = { id: randomUUID(), senderId: null, text: '' };
  if (!question) return numbered(situation, [{ ...reply, kind: 'opening', replyTo: null }]);
  return numbered(situation, [
    { ...question, kind: 'question', replyTo: null },
    { ...reply, kind: 'answer', replyTo: question.id },
  ]);
}
