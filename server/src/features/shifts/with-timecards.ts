import type { Instant } from '@attendance/domain/calendar';
import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { companies, members, shifts, type ShiftRow, type Transaction } from '../../db';
import { found } from '../../refusal';
import { saveTimecards } from './save-timecards';
import { Timecard } from './timecard';

interface Scope {
  now: Instant;
  /** The earliest time that the work will touch. A card holds the shifts that had not ended before it. */
  since: Instant;
  /** Leave out members whom another transaction holds, rather than wait for them. */
  skipBusy?: boolean;
}

/** The one write path for shifts: locks the members, lets `work` change their cards, and saves them. */
export async function withTimecards<Result>(
  tx: Transaction,
  keys: readonly MemberKey[],
  { now, since, skipBusy }: Scope,
  work: (cards: Timecard[]) => Result | Promise<Result>,
): Promise<Result> {
  const companyIds = [...new Set(keys.map((key) => key.companyId))];
  const holders = await tx
    .select({
      companyId: members.companyId,
      memberId: members.id,
      userId: members.userId,
      status: members.status,
      lockedUntil: members.lockedUntil,
    })
    // A scan, which the optimiser prefers for a small table, would wait on other people's locks.
    .from(members, { forceIndex: 'PRIMARY' })
    .where(
      and(
        inArray(members.companyId, companyIds),
        inArray(
          members.id,
          keys.map((key) => key.memberId),
        ),
      ),
    )
    .for('update', skipBusy ? { skipLocked: true } : {});

  const companyRows = await tx.select().from(companies).where(inArray(companies.id, companyIds));
  const shiftsOf = new Map(holders.map(({ memberId }): [string, ShiftRow[]] => [memberId, []]));
  for (const shift of await readShifts(tx, companyIds, [...shiftsOf.keys()], since))
    shiftsOf.get(shift.memberId)?.push(shift);

  const cards = holders.map((holder) => {
    const company = found(companyRows.filter(({ id }) => id === holder.companyId));
    return new Timecard(holder, company, shiftsOf.get(holder.memberId) ?? [], now);
  });
  const result = await work(cards);
  await saveTimecards(tx, cards, now);
  return result;
}

export function withTimecard<Result>(
  tx: Transaction,
  member: MemberKey,
  scope: Omit<Scope, 'skipBusy'>,
  work: (card: Timecard) => Result | Promise<Result>,
): Promise<Result> {
  return withTimecards(tx, [member], scope, (cards) => work(found(cards)));
}

function readShifts(
  tx: Transaction,
  companyIds: string[],
  memberIds: string[],
  since: Instant,
): Promise<ShiftRow[]> {
  const ofMembers = and(inArray(shifts.companyId, companyIds), inArray(shifts.memberId, memberIds));
  const closed = tx
    .select()
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(and(ofMembers, gte(shifts.startAt, since - MAX_SHIFT_LENGTH), gte(shifts.endAt, since)));
  // By its own key, since an open shift is of any age if no server ran to close it.
  const open = tx
    .select()
    .from(shifts, { forceIndex: 'one_open_shift' })
    .where(and(ofMembers, eq(shifts.isOpen, 1)));
  return closed.unionAll(open);
}
