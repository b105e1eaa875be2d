import { LATEST_DATE, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { findingOverlaps, type OverlappingDay, type Schedules } from '@attendance/domain/schedules';
import { insertAll, scheduleExceptions, type Transaction } from '#db';
import { groupBy } from '../../../lib/group-by';
import { invalidInput, type Refusal } from '../../../refusal';
import { daySubject, reviseTerms } from '../../terms/dated-terms';
import { watchDays } from './day-rows';

/** A change with no last day meets every later entry and one-day change, and any that it postpones. */
export function reachOfChange(
  { from, to }: { from: LocalDate; to?: LocalDate },
  today: LocalDate,
): DateRange {
  return to ? { from, to } : { from: from < today ? from : today, to: LATEST_DATE };
}

/** The days that a change makes overlap, earliest first. */
export async function findOverlaps(
  before: Schedules,
  after: Schedules,
  range: DateRange,
  people: AsyncIterable<{ id: string }> | Iterable<{ id: string }>,
): Promise<OverlappingDay[]> {
  const overlapsOf = findingOverlaps(before, after, range);
  const days: OverlappingDay[] = [];
  for await (const { id } of people) days.push(...overlapsOf(id));
  return days.sort((a, b) => a.date.localeCompare(b.date));
}

export function overlapRefusal(field: string, { date }: OverlappingDay): Refusal {
  return invalidInput({
    field,
    reason: 'overlaps_other_day',
    message: `On ${date} someone would start before their night ends; with trimOverlaps such days start when it does`,
  });
}

/** Makes each a one-day change. `revised` is a date whose revision this write has raised already. */
export async function trimDays(
  tx: Transaction,
  companyId: string,
  days: readonly OverlappingDay[],
  revised?: LocalDate,
): Promise<void> {
  for (const [date, ofDate] of groupBy(days, (day) => day.date)) {
    const memberIds = ofDate.map(({ memberId }) => memberId);
    await watchDays(tx, companyId, ofDate);
    const rows = ofDate.map((day) => ({ ...day, companyId }));
    await insertAll(tx, scheduleExceptions, rows, [scheduleExceptions.blocks]);
    if (date !== revised) await reviseTerms(tx, companyId, [daySubject(date)], memberIds);
  }
}
