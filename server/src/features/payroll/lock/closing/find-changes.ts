import { AUDIT_SUBJECTS, type Closing } from '@attendance/contract';
import { addDays, inForceOn, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { includesDate } from '@attendance/domain/leave';
import { rateOn } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { count, gte, isNull } from 'drizzle-orm';
import { auditEntries, inList, matching, members, type CompanyRow, type Queryable } from '#db';
import { groupBy } from '../../../../lib/group-by';
import { lastDayOf, spellColumns, spellsOf } from '../../../company/memberships';
import { loadJobs } from '../../../terms/jobs';
import { loadJobRates, loadRates } from '../../../terms/rates';

type Found<List extends 'joiners' | 'wageChanges' | 'ownChanges'> = Omit<
  Closing[List]['items'][number],
  'employee'
>[];

/** @param isNew Whether being added in the range makes someone with no hire date a joiner. */
export async function findStaffChanges(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  isNew: (memberId: string) => boolean,
): Promise<Record<'joiners' | 'leavers', Found<'joiners'>>> {
  const wallClock = wallClockOf(company.timeZone);
  const { id, joinedAt, inactiveSince } = members;
  const rows = await db
    .select({ id, joinedAt, inactiveSince, ...spellColumns })
    .from(members)
    .where(matching(members, { companyId: company.id }, isNull(members.linkedTo)));

  const spells = rows.flatMap((row) => {
    const hiredOn = row.hiredOn ?? (isNew(row.id) ? wallClock.dateAt(row.joinedAt) : null);
    const leftOn = lastDayOf(row, wallClock);
    return spellsOf({ ...row, hiredOn, leftOn }).map((spell) => ({ ...spell, memberId: row.id }));
  });
  const within = (edge: 'hiredOn' | 'leftOn'): Found<'joiners'> =>
    spells.flatMap(({ memberId, [edge]: date }) =>
      date && includesDate(range, date) ? { memberId, date } : [],
    );
  return { joiners: within('hiredOn'), leavers: within('leftOn') };
}

export async function findWageChanges(
  db: Queryable,
  companyId: string,
  range: DateRange,
  memberIds: readonly string[],
): Promise<Found<'wageChanges'>> {
  const [ratesOf, jobRatesOf, jobs] = await Promise.all([
    loadRates(db, companyId, memberIds),
    loadJobRates(db, companyId, memberIds),
    loadJobs(db, companyId),
  ]);
  const begins = ({ from }: { from: LocalDate }): boolean => includesDate(range, from);

  return memberIds.flatMap((memberId) => {
    const [rates = [], jobRates = []] = [ratesOf.get(memberId), jobRatesOf.get(memberId)];
    const ofWage = rates.filter(begins).map(({ from: date }) => ({
      date,
      jobName: null,
      before: rateOn(rates, addDays(date, -1)),
      after: rateOn(rates, date),
    }));
    const ofJobs = jobRates.filter(begins).map(({ from: date, jobId, hourlyRate }) => {
      const earlier = inForceOn(
        jobRates.filter((rate) => rate.jobId === jobId),
        addDays(date, -1),
      );
      return {
        date,
        jobName: jobs.find(({ id }) => id === jobId)?.name ?? null,
        before: rateOn(earlier ? [earlier] : rates, addDays(date, -1)),
        after: { hourlyRate, monthlySalary: null },
      };
    });
    return [...ofWage, ...ofJobs]
      .filter(
        ({ before, after }) =>
          before.hourlyRate !== after.hourlyRate || before.monthlySalary !== after.monthlySalary,
      )
      .map((change) => ({ ...change, memberId }));
  });
}

/** What only a manager can do to their own records. */
const OWN_SUBJECTS = ['wage', 'adjustment', 'meal_waiver', 'shift', 'hours', 'day'] as const;

export async function findOwnChanges(
  db: Queryable,
  { id: companyId, timeZone }: CompanyRow,
  { from }: DateRange,
): Promise<Found<'ownChanges'>> {
  const { memberId, subject, at } = auditEntries;
  const rows = await db
    .select({ memberId, subject, entries: count() })
    .from(auditEntries, { forceIndex: 'PRIMARY' })
    .where(
      matching(
        auditEntries,
        { companyId, actorId: memberId },
        gte(at, wallClockOf(timeZone).startOf(from)),
        inList(subject, OWN_SUBJECTS),
      ),
    )
    .groupBy(memberId, subject);

  return [...groupBy(rows, (row) => row.memberId ?? '')].map(([whose, theirs]) => {
    const about = (topic: string): number =>
      theirs.reduce(
        (sum, row) => sum + (AUDIT_SUBJECTS[row.subject] === topic ? row.entries : 0),
        0,
      );
    return { memberId: whose, pay: about('pay'), hours: about('hours') };
  });
}
