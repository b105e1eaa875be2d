import { screenAt, type AppFeature } from '#runtime';

export { LeaveTypesRow } from './leave-types-row';
export { useLeaveTypes } from './use-leave-types';
export { useQuantity } from './use-quantity';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    LeaveTypes: undefined;
    /** With no id, a new one. */
    LeaveType: { typeId?: string } | undefined;
  }
}

export const leaveTypesFeature: AppFeature = {
  screens: {
    LeaveTypes: screenAt('setup/leave-types', 'pay.manage', () => import('./leave-types-screen')),
    LeaveType: screenAt(
      'setup/leave-type/:typeId?',
      'pay.manage',
      () => import('./leave-type-screen'),
      { parentPath: 'setup/leave-types' },
    ),
  },
};
