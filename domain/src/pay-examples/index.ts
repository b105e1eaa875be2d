export * from './pay-setting';
export * from './worked-example';
