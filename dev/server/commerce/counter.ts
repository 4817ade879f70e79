import { idSchema, type Receipt, routes } from '@dalmasil/contract';
import cors from 'cors';
import express, { Router } from 'express';
import type { LocalAdNetwork } from './adNetwork';
import type { LocalAppStore } from './appStore';
import type { LocalGooglePlay } from './googlePlay';

export interface Vendors {
  adNetwork: LocalAdNetwork;
  appStore: LocalAppStore;
  googlePlay: LocalGooglePlay;
}

const viewSchema = routes.confirmAd.body.extend({ userId: idSchema });
const orderSchema = routes.redeemPurchase.body.omit({ receipt: true }).extend({ userId: idSchema });

/** What the vendors' SDKs do on a phone, for the services in dev/app/commerce. */
export function createCounter(vendors: Vendors, serverUrl: () => string): Router {
  const unfinished = new Map<string, { userId: string; receipt: Receipt }>();
  return Router()
    .use(cors(), express.json())
    .post('/views', async (req, res) => {
      const { userId, viewId } = viewSchema.parse(req.body);
      const query = vendors.adNetwork.sign({ user_id: userId, custom_data: viewId });
      res.sendStatus((await fetch(`${serverUrl()}/callbacks/ads?${query}`)).status);
    })
    .post('/orders', (req, res) => {
      const { userId, store, packId } = orderSchema.parse(req.body);
      const receipt = { store, packId, receipt: vendors[store].sell(userId, packId) };
      unfinished.set(receipt.receipt, { userId, receipt });
      res.json(receipt);
    })
    .get('/unfinished/:userId', ({ params }, res) => {
      const orders = [...unfinished.values()].filter(({ userId }) => userId === params.userId);
      res.json(orders.map(({ receipt }) => receipt));
    })
    .post('/finish', (req, res) => {
      unfinished.delete(routes.redeemPurchase.body.parse(req.body).receipt);
      res.sendStatus(204);
    });
}
