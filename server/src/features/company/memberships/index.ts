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
export { readMatching } from './read-matching';
export { readPeople, type EmployedPerson } from './read-people';
export { firstByName, sortByName } from './sort-by-name';
export {
  lastDayOf,
  readSpells,
  spellColumns,
  spellsOf,
  withinSpells,
  type SpellDates,
} from './spells';
