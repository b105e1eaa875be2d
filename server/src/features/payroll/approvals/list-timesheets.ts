import { rangeOf, type TimesheetRow } from '@attendance/contract';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { teamsOfMembers } from '../../company/teams';
import { briefFiguresOf, readBreaches } from '../figures';
import { loadDayChecker, summaryOf } from './check-days';
import { noteDays } from './note-days';
import { readDecisions } from './read-decisions';

export const listTimesheets: UseCase<'listTimesheets'> = async (
  { db, clock },
  { caller, query },
) => {
  const company = await readCompany(db, caller.companyId);
  const range = rangeOf(query);
  const among = caller.reach.memberIds;
  const [check, decisionsOf, teamOf, breachesOf] = await Promise.all([
    loadDayChecker(db, company, range, clock(), among),
    readDecisions(db, company, range, among),
    teamsOfMembers(db, company.id),
    readBreaches(db, company, range, clock(), among),
  ]);

  const items: TimesheetRow[] = [];
  for await (const figures of briefFiguresOf(db, company, range, { among })) {
    const { id: memberId, displayName: employee, payrollId } = figures.member;
    const days = check(figures);
    items.push({
      memberId,
      employee,
      payrollId,
      teamId: teamOf.get(memberId)?.id ?? null,
      ...figures.totals,
      ...summaryOf(days),
      worked: figures.days.map((day) => day.workedMinutes),
      overtime: figures.days.map((day) => day.overtimeMinutes),
      notes: noteDays(company, days, decisionsOf.get(memberId), breachesOf.get(memberId)),
    });
  }
  return { ...range, items };
};
