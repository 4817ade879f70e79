import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import { createUser } from '../../server/src/accounts/users';
import { issueTokens } from '../../server/src/accounts/tokens';
import { createLog } from '../../server/src/platform/log';
import { createSmtpMailer } from '../../server/src/platform/mail';
import { createModel } from '../../server/src/platform/model';
import { readSettings } from '../../server/src/platform/settings';
import { NO_COMMERCE } from '../../server/src/rights/commerce';
import { addEntry } from '../../server/src/rights/ledger';
import { type RunningServer, type Services, startServer } from '../../server/src/server';
import { Client, Person } from './client';
import { createThrowawayDatabase } from './database';
import { startMailbox } from './mailbox';
import { startModelServer } from './modelServer';

export interface StackOptions extends Partial<Pick<Services, 'commerce' | 'web'>> {
  env?: Record<string, string>;
  modelSilenceMs?: number;
  /** In place of a throwaway database on the usual server. */
  database?: { url: string; drop(): Promise<void> };
}

/** A clock that runs, and that a test can move. */
function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
    advance: (ms: number) => void (offset += ms),
    reset: () => void (offset = 0),
  };
}

/** The real server on a database of its own, with a scripted model server and real SMTP. */
export async function startStack({
  env: given,
  modelSilenceMs,
  database: own,
  ...services
}: StackOptions = {}) {
  const [database, model, mailbox] = await Promise.all([
    own ?? createThrowawayDatabase(),
    startModelServer(),
    startMailbox(),
  ]);
  const clock = createClock();
  const logs: string[] = [];
  const running = new Set<RunningServer>();
  const env = {
    DATABASE_URL: database.url,
    AUTH_SECRET: randomUUID(),
    MODEL_BASE_URL: model.url,
    MODEL_NAME: 'scripted',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Dalmasil <hello@dalmasil.example>',
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT_FACTOR: '1000',
    ...given,
  };

  function keepLine(line: string) {
    logs.push(line);
    if (line.startsWith('{"level":50')) process.stderr.write(line);
  }

  async function addInstance(more: Record<string, string> = {}) {
    const settings = readSettings({ ...env, ...more });
    const server = await startServer({
      settings,
      log: createLog('debug', { write: keepLine }),
      now: clock.now,
      model: createModel(settings, modelSilenceMs),
      mailer: createSmtpMailer(settings),
      commerce: NO_COMMERCE,
      web: null,
      ...services,
    });
    running.add(server);
    const stop = async (graceMs = 0) => void (running.delete(server) && (await server.close(graceMs)));
    return { url: `http://127.0.0.1:${server.port}`, platform: server.platform, stop };
  }

  const { url, platform } = await addInstance();
  const { db } = platform;
  const visitor = new Client(url);

  async function grant({ id: userId }: { id: string }, delta: number) {
    await addEntry(db, {
      userId,
      delta,
      reason: 'purchase',
      refId: randomUUID(),
      item: null,
      at: clock.now(),
    });
  }

  return {
    url,
    env,
    database,
    platform,
    db,
    model,
    mailbox,
    clock,
    logs,
    /** Calls with no token. */
    visitor,
    addInstance,
    grant,
    guest: async (locale: Locale = 'ko') =>
      new Person(url, await visitor.call(routes.createGuest, { body: { locale } })),

    /** A member made in the database, which is quicker than by mail. */
    async member({ rights = 0, locale = 'ko' as Locale, email = `${randomUUID()}@example.com` } = {}) {
      const id = await createUser(db, locale, clock.now());
      await db.query('update users set auth_id = $2 where id = $1', [id, email]);
      if (rights > 0) await grant({ id }, rights);
      return new Person(url, await issueTokens(db, id, clock.now()));
    },

    /** Signs in by a mailed code. A guest given as `from` merges into the account. */
    async signIn(email: string, from: Client = visitor, inviteCode?: string) {
      await visitor.call(routes.requestCode, { body: { email } });
      const body = { email, code: await mailbox.codeFor(email), inviteCode };
      return new Person(url, await from.call(routes.signUp, { body }));
    },

    async close() {
      await Promise.all(Array.from(running, (server) => server.close(0)));
      model.close();
      await Promise.all([mailbox.close(), database.drop()]);
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
