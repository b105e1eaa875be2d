export * from './company-row';
export * from './connection';
export * from './delete-in-batches';
export * from './failures';
export * from './ids';
export * from './schema';
export * from './transaction';
export * from './upsert';
