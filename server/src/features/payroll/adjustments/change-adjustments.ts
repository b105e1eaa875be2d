import { MAX_ADJUSTMENTS } from '@attendance/contract';
import { daysBetween, type LocalDate } from '@attendance/domain/calendar';
import {
  adjustments,
  balanceSettings,
  matching,
  newId,
  readCompany,
  type AdjustmentRow,
  type Queryable,
} from '#db';
import type { UseCase } from '../../../feature';
import { found, invalidInput, Refusal } from '../../../refusal';
import { assertUnlocked } from '../../company/profile';
import { changeTerms } from '../../terms/dated-terms';
import { record, watch } from '../../identity/writes';
import { presentAdjustment } from './list-adjustments';

/** Any further from today, the year was mistyped, and no payroll would ever meet the amount. */
const FURTHEST_DAYS = 5 * 366;

export const addAdjustment: UseCase<'addAdjustment'> = async (services, request) => {
  const { db, clock } = services;
  const { companyId } = request.caller;
  const { memberId, date } = request.body;
  const id = await changeTerms(services, request, { memberIds: [memberId] }, async (tx, today) => {
    assertUnlocked(await readCompany(tx, companyId), date);
    assertNear(date, today);
    const onTheDay = matching(adjustments, { companyId, memberId, date });
    if ((await tx.$count(adjustments, onTheDay)) >= MAX_ADJUSTMENTS)
      throw new Refusal('too_many_adjustments');
    const row = { ...request.body, companyId, id: newId(clock()), createdAt: clock() };
    await tx.insert(adjustments).values(row);
    record(tx, 'adjustment', row);
    return row.id;
  });
  return presentAdjustment(
    await readAdjustment(db, companyId, id),
    await readCompany(db, companyId),
  );
};

export const removeAdjustment: UseCase<'removeAdjustment'> = (services, request) =>
  changeTerms(services, request, {}, async (tx) => {
    const { companyId } = request.caller;
    const { id, date, memberId } = await readAdjustment(tx, companyId, request.params.id);
    assertUnlocked(await readCompany(tx, companyId), date);
    const isIt = matching(adjustments, { companyId, id });
    await watch(tx, 'adjustment', adjustments, isIt);
    await tx.delete(adjustments).where(isIt);
    await tx
      .delete(balanceSettings)
      .where(matching(balanceSettings, { companyId, memberId, adjustmentId: id }));
  });

async function readAdjustment(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<AdjustmentRow> {
  return found(await db.select().from(adjustments).where(matching(adjustments, { companyId, id })));
}

function assertNear(date: LocalDate, today: LocalDate): void {
  if (Math.abs(daysBetween(today, date)) <= FURTHEST_DAYS) return;
  const message = 'Use a date within five years of today';
  throw invalidInput({ field: 'date', reason: 'adjustment_too_far', message });
}
