export * from './breaches';
export * from './presets';
export * from './work-limits';
