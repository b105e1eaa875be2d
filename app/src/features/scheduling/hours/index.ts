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
      access: 'hours.manage',
      component: hoursScreen,
    },
    MemberSchedule: {
      path: 'team/:memberId/schedule',
      access: 'hours.manage',
      component: hoursScreen,
    },
    CorrectHours: { path: 'setup/hours/:from', access: 'hours.manage', component: hoursScreen },
  },
};
