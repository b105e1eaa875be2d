import { SECOND } from '@attendance/domain/calendar';
import type { PushOutcome, PushSender, PushToken } from '../../../ports/push-sender';
import type { PushMessage } from './push-renderer';

/** It never rejects. */
export async function attemptPush(
  sender: PushSender,
  token: PushToken,
  { title, body, data }: PushMessage,
  lifetimeMs: number,
): Promise<PushOutcome> {
  try {
    return await sender.send(
      token,
      title,
      body,
      data,
      Math.max(1, Math.round(lifetimeMs / SECOND)),
    );
  } catch (error) {
    return { status: 'retry', reason: kindOf(error) };
  }
}

/** Such as ECONNREFUSED or TimeoutError. An error's message may quote the token. */
function kindOf(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  if (error.cause instanceof Error) return kindOf(error.cause);
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}
