export * from './count-attendance';
export * from './expected-days';
export * from './forecast-week';
export * from './current-status';
export type { EndedSpan } from './stays';
export { latestStartOf } from './punctuality';
export * from './planned-work';
