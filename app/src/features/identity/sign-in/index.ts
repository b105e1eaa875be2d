import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    SignIn: undefined;
  }
}

export const signInFeature: AppFeature = {
  screens: {
    SignIn: screenAt('sign-in', 'visitor', () => import('./sign-in-screen')),
  },
};

export { InviteCodeField } from './invite-code-field';
