import { inForceOn, type LocalDate } from '../calendar';
import type { Amount } from '../money';
import type { PayJob } from './pay-line';
import { rateOn, type JobRate, type Rate } from './rates';

/** With a null id it is work with no job, which earns the base rate. */
export interface JobChoice {
  id: string | null;
  name: string | null;
}

/**
 * The jobs in use for which a person has a rate on a date. Their base rate is a choice too, unless
 * one of those pays the same: otherwise a single rate for a rare job would be paid for all their work.
 */
export function jobChoicesOn(
  date: LocalDate,
  jobs: readonly (PayJob & { archived: boolean })[],
  { rates, jobRates }: { rates: readonly Rate[]; jobRates: readonly JobRate[] },
): JobChoice[] {
  const rateOf = ({ id }: PayJob): Amount | undefined =>
    inForceOn(
      jobRates.filter(({ jobId }) => jobId === id),
      date,
    )?.hourlyRate;
  const own = jobs
    .filter((job) => !job.archived && rateOf(job))
    .map(({ id, name }) => ({ id, name }));
  const baseRate = rateOn(rates, date).hourlyRate;
  const hasOtherWork =
    baseRate !== null && own.length > 0 && !own.some((job) => rateOf(job) === baseRate);
  return hasOtherWork ? [{ id: null, name: null }, ...own] : own;
}
