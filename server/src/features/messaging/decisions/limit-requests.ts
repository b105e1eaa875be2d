import { MAX_REQUESTS } from '@attendance/contract';
import { DAY, type Instant } from '@attendance/domain/calendar';
import { eq, gt, or, type Column, type SQL } from 'drizzle-orm';
import { Refusal } from '../../../refusal';

export function countsTowardLimit(
  table: Record<'status' | 'createdAt', Column>,
  now: Instant,
): SQL | undefined {
  return or(eq(table.status, 'open'), gt(table.createdAt, now - DAY));
}

/** Not `rate_limited`: the phone would retry that, and hold up the punches queued behind it. */
export function assertMayAskMore(counted: number): void {
  if (counted >= MAX_REQUESTS) throw new Refusal('too_many_requests');
}
