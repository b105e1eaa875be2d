export { addMembers, lockUnattachedUser } from './add-members';
export { findActiveMembership } from './find-active-membership';
export { isMember, memberInView } from './member-in-view';
export { sortByName } from './sort-by-name';
