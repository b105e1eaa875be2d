import type { ParsedInput, Routes } from '@attendance/contract';
import { EARLIEST_DATE, type LocalDate } from '@attendance/domain/calendar';
import { withRate } from '@attendance/domain/pay';
import type { TermOverrides } from '../figures';

export interface Effect {
  /** The first date that the change names, and the last where it does not last. */
  from: LocalDate;
  to?: LocalDate;
  memberIds?: string[];
  patternId?: string;
  onceSaved: TermOverrides;
  /** For lasting terms: as though they had held since an earlier date. */
  hadItHeldSince?: (date: LocalDate) => TermOverrides;
}

export function effectOf(
  change: ParsedInput<Routes['previewCost']>['body'],
  today: LocalDate,
): Effect {
  const { rate, removeRate, schedule, pattern, day, payRules, removePayRules, removeHoliday } =
    change;
  if (rate) {
    const { memberId, hourlyRate, from = today } = rate;
    return {
      from,
      memberIds: [memberId],
      onceSaved: { rates: (stored) => withRate(stored, { from, hourlyRate }) },
      hadItHeldSince: (date) => ({ rates: () => [{ from: date, hourlyRate }] }),
    };
  }
  if (removeRate) {
    const { memberId, from } = removeRate;
    return { from, memberIds: [memberId], onceSaved: { rates: (stored) => notFrom(from, stored) } };
  }
  if (schedule) {
    const { memberIds, from = today } = schedule;
    return {
      from,
      memberIds,
      patternId: schedule.pattern?.id,
      onceSaved: { schedules: (stored) => stored.withChange({ ...schedule, from }) },
      hadItHeldSince: (date) => ({
        schedules: (stored) => stored.withLastingChange({ ...schedule, from: date }),
      }),
    };
  }
  if (pattern) {
    const { id, days, from = today } = pattern;
    const since = (date: LocalDate): TermOverrides => ({
      schedules: (stored) => stored.withPatternDays(id, date, days),
    });
    return { from, patternId: id, onceSaved: since(from), hadItHeldSince: since };
  }
  if (day) {
    return {
      from: day.date,
      to: day.date,
      memberIds: [day.memberId],
      onceSaved: { schedules: (stored) => stored.withDay(day) },
    };
  }
  if (change.removeSchedule) {
    const { memberId, from } = change.removeSchedule;
    return {
      from,
      memberIds: memberId ? [memberId] : undefined,
      onceSaved: { schedules: (stored) => stored.withoutPlan(from, memberId) },
    };
  }
  if (payRules) {
    const { from = today } = payRules;
    return {
      from,
      onceSaved: { policies: (stored) => [...notFrom(from, stored), { ...payRules, from }] },
      hadItHeldSince: () => ({ policies: () => [{ ...payRules, from: EARLIEST_DATE }] }),
    };
  }
  if (removePayRules) {
    const { from } = removePayRules;
    return { from, onceSaved: { policies: (stored) => notFrom(from, stored) } };
  }

  const added = change.holidays ?? [];
  const dates = removeHoliday ? [removeHoliday.date] : added.map(({ date }) => date).sort();
  return {
    from: dates[0] ?? today,
    to: dates.at(-1),
    onceSaved: {
      holidays: (stored) => [...stored.filter(({ date }) => !dates.includes(date)), ...added],
    },
  };
}

function notFrom<Row extends { from: LocalDate }>(date: LocalDate, rows: readonly Row[]): Row[] {
  return rows.filter(({ from }) => from !== date);
}
