import type { Feature } from '../../feature';
import { getInvite, renewInvite } from './issue-invite';
import { joinCompany } from './join-company';

export const invitesFeature: Feature = { useCases: { getInvite, renewInvite, joinCompany } };

export { issueInvite } from './issue-invite';
