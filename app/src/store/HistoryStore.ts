import type { Message, Session, SessionSummary } from '@dalmasil/contract';
import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import type { ConnectivityStore } from './ConnectivityStore';
import type { ConversationsStore } from './ConversationsStore';
import { Deletions } from './history/Deletions';
import { type Filter, matching, queryOf, saidIn } from './history/filter';
import { SessionList } from './history/SessionList';

const TYPING_PAUSE_MS = 250;

type Saved = { session: Session; messages: Message[] };

/** Newest first, with each session in the latest state that is known of it. */
function merged(sessions: SessionSummary[]): SessionSummary[] {
  const seen = new Set<string>();
  return sessions
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}

export class HistoryStore {
  filter: Filter = {};
  readonly deletions: Deletions;
  private readonly all: SessionList;
  /** The server's answer to the filter. */
  private found: SessionList | null = null;
  /** The opened conversations, held only while offline. They may be newer than the saved list. */
  private saved: Saved[] = [];

  constructor(
    private readonly api: ApiClient,
    private readonly cache: Cache,
    private readonly account: AccountStore,
    private readonly connectivity: ConnectivityStore,
    private readonly conversations: ConversationsStore,
  ) {
    this.all = new SessionList(api, {}, cache.shelf('history'));
    this.deletions = new Deletions(cache.shelf('deletions'), (id) => this.remove(id));
    makeAutoObservable<this, 'found' | 'saved'>(
      this,
      { filter: observableRef, found: observableRef, saved: observableRef },
      { autoBind: true },
    );
    reaction(() => account.userId, this.reset);
    reaction(() => !connectivity.online && account.userId, this.readSaved);
    reaction(() => JSON.stringify(queryOf(this.filter)), this.search);
    // Someone who leaves a reply half written sees its first line in the list once it ends.
    reaction(
      () => this.latest && conversations.get(this.latest.id).replying,
      (replying, wasReplying) => wasReplying && !replying && this.refresh(),
    );
  }

  /** The list that `rows` come from, or will once it has loaded. */
  get list(): SessionList {
    return this.found ?? this.all;
  }

  get isFiltered(): boolean {
    return this.found !== null;
  }

  /** Until the server has answered a filter, and when it can't, the phone answers from what it holds. */
  get rows(): SessionSummary[] {
    const { found, held } = this;
    const rows = found ? (found.sessions.value?.items ?? matching(held, found.query, this.said)) : held;
    return rows.filter(({ id }) => !this.deletions.has(id));
  }

  /** The conversation to offer for resuming. */
  get latest(): SessionSummary | undefined {
    return this.held.find(({ id, status }) => status !== 'closed' && !this.deletions.has(id));
  }

  private get held(): SessionSummary[] {
    const listed = this.all.sessions.value?.items ?? [];
    return this.saved.length > 0 ? merged([...listed, ...this.saved.map(({ session }) => session)]) : listed;
  }

  private get said(): Map<string, string> {
    return new Map(this.saved.map(({ session, messages }) => [session.id, saidIn(session, messages)]));
  }

  setFilter(filter: Filter): void {
    this.filter = filter;
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    if (!this.account.user) return;
    const before = this.held;
    await Promise.all([this.deletions.resume(), this.all.sessions.load(), this.found?.sessions.load()]);
    const kept = new Set(this.held.map(({ id }) => id));
    if (before.some(({ id }) => !kept.has(id))) await this.conversations.prune();
  }

  private search(): void {
    const query = queryOf(this.filter);
    const found = (this.found = query && new SessionList(this.api, query));
    setTimeout(() => this.found === found && found?.sessions.load(), query?.q ? TYPING_PAUSE_MS : 0);
  }

  private async readSaved(): Promise<void> {
    const { userId } = this.account;
    const wanted = (): boolean => !this.connectivity.online && userId === this.account.userId;
    const shelf = this.cache.shelf<Saved>('conversations');
    const saved = (await Promise.all((wanted() ? await shelf.ids() : []).map(shelf.get))).filter(
      (found) => found !== undefined,
    );
    runInAction(() => (this.saved = wanted() ? saved : []));
  }

  private async remove(id: string): Promise<void> {
    await this.conversations.remove(id);
    await Promise.all([this.all.drop(id), this.found?.drop(id)]);
  }

  private reset(): void {
    this.filter = {};
    this.saved = [];
    this.all.sessions.reset();
    this.deletions.reset();
  }
}
