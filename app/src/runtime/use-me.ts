import type { Company, Me } from '@attendance/contract';
import { createContext, useContext } from 'react';

export const MeContext = createContext<Me | null>(null);

/** For screens that only someone signed in can open. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('This screen needs a signed-in user');
  return me;
}

/** For screens that only a company's members can open. */
export function useMembership(): { memberId: string; isManager: boolean; company: Company } {
  const { membership, company } = useMe();
  if (!membership || !company) throw new Error('This screen needs a member');
  return { memberId: membership.id, isManager: membership.role === 'manager', company };
}
