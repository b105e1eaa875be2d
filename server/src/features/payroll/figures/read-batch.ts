import type { OpenSpan } from '@attendance/domain/calendar';
import type { PayCalendar, Rate } from '@attendance/domain/pay';
import { and, eq } from 'drizzle-orm';
import {
  employments,
  inList,
  prepared,
  type CompanyRow,
  type Queryable,
  type Slots,
  type StoredDay,
} from '#db';
import { groupByMember } from '../../../lib/group-by';
import { paced } from '../../../pacing/paced';
import type { BriefShift, ShiftReader } from '../../clock/shifts';
import { lockedPartOf } from '../../company/profile';
import { loadRates } from '../../terms/rates';
import { readStoredDays } from './locked-days';
import type { ListedMember } from './member-figures';

/** All that is stored about one person that bears on a range, but for their schedule. */
export interface MemberRecords<Shift> {
  member: ListedMember;
  shifts: Shift[];
  rates: Rate[];
  employments: OpenSpan[];
  storedDays: StoredDay[];
}

const readEmployments = prepared((db, { companyId, memberIds }: Slots<'companyId' | 'memberIds'>) =>
  db
    .select({
      memberId: employments.memberId,
      startAt: employments.startAt,
      endAt: employments.endAt,
    })
    .from(employments)
    .where(and(eq(employments.companyId, companyId), inList(employments.memberId, memberIds))),
);

export async function readBatch<Shift extends BriefShift>(
  db: Queryable,
  company: CompanyRow,
  { range, reach, shiftSpan }: PayCalendar,
  batch: readonly ListedMember[],
  readShifts: ShiftReader<Shift>,
): Promise<AsyncIterable<MemberRecords<Shift>>> {
  const memberIds = batch.map((member) => member.id);
  const people = { companyId: company.id, memberIds };
  const isWhollyLocked = lockedPartOf(company, range)?.to === range.to;
  const [shiftsOf, ratesOf, employmentsOf, storedDaysOf] = await Promise.all([
    readShifts(db, { ...people, ...shiftSpan }).then(groupByMember),
    loadRates(db, company.id, memberIds),
    readEmployments(db, people).then(groupByMember),
    readStoredDays(db, company, isWhollyLocked ? range : reach, memberIds),
  ]);
  function* records(): Generator<MemberRecords<Shift>> {
    for (const member of batch) {
      yield {
        member,
        shifts: shiftsOf.get(member.id) ?? [],
        rates: ratesOf.get(member.id) ?? [],
        employments: employmentsOf.get(member.id) ?? [],
        storedDays: storedDaysOf(member.id),
      };
    }
  }
  return paced(records());
}
