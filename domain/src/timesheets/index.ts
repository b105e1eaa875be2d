export * from './compare-lines';
export * from './day-checks';
export * from './negative-periods';
export * from './sign-offs';
export * from './unpaid-extra';
export * from './whole-pay';
