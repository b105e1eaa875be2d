import { inForceOn, termOn, type Dated, type LocalDate } from '../calendar';
import { timeRateOf, toAmount, toCents, type Amount, type Cents, type TimeRate } from '../money';
import type { PayJob } from './pay-line';
import type { JobRate, Rate } from './rates';

/** A wage, ready to calculate with. */
export interface Wage extends Dated {
  /** The hourly rate, or the salary over its hours. */
  baseRate: TimeRate | null;
  salary: { amount: Amount; cents: Cents } | null;
  exempt: boolean;
}

const NO_WAGE: Wage = { from: '', baseRate: null, salary: null, exempt: false };

/** What one person's time is worth. */
export class Wages {
  private readonly wages: Wage[];
  private readonly jobRates: (Dated & { jobId: string; rate: TimeRate })[];

  constructor(rates: readonly Rate[], jobRates: readonly JobRate[] = []) {
    this.wages = rates.map(toWage);
    this.jobRates = jobRates.map(({ from, jobId, hourlyRate }) => ({
      from,
      jobId,
      rate: timeRateOf(hourlyRate),
    }));
  }

  on(date: LocalDate): Wage {
    return termOn(this.wages, date) ?? NO_WAGE;
  }

  /** @param wage That of the date. */
  rateFor(job: PayJob | null, date: LocalDate, wage: Wage): TimeRate | null {
    if (!job || wage.salary) return wage.baseRate;
    const ofJob = this.jobRates.filter(({ jobId }) => jobId === job.id);
    return inForceOn(ofJob, date)?.rate ?? wage.baseRate;
  }
}

function toWage({ from, hourlyRate, monthlySalary, monthlyHours, exempt = false }: Rate): Wage {
  if (!monthlySalary)
    return { from, baseRate: hourlyRate ? timeRateOf(hourlyRate) : null, salary: null, exempt };
  const amount = toAmount(monthlySalary);
  const salary = { amount, cents: Number(toCents(amount)) };
  return { from, baseRate: timeRateOf(amount, monthlyHours), salary, exempt };
}
