export { StartOfTerm } from './start-of-term';
export { currentTerm } from './term';
export { TermHistory } from './term-history';
export { useIsLocked } from './use-is-locked';
export { useSince } from './use-since';
export { useTermEditing } from './use-term-editing';
export { usePolicy } from './use-policy';
