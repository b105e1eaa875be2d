export { eraseAccount, eraseMember } from './erase-holdings';
export { moveHoldings } from './move-holdings';
export { readAccountHoldings, readMemberHoldings } from './read-holdings';
