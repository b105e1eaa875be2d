import { lazyScreen, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    PayRules: undefined;
    CorrectPayRules: { from: string };
  }
}

const component = lazyScreen(() => import('./pay-rules-screen'));

export const payRulesFeature: AppFeature = {
  screens: {
    PayRules: { path: 'setup/pay-rules', access: 'pay.manage', component },
    CorrectPayRules: { path: 'setup/pay-rules/:from', access: 'pay.manage', component },
  },
};

export { useRuleSentence } from './use-rule-sentence';
