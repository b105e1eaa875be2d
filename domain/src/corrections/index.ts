export * from './fix';
export * from './fix-for-punch';
export * from './fix-for-shift';
export * from './place-times';
export * from './obstacles';
