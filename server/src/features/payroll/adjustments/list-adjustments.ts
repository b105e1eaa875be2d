import { rangeOf, type Adjustment } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { readCompany, type AdjustmentRow, type CompanyRow } from '#db';
import type { UseCase } from '../../../feature';
import { memberInView } from '../../company/memberships';
import { readAdjustments } from '../figures';

export const listAdjustments: UseCase<'listAdjustments'> = async ({ db }, { caller, query }) => {
  const { companyId } = caller;
  const memberIds =
    query.memberId || caller.scope === 'own'
      ? [(await memberInView(db, caller, query.memberId)).memberId]
      : caller.reach.memberIds;
  const [company, rows] = await Promise.all([
    readCompany(db, companyId),
    readAdjustments(db, { ...rangeOf(query), companyId, memberIds }),
  ]);
  return { items: rows.map((row) => presentAdjustment(row, company)) };
};

export function presentAdjustment(row: AdjustmentRow, { lockedThrough }: CompanyRow): Adjustment {
  return { ...row, createdAt: toIso(row.createdAt), locked: row.date <= (lockedThrough ?? '') };
}
