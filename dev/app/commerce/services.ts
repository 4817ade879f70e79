import type { AdService } from '@dalmasil/app/src/services/AdService';
import type { BillingService } from '@dalmasil/app/src/services/BillingService';
import { PACKS, type Receipt } from '@dalmasil/contract';
import axios, { type AxiosInstance } from 'axios';
import { Platform } from 'react-native';
import { LocalBanner } from './LocalBanner';
import { play } from './stage';

const OFFERS = PACKS.map(({ id, rights, amountKRW }) => ({
  id,
  rights,
  price: `₩${amountKRW.toLocaleString('en-US')}`,
}));

function localAds(vendors: AxiosInstance): AdService {
  return {
    Banner: LocalBanner,
    async showRewarded(view) {
      if (!(await play({ kind: 'ad' }))) return 'dismissed';
      // As with a real network, the callback reaches the server in its own time.
      vendors.post('/views', view).catch(console.warn);
      return 'completed';
    },
  };
}

function localBilling(vendors: AxiosInstance): BillingService {
  const store = Platform.OS === 'android' ? 'googlePlay' : 'appStore';
  return {
    store,
    listPacks: async () => OFFERS,
    async buy(packId, userId) {
      const offer = OFFERS.find(({ id }) => id === packId);
      if (!offer || !(await play({ kind: 'payment', ...offer }))) return null;
      return (await vendors.post<Receipt>('/orders', { store, packId, userId })).data;
    },
    restore: async (userId) => (await vendors.get<Receipt[]>(`/unfinished/${userId}`)).data,
    finish: async (receipt) => void (await vendors.post('/finish', receipt)),
  };
}

/** Ads and billing from dev/server/commerce, whose callbacks and receipts pass the server's real checks. */
export function createLocalCommerce(origin = ''): { ads: AdService; billing: BillingService } {
  const vendors = axios.create({ baseURL: `${origin}/local-commerce` });
  return { ads: localAds(vendors), billing: localBilling(vendors) };
}
