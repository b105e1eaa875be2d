export { CoverRequestRow } from './cover-request-row';
export { SwapSheet } from './swap-sheet';
export { useCoverWords } from './use-cover-words';
