import { lazyScreen, MEMBERS, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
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
      component: lazyScreen(() => import('./shift/shift-screen')),
    },
    CorrectShift: {
      path: 'shifts/:shiftId/correct',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./forms/correct-shift-screen')),
    },
    MissingShift: {
      path: 'missing-shift/:date',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./forms/missing-shift-screen')),
    },
    Requests: {
      path: 'requests',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./requests/requests-screen')),
    },
  },
};

export { ReasonSheet } from './forms/reason-sheet';
export { TimesForm } from './forms/times-form';
export { RequestsLink } from './requests/requests-link';
export { flagStrings } from './shift/flag-strings';
export { useAcceptShift } from './shift/use-accept-shift';
export { useShiftStrings } from './use-shift-strings';
