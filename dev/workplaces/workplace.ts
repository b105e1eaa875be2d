import {
  datesIn,
  weekdayOf,
  type DateRange,
  type LocalDate,
  type PayFrequency,
} from '@attendance/domain/calendar';
import type { PresetName } from '@attendance/domain/pay';
import type { Block } from '@attendance/domain/schedules';

/** Some days that were worked alike. Times are `08:00-12:00`, and may pass midnight. */
export interface Work {
  who: string;
  dates: LocalDate[];
  times: string[];
  job?: string;
}

/** A company's terms and one pay period. People go by their payroll ids. */
export interface ExampleWorkplace {
  company: { name: string; timeZone: string; currency: string };
  manager: string;
  preset: PresetName;
  period: DateRange;
  payFrequency?: PayFrequency;
  hours?: Block & { weekdays: number[] };
  /** Whose public holidays it keeps. */
  country?: { code: string; name: string };
  /** The lines of a CSV file. */
  staffList: string[];
  agencyStaff: string[];
  /** Each job, with the rates that differ from a person's own. */
  jobs: Record<string, Record<string, string>>;
  work: Work[];
  leave: (DateRange & { who: string; type: string })[];
  adjustments: { who: string; date: LocalDate; amount: string; reason: string }[];
}

interface NumberedDays {
  days: (...numbers: number[]) => LocalDate[];
  span: (from: number, to?: number) => DateRange;
  workdays: (which: { from?: number; but?: number[] }) => LocalDate[];
}

/** Names the days of a period within one month by their numbers. */
export function daysOf(period: DateRange, weekdays: number[] = []): NumberedDays {
  const day = (number: number): LocalDate =>
    period.from.slice(0, 8) + String(number).padStart(2, '0');
  const days = (...numbers: number[]): LocalDate[] => numbers.map(day);
  return {
    days,
    span: (from, to = from) => ({ from: day(from), to: day(to) }),
    workdays: ({ from = 1, but = [] }) =>
      datesIn({ from: day(from), to: period.to }).filter(
        (date) => weekdays.includes(weekdayOf(date)) && !days(...but).includes(date),
      ),
  };
}
