import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    WorkLimits: undefined;
  }
}

export const limitsFeature: AppFeature = {
  screens: {
    WorkLimits: screenAt('setup/limits', 'hours.manage', () => import('./limits-screen')),
  },
};

export { LimitsRow } from './limits-row';
export { useWarningText } from './use-warning-text';
