export * from './fix';
export { looseBreaksIn } from './fix-for-break';
export * from './fix-for-punch';
export * from './fix-for-shift';
export * from './place-times';
export * from './obstacles';
