import { oldestFirst, type LocalDate } from '@attendance/domain/calendar';
import { rateOn, type Rate, type WholeRate } from '@attendance/domain/pay';
import { and, eq, isNotNull } from 'drizzle-orm';
import {
  inList,
  memberRead,
  members,
  ofMembers,
  prepared,
  rates,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import type { UseCase } from '../../../feature';
import { groupByMember } from '../../../lib/group-by';
import { found } from '../../../refusal';
import { isMember, memberInView } from '../../company/memberships';
import { readTermRevision } from '../dated-terms';
import { loadJobRates } from './job-rates';
import { hasLockedDays } from './locked-rates';
import { presentWage } from './present-wage';

export const listRates: UseCase<'listRates'> = async ({ db }, { caller, params }) => {
  const member = await memberInView(db, caller, params.id);
  const revision = await readTermRevision(db, member.companyId, 'rates', member.memberId);
  const [ratesOf, jobRatesOf, names, isStartLocked] = await Promise.all([
    loadRates(db, member.companyId, [member.memberId]),
    loadJobRates(db, member.companyId, [member.memberId]),
    db.select({ employee: members.displayName }).from(members).where(isMember(member)),
    hasLockedDays(db, member),
  ]);
  const items = (ratesOf.get(member.memberId) ?? [])
    .map((rate, index) => ({ ...rate, coversEarlier: index === 0 }))
    .reverse();
  const jobRates = oldestFirst(jobRatesOf.get(member.memberId) ?? []).reverse();
  return { ...found(names), items, jobRates, revision, hasLockedDays: isStartLocked };
};

const readRates = memberRead((db, which: MemberSlots) =>
  db
    .select({
      memberId: rates.memberId,
      from: rates.from,
      hourlyRate: rates.hourlyRate,
      monthlySalary: rates.monthlySalary,
      monthlyHours: rates.monthlyHours,
      exempt: rates.exempt,
    })
    .from(rates)
    .where(ofMembers(which, rates))
    .orderBy(rates.companyId, rates.memberId, rates.from),
);

/** Everyone's rates, or those of the members named, each person's oldest first. */
export async function loadRates(
  db: Queryable,
  companyId: string,
  memberIds?: readonly string[],
): Promise<Map<string, Required<Rate>[]>> {
  const rows = await readRates(db, { companyId, memberIds });
  for (const row of rows) Object.assign(row, presentWage(row));
  return groupByMember(rows);
}

/** The rate that each member has on a date. A member with none is not in the map. */
export async function ratesOn(
  db: Queryable,
  companyId: string,
  date: LocalDate,
  memberIds?: readonly string[],
): Promise<Map<string, WholeRate>> {
  const ratesOf = await loadRates(db, companyId, memberIds);
  return new Map([...ratesOf].map(([memberId, own]) => [memberId, rateOn(own, date)]));
}

const readOneSalary = prepared((db, { companyId, memberIds }: Slots<'companyId', 'memberIds'>) =>
  db
    .select({ from: rates.from })
    .from(rates)
    .where(
      and(
        eq(rates.companyId, companyId),
        memberIds && inList(rates.memberId, memberIds),
        isNotNull(rates.monthlySalary),
      ),
    )
    .limit(1),
);

/** Whether anyone, or any of the members named, has ever had one. */
export async function hasAnySalary(
  db: Queryable,
  companyId: string,
  memberIds?: readonly string[],
): Promise<boolean> {
  // One person's rates are read anyway, and callers who read together then share the query.
  const rows = await (memberIds?.length === 1
    ? readRates(db, { companyId, memberIds }).then((own) => own.filter((it) => it.monthlySalary))
    : readOneSalary(db, { companyId, memberIds }));
  return rows.length > 0;
}
