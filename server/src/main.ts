import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { collectDefaultMetrics } from 'prom-client';
import { createLog } from './platform/log';
import { createSmtpMailer } from './platform/mail';
import { createModel } from './platform/model';
import type { Platform } from './platform/platform';
import { readSettings } from './platform/settings';
import { createCommerce } from './rights/commerce';
import { startServer } from './server';
import { exportedWebBuild } from './web/webBuild';

/** Metrics have a port of their own, so that they are never public by accident. */
function serveMetrics({ settings, metrics: { registry } }: Platform): void {
  if (settings.METRICS_PORT === undefined) return;
  collectDefaultMetrics({ register: registry });
  createServer(async (_req, res) => {
    res.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  }).listen({ port: settings.METRICS_PORT, host: settings.HOST });
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    log,
    now: () => new Date(),
    model: createModel(settings),
    mailer: createSmtpMailer(settings),
    commerce: createCommerce(process.env),
    web: exportedWebBuild(fileURLToPath(new URL('../../app/dist', import.meta.url))),
  });
  serveMetrics(server.platform);
  log.info({ port: server.port }, 'listening');

  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ signal }, 'finishing the replies under way');
  await server.close();
}

try {
  await main();
  process.exit(0);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Dalmasil's server stopped:\n${message || code}`);
  process.exit(1);
}
