import type { FieldError, LockObstacle } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, lt } from 'drizzle-orm';
import { shifts, type CompanyRow, type Transaction } from '../../db';
import { Refusal } from '../../refusal';

export async function assertNothingInTheWay(
  tx: Transaction,
  company: CompanyRow,
  through: LocalDate,
  missingRates: number,
): Promise<void> {
  const endAt = wallClockOf(company.timeZone).startOf(addDays(through, 1));
  const toBeLocked = and(
    eq(shifts.companyId, company.id),
    eq(shifts.voided, false),
    lt(shifts.startAt, endAt),
  );
  const open = await tx.$count(shifts, and(toBeLocked, eq(shifts.isOpen, 1)));
  const unreviewed = await tx.$count(shifts, and(toBeLocked, eq(shifts.needsReview, true)));

  const errors = [
    ...obstacle('open_shifts', 'Shifts still open', open),
    ...obstacle('unreviewed_shifts', 'Shifts to review', unreviewed),
    ...obstacle('missing_rates', 'People with overtime and no rate', missingRates),
  ];
  if (errors.length === 0) return;
  throw new Refusal('needs_review', {
    errors,
    detail: errors.map(({ message }) => message).join('; '),
  });
}

function obstacle(reason: LockObstacle, label: string, count: number): FieldError[] {
  return count > 0 ? [{ field: 'through', reason, message: `${label}: ${count}` }] : [];
}
