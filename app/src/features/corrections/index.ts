import { lazyScreen, MEMBERS, type AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Shift: { shiftId: string };
    CorrectShift: { shiftId: string };
    /** `start` and `end` are times to fill in. */
    MissingShift: { date: string; memberId?: string; start?: string; end?: string };
    Requests: undefined;
  }
}

export const correctionsFeature: AppFeature = {
  screens: {
    Shift: {
      path: 'shifts/:shiftId',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./shift-screen')),
    },
    CorrectShift: {
      path: 'shifts/:shiftId/correct',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./correct-shift-screen')),
    },
    MissingShift: {
      path: 'missing-shift/:date',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./missing-shift-screen')),
    },
    Requests: {
      path: 'requests',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./requests-screen')),
    },
  },
};

export { flagStrings } from './flag-strings';
export { ReasonSheet } from './reason-sheet';
export { RequestsLink } from './requests-link';
export { TimesForm } from './times-form';
export { useAcceptShift } from './use-accept-shift';
export { useShiftWords } from './use-shift-words';
