import type { Feature } from '../../../feature';
import { getInvite, renewInvite } from './issue-invite';
import { joinCompany } from './join-company';
import { acceptOffer, declineOffer, listOffers } from './offers';

export const invitesFeature: Feature = {
  useCases: { getInvite, renewInvite, joinCompany, listOffers, acceptOffer, declineOffer },
};

export { issueInvite } from './issue-invite';
export { listOffers } from './offers';
