import { MINUTE, SECOND } from '@attendance/domain/calendar';
import type { PushOutcome } from '../../ports/push-sender';

/** What a status means at every push service. Each sender looks for its own signs first. */
export function outcomeOf({ ok, status, headers }: Response, code?: string): PushOutcome {
  if (ok) return { status: 'sent' };
  const reason = code ? `${status} ${code}` : String(status);
  const afterMs = waitAskedFor(headers.get('retry-after') ?? '');
  if (status === 429) return { status: 'retry', reason, afterMs: afterMs ?? MINUTE };
  return status >= 500 ? { status: 'retry', reason, afterMs } : { status: 'failed', reason };
}

/** The body of an answer. A proxy's error page, or an empty body, says nothing. */
export async function readAnswer<Body>(response: Response): Promise<Partial<Body>> {
  return ((await response.json().catch(() => null)) ?? {}) as Partial<Body>;
}

/** `Retry-After` is a number of seconds or a date. */
function waitAskedFor(retryAfter: string): number | undefined {
  const isSeconds = /^\d+$/.test(retryAfter);
  const wait = isSeconds ? Number(retryAfter) * SECOND : Date.parse(retryAfter) - Date.now();
  return Number.isNaN(wait) ? undefined : wait;
}
