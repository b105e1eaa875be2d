import {
  floorToMinute,
  MINUTE,
  overlapOf,
  type Span,
  type WallClock,
} from '@attendance/domain/calendar';
import { factorOf, priceOf, timeRateOf, toCents } from '@attendance/domain/money';
import { dueMinutesOf, leaveDaysOf, ruleCodeOf, type PayShift } from '@attendance/domain/pay';
import { placeBlock, scheduledMinutesOf } from '@attendance/domain/schedules';
import type { StoredDay, StoredLine } from '#db';

const ONCE = factorOf('1');

/** Format 1 stored only overtime. Its other lines are made as its payroll file made them. */
export function fromFirstFormat(
  day: StoredDay,
  shifts: readonly PayShift[],
  wallClock: WallClock,
): StoredDay {
  const { blocks = [], holiday = null, workedMinutes = 0, hourlyRate, absence } = day;
  const { overtimeMinutes = 0, pay = null } = day;
  const summed =
    overtimeMinutes > 0 ? [{ rule: undefined, minutes: overtimeMinutes, amount: pay }] : [];
  const payLines = (day.lines ?? summed).map(({ rule, minutes, amount }): StoredLine => {
    const cents = amount === null ? null : Number(toCents(amount));
    return {
      kind: 'overtime',
      code: rule && ruleCodeOf(rule),
      rule,
      workedMinutes: minutes,
      cents,
    };
  });
  const ordinary = workedMinutes - overtimeMinutes;
  if (ordinary > 0) {
    const cents = hourlyRate ? priceOf(ordinary, timeRateOf(hourlyRate), ONCE) : null;
    payLines.unshift({ kind: 'ordinary', workedMinutes: ordinary, cents });
  }

  const upgraded = { ...day, payLines, dueMinutes: dueMinutesOf(blocks, holiday) };
  if (!absence) return upgraded;
  const minutes = absentMinutesOf(day, shifts, wallClock);
  if (minutes > 0) payLines.push({ kind: 'leave', code: absence, minutes, unpriced: 'by_payroll' });
  const days = leaveDaysOf(minutes, scheduledMinutesOf(blocks));
  const isWholeDay = workedMinutes === 0;
  return { ...upgraded, leave: { code: absence, pay: 'payroll', minutes, days, isWholeDay } };
}

/** The scheduled time that was not on the clock as punched. Only a whole holiday freed any. */
function absentMinutesOf(
  { date, blocks = [], holiday }: StoredDay,
  shifts: readonly PayShift[],
  wallClock: WallClock,
): number {
  if (holiday?.startsAt === null) return 0;
  const punched = shifts.map(({ startAt, endAt }) => ({
    startAt: floorToMinute(startAt),
    endAt: floorToMinute(endAt ?? startAt),
  }));
  const onTheClock = (span: Span | null): number =>
    span ? punched.reduce((sum, shift) => sum + overlapOf(span, shift), 0) / MINUTE : 0;

  let minutes = scheduledMinutesOf(blocks);
  for (const block of blocks) {
    const placed = placeBlock(wallClock, date, block);
    minutes -= onTheClock(placed) - onTheClock(placed.unpaidBreak);
  }
  return Math.max(0, minutes);
}
