import { rangeOf } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import { gte, lt } from 'drizzle-orm';
import { matching, readCompany, shifts } from '#db';
import type { UseCase } from '../../../feature';
import { memberInView } from '../../company/memberships';
import { presentShift } from '../shifts';

export const listVoidedShifts: UseCase<'listVoidedShifts'> = async ({ db }, { caller, query }) => {
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const { timeZone } = await readCompany(db, companyId);
  const { startAt, endAt } = wallClockOf(timeZone).spanOf(rangeOf(query));
  const voided = await db
    .select()
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(
      matching(
        shifts,
        { companyId, memberId, voided: true },
        gte(shifts.startAt, startAt),
        lt(shifts.startAt, endAt),
      ),
    )
    .orderBy(shifts.startAt, shifts.id);
  return { items: voided.map(presentShift) };
};
