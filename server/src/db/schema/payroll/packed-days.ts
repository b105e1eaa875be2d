import {
  EARLIEST_DATE,
  fromEpochDay,
  LATEST_DATE,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '@attendance/domain/calendar';
import { customType } from 'drizzle-orm/mysql-core';
import { TEXT_TYPE } from '../columns';
import { unpackEarlier, type EarlierPacking } from './earlier-packing';
import type { StoredDay, StoredLine } from './stored-day';
import {
  areDaysAlike,
  areLinesAlike,
  dayInForm,
  formOfDay,
  formOfLine,
  isSame,
  lineInForm,
} from './stored-forms';

/** Each of its pay lines adds its form, its worked minutes, the further minutes that it pays for, and its cents. */
type PackedDay = [
  daysAfterFirst: number,
  form: number,
  blocks: number,
  adjustments: number,
  shiftCount: number,
  workedMinutes: number,
  overtimeMinutes: number,
  ...lines: (number | null)[],
];
const FIRST_LINE_CELL = 7;
const CELLS_PER_LINE = 4;

/** Far shorter than the days' own JSON, which a lock would spend most of its time writing. */
interface PackedDays {
  first: LocalDate;
  days: PackedDay[];
  /** Those of each day in turn, with spaces between. */
  shiftIds: string;
  /** What days or lines have in common is written once, and they hold its place here. */
  values: unknown[];
}

const NONE: readonly never[] = [];
const ALL_DATES = { from: EARLIEST_DATE, to: LATEST_DATE };

/** Gives a value's place among the values, and adds it there unless one like it came before. */
function placer<Value>(
  values: unknown[],
  areAlike: (a: Value, b: Value) => boolean,
  formOf: (value: Value) => unknown = (value) => value,
): (value: Value) => number {
  const known: { value: Value; place: number }[] = [];
  return (value) => {
    for (const other of known) if (areAlike(other.value, value)) return other.place;
    known.push({ value, place: values.length });
    return values.push(formOf(value)) - 1;
  };
}

function packDays(days: readonly StoredDay[]): string {
  const first = days[0]?.date ?? EARLIEST_DATE;
  const firstDay = toEpochDay(first);
  const shiftIds: string[] = [];
  const values: unknown[] = [];
  const placeDay = placer<StoredDay>(values, areDaysAlike, formOfDay);
  const placeLine = placer<StoredLine>(values, areLinesAlike, formOfLine);
  const [placeBlocks, placeAdjustments] = [placer(values, isSame), placer(values, isSame)];

  const packed = days.map((day) => {
    if (day.format !== 2) throw new Error('Only days of the latest format can be packed');
    const { shifts = NONE, payLines = NONE } = day;
    for (const id of shifts) shiftIds.push(id);
    const cells: PackedDay = [
      toEpochDay(day.date) - firstDay,
      placeDay(day),
      placeBlocks(day.blocks ?? NONE),
      placeAdjustments(day.adjustments ?? NONE),
      shifts.length,
      day.workedMinutes ?? 0,
      day.overtimeMinutes ?? 0,
    ];
    for (const line of payLines) {
      const { workedMinutes = 0, minutes = workedMinutes, cents = null } = line;
      cells.push(placeLine(line), workedMinutes, minutes - workedMinutes, cents);
    }
    return cells;
  });
  const stored: PackedDays = { first, days: packed, shiftIds: shiftIds.join(' '), values };
  return JSON.stringify(stored);
}

/** Those inside the range. The first release stored the days as they are. */
export function unpackDays(text: string, { from, to }: DateRange = ALL_DATES): StoredDay[] {
  const stored: PackedDays | EarlierPacking | StoredDay[] = JSON.parse(text);
  const isWanted = (date: LocalDate): boolean => date >= from && date <= to;
  if (Array.isArray(stored)) return stored.filter(({ date }) => isWanted(date));
  if ('packed' in stored) return unpackEarlier(stored, isWanted);

  const valueAt = <Value>(place: number): Value => stored.values[place] as Value;
  const firstDay = toEpochDay(stored.first);
  const [firstWanted, lastWanted] = [toEpochDay(from), toEpochDay(to)];
  const shiftIds = stored.shiftIds.split(' ');
  const days: StoredDay[] = [];
  let shiftsSoFar = 0;
  for (const cells of stored.days) {
    const epochDay = firstDay + cells[0];
    const firstShift = shiftsSoFar;
    shiftsSoFar += cells[4];
    if (epochDay < firstWanted || epochDay > lastWanted) continue;

    const payLines: StoredLine[] = [];
    for (let at = FIRST_LINE_CELL; at < cells.length; at += CELLS_PER_LINE) {
      const workedMinutes = cells[at + 1] as number;
      const minutes = workedMinutes + (cells[at + 2] as number);
      const own = { workedMinutes, minutes, cents: cells[at + 3] };
      payLines.push(lineInForm(valueAt(cells[at] as number), own));
    }
    days.push(
      dayInForm(valueAt(cells[1]), {
        date: fromEpochDay(epochDay),
        blocks: valueAt(cells[2]),
        adjustments: valueAt(cells[3]),
        shifts: shiftIds.slice(firstShift, shiftsSoFar),
        workedMinutes: cells[5],
        overtimeMinutes: cells[6],
        payLines,
      }),
    );
  }
  return days;
}

export const packedDays = customType<{ data: StoredDay[]; driverData: string }>({
  dataType: () => TEXT_TYPE,
  toDriver: packDays,
  fromDriver: (text) => unpackDays(text),
});
