import { may } from '@attendance/contract';
import { addDays, LATEST_DATE, type DateRange, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, isNull, or } from 'drizzle-orm';
import { openShifts, readCompany, type CompanyRow, type OpenShiftRow, type Queryable } from '#db';
import type { MemberCaller, Reach } from '../../../../callers';
import type { UseCase } from '../../../../feature';
import { scopeOfDays } from '../../schedules';
import { readCrew, readTeamId } from '../read-crew';
import { hasEnded, isOnDays, moveTo, presentOpenShift, readOpenShifts } from './open-shift-rows';

export const listOpenShifts: UseCase<'listOpenShifts'> = async (
  { db, clock },
  { caller, query },
) => {
  const now = clock();
  const company = await readCompany(db, caller.companyId);
  // Last night's may still be running.
  const yesterday = addDays(wallClockOf(company.timeZone).dateAt(now), -1);
  const range = { from: query.from ?? yesterday, to: query.to ?? LATEST_DATE };

  const rows =
    may(caller, 'rota.change') && !query.toTake
      ? (await readOpenShifts(db, company, isOnDays(range))).filter(
          (row) =>
            isPlannedBy(caller, caller.reach, row) && (query.from || !hasEnded(company, row, now)),
        )
      : await readOffers(db, company, caller, range, now);
  const shown = query.toTake ? await thoseFreeFor(db, company, caller, rows) : rows;
  return { items: shown.map((row) => presentOpenShift(row)) };
};

/** Whether it is in the caller's rota of those teams. One for everyone is in a supervisor's once it is offered. */
export function isPlannedBy(
  caller: MemberCaller,
  { teamIds }: Reach,
  { teamId, status }: OpenShiftRow,
): boolean {
  if (teamId) return teamIds?.includes(teamId) ?? true;
  return caller.scope === 'company' || status === 'offered';
}

async function readOffers(
  db: Queryable,
  company: CompanyRow,
  caller: MemberCaller,
  range: DateRange,
  now: Instant,
): Promise<OpenShiftRow[]> {
  const teamId = await readTeamId(db, caller);
  const rows = await readOpenShifts(
    db,
    company,
    and(
      isOnDays(range),
      eq(openShifts.status, 'offered'),
      isNull(openShifts.claimId),
      or(isNull(openShifts.teamId), teamId ? eq(openShifts.teamId, teamId) : undefined),
    ),
  );
  return rows.filter((row) => !hasEnded(company, row, now));
}

async function thoseFreeFor(
  db: Queryable,
  company: CompanyRow,
  { memberId }: MemberCaller,
  rows: OpenShiftRow[],
): Promise<OpenShiftRow[]> {
  if (rows.length === 0) return rows;
  const { range, memberIds } = scopeOfDays(rows.map(({ date }) => ({ memberId, date })));
  const crew = await readCrew(db, company, range, { memberIds });
  return rows.filter((row) => crew.canMake([moveTo(memberId, row, crew)]));
}
