import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { driverErrorOf } from '../db';

/**
 * An error's kind and where it was thrown, without its message: drizzle's and MySQL's quote the
 * values of a query, and a mail server's quote the address.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').match(/^\s+at .+$/gm) ?? [];
  return {
    type: error.constructor.name,
    code: driverErrorOf(error)?.code,
    stack: frames.map((frame) => frame.trim()),
  };
}

/** Log a failure as `log.error({ error }, 'What failed')`. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, errorKey: 'error', serializers: { error: describeError, err: describeError } },
    destination,
  );
}
