import type { PersonRow, RotaCell } from './rows';

export interface HoursAndCost {
  minutes: number;
  cents: number;
}

export interface WeekSums extends HoursAndCost {
  days: HoursAndCost[];
  overtimeMinutes: number;
  /** People whom the cost leaves out. */
  withNoRate: number;
  /** Without a supervisor's own, which are a manager's to publish. */
  drafts: RotaCell[];
  warned: RotaCell[];
  warningCount: number;
  isStale: boolean;
}

export function sumsOf(rows: readonly PersonRow[], dayCount: number): WeekSums {
  const sums: WeekSums = {
    days: Array.from({ length: dayCount }, () => ({ minutes: 0, cents: 0 })),
    minutes: 0,
    cents: 0,
    overtimeMinutes: 0,
    withNoRate: 0,
    drafts: [],
    warned: [],
    warningCount: 0,
    isStale: false,
  };
  for (const row of rows) {
    sums.minutes += row.minutes;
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
      if (cell.isDraft && cell.fixed !== 'own') sums.drafts.push(cell);
      if (cell.warnings.length > 0) sums.warned.push(cell);
    });
  }
  return sums;
}
