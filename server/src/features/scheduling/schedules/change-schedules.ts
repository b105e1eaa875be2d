import { addDays, datesIn, type LocalDate } from '@attendance/domain/calendar';
import { comparingSchedules } from '@attendance/domain/schedules';
import { and, eq, inArray } from 'drizzle-orm';
import { members, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { Services } from '../../../services';
import { assertMembers } from '../../company/memberships';
import { raiseAlerts } from '../../messaging/alerts';
import { changeTermsFrom } from '../../terms/dated-terms';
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
  services: Services,
  { companyId, memberId: managerId }: MemberKey,
  { memberIds, from: askedFrom, to }: Reach,
  write: (tx: Transaction, from: LocalDate) => Promise<void>,
): Promise<void> {
  return changeTermsFrom(services, companyId, askedFrom, async (tx, from) => {
    const people = await tx
      .select({ id: members.id, userId: members.userId, status: members.status })
      .from(members)
      .where(and(eq(members.companyId, companyId), memberIds && inArray(members.id, memberIds)));
    if (memberIds) await assertMembers(tx, companyId, memberIds);

    const range = { from, to: to ?? addDays(from, DAYS_COMPARED - 1) };
    const before = await loadSchedules(tx, companyId, range, memberIds);
    await write(tx, from);
    const after = await loadSchedules(tx, companyId, range, memberIds);

    const hasMoved = comparingSchedules(before, after, datesIn(range));
    const told = people.filter(
      ({ id, userId, status }) => userId && status === 'active' && id !== managerId && hasMoved(id),
    );
    const now = services.clock();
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
