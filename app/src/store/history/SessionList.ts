import { LIMITS, type Page, type RouteInput, routes, type SessionSummary } from '@dalmasil/contract';
import { when } from 'mobx';
import type { ApiClient } from '../../services/api/ApiClient';
import type { Shelf } from '../../services/cache/Cache';
import { missingSessions } from '../missingSessions';
import { Resource } from '../Resource';

const CACHED_ROWS = 500;

type Sessions = Page<SessionSummary> & { fromCache?: true };
export type ListQuery = Omit<RouteInput<typeof routes.listSessions>['query'], 'cursor' | 'limit'>;

function without(sessions: SessionSummary[], ids: string[]): SessionSummary[] {
  const unwanted = new Set(ids);
  return sessions.filter(({ id }) => !unwanted.has(id));
}

function idsOf(sessions: SessionSummary[]): string[] {
  return sessions.map(({ id }) => id);
}

function joined(newer: Sessions, older: Sessions): Sessions {
  return { items: [...newer.items, ...without(older.items, idsOf(newer.items))], next: older.next };
}

/** Keeps a list's newest rows on a shelf. With no shelf, it keeps nothing. */
function newestOn(shelf?: Shelf<SessionSummary[]>): Shelf<Sessions> {
  return {
    get: async (id) => {
      const items = await shelf?.get(id);
      return items && { items, next: null, fromCache: true };
    },
    set: async (id, { items }) => shelf?.set(id, items.slice(0, CACHED_ROWS)),
    remove: async (id) => shelf?.remove(id),
    ids: async () => shelf?.ids() ?? [],
  };
}

/** The sessions that answer one query, newest first, as far down as they have been read. */
export class SessionList {
  readonly sessions: Resource<Sessions>;

  constructor(
    private readonly api: ApiClient,
    readonly query: ListQuery,
    shelf?: Shelf<SessionSummary[]>,
  ) {
    this.sessions = new Resource(newestOn(shelf), 'newest', (held) => this.readAgain(held));
  }

  async loadOlder(): Promise<void> {
    const cursor = this.sessions.value?.next;
    if (!cursor) return;
    const older = await this.page(cursor);
    await this.change((held) => (held.next === cursor ? joined(held, older) : held));
  }

  drop(id: string): Promise<void> {
    return this.change((held) => ({ ...held, items: without(held.items, [id]) }));
  }

  /** Waits for a refresh that is under way, which a change would cancel. */
  private async change(edit: (held: Sessions) => Sessions): Promise<void> {
    await when(() => !this.sessions.loading);
    if (this.sessions.value) this.sessions.set(edit(this.sessions.value));
  }

  private page(cursor?: string): Promise<Sessions> {
    return this.api.call(routes.listSessions, {
      query: { ...this.query, cursor, limit: LIMITS.maxPageSize },
    });
  }

  /** Rows from the cache may be of any age, so they are all read again. After that, the first page will do. */
  private async readAgain(holding: Promise<Sessions | undefined>): Promise<Sessions> {
    let fresh = await this.page();
    const held = (await holding) ?? { items: [], next: null };
    while (held.fromCache && fresh.next && fresh.items.length < held.items.length) {
      fresh = joined(fresh, await this.page(fresh.next));
    }
    const below = await this.heldBelow(fresh, held);
    return below.length > 0 ? joined(fresh, { items: below, next: held.next }) : fresh;
  }

  /** The held rows that go on from the fresh ones with no gap, so that a reader far down keeps their place. */
  private async heldBelow(fresh: Sessions, held: Sessions): Promise<SessionSummary[]> {
    if (!fresh.next || held.fromCache) return [];
    const last = fresh.items[fresh.items.length - 1];
    const seam = held.items.findIndex(({ id, updatedAt }) => id === last.id && updatedAt === last.updatedAt);
    const below = seam < 0 ? [] : held.items.slice(seam + 1);
    return without(below, await missingSessions(this.api, idsOf(below)));
  }
}
