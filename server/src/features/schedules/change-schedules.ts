import { addDays, datesIn, type LocalDate } from '@attendance/domain/calendar';
import { comparingSchedules } from '@attendance/domain/schedule';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, inArray } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { inTransaction, lockCompany, members, type Transaction } from '../../db';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { raiseAlerts } from '../alerts';
import { assertUnlocked } from '../company';
import { loadSchedules } from './load-schedules';

/** How far into a change with no last day to look for people whose hours it moves. */
const DAYS_COMPARED = 28;

interface Reach {
  /** Anyone in the company, if left out. */
  memberIds?: readonly string[];
  /** Today, if left out. */
  from?: LocalDate;
  to?: LocalDate;
}

/** Every write to schedules runs in this: locked days are refused, and whoever's days move is told. */
export function changeSchedules(
  { db, clock }: Services,
  { companyId, memberId: managerId }: MemberKey,
  reach: Reach,
  write: (tx: Transaction, dates: { from: LocalDate; today: LocalDate }) => Promise<void>,
): Promise<void> {
  return inTransaction(db, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const now = clock();
    const today = wallClockOf(company.timeZone).dateAt(now);
    const { memberIds, from = today, to } = reach;

    const people = await tx
      .select({ id: members.id, userId: members.userId, status: members.status })
      .from(members)
      .where(and(eq(members.companyId, companyId), memberIds && inArray(members.id, memberIds)));
    if (memberIds && people.length < new Set(memberIds).size) throw new Refusal('not_found');
    assertUnlocked(company, from);

    const range = { from, to: to ?? addDays(from, DAYS_COMPARED - 1) };
    const before = await loadSchedules(tx, companyId, range, memberIds);
    await write(tx, { from, today });
    const after = await loadSchedules(tx, companyId, range, memberIds);

    const hasMoved = comparingSchedules(before, after, datesIn(range));
    const told = people.filter(
      ({ id, userId, status }) => userId && status === 'active' && id !== managerId && hasMoved(id),
    );
    await raiseAlerts(
      tx,
      told.map(({ id }) => ({
        companyId,
        kind: 'schedule_changed',
        memberId: id,
        shiftId: null,
        at: now,
        details: { from, to },
      })),
      now,
    );
  });
}
