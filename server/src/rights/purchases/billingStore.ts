import type { Purchase, Receipt } from '@dalmasil/contract';

/** What a store says of one purchase. */
export interface Sale {
  storeId: string;
  productId: string;
  quantity: number;
  /** The user id that the app gave the store when buying. */
  accountId: string | null;
  status: Purchase['status'];
}

export interface BillingStore {
  /** Refuses a receipt that the store did not issue for this app. */
  verify(receipt: Receipt): Promise<Sale>;
}
