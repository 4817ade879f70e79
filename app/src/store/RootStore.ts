import { type Config, routes } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import { reaction } from 'mobx';
import { ApiClient } from '../services/api/ApiClient';
import type { AppServices } from '../services/AppServices';
import { AccountStore } from './AccountStore';
import { ConnectivityStore } from './ConnectivityStore';
import { ConversationsStore } from './ConversationsStore';
import { EarningStore } from './EarningStore';
import { feedWidget } from './feedWidget';
import { FortuneStore } from './FortuneStore';
import { HistoryStore } from './HistoryStore';
import { LedgerStore } from './LedgerStore';
import { MorningStore } from './MorningStore';
import { PreferencesStore } from './PreferencesStore';
import { ProfilesStore } from './ProfilesStore';
import { PurchasesStore } from './PurchasesStore';
import { Resource } from './Resource';
import { SnackbarStore } from './SnackbarStore';

/** Builds the stores, and hands each the ones that it needs. */
export class RootStore {
  readonly api: ApiClient;
  readonly snackbar = new SnackbarStore();
  readonly preferences: PreferencesStore;
  readonly connectivity: ConnectivityStore;
  readonly account: AccountStore;
  readonly config: Resource<Config>;
  readonly profiles: ProfilesStore;
  readonly conversations: ConversationsStore;
  readonly earning: EarningStore;
  readonly purchases: PurchasesStore;
  readonly ledger: LedgerStore;
  readonly fortunes: FortuneStore;
  readonly history: HistoryStore;
  /** Null where nothing can be scheduled. */
  readonly morning: MorningStore | null;
  private restored = false;

  constructor(
    readonly services: AppServices,
    deviceLocale: Locale,
  ) {
    const { vault, cache, network } = services;
    const api = new ApiClient({
      ...services,
      onUnreachable: () => void this.connectivity.check(),
      onSignedOut: () => this.account.expire(),
    });
    this.api = api;
    this.preferences = new PreferencesStore(vault, deviceLocale);
    this.connectivity = new ConnectivityStore(api, network);
    this.account = new AccountStore(api, vault, cache, this.preferences);
    this.config = new Resource(cache.shelf('config'), 'current', () => api.call(routes.config));
    this.profiles = new ProfilesStore(api, cache, this.account);
    this.conversations = new ConversationsStore(api, cache, this.account, this.connectivity, this.profiles);
    this.earning = new EarningStore(api, cache, this.account, this.config, services.ads);
    this.purchases = new PurchasesStore(api, cache, this.account, this.config, services.billing);
    this.ledger = new LedgerStore(api, cache, this.account);
    this.morning = services.push && new MorningStore(services.push, this.account, this.preferences);
    this.fortunes = new FortuneStore(api, cache, this.account, this.profiles);
    this.history = new HistoryStore(api, cache, this.account, this.connectivity, this.conversations);
  }

  /** Resolves once the first screen can be drawn, which needs no network. */
  async start(): Promise<void> {
    const { account, connectivity, fortunes } = this;
    await this.restore();
    reaction(
      () => connectivity.foreground,
      // No timer runs out of sight, and the user may not be back for days.
      (foreground) => (foreground ? this.restore() : this.endUndo()),
    );
    reaction(
      // A guest who signs up keeps their id.
      () => connectivity.foreground && [account.userId, account.isMember, fortunes.day].join(),
      (shown) => shown && this.catchUp(),
      { fireImmediately: true },
    );
    reaction(
      () => connectivity.online,
      (online) => online && this.catchUp(),
    );
  }

  async signOut(): Promise<void> {
    if (this.connectivity.online) await this.endUndo();
    await this.account.signOut();
  }

  /** A keychain that can't be read, as before a phone's first unlock, is read again when the app is opened. */
  private async restore(): Promise<void> {
    const reads = await Promise.allSettled([
      this.restored || this.preferences.restore(),
      this.account.restore(),
    ]);
    if (this.restored || reads.some(({ status }) => status === 'rejected')) return;
    this.restored = true;
    this.morning?.start(this.connectivity);
    if (this.services.widget) feedWidget(this.services.widget, this);
  }

  private endUndo(): Promise<void> {
    this.snackbar.dismiss();
    return this.history.deletions.hurry();
  }

  private catchUp(): void {
    void this.config.load();
    if (!this.account.user) return;
    void this.account.refresh();
    void this.profiles.list.load();
    void this.fortunes.refresh();
    void this.history.refresh();
    void this.conversations.prune();
    void this.earning.summary.load();
    this.purchases.catchUp();
  }
}
