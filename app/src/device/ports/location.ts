import type { Circle, LocationFix } from '@attendance/domain/zones';
import type { Withheld } from './permission';

export type LocationAccess = Withheld | 'services_off' | 'approximate' | 'while_in_use' | 'always';

export interface WatchedZone extends Circle {
  id: string;
}

/** `foreground` lasts only while the app or page is open. */
export type WatchReach = 'background' | 'foreground';

export interface LocationService {
  /** Neither prompts nor reads a position. */
  access(): Promise<LocationAccess>;
  requestAccess(reach: WatchReach): Promise<LocationAccess>;
  /** Only where permission can change while the app stays in view. */
  onAccessChange?(listener: () => void): void;
  /** Never a cached fix. Null when none came in time. */
  freshFix(timeLimitMs: number): Promise<LocationFix | null>;
  /** Replaces any earlier watch. */
  watch(zone: WatchedZone): Promise<WatchReach>;
  /** Safe to call with no watch running and no permission. */
  stopWatching(): Promise<void>;
  /**
   * Sets the one listener for a possible exit, which is a hint to confirm and no proof. A
   * background task stays alive until the listener's promise settles.
   */
  onPossibleExit(listener: () => Promise<void>): void;
}
