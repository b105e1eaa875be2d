import { members } from './schema';

/** All that admitting a caller needs of their member. */
export const membershipColumns = {
  companyId: members.companyId,
  memberId: members.id,
  role: members.role,
  leftOn: members.leftOn,
};
