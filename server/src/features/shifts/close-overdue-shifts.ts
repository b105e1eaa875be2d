import { MINUTE } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { companies, inTransaction, shifts } from '../../db';
import type { Job } from '../../feature';
import type { Services } from '../../services';
import { withTimecards } from './with-timecards';

const BATCH = 100;

export const overdueShiftsJob: Job = {
  name: 'close-overdue-shifts',
  everyMs: MINUTE,
  run: (services) => closeOverdueShifts(services, {}),
};

/** Call it before reading shifts, so that the 16-hour close never waits for the job's next turn. */
export async function closeOverdueShifts(
  { db, clock }: Services,
  { companyId, memberId }: Partial<MemberKey>,
): Promise<void> {
  const now = clock();
  const isOverdue = and(
    companyId
      ? eq(shifts.companyId, companyId)
      : inArray(shifts.companyId, db.select({ id: companies.id }).from(companies)),
    eq(shifts.isOpen, 1),
    memberId ? eq(shifts.memberId, memberId) : undefined,
    lte(shifts.startAt, now - MAX_OPEN_SHIFT),
  );

  for (;;) {
    const overdue = await db
      .select({ companyId: shifts.companyId, memberId: shifts.memberId })
      .from(shifts, { forceIndex: 'one_open_shift' })
      .where(isOverdue)
      .limit(BATCH);
    if (overdue.length === 0) return;
    // Opening a timecard is what closes its overdue shift.
    const opened = await inTransaction(db, (tx) =>
      withTimecards(tx, overdue, { now, since: now }, (cards) => cards.length),
    );
    if (opened < BATCH) return;
  }
}
