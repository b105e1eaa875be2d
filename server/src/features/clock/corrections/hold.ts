import { and, eq } from 'drizzle-orm';
import type { MemberKey } from '../../../callers';
import {
  members,
  shiftRequests,
  shifts,
  type Queryable,
  type RequestRow,
  type ShiftRow,
  type Transaction,
} from '../../../db';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';

/** Until the commit, nobody else changes the member's shifts or requests, or locks their days. */
export async function holdMember(tx: Transaction, member: MemberKey): Promise<void> {
  found(await tx.select({ id: members.id }).from(members).where(isMember(member)).for('update'));
}

export async function readShift(db: Queryable, companyId: string, id: string): Promise<ShiftRow> {
  return found(
    await db
      .select()
      .from(shifts)
      .where(and(eq(shifts.companyId, companyId), eq(shifts.id, id))),
  );
}

export function holdShift(tx: Transaction, companyId: string, id: string): Promise<ShiftRow> {
  return holdOwnerOf(tx, () => readShift(tx, companyId, id));
}

export function holdRequest(tx: Transaction, companyId: string, id: string): Promise<RequestRow> {
  const isIt = and(eq(shiftRequests.companyId, companyId), eq(shiftRequests.id, id));
  return holdOwnerOf(tx, async () => found(await tx.select().from(shiftRequests).where(isIt)));
}

/** The first reading only tells whose row it is: it may change while their lock is awaited. */
async function holdOwnerOf<Row extends MemberKey>(
  tx: Transaction,
  read: () => Promise<Row>,
): Promise<Row> {
  await holdMember(tx, await read());
  return read();
}
