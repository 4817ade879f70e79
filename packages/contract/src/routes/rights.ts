import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from '../common';
import { PACKS } from '../limits';
import { SESSION_TYPES } from '../session';
import type { Route } from './route';

const packIdSchema = z.enum(PACKS.map((pack) => pack.id));

export const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.output<typeof storeSchema>;

const ledgerEntrySchema = z.object({
  id: z.string(),
  userId: idSchema,
  delta: z.int(),
  reason: z.enum(['checkin', 'invite', 'ad', 'purchase', 'spend', 'refund']),
  refId: z.string().describe('The cause. A refund has the same one as its spend.'),
  item: z
    .enum([...SESSION_TYPES, 'question', ...packIdSchema.options])
    .nullable()
    .describe('What was bought or refunded.'),
  createdAt: instantSchema,
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

const earningsSchema = z.object({
  rights: z.int(),
  today: dateSchema,
  checkIns: z.array(dateSchema).describe("This month's check-ins."),
  adsLeft: z.int(),
  invitesLeft: z.int(),
});
export type Earnings = z.output<typeof earningsSchema>;

const receiptSchema = z.object({
  store: storeSchema,
  packId: packIdSchema,
  receipt: z
    .string()
    .max(20_000)
    .regex(/^[!-~]+$/)
    .describe("The App Store's signed transaction, or Google Play's purchase token."),
});
export type Receipt = z.output<typeof receiptSchema>;

const purchaseSchema = z.object({
  id: idSchema,
  userId: idSchema,
  packId: packIdSchema,
  amountKRW: z.int(),
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
});
export type Purchase = z.output<typeof purchaseSchema>;

export const rightsRoutes = {
  getEarnings: {
    method: 'get',
    path: '/me/earnings',
    summary: 'The balance, and what can still be earned today and this month',
    access: 'user',
    answer: earningsSchema,
  },
  listLedger: {
    method: 'get',
    path: '/me/ledger',
    summary: 'Every change to the balance, newest first',
    access: 'user',
    query: pageQuerySchema,
    answer: pageOf(ledgerEntrySchema),
  },
  checkIn: {
    method: 'post',
    path: '/checkin',
    summary: 'Checks in, once a day in Korea',
    access: 'member',
    answer: z.object({ rights: z.int() }),
  },
  confirmAd: {
    method: 'post',
    path: '/ads/confirm',
    summary: "Asks whether the ad network's signed callback for a view has come",
    access: 'member',
    body: z.object({ viewId: z.string().regex(/^[\w-]{1,100}$/) }),
    answer: z.object({ status: z.enum(['granted', 'pending', 'capped']), rights: z.int() }),
  },
  redeemPurchase: {
    method: 'post',
    path: '/purchases',
    summary: 'Verifies a store purchase and grants its pack, once',
    access: 'member',
    body: receiptSchema,
    answer: z.object({ purchase: purchaseSchema, granted: z.int(), rights: z.int() }),
  },
} as const satisfies Record<string, Route>;
