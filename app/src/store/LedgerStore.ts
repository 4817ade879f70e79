import { type LedgerEntry, type Page, routes } from '@dalmasil/contract';
import { reaction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import { Resource } from './Resource';

export class LedgerStore {
  /** The entries read so far, newest first. */
  readonly entries: Resource<Page<LedgerEntry>>;

  constructor(
    private readonly api: ApiClient,
    cache: Cache,
    account: AccountStore,
  ) {
    this.entries = new Resource(cache.shelf('ledger'), 'newest', () =>
      api.call(routes.listLedger, { query: {} }),
    );
    reaction(() => account.userId, this.entries.reset);
  }

  async loadOlder(): Promise<void> {
    const held = this.entries.value;
    if (!held?.next || this.entries.loading) return;
    const { items, next } = await this.api.call(routes.listLedger, { query: { cursor: held.next } });
    if (this.entries.value === held && !this.entries.loading) {
      this.entries.set({ items: [...held.items, ...items], next });
    }
  }
}
