import {
  addDays,
  datesIn,
  firstDayChanged,
  THE_START,
  type LocalDate,
} from '@attendance/domain/calendar';
import { comparingSchedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { inList, matching, members, readCompany, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { WriteRequest } from '../../../feature';
import type { Services } from '../../../services';
import { readActiveMembers } from '../../company/memberships';
import { raiseAlerts } from '../../messaging/alerts';
import { changeTerms, type TermsChange } from '../../terms/dated-terms';
import { loadHours } from './load-schedules';
import { findOverlaps, overlapRefusal, reachOfChange, trimDays } from './overlaps';

/** How far into a change with no last day to look for people whose hours it moves. */
const DAYS_COMPARED = 28;

/** With no members named, it may reach anyone in the company. */
interface Reach extends TermsChange {
  to?: LocalDate;
  trimOverlaps?: boolean;
}

/** Every write to schedules runs in this: locked days and overlaps are refused, and whoever's days move is told. */
export function changeSchedules(
  services: Services,
  request: WriteRequest<MemberCaller>,
  reach: Reach,
  write: (tx: Transaction, today: LocalDate) => Promise<void>,
): Promise<void> {
  const { companyId, memberId: managerId } = request.caller;
  const { memberIds, to } = reach;
  return changeTerms(services, request, reach, async (tx, date) => {
    const now = services.clock();
    const today = wallClockOf((await readCompany(tx, companyId)).timeZone).dateAt(now);
    const from = firstDayChanged({ ...reach, from: date });
    const people = await tx
      .select({ id: members.id, userId: members.userId })
      .from(members)
      .where(
        matching(
          members,
          { companyId, status: 'active' },
          memberIds && inList(members.id, memberIds),
        ),
      );

    const reached = reachOfChange({ from, to }, today);
    const before = await loadHours(tx, companyId, reached, memberIds);
    await write(tx, today);
    const after = await loadHours(tx, companyId, reached, memberIds);

    const active = await readActiveMembers(tx, companyId, memberIds && [...memberIds]);
    const overlaps = await findOverlaps(before, after, reached, active);
    if (overlaps[0] && !reach.trimOverlaps)
      throw overlapRefusal(to ? 'blocks' : 'days', overlaps[0]);
    await trimDays(tx, companyId, overlaps, to);

    const first = from === THE_START ? today : from;
    const compared = datesIn({ from: first, to: to ?? addDays(first, DAYS_COMPARED - 1) });
    const hasMoved = comparingSchedules(before, after, compared);
    const told = people.filter(({ id, userId }) => userId && id !== managerId && hasMoved(id));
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
