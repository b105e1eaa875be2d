import { scopeOf, type Access, type Role } from '@attendance/contract';
import type { ComponentType } from 'react';
import type { Translated } from '../i18n';
import type { Glyph } from '../ui';
import type { FilterName } from './filters';
import { lazyScreen } from './lazy-screen';

/** Each screen's name and what it is opened with. A feature adds its own in its `index.ts`. */
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

/** A visitor is signed out, and a newcomer is signed in but in no company. */
export type Audience = 'visitor' | 'newcomer' | Role | 'display';

/** Who may open a screen, in the words that routes use. */
export type ScreenAccess = Access | 'visitor' | 'newcomer';

export function admits(access: ScreenAccess, audience: Audience): boolean {
  if (access === 'visitor' || access === 'newcomer' || access === 'display')
    return access === audience;
  if (audience === 'display') return false;
  if (access === 'anyone') return true;
  if (audience === 'visitor') return false;
  if (access === 'user') return true;
  return audience !== 'newcomer' && (access === 'member' || Boolean(scopeOf(audience, access)));
}

export interface ScreenDefinition {
  /** Its link, such as `team/:memberId`. Other parameters travel in the query, so all are strings. */
  path: string;
  access: ScreenAccess;
  component: ComponentType;
  /** For a screen that is a tab, or in the side bar. */
  tab?: { icon: Glyph; label: Translated<string>; useBadge?: () => number };
  /** Hides the side bar. */
  fullScreen?: boolean;
  /** The filters that it takes from the screens before it, and hands on. */
  keeps?: FilterName[];
  /** Where Back leads from a link to it, if that is not a shorter part of its own path. */
  parentPath?: string;
}

export interface AppFeature {
  screens: Partial<Record<ScreenName, ScreenDefinition>>;
  /** Mounted beside the screens for as long as a member is signed in. It may use `useGo`. */
  Companion?: ComponentType;
}

/** A screen whose code is loaded when it is first opened. */
export function screenAt(
  path: string,
  access: ScreenAccess,
  load: () => Promise<{ default: ComponentType }>,
  options?: Pick<ScreenDefinition, 'tab' | 'fullScreen' | 'keeps' | 'parentPath'>,
): ScreenDefinition {
  return { path, access, component: lazyScreen(load), ...options };
}
