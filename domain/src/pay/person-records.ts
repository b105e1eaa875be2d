import type { DateRange, Dated, Instant, LocalDate } from '../calendar';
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

/** Under `payroll` the hours are passed on, with no amount and no cut in salary. */
export const LEAVE_PAY_MODES = ['paid', 'unpaid', 'payroll'] as const;

export interface PayLeave extends DateRange {
  /** Its type's pay code. */
  code: string;
  name?: string;
  pay: (typeof LEAVE_PAY_MODES)[number];
  counts: 'working_days' | 'calendar_days';
  /** For each of its days. `blocksOn` must then know all of its dates. */
  minutes?: number;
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
