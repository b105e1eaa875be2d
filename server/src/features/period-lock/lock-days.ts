import { addDays, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, between, eq, sql } from 'drizzle-orm';
import { members, shifts, type CompanyRow, type Transaction } from '../../db';
import { storeFigures } from '../timesheets';
import { firstUnlockedDate } from './first-unlocked-date';
import { assertNothingInTheWay } from './obstacles';

/** Further than this from a range, no unlocked shift can change its figures. */
const NEARBY_DAYS = 4;

/**
 * Stores the figures without holding any member, so that punches go on meanwhile. It then holds
 * them all until the commit, just long enough to redo those whose shifts changed in that time.
 */
export async function lockDays(
  tx: Transaction,
  company: CompanyRow,
  through: LocalDate,
): Promise<void> {
  const range = { from: await firstUnlockedDate(tx, company), to: through };
  const before = await fingerprints(tx, company, range, { holding: false });
  const withoutRate = await storeFigures(tx, company, range);

  const after = await fingerprints(tx, company, range, { holding: true });
  const changed = [...after.keys()].filter((id) => after.get(id) !== before.get(id));
  if (changed.length > 0) {
    for (const id of changed) withoutRate.delete(id);
    for (const id of await storeFigures(tx, company, range, changed)) withoutRate.add(id);
  }
  await assertNothingInTheWay(tx, company, through, withoutRate.size);
}

/** For each member, a text that differs once their name, or any shift near the range, has changed. */
async function fingerprints(
  tx: Transaction,
  company: CompanyRow,
  { from, to }: DateRange,
  { holding }: { holding: boolean },
): Promise<Map<string, string>> {
  const everyone = tx
    .select({ id: members.id, displayName: members.displayName })
    .from(members, { forceIndex: 'PRIMARY' })
    .where(eq(members.companyId, company.id));
  const names = await (holding ? everyone.for('update') : everyone);

  const nearby = { from: addDays(from, -NEARBY_DAYS), to: addDays(to, NEARBY_DAYS) };
  const { startAt, endAt } = wallClockOf(company.timeZone).spanOf(nearby);
  const sums = await tx
    .select({
      id: shifts.memberId,
      sum: sql<string>`sum(crc32(concat(${shifts.id}, ${shifts.revision})))`,
    })
    .from(shifts)
    .where(and(eq(shifts.companyId, company.id), between(shifts.startAt, startAt, endAt)))
    .groupBy(shifts.memberId);
  const sumOf = new Map(sums.map(({ id, sum }) => [id, sum]));
  return new Map(names.map(({ id, displayName }) => [id, `${sumOf.get(id)} ${displayName}`]));
}
