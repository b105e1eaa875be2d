import type { Feature } from '../../../feature';
import { listOwnRequests } from './list-own-requests';
import { listRequests } from './list-requests';

export const requestsFeature: Feature = { useCases: { listRequests, listOwnRequests } };

export {
  fileGapRequest,
  fileKioskRequest,
  fileRequest,
  type RequestDraft,
  type Requester,
} from './file-request';
export { findRequests, presentRequest, revisionOfRequest, showRequest } from './list-requests';
export {
  countOpenRequests,
  isAsAsked,
  isOpenRequest,
  punchOf,
  readUndecidedKioskPunches,
} from './open-requests';
