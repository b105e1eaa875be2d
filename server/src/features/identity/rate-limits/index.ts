export { limitFailures, refund, spend, type RateLimit } from './rate-limit';
