import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    SignIn: undefined;
  }
}

export const signInFeature: AppFeature = {
  screens: {
    SignIn: {
      path: 'sign-in',
      audiences: ['visitor'],
      component: lazyScreen(() => import('./sign-in-screen')),
    },
  },
};
