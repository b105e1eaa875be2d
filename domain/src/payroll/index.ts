export * from './layouts';
export * from './names';
export * from './puantaj';
export * from './split-pay';
