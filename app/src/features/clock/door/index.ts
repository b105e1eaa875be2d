import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    PairDisplay: { code?: string } | undefined;
    Door: undefined;
  }
}

/** What the tablet at the door shows. A manager looks after it in `displays`. */
export const doorFeature: AppFeature = {
  screens: {
    PairDisplay: screenAt('pair', 'anyone', () => import('./pair-display-screen')),
    Door: screenAt('door', 'display', () => import('./door-screen')),
  },
};
