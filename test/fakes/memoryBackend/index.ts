import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Config, type Route, routes } from '@dalmasil/contract';
import express from 'express';
import multer from 'multer';
import { createLog } from '../../../server/src/platform/log';
import { answerWithProblem, Refusal } from '../../../server/src/platform/problem';
import { accountHandlers } from './accounts';
import { consultationHandlers } from './consultations';
import { type Handlers, State } from './state';

const CONFIG: Config = {
  ads: false,
  purchases: [],
  modelProvider: { name: null, country: null, retention: null },
  publicUrl: 'https://dalmasil.example',
  supportEmail: null,
  minimumAppVersion: null,
  storeUrls: { ios: null, android: null },
};

/** Every route of the API over HTTP, with no database, mail or model: a counter for rights and a canned reply. */
export async function startMemoryBackend() {
  const state = new State();
  const config = { ...CONFIG };
  const handlers: Handlers = {
    health: () => ({ status: 'ok' }),
    config: () => config,
    ...accountHandlers(state),
    ...consultationHandlers(state),
  };

  const app = express().use(express.json(), multer().single('photo'));
  for (const [name, route] of Object.entries<Route>(routes)) {
    const handle = handlers[name as keyof Handlers] as (call: object) => unknown;
    if (!handle) throw new Error(`The in-memory backend lacks the route "${name}"`);
    app[route.method](route.path, (req, res) => {
      const user = state.users.get(state.tokens.get(req.get('authorization')?.split(' ')[1] ?? '') ?? '');
      if (!user && ['user', 'member'].includes(route.access))
        throw new Refusal('unauthorized', 'Unknown token.');
      if (route.access === 'member' && !user?.authId) throw new Refusal('signup_required', 'Sign up.');
      const input = {
        params: req.params,
        query: route.query?.parse(req.query),
        body: route.body?.parse(req.body ?? {}),
      };
      const answer = handle({ ...input, user, res, photo: req.file?.buffer });
      if (typeof route.answer === 'number') res.status(route.answer).end();
      else if (route.answer !== 'events') res.json(answer);
    });
  }
  const server = app.use(answerWithProblem(createLog('error'))).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    codeFor: async (email: string) => state.codes.get(email)!,
    configure: (changes: Partial<Config>) => void Object.assign(config, changes),
    failNextReply: () => void (state.failNextReply = true),
    grant: async ({ id }: { id: string }, rights: number) => state.move(id, rights, 'purchase'),
    close: async () => server.close().closeAllConnections(),
  };
}

export type Backend = Awaited<ReturnType<typeof startMemoryBackend>>;
