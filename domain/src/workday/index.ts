export * from './doubt';
export * from './headline';
export * from './loose-ends';
export * from './timeline';
export * from './workday';
export * from './job-on-rota';
