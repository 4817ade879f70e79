import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express, { type Express } from 'express';
import { serveAccounts } from './accounts/routes';
import { authenticator } from './accounts/tokens';
import { Desk } from './consultations/desk';
import { Hub } from './consultations/live/hub';
import { Streams } from './consultations/live/streams';
import { serveConsultations } from './consultations/routes';
import { ReplyWriter } from './consultations/writer';
import { serveFace } from './face/routes';
import { serveFortune } from './fortune/routes';
import { migrate } from './migrate';
import { createApi } from './platform/api';
import { httpServerFor } from './platform/http';
import type { Mailer } from './platform/mail';
import type { Model } from './platform/model';
import { createPlatform, type Platform } from './platform/platform';
import { answerWithProblem, notFound } from './platform/problem';
import { serveProfiles } from './profiles/routes';
import type { Commerce } from './rights/commerce';
import { serveRights } from './rights/routes';
import { serveRooms } from './rooms/routes';
import { serveService } from './service/routes';
import { serveTarot } from './tarot/routes';
import { serveAppLinks } from './web/appLinks';
import { webPages } from './web/pages';
import type { WebBuild } from './web/webBuild';

/** Inside the 30 seconds that orchestrators commonly give between SIGTERM and SIGKILL. */
const GRACE_MS = 25_000;
const LAST_BYTES_MS = 1_000;

/** Production, development and tests differ only in these. */
export interface Services extends Pick<Platform, 'settings' | 'log' | 'now'> {
  model: Model;
  mailer: Mailer;
  commerce: Commerce;
  web: WebBuild | null;
}

export interface RunningServer {
  port: number;
  platform: Platform;
  /** Stops listening, lets replies finish for up to `graceMs`, and refunds any that don't. */
  close(graceMs?: number): Promise<void>;
}

function addRoutes(app: Express, { mailer, commerce, web }: Services, desk: Desk, streams: Streams): Express {
  const { platform } = desk;
  const api = createApi(platform, authenticator(platform));
  serveConsultations(api, desk, streams);
  serveFortune(api, platform);
  serveProfiles(api, platform);
  serveAccounts(api, desk, mailer);
  serveRights(api, platform, commerce);
  serveRooms(api, desk);
  serveTarot(api, platform);
  serveFace(api, desk);
  serveService(api, platform, commerce);
  serveAppLinks(api, platform.settings);

  app.disable('x-powered-by').disable('etag').set('trust proxy', platform.settings.TRUSTED_PROXIES);
  // Calls carry a bearer token and no cookie, so any origin may make them.
  app.use(cors({ maxAge: 86_400 }), api.router);
  if (web) app.use(webPages(platform, web));
  return app.use(() => notFound('route')).use(answerWithProblem(platform.log));
}

export async function startServer(services: Services): Promise<RunningServer> {
  const { settings, log, now, model } = services;
  await migrate(settings.DATABASE_URL, log);
  const app = express();
  const http = httpServerFor(app);
  await once(http.listen({ port: settings.PORT, host: settings.HOST, backlog: 4_096 }), 'listening');
  const { port } = http.address() as AddressInfo;

  const platform = createPlatform({
    settings,
    log,
    now,
    publicUrl: settings.PUBLIC_URL ?? `http://localhost:${port}`,
  });
  const hub = new Hub(platform);
  const writer = new ReplyWriter(platform, model, hub);
  const streams = new Streams(platform, hub);
  http.on('request', addRoutes(app, services, new Desk(platform, hub, writer), streams));
  await hub.connect();

  async function close(graceMs = GRACE_MS): Promise<void> {
    // A connection that is kept alive would go on bringing new questions.
    http.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
    const closed = once(http.close(), 'close');
    await writer.drain(graceMs);
    streams.closeAll();
    const idle = setInterval(() => http.closeIdleConnections(), 20);
    const rest = setTimeout(() => http.closeAllConnections(), LAST_BYTES_MS);
    await closed;
    clearInterval(idle);
    clearTimeout(rest);
    await writer.drain(0);
    await platform.jobs.stop();
    await hub.close();
    await platform.db.pool.end();
  }

  return { port, platform, close };
}
