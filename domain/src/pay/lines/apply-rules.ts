import { MINUTE, type Instant } from '../../calendar';
import type { CalendarDay, DayRule } from '../calendar-day';
import type { Ledger } from '../ledger';
import { weeklyMinutesOf, type PayDay } from '../pay-day';
import { payItemOf, type PayItem } from '../pay-item';
import { newLine, priceLine, type PayJob, type PayLine } from '../pay-line';
import type { WorkedSpan } from '../time/share-among-days';
import type { Wage } from '../wages';

const ORDINARY = payItemOf({ kind: 'ordinary' });

/** How far the week's work has come. */
interface Progress {
  at: Instant;
  /** What counts toward a weekly threshold. */
  weeklyMinutes: number;
  /** How many of the week's earlier days have work. */
  daysWorked: number;
}

/**
 * Gives each worked minute to the first rule that takes it, or to ordinary time. It steps from one
 * threshold to the next, since a rule that has begun to apply does so until it reaches its limit.
 */
export function addWorkedLines(
  ledger: Ledger,
  day: CalendarDay,
  figures: PayDay,
  wage: Wage,
  worked: readonly WorkedSpan[],
): void {
  const { lines } = figures;
  const rules = wage.exempt ? [] : day.rules;
  const progress = progressBefore(ledger, day);
  const earlierMinutes = progress.weeklyMinutes;

  for (const { startAt, endAt, job } of worked) {
    const rate = ledger.wages.rateFor(job, day.date, wage);
    progress.at = startAt;
    while (progress.at < endAt) {
      let step = (endAt - progress.at) / MINUTE;
      let taker: DayRule | undefined;
      let room = Infinity;
      for (const candidate of rules) {
        const wait = minutesUntil(candidate.rule, day, figures, progress);
        const left = wait > 0 ? wait : roomOf(candidate, lines);
        if (left > 0) step = Math.min(step, left);
        if (wait > 0 || left <= 0) continue;
        taker = candidate;
        room = left;
        break;
      }

      const item = taker?.item ?? ORDINARY;
      let line = findLine(lines, item, job);
      if (!line) lines.push((line = newLine(item, 0, rate, job)));
      line.minutes = line.workedMinutes += step;
      if (room < Infinity) payForWholeDay(lines, line, room - step);

      if (!taker || taker.rule.kind === 'weekly') progress.weeklyMinutes += step;
      if (taker) figures.overtimeMinutes += step;
      else figures.ordinaryMinutes += step;
      figures.workedMinutes += step;
      progress.at += step * MINUTE;
    }
  }

  sortByRule(lines, rules);
  for (const line of lines) {
    priceLine(line, wage.salary && line.item === ORDINARY ? 'in_salary' : null);
    if (line.item.rule?.kind === 'weekly')
      line.basis = { week: { earlierMinutes, minutes: progress.weeklyMinutes } };
  }
}

export function findLine(
  lines: readonly PayLine[],
  item: PayItem,
  job: PayJob | null,
): PayLine | undefined {
  for (const line of lines) if (line.item === item && line.job === job) return line;
  return undefined;
}

function progressBefore({ days }: Ledger, day: CalendarDay): Progress {
  const progress = { at: day.startAt, weeklyMinutes: 0, daysWorked: 0 };
  if (!day.countsWeek) return progress;
  for (let index = day.index - day.daysIntoWeek; index < day.index; index++) {
    const earlier = days[index];
    if (!earlier?.workedMinutes) continue;
    progress.weeklyMinutes += weeklyMinutesOf(earlier);
    progress.daysWorked++;
  }
  return progress;
}

/** How much more work it takes, at the least, before the rule applies. */
function minutesUntil(
  { kind, afterMinutes }: DayRule['rule'],
  day: CalendarDay,
  { workedMinutes, scheduledMinutes, isRestDay }: PayDay,
  { at, weeklyMinutes, daysWorked }: Progress,
): number {
  switch (kind) {
    case 'holiday':
      return (day.holidayStartsAt - at) / MINUTE;
    case 'weekend':
      return day.weekday === 0 || day.weekday === 6 ? 0 : Infinity;
    case 'day_off':
      return scheduledMinutes === 0 ? 0 : Infinity;
    case 'rest_day':
      return isRestDay ? 0 : Infinity;
    case 'beyond_schedule':
      return scheduledMinutes > 0 ? scheduledMinutes - workedMinutes : Infinity;
    case 'daily':
      return afterMinutes - workedMinutes;
    case 'seventh_day':
      return daysWorked === 6 ? afterMinutes - workedMinutes : Infinity;
    case 'weekly':
      return afterMinutes - weeklyMinutes;
  }
}

function roomOf({ item, limit }: DayRule, lines: readonly PayLine[]): number {
  let room = limit;
  for (const line of lines) if (line.item === item) room -= line.workedMinutes;
  return room;
}

/** What a rule has not taken of its limit is paid on the line of its last minute. */
function payForWholeDay(lines: readonly PayLine[], last: PayLine, untaken: number): void {
  for (const line of lines) if (line.item === last.item) line.minutes = line.workedMinutes;
  last.minutes += untaken;
}

/** Ordinary time first, and then the rules in their order. */
function sortByRule(lines: PayLine[], rules: readonly DayRule[]): void {
  if (lines.length < (lines[0]?.item === ORDINARY ? 3 : 2)) return;
  const placeOf = (line: PayLine): number => rules.findIndex(({ item }) => item === line.item);
  lines.sort((a, b) => placeOf(a) - placeOf(b));
}
