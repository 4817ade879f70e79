import { routes, type Session } from '@dalmasil/contract';
import type { Desk } from '../consultations/desk';
import { askerOf } from '../consultations/routes';
import { readSession } from '../consultations/sessions';
import type { Api } from '../platform/api';
import { notFound, Refusal } from '../platform/problem';
import { cancelRoom, closeExpiredRooms } from './closing';
import { lookUpInvite, previewOf } from './invites';
import { createRoom, joinRoom, setPartnerQuestionLimit } from './rooms';

export function serveRooms(api: Api, desk: Desk): void {
  const { platform } = desk;
  const { db, now, jobs } = platform;

  /** Makes a change that only the inviter may make, and gives the room after it. */
  async function asInviter(id: string, userId: string, change: () => Promise<void>): Promise<Session> {
    const { ownerId, room } = await readSession(platform, id, userId);
    if (!room || ownerId !== userId) notFound('room of yours');
    await change();
    return readSession(platform, id, userId);
  }

  api.serve(routes.createRoom, async ({ caller, req, body }) => {
    await createRoom(desk, askerOf({ caller, req }), body);
    const { id, room } = await readSession(platform, body.id, caller.id);
    const { inviteToken, inviteUrl, expiresAt } = room ?? notFound('room');
    return { id, inviteToken, inviteUrl, expiresAt };
  });

  api.serve(routes.previewInvite, async ({ caller, params }) =>
    previewOf(await lookUpInvite(db, params.token, caller?.id, now())),
  );

  api.serve(routes.joinRoom, async (call) => {
    const id = await joinRoom(desk, askerOf(call), call.params.token, call.body.profileId);
    return readSession(platform, id, call.caller.id);
  });

  api.serve(routes.updateRoom, ({ caller, params, body }) =>
    asInviter(params.id, caller.id, () =>
      setPartnerQuestionLimit(desk, params.id, body.partnerQuestionLimit),
    ),
  );

  api.serve(routes.cancelRoom, async ({ caller, params }) => {
    const session = await asInviter(params.id, caller.id, () => cancelRoom(desk, params.id));
    if (session.status === 'open') throw new Refusal('room_full', 'The partner has joined already.');
    return session;
  });

  jobs.every(20, 'close expired rooms', () => closeExpiredRooms(desk));
}
