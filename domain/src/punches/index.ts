export * from './punch-time';
export * from './qr-payload';
export * from './decide-punch';
export { endForgotten, shiftLeftOpen } from './decide-start';
export type * from './punch';
