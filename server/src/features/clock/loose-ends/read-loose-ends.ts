import type { ListedLooseEnd, ShiftRequest } from '@attendance/contract';
import {
  DAY,
  isDuring,
  isoOrNull,
  toIso,
  type Instant,
  type Span,
} from '@attendance/domain/calendar';
import { wasNeverEnded } from '@attendance/domain/shifts';
import {
  looseEndsOf,
  mayBeLooseEnd,
  mayHaveWorkedOn,
  type LooseEnd,
} from '@attendance/domain/workday';
import { and, eq, gte, isNotNull, ne } from 'drizzle-orm';
import {
  idFloorAt,
  inList,
  memberRead,
  ofMembers,
  punches,
  shiftRequests,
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
import { lockedUntilFor, shiftsDuring } from '../shifts';

/** A month and the days that it takes to close it. */
const ASKED_FOR = 45 * DAY;

export const looseEndSpanAt = (now: Instant): Span => ({
  startAt: now - ASKED_FOR,
  endAt: now + DAY,
});

type PastShift = Pick<ShiftRow, 'id' | 'startAt' | 'endAt' | 'endMethod' | 'needsReview'>;

interface Past {
  /** Oldest first, and at least those of `looseEndSpanAt`. */
  shifts: readonly PastShift[];
  blocksDuring(span: Span): Span[] | Promise<Span[]>;
}

interface LooseEnds {
  looseEnds: ListedLooseEnd[];
  endRequests: ShiftRequest[];
  settledIds: string[];
}

const isOpenOrPunchedOut = ({ endMethod }: PastShift): boolean =>
  endMethod === null || endMethod === 'qr' || endMethod === 'kiosk';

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
): Promise<LooseEnds> {
  const { memberId } = member;
  return looseEndsIn(db, company, member, now, {
    shifts: await shiftsDuring(db, member, looseEndSpanAt(now)),
    blocksDuring: async (span) => (await loadBlocks(db, company, [memberId], span))(memberId),
  });
}

/** The same for a caller who has read the person's shifts already. */
export async function looseEndsIn(
  db: Queryable,
  company: CompanyRow,
  member: MemberKey,
  now: Instant,
  past: Past,
): Promise<LooseEnds> {
  const span = looseEndSpanAt(now);
  const stored = past.shifts.filter((shift) => isDuring(span, shift));
  if (stored.every(isOpenOrPunchedOut)) return { looseEnds: [], endRequests: [], settledIds: [] };

  const own = { companyId: company.id, memberIds: [member.memberId] };
  const [asked, confirmedExits] = await Promise.all([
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

  const blocks = await past.blocksDuring({ ...span, startAt: first.startAt });
  const looseEnds = looseEndsOf(judged, blocks, now).map(presentLooseEnd);
  return { looseEnds, endRequests, settledIds };
}

/** Asking for the time after a break or a check-out also says how that day ended. */
function shiftAnsweredBy({ shiftId, at }: RequestRow, shifts: PastShift[]): string | undefined {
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
