import type { ListedLooseEnd, ShiftRequest } from '@attendance/contract';
import { DAY, isoOrNull, toIso, type Instant } from '@attendance/domain/calendar';
import { wasNeverEnded } from '@attendance/domain/shifts';
import {
  looseEndsOf,
  mayBeLooseEnd,
  mayHaveWorkedOn,
  type LooseEnd,
} from '@attendance/domain/workday';
import { and, eq, gte, isNotNull, ne, notInArray } from 'drizzle-orm';
import {
  idFloorAt,
  inList,
  memberRead,
  ofMembers,
  punches,
  shiftRequests,
  shifts,
  type CompanyRow,
  type MemberSlots,
  type Queryable,
  type RequestRow,
  type ShiftRow,
  type Slots,
} from '#db';
import type { MemberKey } from '../../../callers';
import { loadBlocks } from '../punches';
import { findRequests, presentRequest } from '../requests';
import { isShiftDuring, lockedUntilFor, shiftsDuring, type ShiftSlots } from '../shifts';

/** A month and the days that it takes to close it. */
const ASKED_FOR = 45 * DAY;

const readUnpunchedEnds = memberRead((db, which: ShiftSlots) =>
  db
    .selectDistinct({ memberId: shifts.memberId })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(and(isShiftDuring(which), notInArray(shifts.endMethod, ['qr', 'kiosk']))),
);

const readEndRequests = memberRead((db, which: MemberSlots & Slots<'since' | 'leastId'>) => {
  const { memberId, id, endAt, status, at } = shiftRequests;
  return db
    .select({ memberId, id })
    .from(shiftRequests, { forceIndex: 'by_member' })
    .where(
      and(
        ofMembers(which, shiftRequests),
        // Nobody asks about a time before it has come, and the index holds ids.
        gte(id, which.leastId),
        isNotNull(endAt),
        ne(status, 'withdrawn'),
        gte(at, which.since),
      ),
    );
});

const readConfirmedExits = memberRead((db, which: MemberSlots) =>
  db
    .select({ memberId: punches.memberId, shiftId: punches.shiftId })
    .from(punches, { forceIndex: 'by_review' })
    .where(and(ofMembers(which, punches), eq(punches.review, 'confirmed'))),
);

/** The ends that wait for a person's word, oldest first, and what they have asked about others. */
export async function readLooseEnds(
  db: Queryable,
  company: CompanyRow,
  member: MemberKey,
  now: Instant,
): Promise<{ looseEnds: ListedLooseEnd[]; endRequests: ShiftRequest[]; settledIds: string[] }> {
  const span = { startAt: now - ASKED_FOR, endAt: now + DAY };
  const own = { companyId: company.id, memberIds: [member.memberId] };
  if ((await readUnpunchedEnds(db, { ...own, ...span })).length === 0)
    return { looseEnds: [], endRequests: [], settledIds: [] };

  const [stored, asked, confirmedExits] = await Promise.all([
    shiftsDuring(db, member, span),
    readEndRequests(db, { ...own, since: span.startAt, leastId: idFloorAt(span.startAt - DAY) }),
    readConfirmedExits(db, own),
  ]);
  const isAsked = inList(
    shiftRequests.id,
    asked.map(({ id }) => id),
  );
  const answers = (asked.length > 0 ? await findRequests(db, company.id, isAsked) : [])
    .map((named) => ({ ...named, shiftId: shiftAnsweredBy(named.request, stored) }))
    .filter(({ shiftId }) => shiftId);
  const endRequests = answers.map(presentRequest);
  const spokenFor = new Set([...answers, ...confirmedExits].map((row) => row.shiftId));
  const lockedUntil = lockedUntilFor(company, { lockedUntil: null });
  const judged = stored.map((shift) => ({
    ...shift,
    isSettled:
      shift.startAt < lockedUntil ||
      (wasNeverEnded(shift) && !shift.needsReview) ||
      spokenFor.has(shift.id),
  }));
  const settledIds = judged.flatMap(({ id, isSettled }) => (isSettled ? id : []));
  const first = judged.find((shift, index) =>
    mayBeLooseEnd(shift, judged[index + 1]?.startAt ?? now),
  );
  if (!first) return { looseEnds: [], endRequests, settledIds };

  const blocksOf = await loadBlocks(db, company, [member.memberId], {
    ...span,
    startAt: first.startAt,
  });
  return {
    looseEnds: looseEndsOf(judged, blocksOf(member.memberId), now).map(presentLooseEnd),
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
