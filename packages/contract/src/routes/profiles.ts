import { FORTUNE_SCOPES, TOPICS } from '@dalmasil/saju/types';
import { z } from 'zod';
import { birthSchema, pillarsSchema } from '../chart';
import { idSchema, pageOf } from '../common';
import { fortuneEntrySchema } from '../facts';
import { LIMITS } from '../limits';
import { tellerIdSchema } from '../session';
import { typedText } from '../text';
import type { Route } from './route';

export const nameSchema = typedText(LIMITS.nameCharacters).overwrite((name) => name.replace(/\s+/g, ' '));

export const namedBirthSchema = birthSchema.extend({ name: nameSchema });
export type NamedBirth = z.output<typeof namedBirthSchema>;

const profileInputSchema = namedBirthSchema.extend({ isSelf: z.boolean().default(false) });
export type ProfileInput = z.output<typeof profileInputSchema>;

const profileSchema = profileInputSchema
  .extend({
    id: idSchema,
    userId: idSchema,
    pillars: pillarsSchema,
    freeReadingLeft: z.boolean(),
    readings: z
      .array(z.object({ sessionId: idSchema, topic: z.enum(TOPICS).nullable(), tellerId: tellerIdSchema }))
      .describe('Saju readings of the birth as it now stands, newest first. They reopen for free.'),
  })
  .meta({ id: 'Profile' });
export type Profile = z.output<typeof profileSchema>;

export const fortunePeriodSchema = z.object({
  scope: z.enum(FORTUNE_SCOPES).default('day'),
  date: z.string().max(40).optional().describe('A solar date from 1900 to 2100. Today in Korea if left out.'),
});

const params = z.object({ id: idSchema });

export const profileRoutes = {
  computePillars: {
    method: 'post',
    path: '/pillars',
    summary: 'The pillars of a birth. Stores nothing',
    access: 'user',
    body: birthSchema,
    answer: pillarsSchema,
  },
  listProfiles: {
    method: 'get',
    path: '/profiles',
    summary: "All of the user's profiles, their own first",
    access: 'user',
    answer: pageOf(profileSchema),
  },
  createProfile: {
    method: 'post',
    path: '/profiles',
    summary: 'Saves a profile. Sending the same `id` again saves no second one',
    access: 'user',
    body: profileInputSchema.extend({ id: idSchema.optional() }),
    answer: profileSchema,
  },
  updateProfile: {
    method: 'put',
    path: '/profiles/:id',
    summary: 'Replaces a profile. Earlier consultations keep their charts',
    access: 'user',
    params,
    body: profileInputSchema,
    answer: profileSchema,
  },
  deleteProfile: {
    method: 'delete',
    path: '/profiles/:id',
    summary: 'Deletes a profile. Its consultations stay',
    access: 'user',
    params,
    answer: 204,
  },
  getFortune: {
    method: 'get',
    path: '/fortune',
    summary: "A profile's fortune for a day or a month",
    access: 'user',
    query: fortunePeriodSchema.extend({ profileId: idSchema }),
    answer: fortuneEntrySchema,
  },
} as const satisfies Record<string, Route>;
