export * from './amounts';
export * from './cent-sum';
export * from './fraction';
export * from './price';
