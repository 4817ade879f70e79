import type { Store } from '@dalmasil/contract';
import type { Environment } from '../platform/settings';
import type { AdNetwork } from './ads/adNetwork';
import type { BillingStore } from './purchases/billingStore';

export interface Commerce {
  ads: AdNetwork | null;
  stores: Partial<Record<Store, BillingStore>>;
}

export const NO_COMMERCE: Commerce = { ads: null, stores: {} };

export function createCommerce(_env: Environment): Commerce {
  return NO_COMMERCE;
}
