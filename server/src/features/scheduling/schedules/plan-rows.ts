import { addDays, LATEST_DATE, type LocalDate } from '@attendance/domain/calendar';
import { WHOLE_COMPANY, type Plan, type ScheduleScope } from '@attendance/domain/schedules';
import { and, eq, gt, gte, lt, min, type SQL } from 'drizzle-orm';
import {
  inList,
  insertAll,
  matching,
  schedulePlans,
  type Queryable,
  type SchedulePlanRow,
  type Slots,
  type Transaction,
} from '#db';
import { found } from '../../../refusal';

export interface Owners {
  companyId: string;
  scope: ScheduleScope;
  /** All of the scope's, if left out. */
  ownerIds?: readonly string[];
}

/** The members named, or else the company. */
export function ownersOf(companyId: string, memberIds?: readonly string[]): Required<Owners> {
  return memberIds
    ? { companyId, scope: 'member', ownerIds: memberIds }
    : { companyId, scope: 'company', ownerIds: [WHOLE_COMPANY] };
}

export function ownedBy({
  companyId,
  scope,
  ownerIds,
}: Owners | (Slots<'companyId', 'ownerIds'> & Pick<Owners, 'scope'>)): SQL | undefined {
  return matching(
    schedulePlans,
    { companyId, scope },
    ownerIds && inList(schedulePlans.ownerId, ownerIds),
  );
}

/** Oldest first. */
export async function plansWhere(
  db: Queryable,
  which: SQL | undefined,
): Promise<SchedulePlanRow[]> {
  return oldestFirst(await db.select().from(schedulePlans).where(which));
}

export function oldestFirst(rows: SchedulePlanRow[]): SchedulePlanRow[] {
  return rows.sort((a, b) => Number(a.from > b.from) - Number(a.from < b.from));
}

/** Gives each owner the plan from a date until their next row. A row of that very date is replaced. */
export async function putPlans(
  tx: Transaction,
  owners: Required<Owners>,
  from: LocalDate,
  plan: Plan,
): Promise<void> {
  const { companyId, scope, ownerIds } = owners;
  const isFirst = scope === 'company' && (await tx.$count(schedulePlans, ownedBy(owners))) === 0;
  const later = await tx
    .select({ ownerId: schedulePlans.ownerId, from: min(schedulePlans.from) })
    .from(schedulePlans)
    .where(and(ownedBy(owners), gt(schedulePlans.from, from)))
    .groupBy(schedulePlans.ownerId);
  const nextStarts = new Map(later.map((row) => [row.ownerId, row.from]));

  await tx
    .update(schedulePlans)
    .set({ to: addDays(from, -1) })
    .where(and(ownedBy(owners), lt(schedulePlans.from, from), gte(schedulePlans.to, from)));
  const rows = ownerIds.map((ownerId) => {
    const nextStart = nextStarts.get(ownerId);
    const to = nextStart ? addDays(nextStart, -1) : LATEST_DATE;
    return { companyId, scope, ownerId, from, to, isFirst, ...plan };
  });
  const { cycle, patternId, firstDay } = schedulePlans;
  await insertAll(tx, schedulePlans, rows, [cycle, patternId, firstDay]);
}

/** Takes out one owner's row. The row before it then runs on in its place. */
export async function dropPlan(
  tx: Transaction,
  owner: Required<Owners>,
  from: LocalDate,
): Promise<void> {
  const isRow = and(ownedBy(owner), eq(schedulePlans.from, from));
  const { to } = found(await plansWhere(tx, isRow));
  await tx.delete(schedulePlans).where(isRow);
  await tx
    .update(schedulePlans)
    .set({ to })
    .where(and(ownedBy(owner), eq(schedulePlans.to, addDays(from, -1))));
}
