import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { type Commerce, createCommerce } from '../../../server/src/rights/commerce';
import { createLocalAdNetwork } from './adNetwork';
import { createLocalAppStore } from './appStore';
import { createCounter, type Vendors } from './counter';
import { createLocalGooglePlay } from './googlePlay';

interface Options {
  /** Where the ad network sends its callbacks. It is asked late, since the server starts after this. */
  serverUrl(): string;
  host?: string;
  port?: number;
  /** Settings over the local ones, such as PURCHASE_TESTERS. */
  env?: Record<string, string>;
}

export interface LocalCommerce extends Vendors {
  /** The server's real checks, set to trust this run's keys. */
  commerce: Commerce;
  port: number;
  /** Answers 503 on the paths that match, until it is given null. */
  setDown(paths: RegExp | null): void;
  close(): void;
}

/** An ad network, an App Store and a Google Play on this machine, with keys made for the run. */
export async function startLocalCommerce(options: Options): Promise<LocalCommerce> {
  const app = express();
  const http = createServer(app).listen(options.port ?? 0, options.host ?? '127.0.0.1');
  await once(http, 'listening');
  const { port } = http.address() as AddressInfo;
  const origin = `http://127.0.0.1:${port}`;

  const adNetwork = createLocalAdNetwork(origin);
  const appStore = createLocalAppStore(origin);
  const googlePlay = createLocalGooglePlay();
  const vendors = { adNetwork, appStore, googlePlay };
  let down: RegExp | null = null;
  app
    .use((req, res, next) => (down?.test(req.path) ? void res.sendStatus(503) : next()))
    .use(adNetwork.router, appStore.router, googlePlay.router)
    .use('/local-commerce', createCounter(vendors, options.serverUrl));

  const fetchFromHere: typeof fetch = (address, init) => {
    const { pathname, search } = new URL(String(address));
    return fetch(origin + pathname + search, init);
  };
  const env = { ...adNetwork.env, ...appStore.env, ...googlePlay.env, ...options.env };

  return {
    ...vendors,
    commerce: createCommerce(env, fetchFromHere),
    port,
    setDown: (paths) => void (down = paths),
    close: () => http.close().closeAllConnections(),
  };
}
