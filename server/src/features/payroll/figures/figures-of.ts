import type { DateRange } from '@attendance/domain/calendar';
import type { CompanyRow, Queryable } from '../../../db';
import { giveWay } from '../../../pacing/give-way';
import { Refusal } from '../../../refusal';
import { loadSchedules } from '../../scheduling/schedules';
import {
  readBriefShifts,
  readWholeShifts,
  type BriefShift,
  type ShiftReader,
} from '../../clock/shifts';
import type { MemberFigures } from './member-figures';
import { readBatch, type MemberRecords } from './read-batch';
import { readRoster } from './read-roster';
import { calculatorFor } from './calculate-figures';
import { loadCalendar, type TermOverrides } from './load-calendar';

interface FiguresScope {
  /** These people, with a row for the range or without. Otherwise everyone who has one. */
  memberIds?: readonly string[];
  overrides?: TermOverrides;
}

/** The rows for this many person-days are read in a few milliseconds, which a punch may have to wait. */
const DAYS_AT_ONCE = 2500;

/**
 * Each person's figures for a range, by name: locked days as they were stored, and the rest
 * worked out afresh. Memory stays level however many people and days there are.
 */
export function figuresOf(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  scope: FiguresScope = {},
): AsyncGenerator<MemberFigures> {
  return iterate(db, company, range, scope, readWholeShifts);
}

/** The same with less of each shift, which is much quicker to read. */
export function briefFiguresOf(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  scope: FiguresScope = {},
): AsyncGenerator<MemberFigures<BriefShift>> {
  return iterate(db, company, range, scope, readBriefShifts);
}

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

async function* iterate<Shift extends BriefShift>(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  { memberIds, overrides = {} }: FiguresScope,
  readShifts: ShiftReader<Shift>,
): AsyncGenerator<MemberFigures<Shift>> {
  const [calendar, roster] = await Promise.all([
    loadCalendar(db, company, range, overrides),
    readRoster(db, company, range, memberIds),
  ]);
  const batchSize = Math.ceil(DAYS_AT_ONCE / (calendar.countedDays.length + 7));

  function readAhead(): Promise<Iterable<MemberRecords<Shift>>> | null {
    if (roster.length === 0) return null;
    const reading = readBatch(db, company, calendar, roster.splice(0, batchSize), readShifts);
    // Its failure is met when it is awaited, and by nobody if the caller stops early.
    reading.catch(() => {});
    return reading;
  }

  let reading = readAhead();
  const schedules = await loadSchedules(db, company.id, calendar.reach, memberIds);
  const calculate = calculatorFor(company, calendar, overrides.schedules?.(schedules) ?? schedules);
  while (reading) {
    const batch = await reading;
    reading = readAhead();
    for (const records of batch) {
      await giveWay();
      records.rates = overrides.rates?.(records.rates) ?? records.rates;
      const { figures, hasRow } = calculate(records);
      if (hasRow || memberIds) yield figures;
    }
  }
}
