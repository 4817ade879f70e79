import { createContext, use } from 'react';
import type { RootStore } from './RootStore';

const StoreContext = createContext<RootStore | null>(null);

export const StoreProvider = StoreContext.Provider;

export function useStores(): RootStore {
  const stores = use(StoreContext);
  if (!stores) throw new Error('useStores needs a StoreProvider above it.');
  return stores;
}
