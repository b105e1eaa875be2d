import type { Circle, LocationFix } from '@attendance/domain/zones';
import type { Withheld } from './permission';

export type LocationAccess = Withheld | 'services_off' | 'approximate' | 'while_in_use' | 'always';

export interface WatchedZone extends Circle {
  id: string;
}

/** `foreground` lasts only while the app or page is open. */
export type WatchReach = 'background' | 'foreground';

/** The phone's geofence, or a fix that was taken while the app was in view. */
export type ExitSource = 'geofence' | 'fix';

export interface LocationService {
  /** Neither prompts nor reads a position. */
  access(): Promise<LocationAccess>;
  requestAccess(reach: WatchReach): Promise<LocationAccess>;
  /** Only where permission can change while the app stays in view. */
  onAccessChange?(listener: () => void): void;
  /** Never a cached fix. Null when none came in time. */
  freshFix(timeLimitMs: number): Promise<LocationFix | null>;
  /** Only on a phone: the last fix that the system took for anyone, if it is that recent. */
  lastFix?(maxAgeMs: number): Promise<LocationFix | null>;
  /** Replaces any earlier watch. One that is resumed keeps the geofence that an earlier run set. */
  watch(zone: WatchedZone, isResumed?: boolean): Promise<WatchReach>;
  /** Safe to call with no watch running and no permission. */
  stopWatching(): Promise<void>;
  /**
   * Sets the one listener for a possible exit, which is a hint to confirm and no proof. A
   * background task stays alive until the listener's promise settles.
   */
  onPossibleExit(listener: (source?: ExitSource) => Promise<void>): void;
  /** Sets the one listener for a geofence that is about to be set, or finds the phone inside. */
  onFenceNews?(listener: (news: 'set' | 'entered') => Promise<void>): void;
}
