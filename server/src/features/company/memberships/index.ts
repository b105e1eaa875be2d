export { addMembers, lockUnattachedUser } from './add-members';
export { findActiveMembership } from './find-active-membership';
export {
  assertInReach,
  assertMembers,
  isInReach,
  isMember,
  lockMember,
  memberInView,
} from './member-in-view';
export { readActiveMembers } from './read-active-members';
export { sortByName } from './sort-by-name';
