import type { PayCalendar, PayShift, Rate } from '@attendance/domain/pay';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import {
  employments,
  inList,
  prepared,
  selectPlain,
  shifts,
  type CompanyRow,
  type Queryable,
  type ShiftRow,
  type StoredDay,
} from '../../db';
import { groupByMember } from '../../group-by-member';
import { loadRates } from '../rates';
import { overlapping } from '../shifts';
import { lockedPartOf, readStoredDays } from './locked-days';
import type { ListedMember } from './member-figures';

export type BriefShift = PayShift & { memberId: string };
export type ShiftReader<Shift> = (db: Queryable, where: SQL | undefined) => Promise<Shift[]>;

/** All that is stored about one person that bears on a range, but for their schedule. */
export interface MemberRecords<Shift> {
  member: ListedMember;
  shifts: Shift[];
  rates: Rate[];
  employments: Pick<PayShift, 'startAt' | 'endAt'>[];
  storedDays: StoredDay[];
}

const { companyId, memberId, id, startAt, endAt, needsReview } = shifts;

export const readWholeShifts: ShiftReader<ShiftRow> = (db, where) =>
  db
    .select()
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(where)
    .orderBy(companyId, memberId, startAt, id);

export const readBriefShifts: ShiftReader<BriefShift> = async (db, where) => {
  const rows = await selectPlain(db, { memberId, id, startAt, endAt, needsReview }, (select) =>
    select
      .from(shifts, { forceIndex: 'PRIMARY' })
      .where(where)
      .orderBy(companyId, memberId, startAt, id),
  );
  return rows.map((row) => ({
    memberId: row.memberId,
    id: row.id,
    startAt: row.startAt,
    endAt: row.endAt,
    needsReview: row.needsReview === 1,
  }));
};

const readEmployments = prepared((db) =>
  db
    .select({
      memberId: employments.memberId,
      startAt: employments.startAt,
      endAt: employments.endAt,
    })
    .from(employments)
    .where(
      and(
        eq(employments.companyId, sql.placeholder('companyId')),
        inList(employments.memberId, 'ids'),
      ),
    ),
);

export async function readBatch<Shift extends BriefShift>(
  db: Queryable,
  company: CompanyRow,
  { range, reach, shiftSpan }: PayCalendar,
  batch: readonly ListedMember[],
  readShifts: ShiftReader<Shift>,
): Promise<MemberRecords<Shift>[]> {
  const ids = batch.map((member) => member.id);
  const isWhollyLocked = lockedPartOf(company, range)?.to === range.to;
  const [shiftsOf, ratesOf, employmentsOf, storedDaysOf] = await Promise.all([
    readShifts(
      db,
      and(eq(companyId, company.id), inList(memberId, ids), overlapping(shiftSpan)),
    ).then(groupByMember),
    loadRates(db, company.id, ids),
    readEmployments(db, { companyId: company.id, ids }).then(groupByMember),
    readStoredDays(db, company, isWhollyLocked ? range : reach, ids),
  ]);
  return batch.map((member) => ({
    member,
    shifts: shiftsOf.get(member.id) ?? [],
    rates: ratesOf.get(member.id) ?? [],
    employments: employmentsOf.get(member.id) ?? [],
    storedDays: storedDaysOf.get(member.id) ?? [],
  }));
}
