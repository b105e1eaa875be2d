import type { ForecastOfOthers, OthersOnRota } from '@attendance/contract';
import { centsOf, type PersonRow, type RotaCell } from './rows';

export interface HoursAndCost {
  minutes: number;
  cents: number;
}

export interface WeekSums extends HoursAndCost {
  days: (HoursAndCost & { draftCount: number })[];
  overtimeMinutes: number;
  /** People whom the cost leaves out. */
  withNoRate: number;
  /** Without a supervisor's own, which are a manager's to publish. */
  draftCount: number;
  /** These two are only of the rows. */
  drafts: RotaCell[];
  warned: RotaCell[];
  warningCount: number;
  isStale: boolean;
}

export function sumsOf(
  rows: readonly PersonRow[],
  dayCount: number,
  others: OthersOnRota | undefined,
  forecast: ForecastOfOthers | undefined,
): WeekSums {
  const sums: WeekSums = {
    days: Array.from({ length: dayCount }, (_, index) => ({
      minutes: others?.days[index]?.minutes ?? 0,
      cents: centsOf(forecast?.days[index]) ?? 0,
      draftCount: others?.days[index]?.drafts ?? 0,
    })),
    minutes: 0,
    cents: centsOf(forecast) ?? 0,
    overtimeMinutes: forecast?.overtimeMinutes ?? 0,
    withNoRate: forecast?.withNoRate ?? 0,
    draftCount: 0,
    drafts: [],
    warned: [],
    warningCount: forecast?.warningCount ?? 0,
    isStale: false,
  };
  for (const row of rows) {
    sums.cents += row.cents ?? 0;
    sums.overtimeMinutes += row.overtimeMinutes;
    sums.isStale ||= row.isStale;
    if (row.cents === null) sums.withNoRate++;
    sums.days.forEach((day, index) => {
      const cell = row.cells[index];
      if (!cell) return;
      day.minutes += cell.minutes;
      day.cents += row.cents === null ? 0 : (cell.cents ?? 0);
      sums.warningCount += cell.warnings.length;
      if (cell.isDraft && cell.fixed !== 'own') {
        sums.drafts.push(cell);
        day.draftCount++;
      }
      if (cell.warnings.length > 0) sums.warned.push(cell);
    });
  }
  for (const { minutes, draftCount } of sums.days) {
    sums.minutes += minutes;
    sums.draftCount += draftCount;
  }
  return sums;
}
