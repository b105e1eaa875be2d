import type { ImportQuestion, Reply } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { rateOn } from '@attendance/domain/pay';
import { readCompany, type Queryable } from '#db';
import { assertUnlocked } from '../../company/profile';
import { ratesOn } from '../../terms/rates';
import { assertRoomFor, readMembers } from '../members';
import { checkHireDates } from './check-hire-dates';
import { askQuestions } from './matching/ask-questions';
import { matchPeople } from './matching/match-people';
import { readTeams, TeamNames } from './plan-teams';
import { planOpeningBalances } from './opening-balances';
import { planUpdate, withoutDetailsOf, type PlannedRow } from './plan-update';
import { usualMonthlyHours, wageAfter } from './plan-wage';
import type { StaffList } from './reading/read-staff-list';

export interface ImportPlan {
  rows: PlannedRow[];
  counts: Reply<'importMembers'>;
  questions: ImportQuestion[];
  newTeams: string[];
  ignoredColumns: string[];
  /** Members whose new hire date may bear on their shifts. */
  redatedIds: string[];
}

/** What each row of a list would do, or a refusal that names every problem. */
export async function planImport(
  db: Queryable,
  companyId: string,
  list: StaffList,
  today: LocalDate,
): Promise<ImportPlan> {
  const everyone = await readMembers(db, companyId);
  const matches = await matchPeople(list, everyone);
  list.problems.assertNone();
  const questions = await askQuestions(list, everyone, matches);

  const { ratesFrom } = list.choices;
  if (ratesFrom) assertUnlocked(await readCompany(db, companyId), ratesFrom);
  const rates = await ratesOn(db, companyId, ratesFrom ?? today);
  const usualHours = await usualMonthlyHours(db, companyId, ratesFrom ?? today);
  const teamNames = new TeamNames(await readTeams(db, companyId));
  const opening = await planOpeningBalances(db, companyId, list, today);

  const rows: PlannedRow[] = [];
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for await (const person of list.people) {
    const question = questions.get(person);
    if (question?.answer === null) continue;
    const [match, chosen] = [matches.get(person), question?.chosen];
    const member = chosen ?? match;
    const team = teamNames.ofListed(person.team);
    const details = { ...(chosen ? withoutDetailsOf(match, person) : person), team };
    const stored = (member && rates.get(member.id)) ?? rateOn([], today);
    const listed = wageAfter(person, stored, usualHours);
    const row: PlannedRow = member
      ? planUpdate(
          details,
          { ...member, team: teamNames.ofId(member.teamId) },
          { stored, listed },
          member === chosen,
        )
      : { ...details, ...listed, outcome: 'added', before: {}, staysRemoved: false };
    if (row.monthlySalary && !row.monthlyHours)
      list.problems.add(row.row, 'displayName', 'salary_needs_hours', row.displayName);
    row.balances = opening.balancesOf(row);
    if (row.balances?.length && row.outcome === 'unchanged') row.outcome = 'updated';
    rows.push(row);
    counts[row.outcome]++;
  }
  const redatedIds = await checkHireDates(db, companyId, rows, list.problems);
  list.problems.assertNone();
  await assertRoomFor(db, companyId, counts.added);
  return {
    rows,
    counts,
    questions: [...questions.values()],
    newTeams: teamNames.added,
    ignoredColumns: list.ignoredColumns.filter((title) => !opening.titles.includes(title)),
    redatedIds,
  };
}

export function assertAnswered({ problems }: StaffList, questions: ImportQuestion[]): void {
  for (const { row, displayName, nearMatches, answer } of questions) {
    if (answer !== null) continue;
    const names = nearMatches.map((member) => member.displayName).join(' or ');
    problems.add(row, 'displayName', 'near_match', `${displayName} may be the member ${names}`);
  }
  problems.assertNone();
}
