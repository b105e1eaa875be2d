export { limitFailures, refund, spend, type Allowance } from './allowance';
