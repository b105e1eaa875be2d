import { THE_START, type LocalDate, type TermDates } from '@attendance/domain/calendar';
import { patternEdit } from '@attendance/domain/schedules';
import { schedulePatterns, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import { found, invalidInput, Refusal } from '../../../refusal';
import { nextRevision, watch } from '../../identity/writes';
import { changeSchedules, ownedBy, plansWhere, savePlans } from '../schedules';
import { usedPatterns } from './pattern-followers';
import { findPattern, isPattern } from './pattern-rows';

export const updatePattern: UseCase<'updatePattern'> = (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const { id } = request.params;
  return changeSchedules(services, request, body, async (tx, today) => {
    await revisePattern(tx, request, id, body.name);
    const plans = await plansWhere(tx, ownedBy({ companyId, scope: 'pattern', ownerIds: [id] }));
    const latest = found(plans.slice(-1));
    // A date alone moves the edit that is waiting.
    const moved = !body.days && body.from && latest.from > today ? latest : undefined;
    const days = body.days ?? moved?.cycle;
    if (!days) return;
    if (!(await usedPatterns(tx, companyId)).has(id)) {
      for (const { from } of plans.slice(1))
        await savePlans(tx, companyId, patternEdit(id, null, { from }), today);
      return savePlans(tx, companyId, patternEdit(id, days, { from: THE_START }), today);
    }

    assertNotPast(body, today);
    // Another length would throw every crew onto another day of the cycle.
    if (latest.cycle?.length !== days.length) throw new Refusal('pattern_length_fixed');
    const dates = { from: body.from, replaces: moved?.from ?? body.replaces };
    await savePlans(tx, companyId, patternEdit(id, days, dates), today);
  });
};

export const removePatternEdit: UseCase<'removePatternEdit'> = (services, request) => {
  const { caller, params, query } = request;
  return changeSchedules(services, request, { ...params, ...query }, async (tx, today) => {
    await revisePattern(tx, request, params.id);
    assertNotPast(params, today);
    await savePlans(tx, caller.companyId, patternEdit(params.id, null, params), today);
  });
};

async function revisePattern(
  tx: Transaction,
  request: WriteRequest<MemberCaller>,
  id: string,
  name?: string,
): Promise<void> {
  const { companyId } = request.caller;
  const revision = nextRevision(await findPattern(tx, companyId, id), request);
  await watch(tx, 'pattern', schedulePatterns, isPattern(companyId, id));
  await tx.update(schedulePatterns).set({ name, revision }).where(isPattern(companyId, id));
}

function assertNotPast({ from, replaces }: TermDates, today: LocalDate): void {
  if ([from, replaces].some((date) => date && date < today))
    throw invalidInput({
      field: 'from',
      reason: 'date_in_past',
      message: 'A pattern changes from today or later, so that past days stay as they were',
    });
}
