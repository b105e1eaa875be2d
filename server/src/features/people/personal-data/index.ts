export { deleteMembers, hasRecords } from './delete-members';
export { eraseAccount, eraseMember } from './erase-personal-data';
export { movePersonalData } from './move-personal-data';
export { readAccountData, readMemberData } from './read-personal-data';
