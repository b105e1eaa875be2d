export * from './punch-time';
export * from './qr-payload';
export * from './decide-punch';
export { endForgotten, SAME_ARRIVAL, shiftLeftOpen } from './decide-start';
export type * from './punch';
