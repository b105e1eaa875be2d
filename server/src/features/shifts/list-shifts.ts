import { rangeOf } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { UseCase } from '../../feature';
import { memberInView } from '../members';
import { readCompanyUpToDate } from './close-overdue-shifts';
import { presentShift } from './present-shift';
import { shiftsDuring } from './read-shifts';

export const listShifts: UseCase<'listShifts'> = async (services, { caller, query }) => {
  const { db, clock } = services;
  const member = await memberInView(db, caller, query.memberId);
  const { timeZone } = await readCompanyUpToDate(services, member.companyId, member.memberId);
  const span = wallClockOf(timeZone).spanOf(rangeOf(query));
  // An open shift has not reached days that are still to come.
  if (span.startAt > clock()) return { items: [] };
  return { items: (await shiftsDuring(db, member, span)).map(presentShift) };
};
