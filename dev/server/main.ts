import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import { createLog } from '../../server/src/platform/log';
import { createModel } from '../../server/src/platform/model';
import { readSettings } from '../../server/src/platform/settings';
import { type RunningServer, startServer } from '../../server/src/server';
import { startLocalCommerce } from './commerce';
import { startExpo } from './expo';
import { terminalMailer } from './mailbox';
import { DATABASE_URL, ensureDatabase } from './postgres';
import { startStandInModel } from './standInModel';
import { prepareTestLogin, TEST_LOGIN } from './testLogin';

function welcome(webPort: number, apiPort: number, model: string): string {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  return `
Dalmasil is starting.

  In a browser   http://localhost:${webPort}
  On a phone     join this network, then open exp://${lan?.address ?? 'localhost'}:${webPort} in Expo Go
  API            http://localhost:${apiPort}
  Model          ${model}
  Test login     ${TEST_LOGIN.email}, with ${TEST_LOGIN.rights} rights. Sign-in codes are printed here.
`;
}

async function main(): Promise<number> {
  await ensureDatabase();
  const webPort = await getPort({ port: 8081 });
  const standIn = process.env.MODEL_BASE_URL ? null : await startStandInModel();
  const settings = readSettings({
    AUTH_SECRET: randomUUID(),
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Dalmasil',
    PORT: String(await getPort({ port: 3000 })),
    PUBLIC_URL: `http://localhost:${webPort}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    ...(standIn && { MODEL_BASE_URL: standIn.url, MODEL_NAME: 'stand-in' }),
    DATABASE_URL,
  });
  const local = await startLocalCommerce({
    serverUrl: () => `http://127.0.0.1:${server.port}`,
    host: settings.HOST ?? '0.0.0.0',
  });
  const server: RunningServer = await startServer({
    settings,
    log: createLog(settings.LOG_LEVEL),
    now: () => new Date(),
    model: createModel(settings),
    mailer: terminalMailer,
    commerce: local.commerce,
    web: null,
  });
  await prepareTestLogin(server.platform);

  const model = standIn
    ? 'a stand-in. Set MODEL_BASE_URL and MODEL_NAME for a real one.'
    : settings.MODEL_NAME;
  console.log(welcome(webPort, server.port, model));
  const expo = startExpo(webPort, {
    EXPO_PUBLIC_API_PORT: String(server.port),
    EXPO_PUBLIC_COMMERCE_PORT: String(local.port),
    EXPO_PUBLIC_STAND_IN_MODEL: standIn ? '1' : '',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = (await once(expo, 'exit')) as [number | null];
  await server.close(0);
  return code ?? 0;
}

try {
  process.exit(await main());
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
