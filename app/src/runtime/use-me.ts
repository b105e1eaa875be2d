import { may, type Company, type Me, type Permission } from '@attendance/contract';
import { createContext, useCallback, useContext } from 'react';

export const MeContext = createContext<Me | null>(null);

/** For screens that only someone signed in can open. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('This screen needs a signed-in user');
  return me;
}

interface OwnMembership {
  memberId: string;
  company: Company;

  /** With a member's id: whether the reader may do it to that member, who may be themselves. */
  may: (permission: Permission, about?: string) => boolean;
}

/** For screens that only a company's members can open. */
export function useMembership(): OwnMembership {
  const { membership, company } = useMe();
  if (!membership || !company) throw new Error('This screen needs a member');
  const { id: memberId, role } = membership;
  const mayThey = useCallback<OwnMembership['may']>(
    (permission, about) => may({ role, memberId }, permission, about),
    [role, memberId],
  );
  return { memberId, company, may: mayThey };
}
