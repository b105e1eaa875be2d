import {
  matching,
  shiftRequests,
  shifts,
  type Queryable,
  type RequestRow,
  type ShiftRow,
  type Transaction,
} from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import { found } from '../../../refusal';
import { assertInReach, lockMember } from '../../company/memberships';

export async function readShift(db: Queryable, companyId: string, id: string): Promise<ShiftRow> {
  return found(await db.select().from(shifts).where(matching(shifts, { companyId, id })));
}

export function holdShift(tx: Transaction, caller: MemberCaller, id: string): Promise<ShiftRow> {
  return holdOwnerOf(tx, caller, () => readShift(tx, caller.companyId, id));
}

export function holdRequest(
  tx: Transaction,
  caller: MemberCaller,
  id: string,
): Promise<RequestRow> {
  const isIt = matching(shiftRequests, { companyId: caller.companyId, id });
  return holdOwnerOf(tx, caller, async () =>
    found(await tx.select().from(shiftRequests).where(isIt)),
  );
}

/** The first reading only tells whose row it is: it may change while their lock is awaited. */
async function holdOwnerOf<Row extends MemberKey>(
  tx: Transaction,
  caller: MemberCaller,
  read: () => Promise<Row>,
): Promise<Row> {
  const owner = await read();
  assertInReach(caller, owner.memberId);
  await lockMember(tx, owner);
  return read();
}
