import type { Instant, OpenSpan } from '@attendance/domain/calendar';
import {
  fixForPunch,
  looseBreaksIn,
  SAME_ATTEMPT,
  type Evidence,
  type SuggestedFix,
} from '@attendance/domain/corrections';
import { and, between, eq, inArray, lt, notInArray, sql } from 'drizzle-orm';
import { punches, shiftRequests, type RequestRow, type ShiftRow, type Transaction } from '#db';
import { closeRefusedPunches, isOpenRefusal, loosePunch } from '../punches';
import { isAsAsked, isOpenRequest } from '../requests';
import type { Timecard } from '../shifts';
import { evidenceAround } from './fix-for-request';

/**
 * Once a manager has set a shift's times, the refused punches around it and the requests for those
 * very times need no second decision.
 *
 * @param proposal What was put to the manager. Giving other times answers its punches too.
 */
export async function closeAnsweredBy(
  tx: Transaction,
  shift: ShiftRow,
  managerId: string,
  now: Instant,
  proposal?: OpenSpan,
): Promise<void> {
  const { companyId, memberId } = shift;
  // While the end is open or in doubt, a loose end is the best evidence of the true one.
  const isEndDecided = shift.endAt !== null && !shift.needsReview;
  const answered = (proposal ? [shift, proposal] : [shift]).map(({ startAt, endAt }) => ({
    startAt,
    endAt: isEndDecided ? endAt : null,
  }));
  const undecided = await refusedBreaksIn(tx, shift);
  for (const span of answered) await closeRefusalsDuring(tx, shift, span, undecided);

  const isGranted = (request: RequestRow): boolean =>
    request.punchAt
      ? answered.some((span) => isAsAsked(request, span))
      : (request.shiftId ?? shift.id) === shift.id && isAsAsked(request, shift);
  const open = await tx
    .select()
    .from(shiftRequests)
    .where(and(isOpenRequest(companyId), eq(shiftRequests.memberId, memberId)));
  const ids = open.filter(isGranted).map(({ id }) => id);
  if (ids.length === 0) return;
  const grantedBy = { deciderId: managerId, shiftId: shift.id, shiftRevision: shift.revision };
  await tx
    .update(shiftRequests)
    .set({ ...grantedBy, status: 'approved', decidedAt: now })
    .where(and(eq(shiftRequests.companyId, companyId), inArray(shiftRequests.id, ids)));
}

/** The times that a fix puts to a manager, with no end where it leaves the stored one alone. */
export function proposalOf(fix: SuggestedFix | null, at: Instant, { shifts }: Evidence): OpenSpan {
  if (!fix) return { startAt: at, endAt: at };
  const keepsEnd = shifts.some(({ id, endAt }) => id === fix.shiftId && endAt === fix.endAt);
  return { startAt: fix.startAt, endAt: keepsEnd ? null : fix.endAt };
}

/** Takes a refused punch off the review list, and returns what that list proposed for it. */
export async function settleRefusedPunch(
  tx: Transaction,
  { member, now }: Timecard,
  id: string,
): Promise<OpenSpan | undefined> {
  const isIt = eq(punches.id, id);
  const [refusal] = await tx
    .select()
    .from(punches)
    .where(and(isOpenRefusal(member.companyId), eq(punches.memberId, member.memberId), isIt));
  if (!refusal) return undefined;
  const punch = loosePunch(refusal.kind, refusal.happenedAt);
  const evidence = await evidenceAround(tx, member, punch.at, now);
  await closeRefusedPunches(tx, member, isIt);
  return proposalOf(fixForPunch(punch, evidence), punch.at, evidence);
}

/** The times of their punches. A shift's start and end say nothing of a break between them. */
async function refusedBreaksIn(tx: Transaction, shift: ShiftRow): Promise<Instant[]> {
  const refusals = await tx
    .select({ kind: punches.kind, at: punches.happenedAt })
    .from(punches, { forceIndex: 'by_review' })
    .where(and(isOpenRefusal(shift.companyId), eq(punches.memberId, shift.memberId)))
    .orderBy(punches.happenedAt);
  const loose = refusals.map(({ kind, at }) => loosePunch(kind, at));
  return looseBreaksIn(shift, loose).flatMap(({ startAt, endAt }) => [startAt, endAt]);
}

function closeRefusalsDuring(
  tx: Transaction,
  shift: ShiftRow,
  span: OpenSpan,
  except: Instant[],
): Promise<void> {
  const { happenedAt, kind } = punches;
  const endAt = span.endAt ?? span.startAt;
  const isNear = between(happenedAt, span.startAt - SAME_ATTEMPT, endAt + SAME_ATTEMPT);
  // A start just after the end is a return to work, which this shift does not hold.
  const isInside = lt(happenedAt, Math.max(endAt, span.startAt + SAME_ATTEMPT));
  return closeRefusedPunches(
    tx,
    shift,
    sql`${isNear} and ${notInArray(happenedAt, except)} and (${isInside} or not (${kind} <=> 'start'))`,
  );
}
