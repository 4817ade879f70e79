import type { LedgerEntry, Page, PageQuery } from '@dalmasil/contract';
import { z } from 'zod';
import type { Sql } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';

type NewEntry = Omit<LedgerEntry, 'id' | 'createdAt'> & { at: Date };

/**
 * Moves a balance. False when that cause is already entered. An entry that would take the balance
 * below zero breaks `rights_never_negative`.
 */
export async function addEntry(
  sql: Sql,
  { userId, delta, reason, refId, item, at }: NewEntry,
): Promise<boolean> {
  const added = await sql.one(
    `insert into ledger (user_id, delta, reason, ref_id, item, created_at) values ($1, $2, $3, $4, $5, $6)
     on conflict on constraint one_entry_per_cause do nothing returning 1`,
    [userId, delta, reason, refId, item, at],
  );
  return added !== undefined;
}

/** A member's balance, which nothing else can move until `tx` ends. Undefined if there is no such member. */
export async function lockBalance(tx: Sql, userId: string | null): Promise<number | undefined> {
  const member = await tx.one<{ rights: number }>(
    'select rights from users where id = $1 and auth_id is not null for no key update',
    [userId],
  );
  return member?.rights;
}

export async function listLedger(
  sql: Sql,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LedgerEntry>> {
  const entries = await sql.query<LedgerEntry>(
    `select id::text, user_id as "userId", delta, reason, ref_id as "refId", item, created_at as "createdAt"
     from ledger where user_id = $1 and id < $2 order by ledger.id desc limit $3`,
    [userId, readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER, limit + 1],
  );
  return toPage(entries, limit, (entry) => Number(entry.id));
}
