import type { LockDifference } from '@attendance/contract';
import { monthPartsOf, type DateRange } from '@attendance/domain/calendar';
import { sumTotals, type PayDay } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { compareLines, sumLines, type LineChange } from '@attendance/domain/timesheets';
import { gte, lte, max, sql } from 'drizzle-orm';
import {
  inList,
  matching,
  members,
  unlockedFigures,
  unpackDays,
  type CompanyRow,
  type Queryable,
  type StoredDay,
} from '#db';
import { groupByMember } from '../../../../lib/group-by';
import { briefFiguresOf, storedDayReader, toStoredDay } from '../../figures';
import { presentChange } from '../closing/present-change';
import { readNames } from './read-names';

export type DifferentDay = Record<'before' | 'after', StoredDay>;

/** The part of a range of unlocked days that was locked before. */
export async function onceLockedPartOf(
  db: Queryable,
  companyId: string,
  { from, to }: DateRange,
): Promise<DateRange | null> {
  const [kept] = await db
    .select({ through: max(unlockedFigures.to) })
    .from(unlockedFigures)
    .where(matching(unlockedFigures, { companyId }));
  if (!kept?.through || from > to) return null;
  return { from, to: kept.through < to ? kept.through : to };
}

/** By member, the days whose lines are not what they were last locked as. */
export async function findDifferences(
  db: Queryable,
  company: CompanyRow,
  onceLocked: DateRange,
  among?: readonly string[],
): Promise<Map<string, DifferentDay[]>> {
  const readDay = storedDayReader(wallClockOf(company.timeZone));
  const differences = new Map<string, DifferentDay[]>();
  const { memberId, from, to } = unlockedFigures;
  // All of them, since someone whose only shift was voided no longer has a row.
  const memberIds = among ?? (await readMemberIds(db, company.id));

  for (const part of monthPartsOf(onceLocked)) {
    const keptOf = await db
      .select({ memberId, from, to, json: sql<string>`${unlockedFigures.days}` })
      .from(unlockedFigures)
      .where(
        matching(
          unlockedFigures,
          { companyId: company.id },
          among && inList(memberId, among),
          gte(to, part.from),
          lte(from, part.to),
        ),
      )
      .then(groupByMember);

    for await (const { member, days } of briefFiguresOf(db, company, part, { memberIds })) {
      const kept = (keptOf.get(member.id) ?? []).flatMap((row) => unpackDays(row.json, row));
      const different = days.flatMap((day) => {
        const stored = kept.find(({ date }) => date === day.date) ?? { date: day.date, format: 2 };
        const before = readDay(stored, new Map(day.shifts.map((shift) => [shift.id, shift])));
        if (changesBetween(before, day).length === 0) return [];
        return { before: toStoredDay(before, true), after: toStoredDay(day, true) };
      });
      if (different.length > 0)
        differences.set(member.id, [...(differences.get(member.id) ?? []), ...different]);
    }
  }
  return differences;
}

async function readMemberIds(db: Queryable, companyId: string): Promise<string[]> {
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .where(matching(members, { companyId }));
  return rows.map(({ id }) => id);
}

/** By name. */
export async function presentDifferences(
  db: Queryable,
  { id: companyId, timeZone }: CompanyRow,
  differences: ReadonlyMap<string, DifferentDay[]>,
): Promise<LockDifference[]> {
  const readDay = storedDayReader(wallClockOf(timeZone));
  const people = readNames(db, companyId, [...differences.keys()]);

  const items: LockDifference[] = [];
  for await (const { id: memberId, displayName: employee } of people) {
    const days = (differences.get(memberId) ?? []).map(({ before, after }) => ({
      before: readDay(before, new Map()),
      after: readDay(after, new Map()),
    }));
    items.push({
      memberId,
      employee,
      before: sumTotals(days.map(({ before }) => before)).gross,
      after: sumTotals(days.map(({ after }) => after)).gross,
      days: days.map(({ before, after }) => ({
        date: after.date,
        lines: changesBetween(before, after).map(presentChange),
      })),
    });
  }
  return items;
}

function changesBetween(before: PayDay<unknown>, after: PayDay<unknown>): LineChange[] {
  return compareLines(sumLines([before]), sumLines([after]));
}
