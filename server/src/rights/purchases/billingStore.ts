import type { Pack, Purchase, Receipt, Store } from '@dalmasil/contract';
import { Refusal } from '../../platform/problem';

/** What a store says of one purchase. */
export interface Sale {
  store: Store;
  storeId: string;
  pack: Pack;
  quantity: number;
  /** What was paid in all, if the store says so in won. */
  amountKRW?: number;
  /** The user id that the app gave the store when buying. */
  buyerId: string | null;
  isTest: boolean;
  status: Purchase['status'];
  /** From 0 to 1, if the store refunded only a part. */
  refundedShare?: number;
  /** Only a signed word has one. A store that was asked gives its latest. */
  signedAt?: Date;
  /** The store waits for `finish`. */
  unfinished: boolean;
}

export interface BillingStore {
  /** Refuses a receipt that the store did not issue for one of this app's packs. */
  verify(receipt: Receipt): Promise<Sale>;
  /** Tells the store that the pack was granted. */
  finish?(sale: Sale): Promise<void>;
  /** Checks a notice that the store sent. Null for a true one that changes no purchase. */
  readNotice?(body: unknown): Promise<Sale | null>;
  /** The store's ids of purchases that it refunded lately, a page at a time. */
  listRefunded?(): AsyncIterable<string[]>;
}

export function invalidReceipt(detail = 'The store did not issue this for a Dalmasil pack.'): Refusal {
  return new Refusal('invalid_receipt', detail);
}

export function storeUnavailable(cause: string | number): Refusal {
  return new Refusal('unavailable', `The store could not be asked (${cause}). Send the receipt again later.`);
}
