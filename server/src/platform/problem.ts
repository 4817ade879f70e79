import { STATUS_CODES } from 'node:http';
import { type Problem, PROBLEM_STATUS, type ProblemCode } from '@dalmasil/contract';
import { BirthError } from '@dalmasil/saju';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import { brokenConstraint, isOutage } from './database';
import type { Logger } from './log';

type Extras = Omit<Problem, 'type' | 'title' | 'status' | 'detail' | 'code'>;

/** Thrown anywhere under a route, it becomes the answer. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extras: Extras = {},
  ) {
    super(detail);
  }
}

export function notFound(what: string): never {
  throw new Refusal('not_found', `There is no such ${what}.`);
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof BirthError) {
    return new Refusal('invalid_input', error.message, { reason: error.reason, leapMonth: error.leapMonth });
  }
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return new Refusal('invalid_input', `${path.join('.') || 'body'}: ${message}`);
  }
  if (isOutage(error)) return new Refusal('unavailable', 'The database is out of reach. Try again shortly.');
  if (brokenConstraint(error)?.endsWith('_fkey')) {
    return new Refusal('not_found', 'What the request is about was deleted meanwhile.');
  }
  // Express and its body parser mark the client's faults with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new Refusal('too_large', 'The body is too large.');
  if (status < 500) return new Refusal('invalid_input', 'The request is not well formed.');
  return new Refusal('internal', 'Something went wrong on our side.');
}

export function answerWithProblem(log: Logger): ErrorRequestHandler {
  return (err: unknown, _req, res, _next) => {
    const { code, message: detail, extras } = refusalFor(err);
    const status = PROBLEM_STATUS[code];
    if (status >= 500) log.error({ err, route: res.locals.route }, 'a request failed');
    if (res.headersSent) return void res.end();
    if (status === 401) res.set('WWW-Authenticate', 'Bearer');
    if (extras.retryAfter) res.set('Retry-After', String(extras.retryAfter));
    const title = STATUS_CODES[status] ?? code;
    const problem: Problem = { type: 'about:blank', title, status, detail, code, ...extras };
    res.status(status).type('application/problem+json').json(problem);
  };
}
