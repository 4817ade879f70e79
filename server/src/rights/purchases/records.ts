import type { Purchase, Store } from '@dalmasil/contract';
import type { Sql } from '../../platform/database';
import { notFound } from '../../platform/problem';
import { addEntry, lockBalance } from '../ledger';
import type { Sale } from './billingStore';

/** Korea's Act on Consumer Protection in Electronic Commerce sets this for records of payment. */
const RECORD_LIFE = '5 years';

export interface PurchaseRecord extends Omit<Purchase, 'userId'> {
  /** Null once the buyer has deleted their data. */
  userId: string | null;
  signedAt: string | null;
  rights: number;
  withheld: number;
  grants: number;
}

export async function lockRecord(tx: Sql, store: Store, storeId: string): Promise<PurchaseRecord> {
  const record = await tx.one<PurchaseRecord>(
    `select id, user_id as "userId", pack_id as "packId", amount_krw as "amountKRW", status,
       signed_at as "signedAt", rights, withheld, grants
     from purchases where store = $1 and store_id = $2 for update`,
    [store, storeId],
  );
  return record ?? notFound('purchase');
}

/** A sale's record. A new one is pending, with all its rights withheld. */
export async function openRecord(tx: Sql, sale: Sale, at: Date): Promise<PurchaseRecord> {
  const { store, storeId, pack, quantity, buyerId, isTest, amountKRW = pack.amountKRW * quantity } = sale;
  await tx.query(
    `insert into purchases
       (user_id, store, store_id, pack_id, quantity, amount_krw, is_test, status, rights, withheld, created_at)
     values ((select id from users where id = $1), $2, $3, $4, $5, $6, $7, 'pending', $8, $8, $9)
     on conflict (store, store_id) do nothing`,
    [buyerId, store, storeId, pack.id, quantity, amountKRW, isTest, pack.rights * quantity, at],
  );
  return lockRecord(tx, store, storeId);
}

async function enter(tx: Sql, record: PurchaseRecord, delta: number, at: Date): Promise<void> {
  const { id, userId, packId: item, grants } = record;
  if (!userId || delta === 0) return;
  await addEntry(tx, {
    userId,
    delta,
    reason: delta > 0 ? 'purchase' : 'refund',
    refId: `${id}:${grants}`,
    item,
    at,
  });
}

/** Brings a locked record to a status, and grants or takes back the rights that go with the change. */
export async function changeStatus(
  tx: Sql,
  record: PurchaseRecord,
  { status, refundedShare = 1 }: Pick<Sale, 'status' | 'refundedShare'>,
  at: Date,
): Promise<PurchaseRecord> {
  if (status === record.status || status === 'pending') return record;
  const next = { ...record, status };
  if (status === 'paid') {
    next.withheld = 0;
    next.grants += 1;
    await enter(tx, next, record.withheld, at);
  } else if (record.status === 'paid') {
    next.status = 'refunded';
    const refunded = Math.round(record.rights * refundedShare);
    next.withheld = Math.min(refunded, (await lockBalance(tx, record.userId)) ?? 0);
    await enter(tx, next, -next.withheld, at);
  }
  await tx.query('update purchases set status = $2, withheld = $3, grants = $4 where id = $1', [
    next.id,
    next.status,
    next.withheld,
    next.grants,
  ]);
  return next;
}

/** A living member's records stay, because they are what stops an old receipt from being granted again. */
export async function forgetOldRecords(sql: Sql, now: Date): Promise<void> {
  await sql.query(
    'delete from purchases where user_id is null and created_at < $1::timestamptz - $2::interval',
    [now, RECORD_LIFE],
  );
}
