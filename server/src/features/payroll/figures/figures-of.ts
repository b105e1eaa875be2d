import type { DateRange } from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import type { CompanyRow, Queryable, ShiftRow } from '#db';
import { inBackground } from '../../../lib/in-background';
import { Refusal } from '../../../refusal';
import { loadSchedules } from '../../scheduling/schedules';
import { calculatorFor } from './calculate-figures';
import { loadCalendar, type TermOverrides } from './load-calendar';
import type { MemberFigures } from './member-figures';
import { readAhead } from './read-ahead';
import { readBatch, type MemberRecords } from './read-batch';
import {
  readPayShifts,
  readShiftRows,
  type BriefShift,
  type ShiftsByMember,
} from './read-pay-shifts';
import { readRoster } from './read-roster';

interface FiguresScope {
  /** These people, with a row for the range or without. Otherwise everyone who has one. */
  memberIds?: readonly string[];
  /** In place of `memberIds`: those of these people who have a row. */
  among?: readonly string[];
  overrides?: TermOverrides;
}

type FiguresReader<Shift> = (
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  scope?: FiguresScope,
) => AsyncGenerator<MemberFigures<Shift>>;

/** The rows for this many person-days are read in a few milliseconds, which a punch may have to wait. */
export const DAYS_AT_ONCE = 2500;
/** The same where a person's shifts come as one row. */
const BRIEF_DAYS_AT_ONCE = 7500;

/**
 * Each person's figures for a range, by name: locked days as they were stored, and the rest
 * worked out afresh. Memory stays level however many people and days there are.
 */
export const figuresOf: FiguresReader<ShiftRow> = (...which) =>
  iterate(readShiftRows, DAYS_AT_ONCE, ...which);

/** The same with less of each shift, which is much quicker to read. */
export const briefFiguresOf: FiguresReader<BriefShift> = (...which) =>
  iterate(readPayShifts, BRIEF_DAYS_AT_ONCE, ...which);

export async function figuresOfMember(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberId: string,
): Promise<MemberFigures> {
  for await (const figures of figuresOf(db, company, range, { memberIds: [memberId] }))
    return figures;
  throw new Refusal('not_found');
}

async function* iterate<Shift extends PayShift>(
  readShifts: ShiftsByMember<Shift>,
  daysAtOnce: number,
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  scope: FiguresScope = {},
): AsyncGenerator<MemberFigures<Shift>> {
  const { memberIds, among = memberIds, overrides = {} } = scope;
  const loadingCalendar = loadCalendar(db, company, range, overrides, among);
  const patterns = overrides.schedules ? 'all' : 'followed';
  const loadingSchedules = inBackground(
    loadingCalendar.then(({ reach }) => loadSchedules(db, company.id, reach, among, patterns)),
  );
  const [calendar, roster] = await Promise.all([
    loadingCalendar,
    readRoster(db, company, range, among),
  ]);
  const batchSize = Math.ceil(daysAtOnce / (calendar.countedDays.length + 7));
  const batches = readAhead(roster, batchSize, (batch) =>
    readBatch(db, company, calendar, batch, readShifts),
  );
  const schedules = await loadingSchedules;
  const calculate = calculatorFor(company, calendar, overrides.schedules?.(schedules) ?? schedules);
  for await (const [, batch] of batches) {
    for await (const records of batch) {
      applyOverrides(records, overrides);
      const { figures, hasRow } = calculate(records);
      if (hasRow || memberIds) yield figures;
    }
  }
}

function applyOverrides(
  records: MemberRecords<unknown>,
  { rates, jobRates, spells }: TermOverrides,
): void {
  if (rates) records.rates = rates(records.rates);
  if (jobRates) records.jobRates = jobRates(records.jobRates ?? []);
  if (spells && records.employment) records.employment.spells = spells;
}
