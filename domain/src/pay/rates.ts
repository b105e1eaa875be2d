import {
  defaultStart,
  termOn,
  withoutTerm,
  withTerm,
  withTermKeepingStart,
  type Dated,
  type LocalDate,
  type TermDates,
} from '../calendar';
import type { Amount } from '../money';

/** A wage: an hourly rate, or a monthly salary with the hours that it is for. */
export interface Rate extends Dated {
  hourlyRate?: Amount | null;
  monthlySalary?: Amount | null;
  monthlyHours?: string | null;
  /** No rule takes a minute, and no meal is owed. */
  exempt?: boolean;
}

/** It holds only from its date, and only while the person is paid by the hour. */
export interface JobRate extends Dated {
  jobId: string;
  hourlyRate: Amount;
}

/** With every field and no date. Someone with no wage has neither amount. */
export type WholeRate = Required<Omit<Rate, 'from'>>;

export type NewRate = Omit<Rate, 'from'> & TermDates;

/** @param rates Oldest first. */
export function rateOn(rates: readonly Rate[], date: LocalDate): WholeRate {
  const {
    hourlyRate = null,
    monthlySalary = null,
    monthlyHours = null,
    exempt = false,
  } = termOn(rates, date) ?? {};
  return { hourlyRate, monthlySalary, monthlyHours, exempt };
}

/** As they are once the rate is saved. */
export function withRate(rates: readonly Rate[], newRate: NewRate, today: LocalDate): Rate[] {
  const { from = defaultStart(rates, today), replaces, ...wage } = newRate;
  return withTermKeepingStart(rates, { ...wage, from }, replaces);
}

export function withJobRate(
  rates: readonly JobRate[],
  rate: JobRate,
  replaces?: LocalDate,
): JobRate[] {
  return changingJob(rates, rate.jobId, (ofJob) => withTerm(ofJob, rate, replaces));
}

export function withoutJobRate(
  rates: readonly JobRate[],
  jobId: string,
  from: LocalDate,
): JobRate[] {
  return changingJob(rates, jobId, (ofJob) => withoutTerm(ofJob, from));
}

function changingJob(
  rates: readonly JobRate[],
  jobId: string,
  change: (ofJob: JobRate[]) => JobRate[],
): JobRate[] {
  const others = rates.filter((rate) => rate.jobId !== jobId);
  return [...others, ...change(rates.filter((rate) => rate.jobId === jobId))];
}
