import { lazyScreen, MEMBERS, type AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    WorkingHours: undefined;
    MemberSchedule: { memberId: string };
    /** The company's entry of that date, or a member's. */
    CorrectHours: { from: string; memberId?: string };
    Patterns: undefined;
    /** With no id, a new one. */
    Pattern: { patternId?: string } | undefined;
    AssignPattern: { patternId: string };
    /** Any date of the week to show. */
    Rota: { date?: string } | undefined;
    MySchedule: undefined;
  }
}

const hoursScreen = lazyScreen(() => import('./hours/hours-screen'));

export const schedulesFeature: AppFeature = {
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
    Patterns: {
      path: 'setup/patterns',
      audiences: ['manager'],
      component: lazyScreen(() => import('./patterns/patterns-screen')),
    },
    Pattern: {
      path: 'setup/pattern/:patternId?',
      audiences: ['manager'],
      component: lazyScreen(() => import('./patterns/pattern-screen')),
    },
    AssignPattern: {
      path: 'setup/patterns/:patternId/people',
      audiences: ['manager'],
      component: lazyScreen(() => import('./patterns/assign-pattern-screen')),
    },
    Rota: {
      path: 'rota',
      audiences: ['manager'],
      component: lazyScreen(() => import('./rota/rota-screen')),
    },
    MySchedule: {
      path: 'my-schedule',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./rota/my-schedule-screen')),
    },
  },
};
