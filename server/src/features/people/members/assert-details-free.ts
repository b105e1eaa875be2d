import { and, eq, ne, or } from 'drizzle-orm';
import { members, users, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { invalidInput } from '../../../refusal';
import { readMembers } from './read-members';

/** An address or a payroll id names one person in a company. Call it with the company locked. */
export async function assertDetailsFree(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  { email, payrollId }: { email?: string | null; payrollId?: string | null },
): Promise<void> {
  const holders = {
    email: email && or(eq(members.email, email), eq(users.email, email)),
    payrollId: payrollId && eq(members.payrollId, payrollId),
  };
  for (const [field, holdsIt] of Object.entries(holders)) {
    if (!holdsIt) continue;
    for await (const other of await readMembers(
      tx,
      companyId,
      and(holdsIt, ne(members.id, memberId)),
    ))
      throw invalidInput(
        other.status === 'active'
          ? { field, reason: 'taken', message: 'Another member has it' }
          : { field, reason: 'taken_by_removed', message: 'A removed member has it' },
      );
  }
}
