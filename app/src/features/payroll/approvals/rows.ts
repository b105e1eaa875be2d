import type { TimesheetRow } from '@attendance/contract';
import type { GridPlace } from '#ui';

/** "7:05", or a dash for none. */
export function hoursAndMinutes(minutes: number): string {
  if (minutes === 0) return '–';
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function dayHours(worked: number, overtime: number): string {
  return hoursAndMinutes(worked) + (overtime > 0 ? '+' : '');
}

export function daysToCheck({ memberId, notes }: TimesheetRow): GridPlace[] {
  return notes.flatMap(({ date, needsLook }) => (needsLook ? { key: memberId, date } : []));
}

/** In reading order from a place, and round to it again. */
export function daysToCheckAfter(
  rows: readonly TimesheetRow[],
  { key, date }: GridPlace,
): GridPlace[] {
  const own = rows.findIndex(({ memberId }) => memberId === key);
  const [earlier, later]: [GridPlace[], GridPlace[]] = [[], []];
  for (const [index, row] of rows.entries())
    for (const place of daysToCheck(row)) {
      const order = index - own || (place.date ?? '').localeCompare(date ?? '');
      if (order !== 0) (order > 0 ? later : earlier).push(place);
    }
  return [...later, ...earlier];
}
