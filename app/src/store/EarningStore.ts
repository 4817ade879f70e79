import { type Config, type Earnings, routes } from '@dalmasil/contract';
import { reaction } from 'mobx';
import { newId } from '../helpers/newId';
import type { AdService } from '../services/AdService';
import type { ApiClient } from '../services/api/ApiClient';
import type { Cache } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import { Resource } from './Resource';

/** The pauses before each asking whether the ad network has confirmed a view. */
const CONFIRM_PAUSES_MS = [0, 500, 1_000, 2_000, 3_000];
const LATE_CONFIRM_PAUSES_MS = [5_000, 15_000, 40_000];

type ViewStatus = 'granted' | 'pending' | 'capped';

/** The free ways to rights: check-in, ads and invites. */
export class EarningStore {
  readonly summary: Resource<Earnings>;
  private lastCheckIn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly api: ApiClient,
    cache: Cache,
    private readonly account: AccountStore,
    private readonly config: Resource<Config>,
    private readonly adService: AdService | null,
  ) {
    this.summary = new Resource(cache.shelf('earnings'), 'current', () => api.call(routes.getEarnings));
    reaction(() => account.userId, this.summary.reset);
  }

  /** Null unless both this build and the server have an ad network. */
  get ads(): AdService | null {
    return this.config.value?.ads ? this.adService : null;
  }

  get checkedIn(): boolean {
    const earnings = this.summary.value;
    return earnings?.checkIns.includes(earnings.today) ?? false;
  }

  /** Calls go one after another, so that the second tap of two is the one that is refused. */
  checkIn(): Promise<void> {
    const checkIn = this.lastCheckIn.then(async () => {
      await this.api.call(routes.checkIn).finally(() => this.reload());
    });
    this.lastCheckIn = checkIn.catch(() => null);
    return checkIn;
  }

  async watchAd(): Promise<ViewStatus | 'dismissed' | 'unavailable'> {
    const { userId } = this.account;
    if (!this.ads || !userId) return 'unavailable';
    const viewId = newId();
    const shown = await this.ads.showRewarded({ userId, viewId });
    if (shown !== 'completed') return shown;
    const status = await this.confirm(viewId, CONFIRM_PAUSES_MS);
    if (status === 'pending') void this.confirm(viewId, LATE_CONFIRM_PAUSES_MS);
    return status;
  }

  /** The server grants the right whether or not we ask, so giving up loses nothing. */
  private async confirm(viewId: string, pauses: number[]): Promise<ViewStatus> {
    for (const pause of pauses) {
      await new Promise((resolve) => setTimeout(resolve, pause));
      if (!this.account.isMember) break;
      const view = await this.api.call(routes.confirmAd, { body: { viewId } }).catch(() => null);
      if (!view || view.status === 'pending') continue;
      await this.reload();
      return view.status;
    }
    return 'pending';
  }

  async reload(): Promise<void> {
    await Promise.all([this.summary.load(), this.account.refresh()]);
  }
}
