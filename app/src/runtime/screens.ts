import type { Role } from '@attendance/contract';
import type { ComponentType } from 'react';
import type { Translated } from '../i18n';
import type { Glyph } from '../ui';
import { lazyScreen } from './lazy-screen';

/** Each screen's name and what it is opened with. A feature adds its own in its `index.ts`. */
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

/** A visitor is signed out, and a newcomer is signed in but in no company. */
export type Audience = 'visitor' | 'newcomer' | Role | 'display';

export const MEMBERS: Audience[] = ['employee', 'manager'];
export const SIGNED_IN: Audience[] = ['newcomer', ...MEMBERS];

export interface ScreenDefinition {
  /** Its link, such as `team/:memberId`. Other parameters travel in the query, so all are strings. */
  path: string;
  audiences: Audience[];
  component: ComponentType;
  /** For a screen that is a tab. */
  tab?: { icon: Glyph; label: Translated<string>; useBadge?: () => number };
  /** Hides the side bar. */
  fullScreen?: boolean;
}

export interface AppFeature {
  screens: Partial<Record<ScreenName, ScreenDefinition>>;
  /** Mounted beside the screens for as long as a member is signed in. It may use `useGo`. */
  Companion?: ComponentType;
}

/** A screen whose code is loaded when it is first opened. */
export function screenAt(
  path: string,
  audiences: Audience[],
  load: () => Promise<{ default: ComponentType }>,
  options?: Pick<ScreenDefinition, 'tab' | 'fullScreen'>,
): ScreenDefinition {
  return { path, audiences, component: lazyScreen(load), ...options };
}
