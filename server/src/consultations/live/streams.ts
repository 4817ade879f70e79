import type { Message } from '@dalmasil/contract';
import type { Response } from 'express';
import type { Platform } from '../../platform/platform';
import { notFound, Refusal } from '../../platform/problem';
import { type Changes, INVITER_CAN_PAY, readChanges } from '../sessions';
import { EventStream } from './eventStream';
import { Feed, type Subscription } from './feed';
import type { Hub } from './hub';
import { Presence, type Seat } from './presence';
import { Rush } from './rush';

const WATCHES_PER_USER = 20;
const STREAMS_PER_USER = 200;

/** This instance's open event streams. */
export class Streams {
  private readonly byUser = new Map<string, Set<Feed>>();
  private readonly rush = new Rush();
  private readonly presence: Presence;

  constructor(
    private readonly platform: Platform,
    private readonly hub: Hub,
  ) {
    this.presence = new Presence(platform.db, hub);
  }

  /** Streams a session for as long as the client stays. */
  async watch(res: Response, seat: Subscription, after: number | null): Promise<void> {
    const refuseTooMany = (): void => this.refusePast(WATCHES_PER_USER, this.watchesOf(seat.userId).length);
    refuseTooMany();
    await this.missingNothing(seat, async () => {
      const { session, messages, revision } = await this.poll(seat, after);
      // Others may have opened during the read.
      refuseTooMany();
      const feed = this.open(res, seat);
      // A client that resumes must first hear whether what it holds was erased.
      if (after !== null) feed?.tellSession(session);
      feed?.tell(messages, revision);
      feed?.tellSession(session, revision);
      if (revision < session.revision) feed?.changed();
      return feed;
    });
  }

  /** Streams the messages that `store` gives, until the reply among them has ended. */
  async answer(res: Response, seat: Subscription, store: () => Promise<Message[]>): Promise<void> {
    this.refusePast(STREAMS_PER_USER, this.byUser.get(seat.userId)?.size ?? 0);
    await this.missingNothing(seat, async () => {
      const messages = await this.rush.hurry(store);
      const feed = this.open(res, { ...seat, only: messages.map(({ id }) => id) });
      feed?.tell(messages, Math.max(...messages.map(({ revision }) => revision)));
      return feed;
    });
  }

  async poll(seat: Seat, after: number | null): Promise<Changes> {
    const changes =
      (await readChanges(this.platform, seat.sessionId, seat.userId, after)) ?? notFound('session');
    if (changes.session.room) await this.presence.mark([seat]);
    return { ...changes, messages: changes.messages.map((message) => this.hub.freshen(message)) };
  }

  /** Sends each stream a heartbeat, or ends it if its device has signed out. */
  async keepAlive(): Promise<void> {
    const feeds = this.feeds();
    if (feeds.length === 0) return;
    for (const feed of feeds) feed.stream.heartbeat();
    const rows = await this.platform.db.query<{ id: string }>(
      'select sign_in_id as id from tokens where user_id = any($1)',
      [[...this.byUser.keys()]],
    );
    const signIns = new Set(rows.map(({ id }) => id));
    for (const feed of feeds) if (!signIns.has(feed.subscription.signInId)) feed.stream.end();
  }

  /** Notes can be lost, and the tables are the truth: brings any feed that is behind them up to date. */
  async reconcile(): Promise<void> {
    const feeds = this.feeds();
    const rows = await this.platform.db.query<{ id: string; revision: number; inviterCanPay: boolean }>(
      `select s.id, s.revision, s.type = 'compatRoom' and ${INVITER_CAN_PAY} as "inviterCanPay"
       from sessions s where s.id = any($1)`,
      [feeds.map((feed) => feed.subscription.sessionId)],
    );
    const stored = new Map(rows.map((row) => [row.id, row]));
    for (const feed of feeds) {
      const row = stored.get(feed.subscription.sessionId);
      if (!row || feed.isBehind(row)) feed.changed();
      feed.follow();
    }
    const inRooms = this.feeds().filter((feed) => feed.room);
    await this.presence.mark(inRooms.map((feed) => feed.subscription));
    await this.presence.clearLapsed();
  }

  closeAll(): void {
    for (const feed of this.feeds()) feed.stream.end();
  }

  /** Listens from before the first read, so that a change made while the feed opens is not missed. */
  private async missingNothing({ sessionId }: Seat, start: () => Promise<Feed | null>): Promise<void> {
    let latest = 0;
    const stop = this.hub.listen(sessionId, {
      changed: (messages) => (latest = Math.max(latest, messages?.[0].revision ?? Infinity)),
    });
    const feed = await start().finally(stop);
    if (feed && latest > feed.revision) feed.changed();
  }

  private refusePast(limit: number, open: number): void {
    if (open < this.platform.limits.scaled(limit)) return;
    throw new Refusal('rate_limited', 'Too many streams are open.', { retryAfter: 5 });
  }

  private feeds(): Feed[] {
    return [...this.byUser.values()].flatMap((feeds) => [...feeds]);
  }

  private watchesOf(userId: string): Feed[] {
    return [...(this.byUser.get(userId) ?? [])].filter((feed) => !feed.subscription.only);
  }

  /** Null if the client has left already. */
  private open(res: Response, subscription: Subscription): Feed | null {
    if (res.destroyed) return null;
    const { sessionId, userId } = subscription;
    const { metrics, log } = this.platform;
    const stream = new EventStream(res, subscription.only && ((begin) => this.rush.later(begin)));
    const feed = new Feed(this.platform, this.hub, stream, subscription);
    const stop = this.hub.listen(sessionId, feed);
    const feeds = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, feeds.add(feed));
    metrics.openStreams.inc();
    res.once('close', () => {
      stop();
      metrics.openStreams.dec();
      feeds.delete(feed);
      if (feeds.size === 0) this.byUser.delete(userId);
      const stays = this.watchesOf(userId).some((other) => other.subscription.sessionId === sessionId);
      if (!feed.room || stays) return;
      this.presence.clear(subscription).catch((err: unknown) => log.debug({ err }, 'a presence will lapse'));
    });
    return feed;
  }
}
