import {
  addDays,
  datedIn,
  datesIn,
  DAY,
  monthOf,
  rangeOfMonth,
  weekdayOf,
  type DateRange,
  type Instant,
  type LocalDate,
  type Span,
  type WallClock,
} from '../calendar';
import type { Holiday } from './pay-day';
import { itemsOfRule, type PayItem } from './pay-item';
import type { PayJob } from './pay-line';
import {
  countsWeeks,
  policyOn,
  RULE_KINDS,
  type DatedPolicy,
  type PayPolicy,
  type PayRule,
} from './rules';

export interface CompanyTerms {
  wallClock: WallClock;
  policies: readonly DatedPolicy[];
  holidays: readonly Holiday[];
  jobs?: readonly PayJob[];
  /** Saying so saves working out the month's earlier days, on which a day's salary builds. */
  hasNoSalaries?: boolean;
}

/** A rule that holds on a day. */
export interface DayRule {
  rule: Required<Pick<PayRule, 'kind' | 'afterMinutes'>>;
  item: PayItem;
  /** The most that it takes that day. */
  limit: number;
}

export interface CalendarDay extends Span {
  date: LocalDate;
  /** Its place in the calendar. */
  index: number;
  weekday: number;
  /** 0 on the first day of its policy's week. */
  daysIntoWeek: number;
  /** It is its week's seventh, or a change of the week's start cuts the week short after it. */
  endsWeek: boolean;
  countsWeek: boolean;
  dayOfMonth: number;
  daysInMonth: number;
  /** The clocks do not change on it or the next day, so a time is as far from its start as it reads. */
  isSteady: boolean;
  policy: PayPolicy;
  rules: DayRule[];
  holiday: Holiday | null;
  /** Infinite, one way or the other, unless it is a half day. */
  holidayStartsAt: Instant;
}

/** A calendar is made for everyone who opens the app, so each day takes what it can from its eve. */
export function calendarDays(terms: CompanyTerms, range: DateRange): CalendarDay[] {
  const { wallClock, policies } = terms;
  const holidays = datedIn(range, terms.holidays);
  const days: CalendarDay[] = [];
  let next = policyOn(policies, range.from);
  for (const date of datesIn(range)) {
    const eve = days.at(-1);
    const morrow = addDays(date, 1);
    const startAt = eve?.endAt ?? wallClock.startOf(date);
    const endAt = wallClock.startOf(morrow);
    const weekday = weekdayOf(date);
    const policy = next;
    next = policyOn(policies, morrow);
    const alike = eve?.policy === policy ? eve : undefined;
    const daysIntoWeek = (weekday - policy.weekStart + 7) % 7;
    const dayOfMonth = Number(date.slice(-2));
    const holiday = holidays.find((candidate) => candidate.date === date) ?? null;
    const wholeDayStart = holiday ? -Infinity : Infinity;
    const hasRulesOfEve =
      alike && !holiday && !alike.holiday && !policy.rules.some(({ weekdays }) => weekdays);
    days.push({
      date,
      index: days.length,
      startAt,
      endAt,
      weekday,
      daysIntoWeek,
      endsWeek: (weekday + 1 - next.weekStart + 7) % 7 <= daysIntoWeek,
      countsWeek: alike?.countsWeek ?? countsWeeks(policy),
      dayOfMonth,
      daysInMonth:
        eve && dayOfMonth > 1 ? eve.daysInMonth : Number(rangeOfMonth(monthOf(date)).to.slice(-2)),
      isSteady: wallClock.offsetMinutesAt(startAt - 1) === wallClock.offsetMinutesAt(endAt + DAY),
      policy,
      rules: hasRulesOfEve ? alike.rules : rulesOn(policy, weekday, holiday),
      holiday,
      holidayStartsAt: holiday?.startsAt
        ? wallClock.instantOf(date, holiday.startsAt)
        : wholeDayStart,
    });
  }
  return days;
}

function rulesOn({ rules }: PayPolicy, weekday: number, holiday: Holiday | null): DayRule[] {
  return rules
    .filter(({ weekdays }) => weekdays?.includes(weekday) ?? true)
    .map((rule) => ({
      rule: conditionOf(rule),
      item: itemsOfRule(rule).overtime,
      limit: limitOf(rule, holiday),
    }));
}

function limitOf({ kind, dayMinutes = Infinity }: PayRule, holiday: Holiday | null): number {
  return kind === 'holiday' && holiday?.startsAt ? Math.floor(dayMinutes / 2) : dayMinutes;
}

/** In one shape and with the program's own string, which are far quicker to test than what was read. */
function conditionOf({ kind, afterMinutes = 0 }: PayRule): DayRule['rule'] {
  return { kind: RULE_KINDS.find((known) => known === kind) ?? kind, afterMinutes };
}
