import { isDeepStrictEqual } from 'node:util';
import { MAX_PERIOD_DAYS } from '@attendance/contract';
import {
  addDays,
  datesIn,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@attendance/domain/calendar';
import { countsWeeks, policyOn, rateOn } from '@attendance/domain/pay';
import { WHOLE_COMPANY } from '@attendance/domain/schedules';
import type { CompanyRow, Queryable } from '#db';
import { loadSchedules } from '../../scheduling/schedules';
import { loadPayPolicies } from '../../terms/pay-rules';
import { loadRates } from '../../terms/rates';
import { firstUnlockedDate } from '../lock';
import type { Effect } from './effect-of-change';

const later = (a: LocalDate, b: LocalDate): LocalDate => (a > b ? a : b);

/** The unlocked days up to today whose pay a change can move. With none, `from` is after `to`. */
export async function daysReached(
  db: Queryable,
  company: CompanyRow,
  effect: Effect,
  today: LocalDate,
): Promise<DateRange> {
  const policies = await loadPayPolicies(db, company.id);
  const earliest = later(await firstUnlockedDate(db, company), addDays(today, 1 - MAX_PERIOD_DAYS));
  let from = await firstDateReached(db, company.id, effect, earliest);
  let to = effect.to ?? today;

  if (effect.onceSaved.schedules) {
    // A block can draw a shift kept whole from the evening before, and its night runs on.
    const eve = addDays(from, -1);
    if (policyOn(policies, eve).overnight === 'whole') from = later(eve, earliest);
    to = addDays(to, 1);
  }
  // What one day adds to a weekly count moves the rest of that week.
  const weekEnds = policies.filter(countsWeeks).map(({ weekStart }) => weekOf(to, weekStart).to);
  to = weekEnds.reduce(later, to);
  return { from, to: to < today ? to : today };
}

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
