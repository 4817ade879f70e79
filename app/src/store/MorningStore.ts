import { autorun, makeAutoObservable, reaction } from 'mobx';
import { i18n } from '../locales/i18n';
import type { PushService } from '../services/PushService';
import type { AccountStore } from './AccountStore';
import type { ConnectivityStore } from './ConnectivityStore';
import type { PreferencesStore } from './PreferencesStore';

type Obstacle = 'refused' | 'failed';

/** The daily notification. What the phone has scheduled follows the preferences and the account. */
export class MorningStore {
  /** Why the notification is off, although the user wanted it. */
  obstacle: Obstacle | null = null;
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly push: PushService,
    private readonly account: AccountStore,
    private readonly preferences: PreferencesStore,
  ) {
    makeAutoObservable<this, 'push' | 'queue'>(this, { push: false, queue: false }, { autoBind: true });
  }

  /** Call it once the account and the preferences have been restored. */
  start(connectivity: ConnectivityStore): void {
    autorun(() => {
      const { morningOn, morningTime, locale } = this.preferences;
      const wanted = morningOn && this.account.userId !== null;
      const text = i18n.t('widget.morning.text', { lng: locale });
      // In turn, so that a slow schedule can't land after the cancel that followed it.
      this.queue = this.queue
        .then(() => (wanted ? this.push.schedule(morningTime, text) : this.push.cancel()))
        .catch(() => (wanted ? this.settle('failed') : undefined));
    });
    reaction(() => this.account.userId === null, this.switchOff);
    reaction(() => connectivity.foreground, this.followPermission, { fireImmediately: true });
  }

  async switchOn(): Promise<void> {
    try {
      this.settle((await this.push.register()) ? null : 'refused');
    } catch {
      this.settle('failed');
    }
  }

  switchOff(): void {
    this.obstacle = null;
    this.preferences.update({ morningOn: false });
  }

  /** The user may have been to the system's settings, to give the permission or to take it away. */
  private async followPermission(): Promise<void> {
    const allowed = await this.push.isAllowed().catch(() => null);
    if (allowed === true && this.obstacle === 'refused') this.settle(null);
    if (allowed === false && this.preferences.morningOn) this.settle('refused');
  }

  private settle(obstacle: Obstacle | null): void {
    this.obstacle = obstacle;
    this.preferences.update({ morningOn: obstacle === null });
  }
}
