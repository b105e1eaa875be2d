import type { WallClock } from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import { withoutNotes } from '@attendance/domain/schedules';
import type { StoredDay } from '#db';
import type { DayFigures } from '../member-figures';
import { fromFirstFormat } from './first-format';
import { minutesUnless, storedLineReader, toStoredLine } from './stored-lines';

const some = <List extends readonly unknown[]>(list: List): List | undefined =>
  list.length > 0 ? list : undefined;

export function toStoredDay(day: DayFigures<PayShift>, hasRow: boolean): StoredDay {
  return {
    date: day.date,
    format: 2,
    hasRow: hasRow || undefined,
    blocks: some(withoutNotes(day.blocks)),
    holiday: day.holiday ?? undefined,
    absence: day.absence ?? undefined,
    scheduledMinutes: minutesUnless(0, day.scheduledMinutes),
    dueMinutes: minutesUnless(day.scheduledMinutes, day.dueMinutes),
    workedMinutes: minutesUnless(0, day.workedMinutes),
    overtimeMinutes: minutesUnless(0, day.overtimeMinutes),
    hourlyRate: day.hourlyRate ?? undefined,
    payLines: some(day.lines.map((line) => toStoredLine(line, day.hourlyRate))),
    adjustments: some(day.adjustments),
    shifts: some(day.shifts.map(({ id }) => id)),
    nightEndsAt: day.nightEndsAt ?? undefined,
    leave: day.leave ?? undefined,
    missedMeal: day.missedMeal ?? undefined,
    isRestDay: day.isRestDay || undefined,
    onPayroll: day.onPayroll && undefined,
    settlesWeek: day.settlesWeek || undefined,
  };
}

export type StoredDayReader = <Shift extends PayShift>(
  stored: StoredDay,
  shiftsById: ReadonlyMap<string, Shift>,
) => DayFigures<Shift>;

export function storedDayReader(wallClock: WallClock): StoredDayReader {
  const readLine = storedLineReader();
  return (stored, shiftsById) => {
    const shifts = (stored.shifts ?? [])
      .map((id) => shiftsById.get(id))
      .filter((shift) => shift !== undefined);
    const day = stored.format ? stored : fromFirstFormat(stored, shifts, wallClock);
    const { scheduledMinutes = 0, workedMinutes = 0, overtimeMinutes = 0, hourlyRate = null } = day;
    return {
      date: day.date,
      blocks: day.blocks ?? [],
      holiday: day.holiday ?? null,
      scheduledMinutes,
      dueMinutes: day.dueMinutes ?? scheduledMinutes,
      workedMinutes,
      ordinaryMinutes: workedMinutes - overtimeMinutes,
      overtimeMinutes,
      hourlyRate,
      lines: day.payLines?.map((line) => readLine(line, hourlyRate)) ?? [],
      adjustments: day.adjustments ?? [],
      shifts,
      shiftsToReview: 0,
      nightEndsAt: day.nightEndsAt ?? null,
      leave: day.leave ?? null,
      missedMeal: day.missedMeal ?? null,
      isRestDay: day.isRestDay ?? false,
      onPayroll: day.onPayroll ?? true,
      settlesWeek: day.settlesWeek ?? false,
      absence: day.absence ?? null,
      locked: true,
    };
  };
}
