import {
  EARLIEST_DATE,
  LATEST_DATE,
  type DateRange,
  type LocalDate,
} from '@attendance/domain/calendar';
import { customType } from 'drizzle-orm/mysql-core';
import { TEXT_TYPE } from '../columns';
import type { StoredDay, StoredLine } from './stored-day';

// Days are packed to a third of their JSON, which a lock would spend most of its time writing. A record
// is a list: a bit for each field that it has, and then their values. The order of the fields below is
// therefore stored, and a new one goes last.

/** A `shared` value is written once for the whole row, and the record holds its place among those. */
type Packing = 'number' | 'shared' | 'lines';
type Cell = number | PackedRecord[];
type PackedRecord = [presence: number, ...cells: Cell[]];

type Fields = { name: string; packing: Packing }[];

const fieldsOf = (packings: Record<string, Packing>): Fields =>
  Object.entries(packings).map(([name, packing]) => ({ name, packing }));

const DAY_FIELDS = fieldsOf({
  date: 'shared',
  format: 'number',
  hasRow: 'shared',
  blocks: 'shared',
  scheduledMinutes: 'number',
  workedMinutes: 'number',
  overtimeMinutes: 'number',
  hourlyRate: 'shared',
  payLines: 'lines',
  adjustments: 'shared',
  shifts: 'shared',
  isRestDay: 'shared',
  settlesWeek: 'shared',
  dueMinutes: 'number',
  holiday: 'shared',
  absence: 'shared',
  leave: 'shared',
  nightEndsAt: 'shared',
  missedMeal: 'shared',
  onPayroll: 'shared',
  ordinaryMinutes: 'number',
  shiftsToReview: 'number',
  lines: 'shared',
  pay: 'shared',
} satisfies Record<keyof StoredDay, Packing>);

const LINE_FIELDS = fieldsOf({
  kind: 'shared',
  code: 'shared',
  factor: 'shared',
  name: 'shared',
  rule: 'shared',
  minutes: 'number',
  workedMinutes: 'number',
  cents: 'number',
  rate: 'shared',
  rateHours: 'shared',
  job: 'shared',
  unpriced: 'shared',
  basis: 'shared',
} satisfies Record<keyof StoredLine, Packing>);

const ALL_DATES = { from: EARLIEST_DATE, to: LATEST_DATE };

function packDays(days: readonly StoredDay[]): string {
  const places = new Map<unknown, number>();
  function placeOf(value: unknown): number {
    let place = places.get(value);
    if (place === undefined) places.set(value, (place = places.size));
    return place;
  }

  function pack(record: object, fields: Fields): PackedRecord {
    const packed: PackedRecord = [0];
    let bit = 1;
    for (const { name, packing } of fields) {
      const value = (record as Record<string, unknown>)[name];
      if (value !== undefined) {
        packed[0] |= bit;
        if (packing === 'lines')
          packed.push((value as StoredLine[]).map((line) => pack(line, LINE_FIELDS)));
        else packed.push(packing === 'shared' ? placeOf(value) : (value as number));
      }
      bit <<= 1;
    }
    return packed;
  }

  const packed = days.map((day) => pack(day, DAY_FIELDS));
  return JSON.stringify({ shared: [...places.keys()], packed });
}

/** Those inside the range. The first release stored the days as they are. */
export function unpackDays(text: string, { from, to }: DateRange = ALL_DATES): StoredDay[] {
  const stored: StoredDay[] | { shared: unknown[]; packed: PackedRecord[] } = JSON.parse(text);
  const isWanted = (date: LocalDate): boolean => date >= from && date <= to;
  if (Array.isArray(stored)) return stored.filter(({ date }) => isWanted(date));
  const { shared } = stored;

  function unpack(packed: PackedRecord, fields: Fields): object {
    const record: Record<string, unknown> = {};
    let presence = packed[0];
    let next = 1;
    for (const { name, packing } of fields) {
      if (presence & 1) {
        const cell = packed[next++];
        if (packing === 'lines')
          record[name] = (cell as PackedRecord[]).map((line) => unpack(line, LINE_FIELDS));
        else record[name] = packing === 'shared' ? shared[cell as number] : cell;
      }
      if ((presence >>= 1) === 0) break;
    }
    return record;
  }
  return stored.packed
    .filter(([, date]) => isWanted(shared[date as number] as LocalDate))
    .map((day) => unpack(day, DAY_FIELDS) as StoredDay);
}

export const packedDays = customType<{ data: StoredDay[]; driverData: string }>({
  dataType: () => TEXT_TYPE,
  toDriver: packDays,
  fromDriver: (text) => unpackDays(text),
});
