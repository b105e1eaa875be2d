import type { DateRange, Dated, Instant, LocalDate } from '../calendar';
import { givenNameOf, type LeaveRecord, type LeaveType } from '../leave';
import type { Amount } from '../money';
import type { BlocksOn } from '../schedules';
import type { JobRate, Rate } from './rates';

/** All that pay needs to know of a shift. An open one is listed on its day and earns nothing. */
export interface PayShift {
  id: string;
  startAt: Instant;
  endAt: Instant | null;
  needsReview: boolean;
  jobId?: string | null;
}

export interface PayLeave extends DateRange, Pick<LeaveType, 'code' | 'pay' | 'counts'> {
  name?: string;
  /** For each of its days. `blocksOn` must then know all of its dates. */
  minutes?: number;
  /** What a date with no block is taken to last. */
  wholeDayMinutes?: number;
}

/** Both days are included. Null sets no limit. */
export interface EmploymentSpell {
  hiredOn: LocalDate | null;
  leftOn: LocalDate | null;
}

export interface Employment {
  spells: readonly EmploymentSpell[];
  /** The start of the month that they were added in, or of their first shift's if that is earlier. */
  recordedFrom: LocalDate;
  /** True before the first row. */
  onPayroll: readonly (Dated & { onPayroll: boolean })[];
}

/** A bonus, a correction or a deduction. */
export interface PayAdjustment {
  id: string;
  date: LocalDate;
  /** With two places. */
  amount: Amount;
}

/** What bears on one person's pay. What is left out, they have none of, and they were always employed. */
export interface PersonRecords<Shift = PayShift> {
  /** Earliest first, without voided ones. */
  shifts: readonly Shift[];
  blocksOn: BlocksOn;
  rates: readonly Rate[];
  jobRates?: readonly JobRate[];
  leaveOn?: (date: LocalDate) => PayLeave | null;
  employment?: Employment;
  adjustments?: readonly PayAdjustment[];
  /** The days of the duties whose missed meal a manager waived. */
  waivedMeals?: readonly LocalDate[];
}

export function isEmployedOn({ spells, recordedFrom }: Employment, date: LocalDate): boolean {
  return date >= recordedFrom && isInSpells(spells, date);
}

export function isInSpells(spells: readonly EmploymentSpell[], date: LocalDate): boolean {
  for (const { hiredOn, leftOn } of spells)
    if ((hiredOn === null || date >= hiredOn) && (leftOn === null || date <= leftOn)) return true;
  return false;
}

/** How a record bears on one of its dates. Where days were assumed, each that still has no block stands alone. */
export function payLeaveOn(date: LocalDate, record: LeaveRecord, blocksOn: BlocksOn): PayLeave {
  const { type, from, to, minutes, assumed } = record;
  const terms = { code: type.code, name: givenNameOf(type), pay: type.pay, counts: type.counts };
  if (!assumed || blocksOn(date).length > 0)
    return { ...terms, from, to, minutes: minutes ?? undefined };
  const dayMinutes = assumed.dates.includes(date) ? (minutes ?? assumed.minutes) : undefined;
  return { ...terms, from: date, to: date, minutes: dayMinutes, wholeDayMinutes: assumed.minutes };
}
