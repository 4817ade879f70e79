import { BIRTH_REFUSALS } from '@dalmasil/saju/types';
import { z } from 'zod';

export const PROBLEM_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  code_expired: 400,
  invalid_invite_code: 400,
  own_invite_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  insufficient_rights: 402,
  signup_required: 403,
  question_limit: 403,
  not_found: 404,
  already_checked_in: 409,
  room_full: 409,
  room_not_open: 409,
  reply_in_progress: 409,
  photo_required: 409,
  too_many_profiles: 409,
  receipt_used: 409,
  invite_expired: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** An RFC 9457 problem. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
    reason: z.enum(BIRTH_REFUSALS).optional().describe('Why a birth was refused.'),
    leapMonth: z.int().nullable().optional().describe('With no-such-leap-month: the one that the year has.'),
    cost: z.int().optional().describe('With insufficient_rights: what the request costs.'),
    retryAfter: z.int().optional().describe('With rate_limited: seconds to wait.'),
  })
  .meta({ id: 'Problem' });
export type Problem = z.output<typeof problemSchema>;
