import {
  addDays,
  type DateRange,
  type Instant,
  type LocalDate,
  type Span,
} from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, between, eq, sql } from 'drizzle-orm';
import {
  inList,
  insertAll,
  lockDifferences,
  members,
  prepared,
  shifts,
  type Slots,
  type CompanyRow,
  type Transaction,
} from '#db';
import { invalidInput } from '../../../refusal';
import { firstUnlockedDate } from './first-unlocked-date';
import { markLockedNights } from './locked-nights';
import { assertNothingInTheWay } from './obstacles';
import { forgetUnlocked } from './relocking/unlocked-figures';
import { announceStatements, storeDays } from './store-days';

/** Further than this from a range, no unlocked shift can change its figures. */
const NEARBY_DAYS = 4;
/** MariaDB makes a table of a list of 1,000 values, and then no longer reads along the key. */
const MEMBERS_AT_ONCE = 500;

/**
 * Stores the figures without locking any member, so that punches go on meanwhile. It then holds
 * them all until the commit, just long enough to redo those whose shifts changed in that time.
 */
export async function lockDays(
  tx: Transaction,
  company: CompanyRow,
  { id: lockId, through }: { id: string; through: LocalDate },
  now: Instant,
): Promise<void> {
  assertEnded(wallClockOf(company.timeZone).startOf(addDays(through, 1)), now);
  const range = { from: await firstUnlockedDate(tx, company), to: through };
  const before = await fingerprints(tx, company, range);
  const stored = await storeDays(tx, company, range, now);
  await announceStatements(tx, company, through, [...stored], now);

  const after = await fingerprints(tx, company, range, { locking: true });
  const changed = [...after.keys()].filter((id) => after.get(id) !== before.get(id));
  const redone = changed.length > 0 ? await storeDays(tx, company, range, now, changed) : [];
  const untold = [...redone].filter(([id]) => !stored.get(id)?.newsOn);
  await announceStatements(tx, company, through, untold, now);
  const outcomes = new Map([...stored, ...redone]);

  await markLockedNights(tx, company.id, outcomes);
  await assertNothingInTheWay(tx, company, through, [...outcomes.values()], now);
  for (const { nightEndsAt } of outcomes.values()) assertEnded(nightEndsAt ?? now, now);

  const differences = [...outcomes].flatMap(([memberId, { differences: days }]) =>
    days.length > 0 ? { companyId: company.id, lockId, memberId, days } : [],
  );
  await insertAll(tx, lockDifferences, differences);
  await forgetUnlocked(tx, company.id, range);
}

function assertEnded(endAt: Instant, now: Instant): void {
  if (endAt <= now) return;
  const message = 'Only days that have ended, their nights included, can be locked';
  throw invalidInput({ field: 'through', reason: 'day_not_ended', message });
}

const readNames = prepared((db, { companyId, locking }: Slots<'companyId', 'locking'>) => {
  const everyone = db
    .select({ id: members.id, displayName: members.displayName })
    .from(members, { forceIndex: 'PRIMARY' })
    .where(eq(members.companyId, companyId));
  return locking ? everyone.for('update') : everyone;
});

const readShiftSums = prepared((db, which: Slots<'companyId' | 'memberIds' | keyof Span>) =>
  db
    .select({
      id: shifts.memberId,
      sum: sql<string>`sum(crc32(concat(${shifts.id}, ${shifts.revision})))`,
    })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(
      and(
        eq(shifts.companyId, which.companyId),
        // With no members named, it would read the company's whole history.
        inList(shifts.memberId, which.memberIds),
        between(shifts.startAt, which.startAt, which.endAt),
      ),
    )
    .groupBy(shifts.companyId, shifts.memberId),
);

/** For each member, a text that differs once their name, or any shift near the range, has changed. */
async function fingerprints(
  tx: Transaction,
  { id: companyId, timeZone }: CompanyRow,
  { from, to }: DateRange,
  hold: { locking?: true } = {},
): Promise<Map<string, string>> {
  const names = await readNames(tx, { companyId, ...hold });
  const nearby = { from: addDays(from, -NEARBY_DAYS), to: addDays(to, NEARBY_DAYS) };
  const span = wallClockOf(timeZone).spanOf(nearby);
  const sumOf = new Map<string, string>();
  for (let first = 0; first < names.length; first += MEMBERS_AT_ONCE) {
    const memberIds = names.slice(first, first + MEMBERS_AT_ONCE).map(({ id }) => id);
    for (const { id, sum } of await readShiftSums(tx, { companyId, memberIds, ...span }))
      sumOf.set(id, sum);
  }
  return new Map(names.map(({ id, displayName }) => [id, `${sumOf.get(id)} ${displayName}`]));
}
