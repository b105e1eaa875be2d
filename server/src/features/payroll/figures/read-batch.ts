import type { PayCalendar, PayShift, PersonRecords } from '@attendance/domain/pay';
import type { CompanyRow, Queryable, StoredDay } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { pacedAs } from '../../../pacing/paced';
import { loadJobRates, loadRates } from '../../terms/rates';
import { readStoredDays } from './locked-days';
import type { ListedMember } from './member-figures';
import { readAdjustments, readMealWaivers } from './read-adjustments';
import { readEmployment, type EmploymentRecords } from './read-employment';
import type { ShiftsByMember } from './read-pay-shifts';

/** All that is stored about one person that bears on a range, but for their schedule. */
export interface MemberRecords<Shift>
  extends Omit<PersonRecords<Shift>, 'blocksOn' | 'leaveOn'>, EmploymentRecords {
  member: ListedMember;
  storedDays: StoredDay[];
}

/** A person's records are unpacked when their turn comes. */
export async function readBatch<Shift extends PayShift>(
  db: Queryable,
  company: CompanyRow,
  calendar: PayCalendar,
  batch: readonly ListedMember[],
  readShifts: ShiftsByMember<Shift>,
): Promise<AsyncIterable<MemberRecords<Shift>>> {
  const { range, reach, shiftSpan, hasJobs, hasDuties } = calendar;
  const memberIds = batch.map((member) => member.id);
  const people = { companyId: company.id, memberIds };
  const [shiftsOf, ratesOf, jobRatesOf, employmentOf, adjustmentsOf, waiversOf, storedDaysOf] =
    await Promise.all([
      readShifts(db, { ...people, ...shiftSpan }),
      loadRates(db, company.id, memberIds),
      hasJobs ? loadJobRates(db, company.id, memberIds) : null,
      readEmployment(db, people, calendar),
      readAdjustments(db, { ...people, ...range }).then(groupByMember),
      hasDuties ? readMealWaivers(db, { ...people, ...reach }).then(groupByMember) : null,
      readStoredDays(db, company, calendar, memberIds),
    ]);
  return pacedAs(batch, (member) => {
    const { employment, employments = [] } = employmentOf.get(member.id) ?? {};
    return {
      member,
      shifts: shiftsOf(member.id),
      rates: ratesOf.get(member.id) ?? [],
      jobRates: jobRatesOf?.get(member.id),
      employment,
      employments,
      adjustments: adjustmentsOf.get(member.id),
      waivedMeals: waiversOf?.get(member.id)?.map(({ date }) => date),
      storedDays: storedDaysOf(member.id),
    };
  });
}
