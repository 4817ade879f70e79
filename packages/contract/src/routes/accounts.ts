import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, localeSchema } from '../common';
import type { Route } from './route';

export const userSchema = z
  .object({
    id: idSchema,
    authId: z.string().nullable().describe('The e-mail address. Null for a guest.'),
    createdAt: instantSchema,
    rights: z.int(),
    lastCheckIn: dateSchema.nullable(),
    inviteCode: z.string(),
    locale: localeSchema,
    guestAllowance: z.object({ readings: z.int(), questions: z.int() }).nullable().describe('What is left.'),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Tokens' });
export type Tokens = z.output<typeof tokensSchema>;

/** Pasted text brings full-width characters and invisible ones with it. */
const pasted = z
  .string()
  .max(320, { abort: true })
  .overwrite((text) =>
    text.normalize('NFKC').replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ''),
  );
const pastedCode = pasted.overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase());

export const emailSchema = pasted.trim().toLowerCase().check(z.email());
export const signInCodeSchema = pastedCode.regex(/^\d{6}$/, 'must be six digits');
export const inviteCodeSchema = pastedCode.regex(/^[A-Z0-9]{0,16}$/, 'must be letters and digits');

const proofSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  inviteCode: inviteCodeSchema.optional(),
  locale: localeSchema.optional(),
});

export const accountRoutes = {
  createGuest: {
    method: 'post',
    path: '/auth/guest',
    summary: 'Starts as a guest',
    access: 'public',
    body: z.object({ locale: localeSchema.optional() }),
    answer: tokensSchema,
  },
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Mails a six-digit sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema, locale: localeSchema.optional() }),
    answer: 202,
  },
  signUp: {
    method: 'post',
    path: '/auth/signup',
    summary: "Proves an address. A guest's bearer merges that guest into the account",
    access: 'optional',
    body: proofSchema,
    answer: tokensSchema,
  },
  logIn: {
    method: 'post',
    path: '/auth/login',
    summary: 'The same as sign-up: a proven address with no account gets a new one',
    access: 'optional',
    body: proofSchema,
    answer: tokensSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trades a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    answer: tokensSchema,
  },
  logOut: {
    method: 'post',
    path: '/auth/logout',
    summary: 'Signs this device out',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    answer: 204,
  },
  getMe: { method: 'get', path: '/me', summary: 'The user', access: 'user', answer: userSchema },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Sets the language that tellers answer in',
    access: 'user',
    body: z.object({ locale: localeSchema }),
    answer: userSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: "Deletes the user's data at once and signs out every device",
    access: 'user',
    answer: 204,
  },
} as const satisfies Record<string, Route>;
