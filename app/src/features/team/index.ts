import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Team: undefined;
    Member: { memberId: string };
  }
}

export const teamFeature: AppFeature = { screens: {} };
