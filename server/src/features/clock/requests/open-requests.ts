import { floorToMinute, type Instant, type OpenSpan, type Span } from '@attendance/domain/calendar';
import type { LoosePunch } from '@attendance/domain/corrections';
import { and, between, count, eq, or, type SQL } from 'drizzle-orm';
import { inList, matching, shiftRequests, shifts, type Queryable, type RequestRow } from '#db';
import type { MemberKey } from '../../../callers';

export function isOpenRequest(companyId: string): SQL | undefined {
  return matching(shiftRequests, { companyId, status: 'open' });
}

/** For each member who has one, the time of their latest kiosk punch that waits for a manager. */
export async function readUndecidedKioskPunches(
  db: Queryable,
  people: readonly MemberKey[],
): Promise<Map<string, Instant | null>> {
  if (people.length === 0) return new Map();
  const { memberId, punchAt, kind } = shiftRequests;
  const isTheirs = people.map((person) =>
    and(isOpenRequest(person.companyId), eq(memberId, person.memberId)),
  );
  const rows = await db
    .select({ memberId, punchAt })
    .from(shiftRequests)
    .where(and(or(...isTheirs), eq(kind, 'kiosk_punch')))
    .orderBy(punchAt);
  return new Map(rows.map((row) => [row.memberId, row.punchAt]));
}

export function punchOf({ punchEdge, punchAt }: RequestRow): LoosePunch | null {
  return punchEdge && punchAt ? { edge: punchEdge, at: punchAt } : null;
}

/** Whether these are the times that were asked for, to the minute. */
export function isAsAsked(request: RequestRow, { startAt, endAt }: OpenSpan): boolean {
  const isMet = (asked: Instant | null, actual: Instant | null): boolean =>
    asked === null || (actual !== null && floorToMinute(asked) === floorToMinute(actual));
  const punch = punchOf(request);
  if (punch) return isMet(punch.at, punch.edge === 'start' ? startAt : endAt);
  return isMet(request.startAt, startAt) && isMet(request.endAt, endAt);
}

/** Those that bear on a time in the span, as things stand or as they ask. */
export async function countOpenRequests(
  db: Queryable,
  companyId: string,
  { startAt, endAt }: Span,
  memberIds?: readonly string[],
): Promise<number> {
  const times = [shiftRequests.at, shiftRequests.startAt, shiftRequests.endAt, shifts.startAt];
  const [row] = await db
    .select({ count: count() })
    .from(shiftRequests)
    .leftJoin(shifts, matching(shifts, { companyId, id: shiftRequests.shiftId }))
    .where(
      and(
        isOpenRequest(companyId),
        memberIds && inList(shiftRequests.memberId, memberIds),
        or(...times.map((time) => between(time, startAt, endAt - 1))),
      ),
    );
  return row?.count ?? 0;
}
