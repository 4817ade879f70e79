import { z } from 'zod';
import { idSchema } from '../common';
import { LIMITS } from '../limits';
import { inviteSchema, sessionSchema, tellerIdSchema } from '../session';
import { consultationRoutes } from './consultations';
import type { Route } from './route';

const invitePreviewSchema = z.object({
  state: z.enum(['open', 'own', 'member', 'full', 'expired', 'closed', 'deleted', 'malformed']),
  inviterName: z.string().nullable(),
  inviteCode: z
    .string()
    .nullable()
    .describe("The inviter's code, for a partner who signs up before joining."),
  tellerId: tellerIdSchema.nullable(),
  sessionId: idSchema.nullable().describe('Only for those who are in the room.'),
});
export type InvitePreview = z.output<typeof invitePreviewSchema>;

const params = z.object({ id: idSchema });
const tokenParams = z.object({ token: z.string().max(200) });

export const roomRoutes = {
  createRoom: {
    method: 'post',
    path: '/rooms',
    summary: 'Charges for a shared room and makes its invite link',
    access: 'member',
    body: z.object({ id: idSchema, tellerId: tellerIdSchema, profileId: idSchema }),
    answer: inviteSchema.extend({ id: idSchema }),
  },
  previewInvite: {
    method: 'get',
    path: '/join/:token/preview',
    summary: 'What the invite page shows. Takes no seat',
    access: 'optional',
    params: tokenParams,
    answer: invitePreviewSchema,
  },
  joinRoom: {
    method: 'post',
    path: '/rooms/:token/join',
    summary: 'Takes the second seat and starts the opening reading',
    access: 'user',
    params: tokenParams,
    body: z.object({ profileId: idSchema }),
    answer: sessionSchema,
  },
  updateRoom: {
    method: 'patch',
    path: '/rooms/:id',
    summary: 'Sets how many questions the partner may ask in all',
    access: 'user',
    params,
    body: z.object({ partnerQuestionLimit: z.int().min(0).max(LIMITS.maxPartnerQuestions) }),
    answer: sessionSchema,
  },
  cancelRoom: {
    method: 'post',
    path: '/rooms/:id/cancel',
    summary: 'Closes a room that nobody has joined, and refunds it',
    access: 'user',
    params,
    answer: sessionSchema,
  },
  watchRoom: { ...consultationRoutes.watchSession, path: '/rooms/:id/events' },
} as const satisfies Record<string, Route>;
