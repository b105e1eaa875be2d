import { screenAt, type AppFeature } from '#runtime';

export { LeaveRow } from './leave-row';
export { LeaveShortcuts } from './leave-shortcuts';
export { LeaveCalendarButton, LeaveLink } from './links';
export { MarkAsLeave } from './mark-as-leave';
export { OffSickButton } from './off-sick-button';
export { useLeaveWords } from './use-leave-words';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    MyLeave: undefined;
    PersonsLeave: { memberId: string };
    /** The reader's own, unless a member is named. */
    NewLeave: { memberId?: string } | undefined;
    LeaveForMany: undefined;
    LeaveCalendar: { month?: string } | undefined;
  }
}

export const leaveFeature: AppFeature = {
  screens: {
    MyLeave: screenAt('my-leave', 'leave.enter', () => import('./persons-leave-screen')),
    PersonsLeave: screenAt(
      'leave/people/:memberId',
      'timesheets.read',
      () => import('./persons-leave-screen'),
    ),
    NewLeave: screenAt('leave/new', 'leave.enter', () => import('./form/new-leave-screen')),
    LeaveForMany: screenAt(
      'leave/enter',
      'rota.change',
      () => import('./form/leave-for-many-screen'),
      { keeps: ['team'] },
    ),
    LeaveCalendar: screenAt(
      'leave',
      'rota.read',
      () => import('./calendar/leave-calendar-screen'),
      { parentPath: 'rota', keeps: ['team'] },
    ),
  },
};
