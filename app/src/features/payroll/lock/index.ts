import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    LockHistory: undefined;
  }
}

export const lockFeature: AppFeature = {
  screens: {
    LockHistory: screenAt('reports/locks', 'payroll.read', () => import('./history-screen')),
  },
};

export { LockSheet } from './lock-sheet';
export { lockStrings } from './strings';
export { UNDECIDED, unsettledStrings } from './unsettled-strings';
export { useLockMoves, type LockMove } from './use-lock-moves';
