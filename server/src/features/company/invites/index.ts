import type { Feature } from '../../../feature';
import { getInvite, renewInvite } from './issue-invite';

export const invitesFeature: Feature = { useCases: { getInvite, renewInvite } };

export { issueInvite } from './issue-invite';
