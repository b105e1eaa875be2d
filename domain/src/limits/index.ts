export * from './breaches';
export * from './work-limits';
