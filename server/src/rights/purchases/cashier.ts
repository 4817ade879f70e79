import type { Receipt, RouteAnswer, routes, Store } from '@dalmasil/contract';
import type { Platform } from '../../platform/platform';
import { notFound, Refusal } from '../../platform/problem';
import type { Commerce } from '../commerce';
import { lockBalance } from '../ledger';
import { invalidReceipt, type Sale } from './billingStore';
import { changeStatus, lockRecord, openRecord, type PurchaseRecord } from './records';

type Redemption = RouteAnswer<typeof routes.redeemPurchase>;
type Settlement = Omit<Redemption, 'purchase'> & { record: PurchaseRecord };
type Source = 'receipt' | 'notice';

/** A receipt still reads as paid after its refund, so only a later notice can undo one. */
function isOutdated(sale: Sale, source: Source, record: PurchaseRecord): boolean {
  if (source === 'receipt' && record.status === 'refunded') return true;
  return !!sale.signedAt && !!record.signedAt && sale.signedAt < new Date(record.signedAt);
}

/** Keeps purchases and balances in step with what the stores say. Every method is safe to repeat. */
export class Cashier {
  constructor(
    private readonly platform: Platform,
    private readonly commerce: Commerce,
  ) {}

  async redeem(userId: string, receipt: Receipt): Promise<Redemption> {
    const redemption = await this.check(userId, receipt);
    if (redemption.purchase.status === 'paid' && redemption.granted === 0) {
      throw new Refusal('receipt_used', 'This purchase has been granted already.');
    }
    return redemption;
  }

  private async check(userId: string, receipt: Receipt): Promise<Redemption> {
    const store = this.commerce.stores[receipt.store];
    if (!store) throw invalidReceipt('This server takes no purchases from that store.');
    const sale = await store.verify(receipt);
    if (sale.buyerId !== userId) throw invalidReceipt('Another account made this purchase.');
    if (!(await this.accepts(sale))) throw invalidReceipt('This account may not make test purchases.');

    const { record, granted, rights } = await this.settle(sale, 'receipt');
    const { id, packId, amountKRW, status } = record;
    if (status === 'paid' && sale.unfinished) await this.finish(sale, id);
    return { purchase: { id, userId, packId, amountKRW, status }, granted, rights };
  }

  async hearNotice(store: Store, body: unknown): Promise<void> {
    const sale = await (this.commerce.stores[store]?.readNotice?.(body) ?? notFound('store'));
    if (sale && (await this.accepts(sale))) await this.settle(sale, 'notice');
  }

  /** Asks again about payments that were pending, and grants that the store has not heard of. */
  async followUp(): Promise<void> {
    const { db, log, now } = this.platform;
    const open = await db.query<Receipt & { userId: string }>(
      `select user_id as "userId", store, pack_id as "packId", store_id as receipt from purchases
       where (unfinished or status = 'pending') and status <> 'refunded' and user_id is not null
         and created_at > $1::timestamptz - interval '30 days'`,
      [now()],
    );
    for (const { userId, ...receipt } of open) {
      await this.check(userId, receipt).catch((err: unknown) => log.warn({ err }, 'a purchase stays open'));
    }
  }

  /** For a store that sends no notices. */
  async collectRefunds(store: Store): Promise<void> {
    const { db, now } = this.platform;
    for await (const storeIds of this.commerce.stores[store]?.listRefunded?.() ?? []) {
      const news = await db.query<{ storeId: string; userId: string | null }>(
        `select store_id as "storeId", user_id as "userId" from purchases
         where store = $1 and store_id = any($2) and status <> 'refunded'`,
        [store, storeIds],
      );
      for (const { storeId, userId } of news) {
        await db.transaction(async (tx) => {
          await lockBalance(tx, userId);
          await changeStatus(tx, await lockRecord(tx, store, storeId), { status: 'refunded' }, now());
        });
      }
    }
  }

  private async accepts({ isTest, buyerId }: Sale): Promise<boolean> {
    if (!isTest) return true;
    const tester = await this.platform.db.one('select from users where id = $1 and auth_id = any($2)', [
      buyerId,
      this.commerce.testers,
    ]);
    return tester !== undefined;
  }

  private settle(sale: Sale, source: Source): Promise<Settlement> {
    const { db, now } = this.platform;
    return db.transaction(async (tx) => {
      const before = (await lockBalance(tx, sale.buyerId)) ?? 0;
      const found = await openRecord(tx, sale, now());
      if (isOutdated(sale, source, found)) return { record: found, granted: 0, rights: before };

      const record = await changeStatus(tx, found, sale, now());
      await tx.query('update purchases set signed_at = $2, unfinished = $3 where id = $1', [
        record.id,
        sale.signedAt,
        sale.unfinished,
      ]);
      const rights = (await lockBalance(tx, sale.buyerId)) ?? 0;
      return { record, granted: Math.max(rights - before, 0), rights };
    });
  }

  /** The pack is granted whatever happens here. `followUp` tries again, well before the store would refund. */
  private async finish(sale: Sale, recordId: string): Promise<void> {
    try {
      await this.commerce.stores[sale.store]?.finish?.(sale);
      await this.platform.db.query('update purchases set unfinished = false where id = $1', [recordId]);
    } catch (err) {
      this.platform.log.warn({ err }, 'a store could not be told of a grant');
    }
  }
}
