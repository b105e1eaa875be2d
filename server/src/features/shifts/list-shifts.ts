import { rangeOf } from '@attendance/contract';
import type { Span } from '@attendance/domain/calendar';
import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, gt, gte, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { readCompany, shifts, type Queryable, type ShiftRow } from '../../db';
import type { UseCase } from '../../feature';
import { memberInView } from '../members';
import { closeOverdueShifts } from './close-overdue-shifts';
import { presentShift } from './present-shift';

export const listShifts: UseCase<'listShifts'> = async (services, { caller, query }) => {
  const { db, clock } = services;
  const member = await memberInView(db, caller, query.memberId);
  const [{ timeZone }] = await Promise.all([
    readCompany(db, member.companyId),
    closeOverdueShifts(services, member),
  ]);
  const span = wallClockOf(timeZone).spanOf(rangeOf(query));
  // An open shift has not reached days that are still to come.
  if (span.startAt > clock()) return { items: [] };
  return { items: (await shiftsDuring(db, member, span)).map(presentShift) };
};

/** Shifts that count, open or closed, with any part inside the span. */
export function overlapping({ startAt, endAt }: Span): SQL | undefined {
  return and(
    eq(shifts.voided, false),
    gte(shifts.startAt, startAt - MAX_SHIFT_LENGTH),
    lt(shifts.startAt, endAt),
    or(isNull(shifts.endAt), gt(shifts.endAt, startAt), gte(shifts.startAt, startAt)),
  );
}

export function shiftsDuring(
  db: Queryable,
  { companyId, memberId }: MemberKey,
  span: Span,
): Promise<ShiftRow[]> {
  return db
    .select()
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(and(eq(shifts.companyId, companyId), eq(shifts.memberId, memberId), overlapping(span)))
    .orderBy(shifts.startAt, shifts.id);
}
