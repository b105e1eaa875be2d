import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    LockHistory: undefined;
  }
}

export const lockFeature: AppFeature = {
  screens: {
    LockHistory: {
      path: 'reports/locks',
      audiences: ['manager'],
      component: lazyScreen(() => import('./history-screen')),
    },
  },
};

export { LockSheet } from './lock-sheet';
export { lockStrings } from './strings';
export { useLockMoves, type LockMove } from './use-lock-moves';
