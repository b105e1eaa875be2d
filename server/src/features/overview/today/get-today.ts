import type { Today } from '@attendance/contract';
import { addDays, DAY } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { readTogether } from '../../../pacing/read-together';
import type { Services } from '../../../services';
import { readLooseEnds } from '../../clock/loose-ends';
import { sharedTermsOf } from '../../clock/shared-terms';
import { closeOverdueShiftsFor, presentShift, shiftsDuring } from '../../clock/shifts';
import { readUnreadCounts } from '../../messaging/messages';
import { presentMe } from '../../people/account';
import { ownTermsOf } from './own-terms';
import { plannedDaysOf } from './planned-days';
import { readAccount } from './read-account';
import { readMonthPay } from './read-month-pay';

const DAYS_AHEAD = 14;
/** Long enough to be seen after a long weekend. */
const DECISION_SHOWN_FOR = 4 * DAY;

export const getToday: UseCase<'getToday'> = (services, { caller }) =>
  readTogether(services, (shared) => readToday(shared, caller));

/** Each query here is a `companyRead` or a `memberRead`. Any other is made once for every caller. */
async function readToday(services: Services, caller: MemberCaller): Promise<Today> {
  const { db, clock } = services;
  const { memberId } = caller;
  const [account] = await Promise.all([
    readAccount(db, caller),
    closeOverdueShiftsFor(services, caller),
  ]);
  const { company, membership } = account;
  const terms = await sharedTermsOf(services, db, company);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(clock());
  const range = { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) };

  const [shifts, { month, basis }, unread, { looseEnds, endRequests, settledIds }] =
    await Promise.all([
      shiftsDuring(db, caller, wallClock.spanOf(range)),
      readMonthPay(db, account, terms, clock(), range.to),
      readUnreadCounts(db, caller),
      readLooseEnds(db, company, caller, clock()),
    ]);
  const plans = { schedules: basis.schedules, holidays: terms.holidays, wallClock };
  return {
    memberId,
    shifts: shifts.map(presentShift),
    settledShiftIds: shifts.map(({ id }) => id).filter((id) => settledIds.includes(id)),
    looseEnds: looseEnds.filter(
      ({ startAt }) => Date.parse(startAt) < (shifts[0]?.startAt ?? Infinity),
    ),
    endRequests: endRequests.filter(
      ({ decidedAt }) => !decidedAt || clock() - Date.parse(decidedAt) < DECISION_SHOWN_FOR,
    ),
    days: plannedDaysOf(membership, plans, range),
    zones: terms.zones,
    ...ownTermsOf(terms, basis.terms, today, range),
    sickTypeId: terms.sickTypeId,
    month,
    me: presentMe(account, caller, clock()),
    unread,
    webPush: { key: services.push.webPushKey ?? null },
  };
}
