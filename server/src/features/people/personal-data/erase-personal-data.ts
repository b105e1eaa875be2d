import { FORMER_EMPLOYEE } from '@attendance/contract';
import type { SQL } from 'drizzle-orm';
import { members, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { isMember } from '../../company/memberships';
import { eraseLockedName } from '../../payroll/figures';
import { eraseBlockNotes } from '../../scheduling/schedules';
import {
  ACCOUNT_TABLES,
  isOwnedBy,
  MEMBER_TABLES,
  SHARED_TABLES,
  type PersonalTable,
} from './personal-tables';

export async function eraseAccount(tx: Transaction, userId: string): Promise<void> {
  for (const personal of ACCOUNT_TABLES)
    await eraseRows(tx, personal, isOwnedBy(personal, [userId]));
}

export async function eraseMember(tx: Transaction, member: MemberKey): Promise<void> {
  await tx
    .update(members)
    .set({ displayName: FORMER_EMPLOYEE, isErased: true })
    .where(isMember(member));
  await eraseLockedName(tx, member);
  await eraseBlockNotes(tx, member);
  for (const personal of [...MEMBER_TABLES, ...SHARED_TABLES])
    await eraseRows(tx, personal, isOwnedBy(personal, [member.memberId], member.companyId));
}

export async function eraseRows(
  tx: Transaction,
  personal: PersonalTable,
  theirs: SQL | undefined,
): Promise<void> {
  if (personal.erase === 'rows') await tx.delete(personal.table).where(theirs);
  else if (personal.erase !== 'nothing') {
    const emptied = Object.fromEntries(personal.erase.map((column) => [column, null]));
    await tx.update(personal.table).set(emptied).where(theirs);
  }
}
