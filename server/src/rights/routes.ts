import { LIMITS, routes } from '@dalmasil/contract';
import express from 'express';
import { type Api, networkAddress } from '../platform/api';
import type { Platform } from '../platform/platform';
import { notFound } from '../platform/problem';
import { readViewStatus, rewardView } from './ads/views';
import type { Commerce } from './commerce';
import { checkIn, readEarnings } from './earning';
import { listLedger } from './ledger';
import { Cashier } from './purchases/cashier';
import { forgetOldRecords } from './purchases/records';

const HOUR = 3_600;

function serveAds(api: Api, platform: Platform, { ads }: Commerce): void {
  api.serve(routes.confirmAd, ({ caller, body }) => readViewStatus(platform.db, caller.id, body.viewId));

  api.router.get('/callbacks/ads', async ({ originalUrl }, res) => {
    const query = originalUrl.slice(originalUrl.indexOf('?') + 1);
    const view = await (ads ?? notFound('ad network')).readCallback(query);
    if (view) await rewardView(platform, view);
    res.set('Cache-Control', 'no-store').end();
  });
}

function servePurchases(api: Api, platform: Platform, commerce: Commerce): void {
  const { db, jobs, limits, now } = platform;
  const cashier = new Cashier(platform, commerce);
  // Each receipt may cost a call from the store's daily quota.
  const receiptsByUser = limits.shared('receipts', { times: 120, seconds: HOUR });

  api.serve(routes.redeemPurchase, async ({ caller, body }) => {
    await receiptsByUser(caller.id);
    return cashier.redeem(caller.id, body);
  });

  api.router.post('/callbacks/app-store', express.json({ limit: LIMITS.jsonBytes }), async (req, res) => {
    await cashier.hearNotice('appStore', req.body);
    res.end();
  });

  jobs.every(HOUR / 6, 'follow up purchases', () => cashier.followUp());
  jobs.every(HOUR, 'collect Google Play refunds', () => cashier.collectRefunds('googlePlay'));
  jobs.every(24 * HOUR, 'forget old purchases', () => forgetOldRecords(db, now()));
}

export function serveRights(api: Api, platform: Platform, commerce: Commerce): void {
  const { db, limits, now } = platform;
  api.serve(routes.getEarnings, ({ caller }) => readEarnings(db, caller.id, now()));
  api.serve(routes.listLedger, ({ caller, query }) => listLedger(db, caller.id, query));
  api.serve(routes.checkIn, async ({ caller }) => ({ rights: await checkIn(platform, caller.id) }));

  const callbacksByNetwork = limits.local({ times: 6_000, seconds: 60 });
  api.router.use('/callbacks', async (req, _res, next) => {
    await callbacksByNetwork(networkAddress(req));
    next();
  });
  serveAds(api, platform, commerce);
  servePurchases(api, platform, commerce);
}
