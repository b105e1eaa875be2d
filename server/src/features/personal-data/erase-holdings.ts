import { FORMER_EMPLOYEE } from '@attendance/contract';
import type { SQL } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { members, type Transaction } from '../../db';
import { isMember } from '../members';
import { eraseLockedName } from '../timesheets';
import { ACCOUNT_HOLDINGS, isOwnedBy, MEMBER_HOLDINGS, type Holding } from './holdings';

export async function eraseAccount(tx: Transaction, userId: string): Promise<void> {
  for (const holding of ACCOUNT_HOLDINGS) await erase(tx, holding, isOwnedBy(holding, [userId]));
}

export async function eraseMember(tx: Transaction, member: MemberKey): Promise<void> {
  await tx
    .update(members)
    .set({ displayName: FORMER_EMPLOYEE, isErased: true })
    .where(isMember(member));
  await eraseLockedName(tx, member);
  for (const holding of MEMBER_HOLDINGS)
    await erase(tx, holding, isOwnedBy(holding, [member.memberId], member.companyId));
}

async function erase(tx: Transaction, holding: Holding, theirs: SQL | undefined): Promise<void> {
  if (holding.erase === 'rows') await tx.delete(holding.table).where(theirs);
  else if (holding.erase !== 'nothing') {
    const emptied = Object.fromEntries(holding.erase.map((column) => [column, null]));
    await tx.update(holding.table).set(emptied).where(theirs);
  }
}
