import { LIMITS, type Message, routes, type Session, type SessionEvent } from '@dalmasil/contract';
import { makeAutoObservable, observableRef, observableStruct, reaction, runInAction, when } from 'mobx';
import type { ApiClient } from '../../services/api/ApiClient';
import { isApiError } from '../../services/api/ApiError';
import type { Shelf } from '../../services/cache/Cache';
import type { AccountStore } from '../AccountStore';
import type { ConnectivityStore } from '../ConnectivityStore';
import { Outbox, type Unsent } from './Outbox';
import { SessionFeed } from './SessionFeed';
import { type LiveMessage, Transcript } from './Transcript';

const CACHED_MESSAGES = 200;

interface Snapshot {
  session: Session;
  messages: Message[];
  opening?: Message;
  revision: number;
}

export interface ConversationContext {
  api: ApiClient;
  account: AccountStore;
  connectivity: ConnectivityStore;
  snapshots: Shelf<Snapshot>;
  /** Which snapshots are of rooms, and how new, without reading them all. */
  roomRevisions: Shelf<number>;
  unsent: Shelf<Unsent>;
}

/** Whatever such a reply was charged has come back. */
function isUnpaid(reply?: Pick<Message, 'status' | 'kind'>): boolean {
  return reply?.status === 'failed' || reply?.kind === 'care';
}

/** The live model of one session, shared by its result screen and Chat. */
export class Conversation {
  session: Session | null = null;
  /** The session was deleted, or is no longer this user's. */
  gone = false;
  /** Why the last try to read it failed. It keeps trying while it is watched. */
  error: unknown = null;
  readonly outbox: Outbox;
  readonly transcript = new Transcript();
  private readonly feed: SessionFeed;
  private readonly params: { id: string };
  private restored = false;
  private watchers = 0;
  private saving: Promise<void> | null = null;
  /** Every change up to this revision is held. Null until the messages are first read. */
  private revision: number | null = null;
  /** Where older pages go on: null at the session's start, undefined when the cache doesn't know. */
  private cursor: string | null | undefined = undefined;

  constructor(
    readonly id: string,
    private readonly context: ConversationContext,
  ) {
    const { api, connectivity, unsent } = context;
    const params = (this.params = { id });
    this.outbox = new Outbox(id, unsent, ({ unanswered, ...body }) =>
      this.submit(
        (signal) => api.openStream(routes.ask, { params, body }, signal),
        () => this.messages.some((message) => message.id === body.id),
      ),
    );
    this.feed = new SessionFeed({
      catchUp: (signal) => this.catchUp(signal),
      openStream: (signal) =>
        api.openStream(routes.watchSession, { params, query: { after: this.revision ?? undefined } }, signal),
      onEvent: (event, revision) => this.apply(event, revision),
    });
    makeAutoObservable<this, 'context' | 'params'>(
      this,
      { session: observableStruct, error: observableRef, context: false, params: false },
      { autoBind: true },
    );
    // A reply is followed to its end even unwatched, so that a refund shows in the balance.
    const stopFollowing = reaction(
      () => this.restored && connectivity.active && (this.watchers > 0 || this.replying),
      (wanted) => (wanted && !this.gone ? this.feed.start() : this.feed.stop()),
    );
    when(() => this.gone, stopFollowing);
    void this.restore();
  }

  get messages(): LiveMessage[] {
    return this.transcript.messages;
  }

  get opening(): LiveMessage | undefined {
    return this.transcript.opening;
  }

  get replying(): boolean {
    return this.transcript.underWay.length > 0 || this.opening?.info.status === 'streaming';
  }

  get endsInCare(): boolean {
    return this.messages.at(-1)?.info.kind === 'care';
  }

  get state(): 'loading' | 'ready' | 'offline' | 'failed' | 'gone' {
    if (this.gone) return 'gone';
    if (this.session) return 'ready';
    if (this.restored && !this.context.connectivity.online) return 'offline';
    return this.error ? 'failed' : 'loading';
  }

  get hasOlder(): boolean {
    return this.cursor !== null && this.messages.length > 0 && this.messages[0].info.seq > 1;
  }

  /** Keeps the conversation live until the returned function is called. */
  watch(): () => void {
    this.watchers++;
    return () => runInAction(() => this.watchers--);
  }

  refresh(): void {
    this.error = null;
    this.feed.restart();
  }

  /** Reads the messages anew, as when they have changed hands or been erased. */
  reload(): void {
    this.revision = null;
    this.refresh();
  }

  async loadOlder(): Promise<void> {
    for (let added = false; this.hasOlder && !added;) {
      const query = { cursor: this.cursor ?? undefined, limit: LIMITS.maxPageSize };
      const page = await this.context.api.call(routes.listMessages, { params: this.params, query });
      if (this.gone || query.cursor !== this.cursor) return;
      runInAction(() => (this.cursor = page.next));
      added = this.transcript.addMissing(page.items);
    }
  }

  /** Tries a failed reply again, which is charged anew. Rejects with the server's refusal. */
  async retry(messageId: string): Promise<void> {
    const input = { params: this.params, body: { messageId } };
    const reply = this.transcript.find(messageId);
    const failedAt = reply?.info.revision;
    await this.submit(
      (signal) => this.context.api.openStream(routes.retry, input, signal),
      () => reply?.info.revision !== failedAt,
    );
  }

  setSession(session: Session): void {
    if (this.session && this.session.status !== session.status) void this.context.account.refresh();
    this.session = session;
    if (this.revision === null || session.erasedRevision <= this.revision) return;
    this.transcript.replace([]);
    void this.context.snapshots.remove(this.id);
    this.reload();
  }

  /** Drops all that the phone holds of it. */
  discard(): void {
    this.feed.stop();
    this.gone = true;
    this.session = null;
    this.transcript.replace([]);
    void this.context.snapshots.remove(this.id);
    void this.context.roomRevisions.remove(this.id);
    void this.context.unsent.remove(this.id);
  }

  private async restore(): Promise<void> {
    const [snapshot] = await Promise.all([this.context.snapshots.get(this.id), this.outbox.restore()]);
    runInAction(() => {
      this.restored = true;
      if (!snapshot || this.gone) return;
      this.session ??= snapshot.session;
      this.revision = snapshot.revision;
      this.transcript.replace(snapshot.messages, snapshot.opening);
    });
  }

  /**
   * Sends a request that starts a reply, and hangs up once the server has accepted it.
   * The reply itself comes through the feed alone, so no word can be applied twice.
   */
  private async submit(
    open: (signal: AbortSignal) => Promise<unknown>,
    arrived: () => boolean,
  ): Promise<void> {
    const request = new AbortController();
    const deadline = setTimeout(() => request.abort(), LIMITS.replySilenceMs);
    // A buffering proxy holds the answer back until the reply ends, so the feed may know first.
    const stopWaiting = when(arrived, () => request.abort());
    try {
      await open(request.signal);
    } catch (error) {
      if (!arrived()) throw error;
    } finally {
      clearTimeout(deadline);
      stopWaiting();
      request.abort();
      void this.context.account.refresh();
    }
    // A stream that doesn't bring the news soon has died unnoticed.
    setTimeout(() => arrived() || this.feed.restart(), this.feed.streaming ? LIMITS.pollMs : 0);
  }

  private async catchUp(signal: AbortSignal): Promise<boolean> {
    try {
      const changes = await this.readChanges();
      if (!signal.aborted) this.absorb(changes);
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (isApiError(error, 'not_found', 'invalid_input')) this.discard();
      else runInAction(() => (this.error = error));
      return false;
    }
  }

  private async readChanges(): Promise<Snapshot & { cursor?: string | null }> {
    const { api } = this.context;
    const { params, revision } = this;
    if (revision !== null) return api.call(routes.pollSession, { params, query: { after: revision } });
    // The session is read first, so that the messages are at least as new as its revision.
    const session = await api.call(routes.getSession, { params });
    const { items, opening, next } = await api.call(routes.listMessages, { params, query: {} });
    return { session, messages: items, opening, revision: session.revision, cursor: next };
  }

  private absorb({
    session,
    messages,
    opening,
    revision,
    cursor,
  }: Snapshot & { cursor?: string | null }): void {
    const changed = revision !== this.revision || session.status !== this.session?.status;
    this.error = null;
    if (cursor !== undefined) {
      this.cursor = cursor;
      this.revision = revision;
      this.transcript.replace(messages, opening);
    }
    this.setSession(session);
    if (this.revision === null) return;
    this.revision = revision;
    this.receive(messages);
    if (changed) this.save();
  }

  private apply({ event, data }: SessionEvent, revision: number | undefined): void {
    if (event === 'delta') return this.transcript.find(data.messageId)?.append(data.text);
    if (event === 'gone') return this.discard();
    if (event === 'session') this.setSession(data);
    if (event === 'message') this.receive([data]);
    if (event === 'done') this.receive([data.message]);
    if (event === 'error') {
      this.transcript
        .find(data.messageId)
        ?.update({ status: 'failed', failure: data.code, rightsCharged: 0 });
      void this.context.account.refresh();
    }
    if (this.revision === null) return;
    // The first `session` event comes ahead of the messages that its revision covers.
    if (event !== 'session') this.revision = Math.max(this.revision, revision ?? 0);
    this.save();
  }

  private receive(messages: Message[]): void {
    const { transcript } = this;
    const refunded = messages.some(
      (message) => isUnpaid(message) && !isUnpaid(transcript.find(message.id)?.info),
    );
    if (refunded) void this.context.account.refresh();
    // A change to a message on a page that isn't held would leave a gap above the held ones.
    const oldest = this.hasOlder ? this.messages[0].info.seq : 0;
    transcript.put(messages, oldest);
    this.outbox.dropDelivered((id) => transcript.find(id) !== undefined);
  }

  /** Events that arrive together are saved once. */
  private save(): void {
    this.saving ??= Promise.resolve().then(this.writeSnapshot);
  }

  private writeSnapshot(): void {
    this.saving = null;
    const { id, session, revision } = this;
    if (!session || revision === null) return;
    if (session.room) void this.context.roomRevisions.set(id, revision);
    void this.context.snapshots.set(id, {
      session,
      revision,
      messages: this.transcript.latest(CACHED_MESSAGES),
      opening: this.opening?.toMessage(),
    });
  }
}
