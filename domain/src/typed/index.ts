export * from './fold-text';
export * from './read-date';
export * from './read-decimal';
export * from './read-point';
export * from './read-quantity';
export * from './read-time';
export type * from './reading';
export * from './name-order';
export * from './twelve-hours';
