import type { DateRange, LocalDate } from '../calendar';
import type { LeaveType } from './leave-type';

/** Dates that had no rota when the leave was entered, and that the person would have worked. */
export interface AssumedDays {
  dates: LocalDate[];
  /** Each counts for this many, unless it gets a block after all. */
  minutes: number;
}

export interface LeaveExtent extends DateRange {
  /** For each day. Null for whole days. */
  minutes: number | null;
  assumed: AssumedDays | null;
}

/** Leave that is approved, or still open. A person's records never share a date. */
export interface LeaveRecord extends LeaveExtent {
  memberId: string;
  type: LeaveType;
  isApproved: boolean;
}
