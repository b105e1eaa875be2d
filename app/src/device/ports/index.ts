export type * from './camera';
export type * from './device';
export type * from './files';
export type * from './location';
export type * from './map';
export type * from './notifications';
export type * from './signal';
export type * from './storage';
