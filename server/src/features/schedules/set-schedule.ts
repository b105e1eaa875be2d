import { planOf, WHOLE_COMPANY, type ScheduleChange } from '@attendance/domain/schedule';
import { wallClockOf } from '@attendance/domain/time-zones';
import { inTransaction, lockCompany } from '../../db';
import type { UseCase } from '../../feature';
import type { Services } from '../../services';
import { assertUnlocked } from '../company';
import { memberInView } from '../members';
import { putPlans } from './plan-rows';

export const setSchedule: UseCase<'setSchedule'> = (services, { caller, body }) =>
  saveChange(services, caller.companyId, body);

export const setMemberSchedule: UseCase<'setMemberSchedule'> = async (
  services,
  { caller, params, body },
) => {
  await memberInView(services.db, caller, params.id);
  await saveChange(services, caller.companyId, { ...body, memberIds: [params.id] });
};

function saveChange(
  { db, clock }: Services,
  companyId: string,
  change: Partial<ScheduleChange>,
): Promise<void> {
  return inTransaction(db, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const { memberIds, from = wallClockOf(company.timeZone).dateAt(clock()) } = change;
    assertUnlocked(company, from);
    await putPlans(
      tx,
      {
        companyId,
        scope: memberIds ? 'member' : 'company',
        ownerIds: memberIds ?? [WHOLE_COMPANY],
      },
      from,
      planOf({ ...change, from }),
    );
  });
}
