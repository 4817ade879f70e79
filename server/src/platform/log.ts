import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/**
 * An error's message and fields may quote a row, a body or an address, so only its kind and the
 * frames of its stack are logged.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code, constraint, at: frames?.map((line) => line.slice(7)) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
