import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { driverErrorOf } from '../db';
import { Fault } from '../fault';

interface MailError extends Error {
  responseCode?: number;
  response?: string;
  originalCode?: string;
}

/**
 * An error's kind, its codes and where it was thrown. Only our own message is kept: drizzle's and
 * MySQL's quote the values of a query, and a mail server's quote the address.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').match(/^\s+at .+$/gm) ?? [];
  const cause = driverErrorOf(error);
  const { responseCode, response = '', originalCode }: MailError = error;
  return {
    type: error.constructor.name,
    message: cause instanceof Fault ? cause.message : undefined,
    code: cause?.code,
    errno: cause?.errno,
    systemCode: originalCode,
    smtpCode: responseCode,
    smtpStatus: /^\d{3}[ -](\d\.\d{1,3}\.\d{1,3})\s/.exec(response)?.[1],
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
