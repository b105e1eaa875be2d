import type { Amount, Cents } from '@attendance/domain/money';
import type { PayDay, PayItemFacts, PayLine, PayRule } from '@attendance/domain/pay';
import type { AbsenceKind } from '@attendance/domain/schedules';

// A field that is left out was zero, false or empty, unless its comment says otherwise. Every later
// release must go on reading these shapes.

export interface StoredLine extends PayItemFacts, Partial<Omit<PayLine, 'item' | 'rate'>> {
  /** Left out, it is `workedMinutes`. */
  minutes?: number;
  /** Left out, it is the day's `hourlyRate`. */
  rate?: Amount | null;
  rateHours?: string;
}

export interface StoredDay extends Partial<Omit<PayDay<string>, 'lines'>> {
  date: PayDay['date'];
  /** Left out, it is 1. */
  format?: 2;
  hasRow?: boolean;
  absence?: AbsenceKind | null;
  /** Left out in format 2, it is `scheduledMinutes`. */
  dueMinutes?: number;
  /** Left out, it is true. */
  onPayroll?: boolean;
  /** From format 2 on. */
  payLines?: StoredLine[];
  /** Format 1 stored only the lines of overtime, and their sum. */
  lines?: { rule: PayRule; minutes: number; amount: Amount | null }[];
  pay?: Amount | null;
}

/** A null amount lacks a rate. */
export interface StoredSums {
  /** Each of the row's dates, in order. */
  days: [workedMinutes: number, overtimeMinutes: number, pay: Cents | null, gross: Cents | null][];
  /** One for each job and code, with no rate or basis. */
  lines: StoredLine[];
}
