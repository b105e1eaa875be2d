import type { EndedSpan } from '@attendance/domain/attendance';
import type { Span } from '@attendance/domain/calendar';
import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { and, eq, gt, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import {
  memberRead,
  ofMembers,
  shifts,
  type MemberSlots,
  type Queryable,
  type ShiftRow,
  type Slots,
} from '#db';
import type { MemberKey } from '../../../callers';

/** The members' shifts that count, open or closed, with any part inside the span, each person's oldest first. */
export type ShiftReader<Shift> = (
  db: Queryable,
  which: Span & { companyId: string; memberIds: readonly string[] },
) => Promise<Shift[]>;

export type ShiftSlots = MemberSlots & Slots<keyof Span>;

const { companyId, memberId, id, startAt, endAt } = shifts;
const AS_ON_DISK = [companyId, memberId, startAt, id];

export function isShiftDuring(which: ShiftSlots): SQL | undefined {
  return and(
    ofMembers(which, shifts),
    eq(shifts.voided, false),
    gte(startAt, sql`${which.startAt} - ${MAX_SHIFT_LENGTH}`),
    lt(startAt, which.endAt),
    or(isNull(endAt), gt(endAt, which.startAt), gte(startAt, which.startAt)),
  );
}

export const readWholeShifts: ShiftReader<ShiftRow> = memberRead((db, which: ShiftSlots) =>
  db
    .select()
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(isShiftDuring(which))
    .orderBy(...AS_ON_DISK),
);

/** Only what attendance needs. */
export const readShiftSpans: ShiftReader<EndedSpan & { memberId: string }> = memberRead(
  (db, which: ShiftSlots) =>
    db
      .select({ memberId, startAt, endAt, endMethod: shifts.endMethod })
      .from(shifts, { forceIndex: 'PRIMARY' })
      .where(isShiftDuring(which))
      .orderBy(...AS_ON_DISK),
);

export function shiftsDuring(db: Queryable, member: MemberKey, span: Span): Promise<ShiftRow[]> {
  return readWholeShifts(db, {
    companyId: member.companyId,
    memberIds: [member.memberId],
    ...span,
  });
}
