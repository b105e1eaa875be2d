import {
  may,
  rangeOf,
  standingOf,
  TimesheetTally,
  type Period,
  type TimesheetRow,
} from '@attendance/contract';
import { readCompany } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import type { Services } from '../../../services';
import { teamsOfMembers } from '../../company/teams';
import { briefFiguresOf, peopleSought, readBreaches } from '../figures';
import { loadDayChecker, summaryOf } from './check-days';
import { noteDays } from './note-days';
import { readDecisions } from './read-decisions';

export const listTimesheets: UseCase<'listTimesheets'> = async (services, { caller, query }) => {
  const { limit = Infinity } = query;
  const tally = new TimesheetTally((memberId) => may(caller, 'shifts.review', memberId));
  const seen = { toCheck: 0, others: 0 };
  const kept: TimesheetRow[] = [];
  for await (const row of rowsOf(services, caller, query)) {
    if (query.limit) tally.add(row);
    if (seen[standingOf(row) === 'to_check' ? 'toCheck' : 'others']++ < limit) kept.push(row);
  }

  let room = limit - seen.toCheck;
  const items = kept.filter((row) => standingOf(row) === 'to_check' || room-- > 0);
  const matching = seen.toCheck + seen.others;
  const page = matching > limit ? { matching, sums: tally.sums() } : undefined;
  return { ...rangeOf(query), items, page };
};

export const listReadyTimesheets: UseCase<'listReadyTimesheets'> = async (
  services,
  { caller, query },
) => {
  const items: Pick<TimesheetRow, 'memberId' | 'digest'>[] = [];
  for await (const row of rowsOf(services, caller, query))
    if (standingOf(row) === 'ready') items.push({ memberId: row.memberId, digest: row.digest });
  return { items };
};

async function* rowsOf(
  { db, clock }: Services,
  caller: MemberCaller,
  query: Period & { search?: string },
): AsyncGenerator<TimesheetRow> {
  const company = await readCompany(db, caller.companyId);
  const range = rangeOf(query);
  const among = await peopleSought(db, company, range, caller.reach.memberIds, query.search);
  const [check, decisionsOf, teamOf, breachesOf] = await Promise.all([
    loadDayChecker(db, company, range, clock(), among),
    readDecisions(db, company, range, among),
    teamsOfMembers(db, company.id),
    readBreaches(db, company, range, clock(), among),
  ]);

  for await (const figures of briefFiguresOf(db, company, range, { among })) {
    const { id: memberId, displayName: employee, payrollId } = figures.member;
    const days = check(figures);
    yield {
      memberId,
      employee,
      payrollId,
      teamId: teamOf.get(memberId)?.id ?? null,
      ...figures.totals,
      ...summaryOf(days),
      worked: figures.days.map((day) => day.workedMinutes),
      overtime: figures.days.map((day) => day.overtimeMinutes),
      notes: noteDays(company, days, decisionsOf.get(memberId), breachesOf.get(memberId)),
    };
  }
}
