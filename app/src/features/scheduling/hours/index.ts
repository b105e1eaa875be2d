import { lazyScreen, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    WorkingHours: undefined;
    MemberSchedule: { memberId: string };
    /** The company's entry of that date, or a member's. */
    CorrectHours: { from: string; memberId?: string };
  }
}

const hoursScreen = lazyScreen(() => import('./hours-screen'));

export const hoursFeature: AppFeature = {
  screens: {
    WorkingHours: {
      path: 'setup/hours',
      audiences: ['manager'],
      component: hoursScreen,
    },
    MemberSchedule: {
      path: 'team/:memberId/schedule',
      audiences: ['manager'],
      component: hoursScreen,
    },
    CorrectHours: { path: 'setup/hours/:from', audiences: ['manager'], component: hoursScreen },
  },
};
