import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { ApiError, failedWith, isRefusal } from './api-error';
import type { Connection } from './connection';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = MINUTE;

/** Spread out, so that a whole crew's phones do not come back in the same second. */
export function waitAfter(earlierFailures: number): number {
  return Math.min(FIRST_WAIT * 2 ** earlierFailures, LONGEST_WAIT) * (1 - Math.random() / 4);
}

/** Only a sign-in or an update helps. */
export function isPastRetrying(error: unknown): boolean {
  return failedWith(error, 'unauthenticated') || failedWith(error, 'update_required');
}

/** Runs `send` when called and when the connection returns, and after a failure until it succeeds. */
export function keepTrying({ state }: Connection, send: () => Promise<void>): () => void {
  let failures = 0;
  let latest = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<void> {
    clearTimeout(retry);
    try {
      await send();
      failures = 0;
    } catch (error) {
      if (isPastRetrying(error) || isRefusal(error)) return;
      const asked = error instanceof ApiError ? error.retryAfterMs : 0;
      retry = setTimeout(start, asked || waitAfter(failures++));
    }
  }

  // In turn, since the reply to one attempt can bring the connection back, and so start another.
  const start = (): void => void (latest = latest.then(attempt));
  state.subscribe(() => state.get() === 'online' && start());
  return start;
}
