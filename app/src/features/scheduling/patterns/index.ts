import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Patterns: undefined;
    /** With no id, a new one. */
    Pattern: { patternId?: string } | undefined;
    /** The pattern's entry of that date. */
    CorrectPattern: { patternId: string; from: string };
    AssignPattern: { patternId: string };
  }
}

export const patternsFeature: AppFeature = {
  screens: {
    Patterns: screenAt('setup/patterns', 'hours.manage', () => import('./patterns-screen')),
    Pattern: screenAt(
      'setup/pattern/:patternId?',
      'hours.manage',
      () => import('./pattern-screen'),
      { parentPath: 'setup/patterns' },
    ),
    CorrectPattern: screenAt(
      'setup/pattern/:patternId/:from',
      'hours.manage',
      () => import('./pattern-screen'),
    ),
    AssignPattern: screenAt(
      'setup/patterns/:patternId/people',
      'hours.manage',
      () => import('./assign-pattern-screen'),
    ),
  },
};

export { daysOn, firstDayFor, placeOn, startingPlacesOf } from './starting-places';
export { patternStrings } from './strings';
