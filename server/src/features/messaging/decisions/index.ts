export { assertMayAskMore, countsTowardLimit } from './limit-requests';
export { closeRequest, type RequestCall, type RequestSubject } from './close-request';
export { presentDecision } from './present-decision';
