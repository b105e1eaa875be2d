import type { Instant } from '@attendance/domain/calendar';
import type { LoosePunch } from '@attendance/domain/corrections';
import type { PunchKind } from '@attendance/domain/punches';
import { and, count, eq, lt, or, type SQL } from 'drizzle-orm';
import { alerts, shiftRequests, shifts, type Queryable, type RequestRow } from '../../../db';

export function isOpenRequest(companyId: string): SQL | undefined {
  return and(eq(shiftRequests.companyId, companyId), eq(shiftRequests.status, 'open'));
}

/** The alert of a refused punch that nobody has dealt with. */
export function isOpenRefusal(companyId: string): SQL | undefined {
  return and(eq(alerts.companyId, companyId), eq(alerts.needsReview, true));
}

export function loosePunch(kind: PunchKind | undefined, at: Instant): LoosePunch {
  return { edge: kind === 'start' ? 'start' : 'end', at };
}

export function punchOf({ punchEdge, punchAt }: RequestRow): LoosePunch | null {
  return punchEdge && punchAt ? { edge: punchEdge, at: punchAt } : null;
}

export async function countOpenRequestsBefore(
  db: Queryable,
  companyId: string,
  endAt: Instant,
): Promise<number> {
  const [row] = await db
    .select({ count: count() })
    .from(shiftRequests)
    .leftJoin(shifts, and(eq(shifts.companyId, companyId), eq(shifts.id, shiftRequests.shiftId)))
    .where(
      and(isOpenRequest(companyId), or(lt(shiftRequests.at, endAt), lt(shifts.startAt, endAt))),
    );
  return row?.count ?? 0;
}
