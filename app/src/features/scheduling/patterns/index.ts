import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Patterns: undefined;
    /** With no id, a new one. */
    Pattern: { patternId?: string } | undefined;
    AssignPattern: { patternId: string };
  }
}

export const patternsFeature: AppFeature = {
  screens: {
    Patterns: {
      path: 'setup/patterns',
      audiences: ['manager'],
      component: lazyScreen(() => import('./patterns-screen')),
    },
    Pattern: {
      path: 'setup/pattern/:patternId?',
      audiences: ['manager'],
      component: lazyScreen(() => import('./pattern-screen')),
    },
    AssignPattern: {
      path: 'setup/patterns/:patternId/people',
      audiences: ['manager'],
      component: lazyScreen(() => import('./assign-pattern-screen')),
    },
  },
};

export { firstDayFor, placeOn, startingPlacesOf } from './starting-places';
export { patternStrings } from './strings';
