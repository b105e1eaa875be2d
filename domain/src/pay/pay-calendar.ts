import {
  addDays,
  DAY,
  daysBetween,
  monthOf,
  rangeOfMonth,
  weekOf,
  type DateRange,
  type Instant,
  type LocalDate,
  type Span,
  type WallClock,
} from '../calendar';
import { MAX_SHIFT_LENGTH } from '../shifts';
import { calendarDays, type CalendarDay, type CompanyTerms } from './calendar-day';
import type { PayJob } from './pay-line';
import { cutIntoPremiumSpans, type PremiumSpan } from './premium-spans';
import type { Rate } from './rates';
import {
  countsDuties,
  countsWeeks,
  policiesDuring,
  policyOn,
  type PayPolicy,
  type Premium,
} from './rules';

const LONGEST_SHIFT_DAYS = MAX_SHIFT_LENGTH / DAY;

/** All that a company's people have in common over a range, worked out once. */
export class PayCalendar {
  readonly wallClock: WallClock;
  /** The range, and before it the days that its weeks and salaries build on. */
  readonly countedDays: readonly CalendarDay[];
  /** Whether any setting that bears on the range looks at whole duties. */
  readonly hasDuties: boolean;
  /** Only shifts with a part inside it bear on the range. */
  readonly shiftSpan: Span;
  /** Only these dates' blocks and locked figures bear on the range. */
  readonly reach: DateRange;
  readonly policyOn: (date: LocalDate) => PayPolicy;
  /** Whether any setting makes a day's pay depend on another's figures, a salary aside. */
  private readonly linksDays: boolean;
  private readonly days: readonly CalendarDay[];
  private readonly startAt: Instant;
  private readonly jobs: Map<string, PayJob>;
  private readonly premiumSpans = new Map<readonly Premium[], (PremiumSpan[] | undefined)[]>();
  private withoutSalaries?: PayCalendar;

  constructor(
    readonly terms: CompanyTerms,
    readonly range: DateRange,
  ) {
    const counted = { from: firstCountedDate(terms, range), to: range.to };
    const widened = (days: number): DateRange => ({
      from: addDays(counted.from, -days),
      to: addDays(counted.to, days),
    });
    this.wallClock = terms.wallClock;
    this.policyOn = (date) => policyOn(terms.policies, date);
    const policies = policiesDuring(terms.policies, widened(7));
    this.hasDuties = policies.some(countsDuties);
    const joinsDays = this.hasDuties || policies.some(({ overnight }) => overnight === 'whole');
    this.linksDays = joinsDays || policies.some(countsWeeks);
    // What bears on a minute is within a day of it, or else of the far end of the longest shift.
    const shiftDays = joinsDays ? LONGEST_SHIFT_DAYS + 2 : 1;
    // Beyond those lie the longest shift, a night block beside it, and the day that both may touch.
    const marginDays = shiftDays + LONGEST_SHIFT_DAYS + 2;
    this.shiftSpan = this.wallClock.spanOf(widened(shiftDays));
    this.reach = widened(marginDays);
    this.days = calendarDays(terms, this.reach);
    this.startAt = this.day(0).startAt;
    this.countedDays = this.days.slice(marginDays, -marginDays);
    this.jobs = new Map(terms.jobs?.map(({ id, name }) => [id, { id, name }]));
  }

  /** The same terms over other days. */
  over(range: DateRange): PayCalendar {
    return new PayCalendar(this.terms, range);
  }

  /** For someone with these wages. Only a salary builds on all of the month's earlier days. */
  forWages(rates: readonly Rate[]): PayCalendar {
    const { terms, range } = this;
    if (terms.hasNoSalaries || range.from.endsWith('-01')) return this;
    if (rates.some(({ monthlySalary }) => monthlySalary)) return this;
    return (this.withoutSalaries ??= new PayCalendar({ ...terms, hasNoSalaries: true }, range));
  }

  /** Whether, of the days locked through a date, it matters only which were rest days. */
  needsOnlyRestDaysThrough(lockedThrough: LocalDate): boolean {
    return !this.linksDays && lockedThrough < (this.countedDays[0]?.date ?? lockedThrough);
  }

  get hasJobs(): boolean {
    return this.jobs.size > 0;
  }

  day(index: number): CalendarDay {
    const day = this.days[index];
    if (!day) throw new RangeError('A shift reaches beyond the pay calendar');
    return day;
  }

  dayOn(date: LocalDate): CalendarDay | undefined {
    return this.days[daysBetween(this.reach.from, date)];
  }

  dayAt(instant: Instant): CalendarDay {
    let day = this.day(Math.floor((instant - this.startAt) / DAY));
    while (instant < day.startAt) day = this.day(day.index - 1);
    while (instant >= day.endAt) day = this.day(day.index + 1);
    return day;
  }

  /** When each premium pays on a day, worked out once for everyone. */
  premiumSpansOn(index: number, premiums: readonly Premium[]): PremiumSpan[] {
    let byDay = this.premiumSpans.get(premiums);
    if (!byDay) this.premiumSpans.set(premiums, (byDay = this.slots()));
    return (byDay[index] ??= cutIntoPremiumSpans(this.wallClock, this.day(index), premiums));
  }

  jobOf(id: string | null | undefined): PayJob | null {
    return (id && this.jobs.get(id)) || null;
  }

  /** A place for something of each day's, at the day's index. */
  slots<Value>(): (Value | undefined)[] {
    return this.days.map(() => undefined);
  }
}

/** Where the week's start was changed, one week's first days may lie inside an earlier week. */
function firstCountedDate(terms: CompanyTerms, { from, to }: DateRange): LocalDate {
  let first = from;
  const hasWeeks = policiesDuring(terms.policies, { from, to }).some(countsWeeks);
  for (let date = to; hasWeeks && date >= first; date = addDays(date, -1)) {
    const policy = policyOn(terms.policies, date);
    if (!countsWeeks(policy)) continue;
    const week = weekOf(date, policy.weekStart);
    if (week.from < first) first = week.from;
  }
  const monthStart = rangeOfMonth(monthOf(from)).from;
  return terms.hasNoSalaries || first < monthStart ? first : monthStart;
}
