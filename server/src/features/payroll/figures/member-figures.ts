import type { LocalDate, OpenSpan, Span } from '@attendance/domain/calendar';
import type { PayDay, PersonRecords, Totals } from '@attendance/domain/pay';
import type { AbsenceKind, Schedules } from '@attendance/domain/schedules';
import type { MemberRow, ShiftRow } from '#db';

/** For a range that is wholly locked, the name and payroll id are as they were at the lock. */
export type ListedMember = Pick<MemberRow, 'id' | 'displayName' | 'payrollId'>;

export interface DayFigures<Shift = ShiftRow> extends PayDay<Shift> {
  absence: AbsenceKind | null;
  locked: boolean;
}

export interface MemberFigures<Shift = ShiftRow> {
  member: ListedMember;
  totals: Totals;
  terms: Pick<PersonRecords, 'rates' | 'jobRates' | 'employment'>;
  /** Right for the range, and for the day before it. */
  schedules: Schedules;
  /** Every date of the range, in order. */
  days: DayFigures<Shift>[];
  /** When they were employed and worked shifts. */
  employments: readonly OpenSpan[];
  /** Oldest first. They cover the range, and at least a day on either side. */
  shifts: readonly Shift[];
  /** Whether they were an employee, or on a shift, at some time in a part of the range. */
  wasThereDuring: (span: Span) => boolean;
  hasBlocksInWeekOf: (date: LocalDate) => boolean;
}

/** Such a day gives anyone a row, employee or not. Hours that are only passed on to payroll do not. */
export function hasWorkOrPay({ shifts, lines }: PayDay<unknown>): boolean {
  return shifts.length > 0 || lines.some(({ unpriced }) => unpriced !== 'by_payroll');
}
