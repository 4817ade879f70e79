import { TOPICS } from '@dalmasil/saju/types';
import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { factsSchema, findingSchema } from './facts';

export const TELLER_IDS = ['bigPicture', 'love', 'action', 'daily'] as const;
export const tellerIdSchema = z.enum(TELLER_IDS);
export type TellerId = z.output<typeof tellerIdSchema>;

export const SESSION_TYPES = [
  'saju',
  'sajuDeep',
  'compatSolo',
  'compatRoom',
  'tarot',
  'face',
  'fortune',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const replyFailureSchema = z.enum([
  'model_failed',
  'model_timeout',
  'images_unsupported',
  'interrupted',
]);
export type ReplyFailure = z.output<typeof replyFailureSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    sessionId: idSchema,
    seq: z.int().describe("The message's place in its session, from 1."),
    revision: z.int().describe("The session's revision when the message was written, opened or ended."),
    senderId: z.string().describe('A user id, or "teller".'),
    role: z.enum(['user', 'teller']),
    kind: z
      .enum(['question', 'aside', 'opening', 'answer', 'care'])
      .describe('An aside is "just between us". Care is our own reply to signs of self-harm.'),
    replyTo: idSchema.nullable(),
    text: z.string(),
    status: z.enum(['streaming', 'done', 'failed']),
    failure: replyFailureSchema.nullable(),
    citations: z.array(findingSchema),
    suggestions: z.array(z.string()),
    rightsCharged: z.int().describe('On a reply: what it costs as things stand, so 0 once refunded.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof messageSchema>;

export const sessionSummarySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  type: z.enum(SESSION_TYPES),
  topic: z.enum(TOPICS).nullable(),
  tellerId: tellerIdSchema,
  profileIds: z.array(idSchema),
  status: z.enum(['open', 'waiting', 'closed']),
  names: z.array(z.string()).describe('Whom it is about. In a room, the inviter comes first.'),
  preview: z.string().describe("The start of the teller's last reply, as plain text."),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type SessionSummary = z.output<typeof sessionSummarySchema>;

export const inviteSchema = z.object({
  inviteToken: z.string(),
  inviteUrl: z.url(),
  expiresAt: instantSchema,
});

const roomSchema = inviteSchema.extend({
  memberIds: z.array(idSchema).describe('In the order of `names`. A partner who has left is not among them.'),
  presentIds: z.array(idSchema),
  partnerQuestionLimit: z.int(),
  partnerQuestionsUsed: z.int(),
  inviterCanPay: z.boolean(),
});
export type Room = z.output<typeof roomSchema>;

export const sessionSchema = sessionSummarySchema
  .extend({
    facts: factsSchema
      .nullable()
      .describe("Null while a room waits, and after its partner's data is deleted."),
    room: roomSchema.nullable(),
    revision: z.int().describe('Rises with every change to the session or its messages.'),
    erasedRevision: z
      .int()
      .describe('Messages held from before this revision must be dropped and read again.'),
  })
  .meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;

export const eventSchemas = {
  message: messageSchema,
  delta: z.object({ messageId: idSchema, text: z.string() }),
  done: z.object({ message: messageSchema }),
  error: z.object({ messageId: idSchema, code: replyFailureSchema }),
  session: sessionSchema,
  gone: z.object({ sessionId: idSchema }),
};
type EventData = { [Name in keyof typeof eventSchemas]: z.output<(typeof eventSchemas)[Name]> };
export type SessionEvent = {
  [Name in keyof EventData]: { event: Name; data: EventData[Name] };
}[keyof EventData];
