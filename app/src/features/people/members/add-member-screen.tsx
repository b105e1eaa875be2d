import type { ReactNode } from 'react';
import { MemberForm } from './member-form';

export default function AddMemberScreen(): ReactNode {
  return <MemberForm />;
}
