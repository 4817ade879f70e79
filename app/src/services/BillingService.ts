import type { Pack, Receipt, Store } from '@dalmasil/contract';

export interface BillingService {
  store: Store;
  /** The packs on sale, each with the store's own price text. */
  listPacks(): Promise<{ id: Pack['id']; price: string }[]>;
  /** Null when the user backs out. The store ties the purchase to `userId`. */
  buy(packId: Pack['id'], userId: string): Promise<Receipt | null>;
  /** Purchases that were paid for and not yet finished. */
  restore(userId: string): Promise<Receipt[]>;
  /** Tells the store that the server has granted the pack. */
  finish(receipt: Receipt): Promise<void>;
}
