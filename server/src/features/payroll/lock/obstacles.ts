import type { FieldError, LockObstacle } from '@attendance/contract';
import { addDays, EARLIEST_DATE, type Instant, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { count, eq, lt, or, type SQL } from 'drizzle-orm';
import { matching, members, shifts, type CompanyRow, type Transaction } from '#db';
import { Refusal } from '../../../refusal';
import { countOpenRequests } from '../../clock/requests';
import { countOpenLeave } from '../../scheduling/leave';
import { countRefusedPunches } from './count-refused-punches';
import { needsEveryRate } from './needs-every-rate';
import type { LockedPerson } from './store-days';

export async function assertNothingInTheWay(
  tx: Transaction,
  company: CompanyRow,
  through: LocalDate,
  people: readonly LockedPerson[],
  now: Instant,
): Promise<void> {
  const endAt = wallClockOf(company.timeZone).startOf(addDays(through, 1));
  const open = await countShiftsToLock(tx, company.id, endAt, eq(shifts.isOpen, 1));
  const unreviewed = await countShiftsToLock(tx, company.id, endAt, eq(shifts.needsReview, true));
  const lastNightEnd = people.reduce(
    (end, { nightEndsAt }) => Math.max(end, nightEndsAt ?? end),
    endAt,
  );
  const span = { startAt: 0, endAt: lastNightEnd };
  const requests = await countOpenRequests(tx, company.id, span);
  const leave = await countOpenLeave(
    tx,
    { companyId: company.id },
    { from: EARLIEST_DATE, to: through },
  );
  const refusedPunches = await countRefusedPunches(tx, company, span, now);
  const needsAll = await needsEveryRate(
    tx,
    company.id,
    people.some((one) => one.goesBeyondOvertime),
  );
  const missingRates = people.filter((one) =>
    needsAll ? one.lacksRate : one.lacksOvertimeRate,
  ).length;
  const unapproved = people.filter((one) => one.isUnapproved).length;

  const errors = [
    ...obstacle('open_shifts', 'Shifts still open', open),
    ...obstacle('unreviewed_shifts', 'Shifts to review', unreviewed),
    ...obstacle('open_requests', 'Requests to answer', requests + leave),
    ...obstacle('refused_punches', 'Refused punches to decide', refusedPunches),
    ...obstacle(
      'missing_rates',
      `People with ${needsAll ? 'hours' : 'overtime'} and no rate`,
      missingRates,
    ),
    ...obstacle('unapproved', 'People whose hours are not approved', unapproved),
  ];
  if (errors.length === 0) return;
  throw new Refusal('needs_review', {
    errors,
    detail: errors.map(({ message }) => message).join('; '),
  });
}

async function countShiftsToLock(
  tx: Transaction,
  companyId: string,
  endAt: Instant,
  which: SQL,
): Promise<number> {
  const [row] = await tx
    .select({ count: count() })
    .from(shifts)
    .innerJoin(members, matching(members, { companyId, id: shifts.memberId }))
    .where(
      matching(
        shifts,
        { companyId, voided: false },
        which,
        or(lt(shifts.startAt, endAt), lt(shifts.startAt, members.lockedUntil)),
      ),
    );
  return row?.count ?? 0;
}

function obstacle(reason: LockObstacle, label: string, howMany: number): FieldError[] {
  return howMany > 0 ? [{ field: 'through', reason, message: `${label}: ${howMany}` }] : [];
}
