import { TOPICS } from '@dalmasil/saju/types';
import { z } from 'zod';
import { idSchema, pageOf, pageQuerySchema } from '../common';
import { tarotDrawSchema } from '../facts';
import { LIMITS } from '../limits';
import {
  messageSchema,
  SESSION_TYPES,
  sessionSchema,
  sessionSummarySchema,
  tellerIdSchema,
} from '../session';
import { typedText } from '../text';
import { fortunePeriodSchema, namedBirthSchema } from './profiles';
import type { Route } from './route';

export const questionSchema = typedText(LIMITS.questionCharacters);

const opening = z.object({ id: idSchema, tellerId: tellerIdSchema });
const aboutOne = opening.extend({ profileIds: z.array(idSchema).length(1) });

const sessionRequestSchema = z.discriminatedUnion('type', [
  aboutOne.extend({ type: z.literal('saju') }),
  aboutOne.extend({ type: z.literal('sajuDeep'), topic: z.enum(TOPICS) }),
  aboutOne.extend({ type: z.literal('fortune'), ...fortunePeriodSchema.shape }),
  opening.extend({
    type: z.literal('compatSolo'),
    profileIds: z.array(idSchema).min(1).max(2),
    partner: namedBirthSchema.optional().describe('In place of a second profile. Only the pillars are kept.'),
  }),
  opening.extend({
    type: z.literal('tarot'),
    question: questionSchema
      .optional()
      .describe('The cards are those picked from the deck with the same `id`.'),
  }),
]);
export type SessionRequest = z.output<typeof sessionRequestSchema>;

const deckSchema = tarotDrawSchema.extend({
  slots: z.array(z.int()).describe('The places in the deck that were picked, in order.'),
  care: z.string().nullable().describe('Our own reply to signs of self-harm. No cards are then drawn.'),
});
export type Deck = z.output<typeof deckSchema>;

export const REPORT_REASONS = ['harmful', 'offensive', 'wrong', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const params = z.object({ id: idSchema });
const revision = z.coerce.number<number>().pipe(z.int32().min(0));

export const consultationRoutes = {
  createSession: {
    method: 'post',
    path: '/sessions',
    summary: 'Charges for a consultation and starts its opening reading',
    access: 'user',
    body: sessionRequestSchema,
    answer: sessionSchema,
  },
  readFace: {
    method: 'post',
    path: '/face',
    summary: 'Starts a face reading. The photo is held in memory only',
    access: 'member',
    body: opening,
    upload: 'photo',
    answer: sessionSchema,
  },
  shuffleDeck: {
    method: 'post',
    path: '/decks',
    summary: 'Shuffles a tarot deck for a question. Needs the rights for a reading, but takes none',
    access: 'user',
    body: z.object({ id: idSchema, question: questionSchema }),
    answer: deckSchema,
  },
  pickCard: {
    method: 'post',
    path: '/decks/:id/picks',
    summary: 'Turns over the card at a place in the deck',
    access: 'member',
    params,
    body: z.object({ slot: z.int().min(0).max(77) }),
    answer: deckSchema,
  },
  listSessions: {
    method: 'get',
    path: '/sessions',
    summary: 'History, newest first',
    access: 'user',
    query: pageQuerySchema.extend({
      type: z
        .string()
        .transform((list) => list.split(','))
        .pipe(z.array(z.enum(SESSION_TYPES)))
        .optional()
        .describe('Session types, with commas between.'),
      tellerId: tellerIdSchema.optional(),
      q: typedText(LIMITS.searchCharacters).optional().describe('Text to find in names and messages.'),
    }),
    answer: pageOf(sessionSummarySchema),
  },
  findMissingSessions: {
    method: 'post',
    path: '/sessions/missing',
    summary: 'Which of these sessions the user no longer has',
    access: 'user',
    body: z.object({ ids: z.array(idSchema).max(1_000) }),
    answer: z.object({ ids: z.array(idSchema) }),
  },
  getSession: {
    method: 'get',
    path: '/sessions/:id',
    summary: 'A session with its facts',
    access: 'user',
    params,
    answer: sessionSchema,
  },
  deleteSession: {
    method: 'delete',
    path: '/sessions/:id',
    summary: "Deletes a session and refunds what it had not answered. A room's partner leaves it",
    access: 'user',
    params,
    answer: 204,
  },
  listMessages: {
    method: 'get',
    path: '/sessions/:id/messages',
    summary: 'Messages, newest first',
    access: 'user',
    params,
    query: pageQuerySchema,
    answer: pageOf(messageSchema).extend({
      opening: messageSchema
        .optional()
        .describe('The opening reading, on a first page that does not reach it.'),
    }),
  },
  ask: {
    method: 'post',
    path: '/sessions/:id/messages',
    summary: 'Asks a question and streams until its reply ends',
    access: 'user',
    params,
    body: z.object({
      id: idSchema,
      text: questionSchema,
      aside: z.boolean().default(false).describe('In a room: free, unanswered, and kept from the model.'),
    }),
    answer: 'events',
  },
  retry: {
    method: 'post',
    path: '/sessions/:id/retry',
    summary: 'Tries a reply again if it failed: the one named, or else the last',
    access: 'user',
    params,
    body: z.object({ messageId: idSchema.optional() }),
    answer: 'events',
  },
  watchSession: {
    method: 'get',
    path: '/sessions/:id/events',
    summary: 'Streams every change for as long as the client stays',
    access: 'user',
    params,
    query: z.object({
      after: revision.optional().describe('Resume from this revision, as Last-Event-ID does.'),
    }),
    answer: 'events',
  },
  pollSession: {
    method: 'get',
    path: '/sessions/:id/changes',
    summary: 'Messages changed since a revision, for clients that cannot stream',
    access: 'user',
    params,
    query: z.object({ after: revision }),
    answer: z.object({
      session: sessionSchema,
      messages: z.array(messageSchema).describe('Oldest first, with the text so far of any reply under way.'),
      revision: z.int().describe('Pass as `after` next time.'),
    }),
  },
  reportMessage: {
    method: 'post',
    path: '/sessions/:id/reports',
    summary: "Reports an answer or a partner's message to the operator",
    access: 'user',
    params,
    body: z.object({ messageId: idSchema, reason: z.enum(REPORT_REASONS) }),
    answer: 204,
  },
} as const satisfies Record<string, Route>;
