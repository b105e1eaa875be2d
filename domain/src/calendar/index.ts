export * from './dated';
export * from './dates';
export * from './durations';
export * from './months';
export * from './pay-periods';
export * from './spans';
export * from './times';
export * from './wall-clock';
