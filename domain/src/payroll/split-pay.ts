import type { DateRange } from '../calendar';
import { priceOf, type Cents, type TimeRate } from '../money';
import {
  payItemOf,
  type PayDay,
  type PayItem,
  type PayJob,
  type PayLine,
  type PersonRecords,
} from '../pay';
import { Wages } from '../pay/wages';
import { standingSalaryOf } from './standing-salary';

/** A period's lines of one code. */
export interface PayrollEntry {
  item: PayItem;
  job: PayJob | null;
  minutes: number;
  /** Nothing, for hours that only payroll can price. */
  cents: Cents;
}

/** The three parts add up to gross. */
export interface SplitPay {
  /** Null for someone who is paid by the hour. */
  standingSalary: Cents | null;
  hours: PayrollEntry[];
  amounts: PayrollEntry[];
  /** Some of the amounts cannot be worked out. */
  lacksRate: boolean;
}

const SALARY = payItemOf({ kind: 'salary' });

/** The multipliers that payroll programs apply by themselves. */
function isPricedByPrograms({ kind, rule, factor }: PayItem): boolean {
  return rule
    ? ['1.5', '2'].includes(String(Number(factor.decimal)))
    : kind !== 'premium' && factor.decimal === '1';
}

/**
 * One person's pay for a program that holds their wage as it is on the period's last day: hours where
 * that wage gives our amount, and amounts for the rest.
 */
export function splitPay(
  days: readonly PayDay<unknown>[],
  { rates, jobRates }: Pick<PersonRecords, 'rates' | 'jobRates'>,
  range: DateRange,
  { knowsJobs = false } = {},
): SplitPay {
  const wages = new Wages(rates, jobRates);
  const wage = wages.on(range.to);
  const lines = days.flatMap((day) => day.lines);
  const worked = new Map(
    lines.filter((line) => line.workedMinutes).map(({ job }) => [job?.id, job]),
  );

  function isPricedAt(rate: TimeRate | null, line: PayLine): boolean {
    if (line.unpriced === 'by_payroll') return true;
    if (wage.salary || line.minutes === 0 || !isPricedByPrograms(line.item)) return false;
    return line.cents === (rate && priceOf(line.minutes, rate, line.item.factor));
  }

  /** Time that was not worked, such as a missed meal's hour, can go with any job that prices it right. */
  function jobsFor({ job, workedMinutes }: PayLine): (PayJob | null)[] {
    if (!knowsJobs) return [null];
    return workedMinutes > 0 || worked.size === 0 ? [job] : [...worked.values()];
  }

  const hours = new Map<string, PayrollEntry>();
  const amounts = new Map<string, PayrollEntry>();
  const lastFactors = new Map(lines.map(({ item }) => [item.code, item.factor.decimal]));
  let lacksRate = false;
  for (const line of lines) {
    const { item, cents, unpriced } = line;
    if (unpriced && unpriced !== 'by_payroll') continue;
    const job = jobsFor(line).find((one) => isPricedAt(wages.rateFor(one, range.to, wage), line));
    if (job !== undefined && lastFactors.get(item.code) === item.factor.decimal)
      add(hours, line, job);
    else if (cents === null) lacksRate = true;
    else add(amounts, line, null);
  }

  const standingSalary = wage.salary && standingSalaryOf(wage.salary.amount, range, days);
  if (standingSalary) add(amounts, { item: SALARY, minutes: 0, cents: -standingSalary }, null);
  return {
    standingSalary,
    hours: [...hours.values()],
    amounts: [...amounts.values()].filter(({ cents }) => cents !== 0),
    lacksRate,
  };
}

/** All lines that are paid or passed on, by code. */
export function entriesOf(days: readonly PayDay<unknown>[]): PayrollEntry[] {
  const entries = new Map<string, PayrollEntry>();
  for (const { lines } of days)
    for (const line of lines)
      if (!line.unpriced || line.unpriced === 'by_payroll') add(entries, line, null);
  return [...entries.values()];
}

function add(
  entries: Map<string, PayrollEntry>,
  { item, minutes, cents }: Pick<PayLine, 'item' | 'minutes' | 'cents'>,
  job: PayJob | null,
): void {
  const key = job ? `${item.code} ${job.id}` : item.code;
  let entry = entries.get(key);
  if (!entry) entries.set(key, (entry = { item, job, minutes: 0, cents: 0 }));
  entry.minutes += minutes;
  entry.cents += cents ?? 0;
}
