import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    WorkingHours: undefined;
    MemberSchedule: { memberId: string };
    Patterns: undefined;
    Rota: undefined;
    MySchedule: undefined;
  }
}

export const schedulesFeature: AppFeature = { screens: {} };
