import {
  matching,
  shiftRequests,
  shifts,
  type Queryable,
  type RequestRow,
  type ShiftRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import { found } from '../../../refusal';
import { lockMember } from '../../company/memberships';

export async function readShift(db: Queryable, companyId: string, id: string): Promise<ShiftRow> {
  return found(await db.select().from(shifts).where(matching(shifts, { companyId, id })));
}

export function holdShift(tx: Transaction, companyId: string, id: string): Promise<ShiftRow> {
  return holdOwnerOf(tx, () => readShift(tx, companyId, id));
}

export function holdRequest(tx: Transaction, companyId: string, id: string): Promise<RequestRow> {
  const isIt = matching(shiftRequests, { companyId, id });
  return holdOwnerOf(tx, async () => found(await tx.select().from(shiftRequests).where(isIt)));
}

/** The first reading only tells whose row it is: it may change while their lock is awaited. */
async function holdOwnerOf<Row extends MemberKey>(
  tx: Transaction,
  read: () => Promise<Row>,
): Promise<Row> {
  await lockMember(tx, await read());
  return read();
}
