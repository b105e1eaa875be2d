export { RemoveTerm } from './remove-term';
export { StartOfTerm } from './start-of-term';
export { TermHistory } from './term-history';
export { TermMissing } from './term-missing';
export { useIsLocked } from './use-is-locked';
