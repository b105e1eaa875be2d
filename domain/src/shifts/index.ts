export * from './history';
export * from './punch-time';
export * from './shift';
