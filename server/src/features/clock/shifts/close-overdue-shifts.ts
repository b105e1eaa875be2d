import { may } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { companies, inTransaction, prepared, shifts, type Slots } from '#db';
import { hasRole, type MemberKey } from '../../../callers';
import type { AnyUseCase, Job } from '../../../feature';
import type { Services } from '../../../services';
import { withTimecards } from './with-timecards';

const BATCH = 100;

export const overdueShiftsJob: Job = {
  name: 'close-overdue-shifts',
  everyMs: MINUTE,
  run: (services) => closeOverdueShifts(services, {}),
};

const findOverdue = prepared(
  (db, { companyId, memberId, startedBy }: Slots<'startedBy', keyof MemberKey>) =>
    db
      .select({ companyId: shifts.companyId, memberId: shifts.memberId })
      .from(shifts, { forceIndex: 'one_open_shift' })
      .where(
        and(
          companyId
            ? eq(shifts.companyId, companyId)
            : inArray(shifts.companyId, db.select({ id: companies.id }).from(companies)),
          eq(shifts.isOpen, 1),
          memberId && eq(shifts.memberId, memberId),
          lte(shifts.startAt, startedBy),
        ),
      )
      .limit(BATCH),
);

/** Makes a use case close the overdue shifts that its caller could see first, so that none waits for the job. */
export function closingOverdueShifts(useCase: AnyUseCase): AnyUseCase {
  return async (services, request) => {
    const { caller } = request;
    if (hasRole(caller))
      await closeOverdueShifts(
        services,
        may(caller, 'reports.read') ? { companyId: caller.companyId } : caller,
      );
    return useCase(services, request);
  };
}

async function closeOverdueShifts(
  { db, clock }: Services,
  { companyId, memberId }: Partial<MemberKey>,
): Promise<void> {
  const now = clock();
  for (;;) {
    const overdue = await findOverdue(db, { companyId, memberId, startedBy: now - MAX_OPEN_SHIFT });
    if (overdue.length === 0) return;
    // Opening a timecard is what closes its overdue shift.
    const opened = await inTransaction(db, (tx) =>
      withTimecards(tx, overdue, { now, since: now }, (cards) => cards.length),
    );
    if (opened < BATCH) return;
  }
}
