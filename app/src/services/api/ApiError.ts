import { type Problem, type ProblemCode, problemSchema } from '@dalmasil/contract';

type ApiErrorCode = ProblemCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  /** `problem` is null when no answer came from our server. */
  constructor(readonly problem: Problem | null) {
    super(problem?.detail ?? 'The server could not be reached.');
    this.code = problem?.code ?? 'unreachable';
  }

  /** A body that is no problem came from a proxy or a captive portal, not from the API. */
  static fromBody(body: unknown): ApiError {
    return new ApiError(problemSchema.safeParse(body).data ?? null);
  }

  /** True when the server said no, so that nothing was stored or charged. */
  get refused(): boolean {
    return this.problem !== null && this.problem.status < 500;
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}
