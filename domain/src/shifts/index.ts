export * from './history';
export * from './shift';
