import type { Feature } from '../../../feature';
import { joinCompany } from './join-company';
import { acceptOffer, declineOffer, listOffers } from './offers';

export const joiningFeature: Feature = {
  useCases: { joinCompany, listOffers, acceptOffer, declineOffer },
};

export { listOffers } from './offers';
