import type { MemberChanges } from '@attendance/contract';
import type { MemberRow } from '#db';
import type { MemberCaller } from '../../../callers';
import { Refusal } from '../../../refusal';

/** Each of these takes a role from whoever holds one, or gives it back. */
const ACCESS = ['status', 'leftOn', 'userId'] as const;

/** An API key gives nobody a role, and takes none away. It may send back what is stored already. */
export function assertKeyKeepsRoles(
  { apiKeyId }: MemberCaller,
  member: MemberRow,
  changes: Partial<Pick<MemberRow, 'role' | (typeof ACCESS)[number]>> &
    Pick<MemberChanges, 'supervises'>,
): void {
  if (!apiKeyId) return;
  const guarded = member.role === 'employee' ? (['role'] as const) : (['role', ...ACCESS] as const);
  const changesTeams = member.role === 'supervisor' && changes.supervises;
  if (
    changesTeams ||
    guarded.some((field) => changes[field] !== undefined && changes[field] !== member[field])
  )
    throw new Refusal('forbidden', { detail: 'An API key cannot change who holds a role.' });
}
