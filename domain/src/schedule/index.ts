export * from './block';
export * from './cycle';
export * from './faults';
export * from './place-block';
export * from './records';
export * from './schedules';
