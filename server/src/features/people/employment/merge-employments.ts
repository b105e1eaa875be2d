import {
  addDays,
  inForceOn,
  LATEST_DATE,
  THE_START,
  type Instant,
  type WallClock,
} from '@attendance/domain/calendar';
import { inArray } from 'drizzle-orm';
import { employments, insertAll, matching, type MemberRow, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { lastDayOf, type SpellDates } from '../../company/memberships';

/**
 * The dates and the payroll status of two rows of one person. If only one is active, it is `first`.
 * One that ended before the other began is an earlier spell, so that the time between earns nothing.
 */
export function mergedEmployment(
  first: MemberRow,
  second: MemberRow,
  wallClock: WallClock,
): SpellDates & Pick<MemberRow, 'payrollChanges'> {
  const endOf = (row: MemberRow): string => lastDayOf(row, wallClock) ?? LATEST_DATE;
  const [later, earlier] = endOf(second) <= endOf(first) ? [first, second] : [second, first];
  const backOn = later.hiredOn ?? wallClock.dateAt(later.joinedAt);
  const laterSpells = later.earlierSpells ?? [];
  const laterStart = laterSpells[0] ? (laterSpells[0].hiredOn ?? THE_START) : backOn;
  if (earlier.isActive || addDays(endOf(earlier), 1) >= laterStart) {
    const dated = second.earlierSpells || !first.hiredOn ? second : first;
    return {
      hiredOn: dated.hiredOn,
      earlierSpells: dated.earlierSpells,
      leftOn: first.isActive
        ? (first.leftOn ?? (second.isActive ? second.leftOn : null))
        : endOf(later),
      payrollChanges:
        first.payrollChanges ?? (first.status === second.status ? second.payrollChanges : null),
    };
  }

  const ended = { hiredOn: earlier.hiredOn, leftOn: endOf(earlier) };
  const laterChanges = later.payrollChanges ?? [];
  return {
    hiredOn: backOn,
    leftOn: lastDayOf(later, wallClock),
    earlierSpells: [...(earlier.earlierSpells ?? []), ended, ...laterSpells],
    payrollChanges: (earlier.payrollChanges ?? later.payrollChanges) && [
      ...(earlier.payrollChanges ?? []).filter(({ from }) => from < laterStart),
      { from: laterStart, onPayroll: inForceOn(laterChanges, laterStart)?.onPayroll ?? true },
      ...laterChanges.filter(({ from }) => from > laterStart),
    ],
  };
}

/** The person was employed whenever either row was. From now on, only the kept row's span goes on. */
export async function mergeEmployments(
  tx: Transaction,
  absorbed: MemberKey,
  { companyId, memberId }: MemberKey,
  now: Instant,
): Promise<void> {
  const ofBoth = matching(
    employments,
    { companyId },
    inArray(employments.memberId, [absorbed.memberId, memberId]),
  );
  const spans = await tx.select().from(employments).where(ofBoth).orderBy(employments.startAt);
  const merged: typeof spans = [];
  for (const span of spans) {
    const endAt =
      span.endAt ?? (span.memberId === memberId ? null : Math.max(now, span.startAt + 1));
    const last = merged.at(-1);
    if (!last || (last.endAt ?? Infinity) < span.startAt) merged.push({ ...span, memberId, endAt });
    else if (last.endAt !== null) last.endAt = endAt && Math.max(last.endAt, endAt);
  }
  await tx.delete(employments).where(ofBoth);
  await insertAll(tx, employments, merged);
}
