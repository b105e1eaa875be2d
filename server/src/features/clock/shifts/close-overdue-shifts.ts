import { may } from '@attendance/contract';
import { MINUTE, type Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, inArray, lte, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import {
  companies,
  inTransaction,
  matching,
  ofMembers,
  prepared,
  shifts,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import { hasRole, type MemberCaller, type MemberKey } from '../../../callers';
import type { AnyUseCase, Job } from '../../../feature';
import type { Services } from '../../../services';
import { withTimecards } from './with-timecards';

const BATCH = 100;

export const overdueShiftsJob: Job = {
  name: 'close-overdue-shifts',
  everyMs: MINUTE,
  run: (services) =>
    closeOverdueShifts(services, (startedBy) => findAnyOverdue(services.db, { startedBy })),
};

const holder = { companyId: shifts.companyId, memberId: shifts.memberId };

const selectOverdue = (db: Queryable, startedBy: Placeholder, whose: SQL | undefined) =>
  db
    .select(holder)
    .from(shifts, { forceIndex: 'one_open_shift' })
    .where(and(whose, eq(shifts.isOpen, 1), lte(shifts.startAt, startedBy)))
    .limit(BATCH);

const findOverdue = prepared((db, which: MemberSlots & Slots<'startedBy'>) =>
  selectOverdue(db, which.startedBy, ofMembers(which, shifts)),
);

const findAnyOverdue = prepared((db, { startedBy }: Slots<'startedBy'>) =>
  selectOverdue(
    db,
    startedBy,
    inArray(shifts.companyId, db.select({ id: companies.id }).from(companies)),
  ),
);

/** Those that the caller could see, so that none waits for the job. */
function closeOverdueShiftsFor(services: Services, caller: MemberCaller): Promise<void> {
  const { companyId, memberId } = caller;
  const memberIds = may(caller, 'reports.read') ? undefined : [memberId];
  return closeOverdueShifts(services, (startedBy) =>
    findOverdue(services.db, { companyId, memberIds, startedBy }),
  );
}

/** When a member's open shift began, for a query that reads the member anyway. */
export function openSinceOf(
  db: Queryable,
  member: Record<keyof MemberKey, Column>,
): SQL<Instant | null> {
  return sql`${db
    .select({ startAt: shifts.startAt })
    .from(shifts, { forceIndex: 'one_open_shift' })
    .where(matching(shifts, { ...member, isOpen: 1 }))}`;
}

export function closeIfOverdue(
  services: Services,
  member: MemberKey,
  openSince: Instant | null,
): Promise<void> {
  return closeOverdueShifts(services, (startedBy) =>
    openSince !== null && openSince <= startedBy ? [member] : [],
  );
}

export function closingOverdueShifts(useCase: AnyUseCase): AnyUseCase {
  return async (services, request) => {
    const { caller } = request;
    if (hasRole(caller)) await closeOverdueShiftsFor(services, caller);
    return useCase(services, request);
  };
}

async function closeOverdueShifts(
  services: Services,
  find: (startedBy: Instant) => MemberKey[] | Promise<MemberKey[]>,
): Promise<void> {
  // The server's own database, or the gate would take this commit for the caller's write, and no
  // longer stop that when its client leaves.
  const { db } = services.shared ?? services;
  const now = services.clock();
  for (;;) {
    const overdue = await find(now - MAX_OPEN_SHIFT);
    if (overdue.length === 0) return;
    // Opening a timecard is what closes its overdue shift.
    const opened = await inTransaction(db, (tx) =>
      withTimecards(tx, overdue, { now, since: now }, (cards) => cards.length),
    );
    if (opened < BATCH) return;
  }
}
