import { lazyScreen, screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    WorkingHours: undefined;
    MemberSchedule: { memberId: string };
    /** For the people who are ticked on Team. */
    SelectedHours: undefined;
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
    SelectedHours: screenAt('team/hours', 'hours.manage', () => import('./selected-hours-screen')),
    CorrectHours: { path: 'setup/hours/:from', access: 'hours.manage', component: hoursScreen },
  },
};
