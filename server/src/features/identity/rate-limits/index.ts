export {
  countIfAllowed,
  countOrRefuse,
  limitFailures,
  uncount,
  type RateLimit,
} from './rate-limit';
