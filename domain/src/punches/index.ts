export * from './punch-time';
export * from './qr-payload';
export * from './decide-punch';
export type * from './punch';
