export * from './amounts';
export * from './price';
