import type { SessionSummary } from '@dalmasil/contract';
import { reaction } from 'mobx';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import { SessionList } from './history/SessionList';

export class HistoryStore {
  private readonly all: SessionList;

  constructor(api: ApiClient, cache: Cache, account: AccountStore) {
    this.all = new SessionList(api, {}, cache.shelf('history'));
    reaction(() => account.userId, this.all.sessions.reset);
  }

  /** The conversation to offer for resuming. */
  get latest(): SessionSummary | undefined {
    return this.all.sessions.value?.items.find(({ status }) => status !== 'closed');
  }

  refresh(): Promise<void> {
    return this.all.sessions.load();
  }
}
