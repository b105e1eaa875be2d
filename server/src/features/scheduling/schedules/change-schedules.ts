import { addDays, datesIn, type LocalDate } from '@attendance/domain/calendar';
import { comparingSchedules } from '@attendance/domain/schedules';
import { and, eq, inArray } from 'drizzle-orm';
import { members, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { WriteRequest } from '../../../feature';
import type { Services } from '../../../services';
import { raiseAlerts } from '../../messaging/alerts';
import { changeTerms, type TermsChange } from '../../terms/dated-terms';
import { loadSchedules } from './load-schedules';

/** How far into a change with no last day to look for people whose hours it moves. */
const DAYS_COMPARED = 28;

/** With no members named, it may reach anyone in the company. */
interface Reach extends TermsChange {
  to?: LocalDate;
}

/** Every write to schedules runs in this: locked days are refused, and whoever's days move is told. */
export function changeSchedules(
  services: Services,
  request: WriteRequest<MemberCaller>,
  reach: Reach,
  write: (tx: Transaction, from: LocalDate) => Promise<void>,
): Promise<void> {
  const { companyId, memberId: managerId } = request.caller;
  const { memberIds, to } = reach;
  return changeTerms(services, request, reach, async (tx, from) => {
    const people = await tx
      .select({ id: members.id, userId: members.userId, status: members.status })
      .from(members)
      .where(and(eq(members.companyId, companyId), memberIds && inArray(members.id, memberIds)));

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
