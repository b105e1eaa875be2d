import {
  addDays,
  firstDayChanged,
  LATEST_DATE,
  oldestFirst,
  type LocalDate,
} from '@attendance/domain/calendar';
import { plansAfter, type PlanEdit, type ScheduleScope } from '@attendance/domain/schedules';
import { and, gte, type SQL } from 'drizzle-orm';
import {
  deleteExactly,
  inList,
  insertAll,
  matching,
  schedulePlans,
  stampSharedTerms,
  type Queryable,
  type SchedulePlanRow,
  type Slots,
  type Transaction,
} from '#db';
import { groupBy } from '../../../lib/group-by';
import { assertListed } from '../../terms/dated-terms';
import { recordRows, type AuditedRow } from '../../identity/writes';

interface Owners {
  companyId: string;
  scope: ScheduleScope;
  /** All of the scope's, if left out. */
  ownerIds?: readonly string[];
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

/** Writes again the owners' rows from the eve of the edit on, since each holds its own last day. */
export async function savePlans(
  tx: Transaction,
  companyId: string,
  edit: PlanEdit,
  today: LocalDate,
): Promise<void> {
  const eve = addDays(firstDayChanged({ ...edit, from: edit.from ?? today }), -1);
  const isReached = and(ownedBy({ ...edit, companyId }), gte(schedulePlans.to, eve));
  const plansOf = groupBy(await plansWhere(tx, isReached), ({ ownerId }) => ownerId);
  const rows = [...new Set(edit.ownerIds)].flatMap((ownerId) => {
    const stored = plansOf.get(ownerId) ?? [];
    assertListed(stored, edit.plan ? edit.replaces : edit.from);
    return plansAfter(stored, ownerId, edit, today).map((plan, index, plans) => {
      const next = plans[index + 1];
      return { ...plan, companyId, to: next ? addDays(next.from, -1) : LATEST_DATE };
    });
  });
  if (edit.scope !== 'member') await stampSharedTerms(tx, companyId);
  await deleteExactly(tx, schedulePlans, isReached);
  await insertAll(tx, schedulePlans, rows);
  recordRows(tx, edit.scope === 'pattern' ? 'pattern_days' : 'hours', {
    key: ['memberId', 'from'],
    before: [...plansOf.values()].flat().map(asAudited),
    after: rows.map(asAudited),
  });
}

function asAudited(row: SchedulePlanRow): AuditedRow {
  const { companyId, scope, ownerId, from, cycle, patternId, firstDay } = row;
  if (scope === 'pattern') return { companyId, from, patternId: ownerId, cycle };
  const memberId = scope === 'member' ? ownerId : null;
  return { companyId, memberId, from, patternId, firstDay, week: cycle };
}
