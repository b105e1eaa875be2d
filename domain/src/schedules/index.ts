export * from './block';
export * from './compare';
export * from './cycle';
export * from './faults';
export * from './place-block';
export * from './records';
export * from './schedules';
