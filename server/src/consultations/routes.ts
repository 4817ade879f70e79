import { routes } from '@dalmasil/contract';
import type { Request } from 'express';
import { type Api, type Caller, networkAddress } from '../platform/api';
import { deleteSession } from './deletion';
import type { Desk } from './desk';
import { type Asker, forgetPastFreeCalls } from './freeCalls';
import { findMissingSessions, listSessions } from './history';
import type { Subscription } from './live/feed';
import type { Streams } from './live/streams';
import { listMessages, readOpening } from './messages';
import { openSession } from './opening';
import { ask, retry } from './questions';
import { reportMessage } from './reports';
import { readSession, requireSession } from './sessions';
import { subjectOf } from './subjects';

export function askerOf({ caller, req }: { caller: Caller; req: Request }): Asker {
  return { ...caller, address: networkAddress(req) };
}

function seatOf({ caller, params }: { caller: Caller; params: { id: string } }): Subscription {
  return { sessionId: params.id, userId: caller.id, signInId: caller.signInId };
}

export function serveConsultations(api: Api, desk: Desk, streams: Streams): void {
  const { platform, hub, writer } = desk;
  const { db, jobs } = platform;

  api.serve(routes.createSession, (call) =>
    openSession(desk, askerOf(call), call.body, () => subjectOf(platform, call.caller, call.body)),
  );
  api.serve(routes.listSessions, ({ caller, query }) => listSessions(db, caller.id, query));
  api.serve(routes.findMissingSessions, async ({ caller, body }) => ({
    ids: await findMissingSessions(db, caller.id, body.ids),
  }));
  api.serve(routes.getSession, ({ caller, params }) => readSession(platform, params.id, caller.id));
  api.serve(routes.deleteSession, (call) => deleteSession(desk, seatOf(call)));
  api.serve(routes.reportMessage, (call) => reportMessage(platform, seatOf(call), call.body));

  api.serve(routes.listMessages, async ({ caller, params, query }) => {
    await requireSession(db, params.id, caller.id);
    const { items, next } = await listMessages(db, params.id, query);
    const opening = next && !query.cursor ? await readOpening(db, params.id) : undefined;
    return {
      items: items.map((message) => hub.freshen(message)),
      next,
      opening: opening && hub.freshen(opening),
    };
  });

  api.serve(routes.ask, (call) =>
    streams.answer(call.res, seatOf(call), () => ask(desk, call.params.id, askerOf(call), call.body)),
  );
  api.serve(routes.retry, (call) =>
    streams.answer(call.res, seatOf(call), () =>
      retry(desk, call.params.id, askerOf(call), call.body.messageId),
    ),
  );
  api.serve(routes.pollSession, (call) => streams.poll(seatOf(call), call.query.after));
  for (const route of [routes.watchSession, routes.watchRoom]) {
    api.serve(route, (call) => {
      const resumed = route.query.parse({ after: call.req.get('last-event-id') || undefined });
      return streams.watch(call.res, seatOf(call), resumed.after ?? call.query.after ?? null);
    });
  }

  jobs.every(2, 'keep leases', () => writer.keepLeases());
  jobs.every(4, 'reconcile streams', () => streams.reconcile());
  jobs.every(10, 'keep streams alive', () => streams.keepAlive());
  jobs.every(3_600, 'forget past free calls', () => forgetPastFreeCalls(platform));
}
