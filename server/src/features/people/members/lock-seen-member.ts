import { lockCompany, type MemberRow, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { WriteRequest } from '../../../feature';
import { lockMember } from '../../company/memberships';
import { assertSeen } from '../../identity/writes';

/** Locks the company and then the member, who must be as the caller last saw them. */
export async function lockSeenMember(
  tx: Transaction,
  member: MemberKey,
  request: WriteRequest,
): Promise<MemberRow> {
  await lockCompany(tx, member.companyId);
  const row = await lockMember(tx, member);
  assertSeen(row, request);
  return row;
}
