import type { Today } from '@attendance/contract';
import { addDays, DAY, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { Queryable } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { readTogether } from '../../../pacing/read-together';
import type { Services } from '../../../services';
import { looseEndsIn, looseEndSpanAt } from '../../clock/loose-ends';
import { blocksAround } from '../../clock/punches';
import { sharedTermsOf, type SharedTerms } from '../../clock/shared-terms';
import { closeIfOverdue, presentShift, shiftsDuring } from '../../clock/shifts';
import { readUnreadCounts } from '../../messaging/messages';
import { presentMe } from '../../people/account';
import { ownTermsOf } from './own-terms';
import { plannedDaysOf } from './planned-days';
import { readAccount, type Account } from './read-account';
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
  const account = await readAccount(db, caller);
  const { company, membership } = account;
  const [terms] = await Promise.all([
    sharedTermsOf(services, db, company),
    closeIfOverdue(services, caller, account.openSince),
  ]);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(clock());
  const range = { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) };

  const [shifts, { month, basis, looseEnds, endRequests, settledIds }, unread] = await Promise.all([
    shiftsDuring(db, caller, wallClock.spanOf(range)),
    readPast(db, account, terms, clock()),
    readUnreadCounts(db, caller),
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

/** The month's pay and the loose ends, from one read of shifts and schedules. It covers the days ahead too. */
async function readPast(db: Queryable, account: Account, terms: SharedTerms, now: Instant) {
  const { company, membership } = account;
  const wallClock = wallClockOf(company.timeZone);
  // By the clock and not by dates, so that people in any time zone share the read of shifts.
  const inView = { ...looseEndSpanAt(now), endAt: now + (DAYS_AHEAD + 1) * DAY };
  const { month, basis } = await readMonthPay(db, account, terms, now, inView);
  const member = { companyId: company.id, memberId: membership.id };
  const ends = await looseEndsIn(db, company, member, now, {
    shifts: basis.shifts,
    blocksDuring: (span) =>
      blocksAround(wallClock.datesOf(span), basis.schedules, wallClock)(member.memberId),
  });
  return { month, basis, ...ends };
}
