export { RequestSummary } from './request-summary';
export { statusStrings } from './strings';
