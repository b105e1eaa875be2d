import type { ReactNode } from 'react';
import { MemberForm } from './member-form';
import { WithMember } from './with-member';

export default function EditMemberScreen(): ReactNode {
  return <WithMember>{(member) => <MemberForm member={member} />}</WithMember>;
}
