import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Shift: { shiftId: string };
    CorrectShift: { shiftId: string; refusedPunchId?: string };
    /** `start` and `end` are times to fill in. */
    MissingShift: {
      date: string;
      memberId?: string;
      start?: string;
      end?: string;
      refusedPunchId?: string;
    };
    Requests: undefined;
  }
}

export const correctionsFeature: AppFeature = {
  screens: {
    Shift: screenAt('shifts/:shiftId', 'timesheets.read', () => import('./shift/shift-screen')),
    CorrectShift: screenAt(
      'shifts/:shiftId/correct',
      'shifts.work',
      () => import('./forms/correct-shift-screen'),
    ),
    MissingShift: screenAt(
      'missing-shift/:date',
      'shifts.work',
      () => import('./forms/missing-shift-screen'),
    ),
    Requests: screenAt('requests', 'shifts.work', () => import('./requests/requests-screen')),
  },
};

export { ReasonSheet } from './forms/reason-sheet';
export { TimesForm } from './forms/times-form';
export { RequestRow } from './requests/request-row';
export { RequestsLink } from './requests/requests-link';
export { FlagNotices } from './shift/flag-notices';
export { flagStrings } from './shift/flag-strings';
export { HistoryEntryRow } from './shift/shift-history';
export { useAcceptShift } from './shift/use-accept-shift';
export { useShiftStrings } from './use-shift-strings';
