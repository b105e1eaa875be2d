export * from './wall-clock-of';
