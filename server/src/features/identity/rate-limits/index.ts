export {
  countIfAllowed,
  countOrRefuse,
  isUsedUp,
  limitFailures,
  uncount,
  type RateLimit,
} from './rate-limit';
