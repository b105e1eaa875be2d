// The pay rules done the slow and obvious way, with none of the product's code: every minute is
// visited, clocks are read from Intl, and money is exact fractions.
import { clockOf, dateOf, DAY, dayOf, groupBy, latestOn, minuteOf, upTo, weekdayOf } from './clock';
import { exact, over } from './money';
import { paySalary, payTimeOff } from './unworked-lines';
import { payWeek } from './week-lines';
import { payWorkedMinutes } from './worked-lines';
import { layBlocks, workedMinutes } from './worked-minutes';

export const inTextOrder = (a, b) => String(a).localeCompare(String(b));

/** A line is its code, job, minutes, and cents or why it has none. */
export function payMinuteByMinute(month) {
  const { timeZone, range, policies, holidays, rates, hiredOn, leftOn } = month;
  const [firstDay, lastDay] = [dayOf(range.from), dayOf(range.to)];
  const clock = clockOf(timeZone, firstDay - 36);
  const { blocks, scheduled } = layBlocks(month, upTo(firstDay - 33, lastDay + 13), clock);
  const { onTheClock, paid, shifts } = workedMinutes(month, blocks, clock, lastDay);
  const paidOn = groupBy(paid, ({ day }) => day);
  const shown = new Set([...onTheClock.keys()].map(clock.read));
  const wasThereAt = (reading) => shown.has(reading) || onTheClock.has(clock.when(reading));
  const weekStartOf = (day) => day - ((weekdayOf(day) - latestOn(policies, day).weekStart + 7) % 7);

  const days = [];
  let unsettled = [];
  for (const day of upTo(firstDay - 31, lastDay + 1)) {
    const date = dateOf(day);
    const wage = latestOn(rates, day) ?? rates[0] ?? {};
    const { hourlyRate, monthlySalary = hourlyRate, monthlyHours = 1 } = wage;
    const holiday = holidays.find((it) => it.date === date);
    const freedFrom = holiday ? day * DAY + minuteOf(holiday.startsAt ?? '00:00') : Infinity;
    const readings = blocks.filter((block) => block.day === day).flatMap((it) => it.readings);
    const daysOff = upTo(weekStartOf(day), weekStartOf(day) + 7).filter(
      (other) => month.week[weekdayOf(other)].length === 0,
    );
    const today = {
      day,
      wage,
      holiday,
      done: 0,
      weekly: 0,
      parts: [],
      lines: [],
      leave: null,
      policy: latestOn(policies, day),
      baseRate: monthlySalary ? over(exact(monthlySalary), exact(monthlyHours)) : null,
      scheduled: scheduled.get(day),
      planned: readings.length,
      due: readings.filter((reading) => reading < freedFrom),
      isRestDay: daysOff.length <= 2 && daysOff.at(-1) === day,
    };

    const earlierInWeek = days.slice(Math.max(0, days.length - (day - weekStartOf(day))));
    payWorkedMinutes(month, clock, today, earlierInWeek, paidOn.get(day) ?? []);
    if (date >= (hiredOn ?? date) && date <= (leftOn ?? date)) {
      payTimeOff(month, today, earlierInWeek, wasThereAt);
      paySalary(today, days);
    }
    for (const { amount } of month.adjustments.filter((it) => it.date === date))
      today.lines.push(['adjustment', null, 0, Math.round(amount * 100)]);

    days.push(today);
    unsettled.push(today);
    if (weekStartOf(day + 1) > weekStartOf(day) || date === leftOn) {
      payWeek(month, unsettled, shifts);
      unsettled = [];
    }
  }

  return days
    .filter(({ day }) => day >= firstDay)
    .map(({ day, scheduled: scheduledMinutes, due, done, leave, lines }) => ({
      date: dateOf(day),
      scheduledMinutes,
      dueMinutes: due.length,
      workedMinutes: done,
      leave,
      lines: lines.sort(inTextOrder),
    }));
}
