import type { Message } from '@dalmasil/contract';
import type { Response } from 'express';
import type { Platform } from '../../platform/platform';
import { notFound, Refusal } from '../../platform/problem';
import { type Changes, INVITER_CAN_PAY, readChanges } from '../sessions';
import { EventStream } from './eventStream';
import { Feed, type Subscription } from './feed';
import type { Hub } from './hub';
import { Presence, type Seat } from './presence';

const WATCHES_PER_USER = 20;

/** This instance's open event streams. */
export class Streams {
  private readonly byUser = new Map<string, Set<Feed>>();
  private readonly presence: Presence;

  constructor(
    private readonly platform: Platform,
    private readonly hub: Hub,
  ) {
    this.presence = new Presence(platform.db, hub);
  }

  /** Streams a session for as long as the client stays. */
  async watch(res: Response, seat: Seat, after: number | null): Promise<void> {
    await this.missingNothing(seat, async () => {
      const { session, messages, revision } = await this.poll(seat, after);
      if (this.watchesOf(seat.userId).length >= this.platform.limits.scaled(WATCHES_PER_USER)) {
        throw new Refusal('rate_limited', 'Too many streams are open.', { retryAfter: 5 });
      }
      const feed = this.open(res, seat);
      // A client that resumes must first hear whether what it holds was erased.
      if (after !== null) feed?.tellSession(session);
      feed?.tell(messages, revision);
      feed?.tellSession(session);
      if (revision < session.revision) feed?.changed();
      return feed;
    });
  }

  /** Streams the messages that `store` gives, until the reply among them has ended. */
  async answer(res: Response, seat: Seat, store: () => Promise<Message[]>): Promise<void> {
    await this.missingNothing(seat, async () => {
      const messages = await store();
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

  heartbeat(): void {
    for (const feed of this.feeds()) feed.stream.heartbeat();
  }

  /** Notes can be lost, and the tables are the truth: brings any feed that is behind them up to date. */
  async reconcile(): Promise<void> {
    const feeds = this.feeds();
    const rows = await this.platform.db.query<{ id: string; revision: number; canPay: boolean }>(
      `select s.id, s.revision, s.type = 'compatRoom' and ${INVITER_CAN_PAY} as "canPay"
       from sessions s where s.id = any($1)`,
      [feeds.map((feed) => feed.subscription.sessionId)],
    );
    const stored = new Map(rows.map((row) => [row.id, row]));
    for (const feed of feeds) {
      const row = stored.get(feed.subscription.sessionId);
      if (!row || row.revision > feed.revision || feed.inviterCanPay === !row.canPay) feed.changed();
      feed.follow();
    }
    const inRooms = this.feeds().filter((feed) => feed.inviterCanPay !== null);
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
    const feed = new Feed(this.platform, this.hub, new EventStream(res), subscription);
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
      if (feed.inviterCanPay === null || stays) return;
      this.presence.clear(subscription).catch((err: unknown) => log.debug({ err }, 'a presence will lapse'));
    });
    return feed;
  }
}
