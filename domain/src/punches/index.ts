export * from './punch-time';
export * from './qr-payload';
