import { datesIn, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { sumTotals, type PayLine, type Summable, type Totals } from '@attendance/domain/pay';
import { sql } from 'drizzle-orm';
import { lockedFigures, memberRead, type CompanyRow, type Queryable, type StoredSums } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { paced } from '../../../pacing/paced';
import { lockedPartOf } from '../../company/profile';
import { briefFiguresOf } from './figures-of';
import { isStoredDuring, storedScopeOf, type StoredSlots } from './locked-days';
import type { ListedMember } from './member-figures';
import { readAhead } from './read-ahead';
import { readRoster } from './read-roster';
import { storedLineReader } from './stored/stored-lines';

/** As much of a person's figures as a report adds up. */
export interface MemberSums {
  member: ListedMember;
  totals: Totals;
  days: readonly (Summable & { date: LocalDate; lines?: readonly PayLine[] })[];
  /** Their lines, with those of one job and code joined. Without it, the days have them. */
  joined?: readonly { lines: readonly PayLine[] }[];
}

/** The sums of this many person-days are read in a few milliseconds, which a punch may have to wait. */
const DAYS_AT_ONCE = 10_000;

const readRows = memberRead((db, which: StoredSlots) => {
  const { companyId, memberId, from, to, sums } = lockedFigures;
  return db
    .select({ memberId, from, to, json: sql<string | null>`${sums}` })
    .from(lockedFigures, { forceIndex: 'PRIMARY' })
    .where(isStoredDuring(which))
    .orderBy(companyId, memberId, from);
});

type Row = Awaited<ReturnType<typeof readRows>>[number];

/** For everyone who has a row, by name. Where the range is made of whole locks, no day is read. */
export function sumsOf(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  among?: readonly string[],
): AsyncIterable<MemberSums> {
  const isWhollyLocked = lockedPartOf(company, range)?.to === range.to;
  return isWhollyLocked
    ? fromStoredSums(db, company, range, among)
    : briefFiguresOf(db, company, range, { among });
}

async function* fromStoredSums(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  among?: readonly string[],
): AsyncGenerator<MemberSums> {
  const roster = await readRoster(db, company, range, among);
  const batchSize = Math.ceil(DAYS_AT_ONCE / datesIn(range).length);
  const readLine = storedLineReader();
  const isUsable = (row: Row): row is Row & { json: string } =>
    row.json !== null && row.from >= range.from && row.to <= range.to;

  const batches = readAhead(roster, batchSize, (batch) =>
    readRows(db, storedScopeOf(company.id, range, idsOf(batch))),
  );

  let done = 0;
  for await (const [batch, rows] of batches) {
    if (!rows.every(isUsable))
      return yield* briefFiguresOf(db, company, range, { among: idsOf(roster.slice(done)) });
    done += batch.length;
    const rowsOf = groupByMember(rows);
    for await (const member of paced(batch)) {
      const days: MemberSums['days'][number][] = [];
      const joined = rowsOf.get(member.id)?.map((row) => {
        const sums: StoredSums = JSON.parse(row.json);
        datesIn(row).forEach((date, index) => days.push(dayOf(date, sums.days[index])));
        return { lines: sums.lines.map((line) => readLine(line, null)) };
      });
      if (joined) yield { member, totals: sumTotals(days), days, joined };
    }
  }
}

const idsOf = (people: readonly ListedMember[]): string[] => people.map(({ id }) => id);

function dayOf(
  date: LocalDate,
  [workedMinutes, overtimeMinutes, payCents, grossCents]: StoredSums['days'][number] = [0, 0, 0, 0],
): MemberSums['days'][number] {
  return { date, workedMinutes, overtimeMinutes, payCents, grossCents, shiftsToReview: 0 };
}
