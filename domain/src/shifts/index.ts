export * from './history';
export * from './likely-length';
export * from './shift';
export * from './job-switches';
