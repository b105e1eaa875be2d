export * from './count-attendance';
export * from './expected-days';
export * from './standing';
