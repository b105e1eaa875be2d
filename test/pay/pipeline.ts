import { EARLIEST_DATE, weekdayOf } from '@attendance/domain/calendar';
import { PayCalendar, calculatePay } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';

export const JOBS = ['Till', 'Lead'].map((name) => ({ id: name, name }));

/** One person's days, from terms given as plain data. `week` has the blocks of each weekday. */
export function payDays(month, range = month.range) {
  const { timeZone, policies = [], holidays = [], week = [], rates = [], leave = [] } = month;
  const { hiredOn = null, leftOn = null, recordedFrom = EARLIEST_DATE, onPayroll = [] } = month;
  const { spells = [{ hiredOn, leftOn }] } = month;
  const hasNoSalaries = !rates.some((rate) => rate.monthlySalary);
  const terms = { wallClock: wallClockOf(timeZone), policies, holidays, jobs: JOBS, hasNoSalaries };
  const records = {
    ...month,
    rates,
    blocksOn: (date) => week[weekdayOf(date)] ?? [],
    leaveOn: (date) => leave.find(({ from, to }) => from <= date && date <= to) ?? null,
    employment: { spells, recordedFrom, onPayroll },
  };
  return calculatePay(new PayCalendar(terms, range), records, month.locked);
}

export function toShifts(times) {
  return times.map(([startAt, endAt, jobId], index) => ({
    id: `shift-${index}`,
    startAt: new Date(startAt).getTime(),
    endAt: endAt && new Date(endAt).getTime(),
    needsReview: false,
    jobId,
  }));
}
