import { lazyScreen, screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    /** With `nights`, it opens with nights kept whole, ready to save. */
    PayRules: { nights?: 'whole' } | undefined;
    PayPresets: undefined;
    PayPreset: { name: string };
    CorrectPayRules: { from: string };
  }
}

const component = lazyScreen(() => import('./pay-rules-screen'));

export const payRulesFeature: AppFeature = {
  screens: {
    PayRules: { path: 'setup/pay-rules', access: 'pay.manage', component },
    CorrectPayRules: { path: 'setup/pay-rules/:from', access: 'pay.manage', component },
    PayPresets: screenAt('setup/presets', 'pay.manage', () => import('./presets/presets-screen')),
    PayPreset: screenAt(
      'setup/presets/:name',
      'pay.manage',
      () => import('./presets/preset-screen'),
    ),
  },
};

export { usePolicyTitle } from './presets/use-policy-title';
export { PresetOffer } from './presets/preset-offer';
export { hoursToEdit } from './policy-text';
