import type { BalanceUnit } from '../leave';
import { factorOf, fromCents, priceOf, timeRateOf, type Amount } from '../money';
import type { Rate } from './rates';
import type { PayPolicy } from './rules';

interface LastTerms {
  wage: Rate | undefined;
  policy: PayPolicy;
  /** Of the person's usual day. */
  dayMinutes: number;
}

/** What to propose for a balance that is paid out. Where months count in thirtieths, so does a day of leave. */
export function worthOfLeave(
  balance: number,
  unit: BalanceUnit,
  { wage, policy, dayMinutes }: LastTerms,
): Amount | null {
  const { monthlySalary, monthlyHours, hourlyRate } = wage ?? {};
  const amount = monthlySalary ?? hourlyRate;
  if (!amount) return null;
  const times = factorOf(String(balance));
  if (unit === 'days' && monthlySalary && policy.partMonth === 'thirtieths')
    return fromCents(priceOf(60, timeRateOf(monthlySalary, '30'), times));
  const rate = timeRateOf(amount, monthlySalary ? monthlyHours : null);
  return fromCents(priceOf(unit === 'days' ? dayMinutes : 1, rate, times));
}
