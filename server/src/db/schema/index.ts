// There are no foreign keys, so that the tables can be split by company across servers.
export * from './alerts';
export * from './attendance';
export * from './auth';
export * from './companies';
export * from './deletions';
export * from './displays';
export * from './locks';
export * from './members';
export * from './messages';
export * from './pay-terms';
export * from './pushes';
export * from './requests';
export * from './schedules';
export * from './shifts';
export * from './zones';
