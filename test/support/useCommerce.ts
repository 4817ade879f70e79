import { randomUUID } from 'node:crypto';
import { type Pack, routes, type Store } from '@dalmasil/contract';
import { afterAll, beforeEach } from 'vitest';
import { startLocalCommerce } from '../../dev/server/commerce';
import type { Client, Person } from './client';
import { useStack } from './useStack';

/** A stack whose server trusts a local ad network and local stores. */
export async function useCommerce(env?: Record<string, string>) {
  const local = await startLocalCommerce({ serverUrl: (): string => stack.url, env });
  const stack = await useStack({ commerce: local.commerce });
  beforeEach(() => local.setDown(null));
  afterAll(() => local.close());

  const callBack = async (query: string) => (await fetch(`${stack.url}/callbacks/ads?${query}`)).status;
  const redeem = (client: Client, store: Store, receipt: string, packId: Pack['id'] = 'rights_10') =>
    client.call(routes.redeemPurchase, { body: { store, packId, receipt } });

  return {
    stack,
    local,
    callBack,
    redeem,
    async watchAd(person: Person, viewId: string = randomUUID()) {
      await callBack(local.adNetwork.sign({ user_id: person.id, custom_data: viewId }));
      return person.call(routes.confirmAd, { body: { viewId } });
    },
    async notify(notice: unknown) {
      const headers = { 'content-type': 'application/json' };
      const body = JSON.stringify(notice);
      return (await fetch(`${stack.url}/callbacks/app-store`, { method: 'POST', headers, body })).status;
    },
  };
}
