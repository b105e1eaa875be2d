import { isDeepStrictEqual } from 'node:util';
import { MAX_PERIOD_DAYS } from '@attendance/contract';
import {
  addDays,
  addMonths,
  datesIn,
  monthOf,
  rangeOfMonth,
  type DateRange,
  type LocalDate,
} from '@attendance/domain/calendar';
import { rateOn } from '@attendance/domain/pay';
import { WHOLE_COMPANY } from '@attendance/domain/schedule';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, inArray } from 'drizzle-orm';
import { members, type Queryable } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { assertUnlocked } from '../company';
import { firstUnlockedDate } from '../period-lock';
import { loadRates } from '../rates';
import { loadSchedules } from '../schedules';
import { readCompanyUpToDate } from '../timesheets';
import { comparePay } from './compare-pay';
import { effectOf, type Effect } from './effect-of-change';

export const previewCost: UseCase<'previewCost'> = async (services, { caller, body }) => {
  const { db, clock } = services;
  const company = await readCompanyUpToDate(services, caller.companyId);
  const today = wallClockOf(company.timeZone).dateAt(clock());
  const effect = effectOf(body, today);
  const { memberIds, onceSaved, hadItHeldSince } = effect;
  if (memberIds) await assertMembers(db, company.id, memberIds);
  assertUnlocked(company, effect.from);

  const firstUnlocked = await firstUnlockedDate(db, company);
  const limit = addDays(today, 1 - MAX_PERIOD_DAYS);
  const from = await firstDateReached(
    db,
    company.id,
    effect,
    firstUnlocked > limit ? firstUnlocked : limit,
  );
  const to = effect.to && effect.to < today ? effect.to : today;
  const unlocked =
    from <= to ? await comparePay(db, company, { from, to }, memberIds, onceSaved) : null;

  const month = rangeOfMonth(addMonths(monthOf(today), -1));
  if (!hadItHeldSince || from <= month.to) return { unlocked, lastMonth: null };
  const neverLocked = { ...company, lockedThrough: null };
  const supposing = hadItHeldSince(month.from);
  return { unlocked, lastMonth: await comparePay(db, neverLocked, month, memberIds, supposing) };
};

/** A member's first rate and a company's first schedule reach back past their own date. */
async function firstDateReached(
  db: Queryable,
  companyId: string,
  { from, memberIds, onceSaved }: Effect,
  earliest: LocalDate,
): Promise<LocalDate> {
  if (from <= earliest) return earliest;
  const before: DateRange = { from: earliest, to: addDays(earliest, MAX_PERIOD_DAYS) };
  const firstThatDiffers = <Terms>(
    stored: Terms,
    saved: Terms,
    on: (terms: Terms, date: LocalDate) => unknown,
  ): LocalDate =>
    datesIn(before).find(
      (date) => date < from && !isDeepStrictEqual(on(stored, date), on(saved, date)),
    ) ?? from;

  if (onceSaved.rates) {
    const [stored = []] = (await loadRates(db, companyId, memberIds)).values();
    return firstThatDiffers(stored, onceSaved.rates(stored), rateOn);
  }
  if (onceSaved.schedules && !memberIds) {
    const stored = await loadSchedules(db, companyId, before, []);
    return firstThatDiffers(stored, onceSaved.schedules(stored), (schedules, date) =>
      schedules.blocksOf(WHOLE_COMPANY)(date),
    );
  }
  return from;
}

async function assertMembers(db: Queryable, companyId: string, ids: string[]): Promise<void> {
  const known = await db.$count(
    members,
    and(eq(members.companyId, companyId), inArray(members.id, ids)),
  );
  if (known < new Set(ids).size) throw new Refusal('not_found');
}
