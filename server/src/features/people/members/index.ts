import type { Feature } from '../../../feature';
import { addMember } from './add-member';
import { confirmTakeover } from './confirm-takeover';
import { deleteMember } from './delete-member';
import { detachAccount } from './detach-account';
import { linkMember } from './link-member';
import { getMember, listMembers } from './list-members';
import { handOver, leaveCompany, updateMember } from './update-member';
import { updateMembers } from './update-members';

export const membersFeature: Feature = {
  useCases: {
    listMembers,
    getMember,
    addMember,
    updateMember,
    updateMembers,
    handOver,
    confirmTakeover,
    detachAccount,
    linkMember,
    deleteMember,
    leaveCompany,
  },
};

export { assertRoomFor } from './add-member';
export { applyMemberChanges } from './apply-member-changes';
export { changeMembership } from './change-membership';
export { readMembers, type MemberDetails } from './read-members';
