import { rangeOf } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { memberInView } from '../../company/memberships';
import { presentShift } from './present-shift';
import { shiftsDuring } from './read-shifts';

export const listShifts: UseCase<'listShifts'> = async ({ db, clock }, { caller, query }) => {
  const member = await memberInView(db, caller, query.memberId);
  const { timeZone } = await readCompany(db, member.companyId);
  const span = wallClockOf(timeZone).spanOf(rangeOf(query));
  // An open shift has not reached days that are still to come.
  if (span.startAt > clock()) return { items: [] };
  return { items: (await shiftsDuring(db, member, span)).map(presentShift) };
};
