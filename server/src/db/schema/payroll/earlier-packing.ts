import type { LocalDate } from '@attendance/domain/calendar';
import type { StoredDay, StoredLine } from './stored-day';

// How days were packed before they had forms. A record is a list: a bit for each field that it has,
// and then their values. So the order of the fields below is stored.

/** A `shared` value is written once for the whole row, and the record holds its place among those. */
type Packing = 'number' | 'shared' | 'lines';
type Cell = number | PackedRecord[];
type PackedRecord = [presence: number, ...cells: Cell[]];

type Fields = { name: string; packing: Packing }[];

export interface EarlierPacking {
  shared: unknown[];
  packed: PackedRecord[];
}

const fieldsOf = <Shape>(packings: Partial<Record<keyof Shape, Packing>>): Fields =>
  Object.entries(packings).map(([name, packing]) => ({ name, packing: packing as Packing }));

const DAY_FIELDS = fieldsOf<StoredDay>({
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
});

const LINE_FIELDS = fieldsOf<StoredLine>({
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
});

export function unpackEarlier(
  stored: EarlierPacking,
  isWanted: (date: LocalDate) => boolean,
): StoredDay[] {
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
