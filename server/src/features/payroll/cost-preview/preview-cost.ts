import { addMonths, monthOf, rangeOfMonth } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { assertMembers } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { findPattern } from '../../scheduling/patterns';
import { assertJob } from '../../terms/jobs';
import { assertRateUnlocked } from '../../terms/rates';
import type { TermOverrides } from '../figures';
import { comparePay } from './compare-pay';
import { daysReached } from './days-reached';
import { effectOf } from './effect-of-change';
import { findOverlap } from './find-overlap';

export const previewCost: UseCase<'previewCost'> = async ({ db, clock }, { caller, body }) => {
  const company = await readCompany(db, caller.companyId);
  const today = wallClockOf(company.timeZone).dateAt(clock());
  const effect = effectOf(body, today);
  const { memberIds, patternId, hadItHeldSince } = effect;
  if (memberIds) await assertMembers(db, company.id, memberIds);
  if (patternId) await findPattern(db, company.id, patternId);
  const rate = body.rate ?? body.removeRate;
  await assertJob(db, company.id, rate?.jobId);
  if (rate) await assertRateUnlocked(db, company, rate.memberId, effect.from);
  else assertUnlocked(company, effect.from);

  // Overlapping days are priced as trimmed, since they can be saved in no other way.
  const { overlap, days: trimmed } = await findOverlap(db, company.id, effect, today);
  const { schedules } = effect.onceSaved;
  const onceSaved: TermOverrides = {
    ...effect.onceSaved,
    schedules: schedules && ((stored) => schedules(stored).withDays(trimmed)),
  };
  const days = await daysReached(db, company, effect, today);
  const unlocked =
    days.from <= days.to ? await comparePay(db, company, days, memberIds, onceSaved) : null;

  const month = rangeOfMonth(addMonths(monthOf(today), -1));
  if (!hadItHeldSince || days.from <= month.to) return { unlocked, lastMonth: null, overlap };
  const neverLocked = { ...company, lockedThrough: null };
  const lastMonth = await comparePay(db, neverLocked, month, memberIds, hadItHeldSince(month.from));
  return { unlocked, lastMonth, overlap };
};
