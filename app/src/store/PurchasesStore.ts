import { type Config, type Pack, type Purchase, type Receipt, routes } from '@dalmasil/contract';
import type { ApiClient } from '../services/api/ApiClient';
import { isApiError } from '../services/api/ApiError';
import type { BillingService } from '../services/BillingService';
import type { Cache } from '../services/cache/Cache';
import type { AccountStore } from './AccountStore';
import { Resource } from './Resource';

const RETRY_MS = 60_000;

type Redemption = Pick<Purchase, 'status'> & { granted: number };
type Prices = Awaited<ReturnType<BillingService['listPacks']>>;

/** The phone's store holds a paid purchase until it is finished, and it is finished only on the server's word. */
export class PurchasesStore {
  readonly prices: Resource<Prices>;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: ApiClient,
    cache: Cache,
    private readonly account: AccountStore,
    private readonly config: Resource<Config>,
    private readonly billing: BillingService | null,
  ) {
    this.prices = new Resource(cache.shelf('prices'), 'all', async () => billing?.listPacks() ?? []);
  }

  /** Whether this build can sell, and the server can verify what it sells. */
  get available(): boolean {
    return !!this.billing && !!this.config.value?.purchases.includes(this.billing.store);
  }

  /** Null when the user backs out. `delayed` is paid for, but not yet known to the server. */
  async buy(packId: Pack['id']): Promise<Purchase['status'] | 'delayed' | null> {
    const { userId } = this.account;
    const receipt = userId && (await this.billing?.buy(packId, userId));
    if (!receipt) return null;
    try {
      return (await this.redeem(receipt)).status;
    } catch (error) {
      if (isApiError(error, 'invalid_receipt')) throw error;
      return 'delayed';
    }
  }

  /** Redeems every unfinished purchase. One that fails holds up no other, and this rejects only if all do. */
  async restore(): Promise<Redemption[]> {
    const { userId, isMember } = this.account;
    if (!this.billing || !userId || !isMember) return [];
    const redeemed: Redemption[] = [];
    const failures: unknown[] = [];
    for (const receipt of await this.billing.restore(userId)) {
      await this.redeem(receipt).then(
        (redemption) => redeemed.push(redemption),
        (error: unknown) => failures.push(error),
      );
    }
    if (redeemed.length === 0 && failures.length > 0) throw failures[0];
    return redeemed;
  }

  catchUp(): void {
    this.restore().catch(() => null);
  }

  private async redeem(receipt: Receipt): Promise<Redemption> {
    const redemption = await this.submit(receipt);
    // One that fails to finish is offered again, and the server grants nothing twice.
    if (redemption.status !== 'pending') await this.billing?.finish(receipt).catch(() => null);
    return redemption;
  }

  private async submit(body: Receipt): Promise<Redemption> {
    try {
      const { purchase, granted, rights } = await this.api.call(routes.redeemPurchase, { body });
      if (purchase.userId === this.account.userId) this.account.setRights(rights);
      return { status: purchase.status, granted };
    } catch (error) {
      if (isApiError(error, 'receipt_used')) {
        await this.account.refresh();
        return { status: 'paid', granted: 0 };
      }
      if (!isApiError(error, 'invalid_receipt')) this.retryLater();
      throw error;
    }
  }

  private retryLater(): void {
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.catchUp(), RETRY_MS);
  }
}
