import type { DateRange, Instant } from '@attendance/domain/calendar';
import type { CompanyRow, OpenShiftRow, Transaction } from '#db';
import type { MemberCaller, Reach } from '../../../../callers';
import { raiseAlerts, type NewAlert } from '../../../messaging/alerts';
import { loadSchedules } from '../../schedules';
import { readCrew, type Crew } from '../read-crew';
import { isPlannedBy } from './list-open-shifts';
import {
  hasEnded,
  isFilledIn,
  isOnDays,
  moveTo,
  readOpenShifts,
  readUntakenShifts,
  saveOpenShift,
} from './open-shift-rows';

/** Call it once the days are published: what their drafts filled is taken, and the rest is offered. */
export async function publishOpenShifts(
  tx: Transaction,
  company: CompanyRow,
  caller: MemberCaller,
  { reach, range }: { reach: Reach; range: DateRange },
  now: Instant,
): Promise<void> {
  const untaken = await readUntakenShifts(tx, company.id, isOnDays(range));
  if (untaken.length === 0) return;
  const takerIds = untaken.flatMap(({ takerId }) => takerId ?? []);
  const published = await loadSchedules(tx, company.id, range, takerIds);
  for (const shift of untaken)
    if (isFilledIn(published, shift)) await saveOpenShift(tx, shift, { status: 'taken' });

  const offered: OpenShiftRow[] = [];
  for (const shift of await readOpenShifts(tx, company, isOnDays(range)))
    if (shift.status === 'draft' && isPlannedBy(caller, reach, shift))
      offered.push(await saveOpenShift(tx, shift, { status: 'offered', takerId: null }));
  await tellOfOffers(tx, company, offered, caller.memberId, now);
}

/** Everyone who is free for one of those that are offered hears once. */
export async function tellOfOffers(
  tx: Transaction,
  company: CompanyRow,
  shifts: readonly OpenShiftRow[],
  actorId: string,
  now: Instant,
): Promise<void> {
  const offers = shifts
    .filter((shift) => shift.status === 'offered' && !hasEnded(company, shift, now))
    .sort((a, b) => a.date.localeCompare(b.date));
  const [first, last] = [offers[0], offers.at(-1)];
  if (!first || !last) return;
  const isForOneTeam = offers.every(({ teamId }) => teamId === first.teamId);
  const crew = await readCrew(
    tx,
    company,
    { from: first.date, to: last.date },
    { teamId: (isForOneTeam && first.teamId) || undefined },
  );

  const alerts: NewAlert[] = [];
  for await (const { id: memberId, userId } of crew.everyone()) {
    if (!userId || memberId === actorId) continue;
    const isTheirs = (shift: OpenShiftRow): boolean => mayTake(crew, memberId, shift);
    const from = offers.find(isTheirs)?.date;
    if (from)
      alerts.push({
        companyId: company.id,
        memberId,
        kind: 'open_shift_offered',
        shiftId: null,
        at: now,
        details: { from, to: offers.findLast(isTheirs)?.date },
      });
  }
  await raiseAlerts(tx, alerts, now);
}

/** Whether they are in its team, and free. */
export function mayTake(
  crew: Crew,
  memberId: string,
  shift: Pick<OpenShiftRow, 'date' | 'block' | 'teamId'>,
  options?: { asDraft: boolean },
): boolean {
  const isInTeam = !shift.teamId || crew.people.get(memberId)?.teamId === shift.teamId;
  return isInTeam && crew.canMake([moveTo(memberId, shift, crew)], options);
}
