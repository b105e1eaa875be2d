import type { Feature } from '../../../feature';
import { addMember } from './add-member';
import { confirmTakeover } from './confirm-takeover';
import { deleteMember } from './delete-member';
import { detachAccount } from './detach-account';
import { linkMember } from './link-member';
import { getMember, listMembers } from './list-members';
import { handOver, leaveCompany, updateMember } from './update-member';

export const membersFeature: Feature = {
  useCases: {
    listMembers,
    getMember,
    addMember,
    updateMember,
    handOver,
    confirmTakeover,
    detachAccount,
    linkMember,
    deleteMember,
    leaveCompany,
  },
};

export { assertRoomFor } from './add-member';
export { changeMembership } from './change-membership';
export { readMembers, type MemberDetails } from './read-members';
