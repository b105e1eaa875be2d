import { dateOf, dayOf, upTo, weekdayOf } from './clock';
import { exact, forMinutes, over, plus, times, toCents } from './money';

export function payTimeOff(month, today, earlierInWeek, wasThereAt) {
  const { day, due, planned, wage, baseRate, policy, lines } = today;
  const isSalaried = Boolean(wage.monthlySalary);
  const atBase = (minutes) => toCents(forMinutes(minutes, baseRate));

  const leave = month.leave.find(({ from, to }) => dayOf(from) <= day && day <= dayOf(to));
  if (leave) {
    const dates = upTo(dayOf(leave.from), dayOf(leave.to) + 1);
    const most = dates.some((on) => month.week[weekdayOf(on)].length) ? due.length : Infinity;
    const minutes = leave.minutes
      ? Math.min(leave.minutes, most)
      : due.filter((reading) => !wasThereAt(reading)).length;
    const isWholeDay = !leave.minutes && today.done === 0;
    let days = planned
      ? Math.floor((4 * minutes + planned) / (2 * planned)) / 2
      : Math.sign(minutes);
    if (isWholeDay && leave.counts === 'calendar_days') days = 1;
    today.leave = { code: leave.code, pay: leave.pay, minutes, days, isWholeDay };
    const worth = {
      payroll: 'by_payroll',
      paid: isSalaried ? 'in_salary' : atBase(minutes),
      unpaid: isSalaried && !isWholeDay ? atBase(-minutes) : 'unpaid',
    };
    if (minutes > 0) lines.push([leave.code, null, minutes, worth[leave.pay]]);
  }

  if (!baseRate || leave?.pay === 'unpaid') return;
  const freed = planned - due.length;
  if (policy.paidHolidays && freed > 0)
    lines.push(['paid_holiday', null, freed, isSalaried ? 'in_salary' : atBase(freed)]);
  const stayedAway = earlierInWeek.some(
    (other) =>
      other.due.length > 0 && !other.done && (!other.leave || other.leave.pay === 'unpaid'),
  );
  const { restDayMinutes } = policy;
  if (today.isRestDay && restDayMinutes > 0 && !isSalaried && !stayedAway)
    lines.push(['paid_rest_day', null, restDayMinutes, atBase(restDayMinutes)]);
}

export function paySalary(today, earlier) {
  const { day, wage, leave, policy, lines } = today;
  if (!wage.monthlySalary || (leave?.pay === 'unpaid' && leave.isWholeDay)) return;
  const isThisMonth = (other) => dateOf(other).slice(0, 7) === dateOf(day).slice(0, 7);
  const { length } = upTo(day - 31, day + 31).filter(isThisMonth);
  const paidDays = earlier.filter((other) => other.earned && isThisMonth(other.day));

  const salary = exact(wage.monthlySalary);
  const { partMonth } = paidDays[0]?.policy ?? policy;
  today.earned = over(salary, exact(partMonth === 'thirtieths' ? 30 : length));
  if (partMonth === 'thirtieths' && paidDays.length + 1 === length)
    today.earned = times(today.earned, exact({ 28: 3, 29: 2, 30: 1, 31: 0 }[length]));
  const before = paidDays.map((other) => other.earned).reduce(plus, exact(0));
  lines.push(['salary', null, 0, toCents(plus(before, today.earned)) - toCents(before)]);
}
