export { PayCalendar } from './pay-calendar';
export * from './pay-day';
export * from './presets';
export * from './rates';
export * from './rules';
export * from './totals';
export { calculatePay } from './calculate-pay';
