import type { ListedLooseEnd, ShiftRequest } from '@attendance/contract';
import { DAY, isoOrNull, toIso, type Instant } from '@attendance/domain/calendar';
import { wasNeverEnded } from '@attendance/domain/shifts';
import {
  looseEndsOf,
  mayBeLooseEnd,
  mayHaveWorkedOn,
  type LooseEnd,
} from '@attendance/domain/workday';
import { and, eq, gte, isNotNull, ne } from 'drizzle-orm';
import {
  matching,
  punches,
  shiftRequests,
  type CompanyRow,
  type Queryable,
  type RequestRow,
  type ShiftRow,
} from '#db';
import type { MemberKey } from '../../../callers';
import { loadBlocks } from '../punches';
import { findRequests, presentRequest } from '../requests';
import { lockedUntilFor, shiftsDuring } from '../shifts';

/** A month and the days that it takes to close it. */
const ASKED_FOR = 45 * DAY;

/** The ends that wait for a person's word, oldest first, and what they have asked about others. */
export async function readLooseEnds(
  db: Queryable,
  company: CompanyRow,
  member: MemberKey,
  now: Instant,
): Promise<{ looseEnds: ListedLooseEnd[]; endRequests: ShiftRequest[]; settledIds: string[] }> {
  const span = { startAt: now - ASKED_FOR, endAt: now + DAY };
  const stored = await shiftsDuring(db, member, span);
  if (stored.every(({ endMethod }) => !endMethod || endMethod === 'qr' || endMethod === 'kiosk'))
    return { looseEnds: [], endRequests: [], settledIds: [] };

  const { memberId, endAt, status, at } = shiftRequests;
  const isAboutAnEnd = and(
    eq(memberId, member.memberId),
    isNotNull(endAt),
    ne(status, 'withdrawn'),
    gte(at, span.startAt),
  );
  const answers = (await findRequests(db, company.id, isAboutAnEnd))
    .map((named) => ({ ...named, shiftId: shiftAnsweredBy(named.request, stored) }))
    .filter(({ shiftId }) => shiftId);
  const endRequests = answers.map(presentRequest);
  const confirmedExits = await db
    .select({ shiftId: punches.shiftId })
    .from(punches, { forceIndex: 'by_review' })
    .where(
      matching(punches, { companyId: company.id, review: 'confirmed', memberId: member.memberId }),
    );
  const spokenFor = new Set([...answers, ...confirmedExits].map((row) => row.shiftId));
  const lockedUntil = lockedUntilFor(company, { lockedUntil: null });
  const shifts = stored.map((shift) => ({
    ...shift,
    isSettled:
      shift.startAt < lockedUntil ||
      (wasNeverEnded(shift) && !shift.needsReview) ||
      spokenFor.has(shift.id),
  }));
  const settledIds = shifts.flatMap(({ id, isSettled }) => (isSettled ? id : []));
  const first = shifts.find((shift, index) =>
    mayBeLooseEnd(shift, shifts[index + 1]?.startAt ?? now),
  );
  if (!first) return { looseEnds: [], endRequests, settledIds };

  const blocksOf = await loadBlocks(db, company, [member.memberId], {
    ...span,
    startAt: first.startAt,
  });
  return {
    looseEnds: looseEndsOf(shifts, blocksOf(member.memberId), now).map(presentLooseEnd),
    endRequests,
    settledIds,
  };
}

/** Asking for the time after a break or a check-out also says how that day ended. */
function shiftAnsweredBy({ shiftId, at }: RequestRow, shifts: ShiftRow[]): string | undefined {
  const before = shifts.findLast(({ startAt }) => startAt < at);
  return shiftId ?? (before && mayHaveWorkedOn(before, at) ? before.id : undefined);
}

function presentLooseEnd({ kind, startAt, endAt, dueAt, backAt }: LooseEnd): ListedLooseEnd {
  return {
    kind,
    startAt: toIso(startAt),
    endAt: toIso(endAt),
    dueAt: isoOrNull(dueAt),
    backAt: isoOrNull(backAt),
  };
}
