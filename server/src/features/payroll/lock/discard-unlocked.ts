import { monthPartsOf, type DateRange } from '@attendance/domain/calendar';
import { and, between, eq, gt, lt } from 'drizzle-orm';
import {
  deleteExactly,
  inList,
  lockedAttendance,
  lockedBalances,
  lockedFigures,
  type CompanyRow,
  type Transaction,
} from '#db';

const STORES = [
  { table: lockedFigures, date: lockedFigures.from },
  { table: lockedAttendance, date: lockedAttendance.date },
  { table: lockedBalances, date: lockedBalances.date },
];

/** Clears what an earlier lock, since undone, stored for the days that are about to be locked. */
export async function discardUnlocked(
  tx: Transaction,
  { id, lockedThrough }: CompanyRow,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<void> {
  for (const { table, date } of STORES) {
    const isUnlocked = and(
      eq(table.companyId, id),
      memberIds && inList(table.memberId, memberIds),
      lockedThrough ? gt(date, lockedThrough) : undefined,
    );
    // Years in one statement could take so long that MySQL would be given up for lost.
    const months = monthPartsOf(range).map(({ from, to }) => between(date, from, to));
    for (const isInPart of [lt(date, range.from), ...months])
      await deleteExactly(tx, table, and(isUnlocked, isInPart));
  }
}
