import type { Zone } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import type { LocationAccess } from '../../device/ports';
import { knownShifts, openShiftOf } from '../known-shifts';
import { canLocate } from '../location-access';
import type { Work } from '../work';

export type WhyNoWatch = 'off_shift' | 'no_consent' | 'no_permission' | 'no_zone';

export interface WatchPlan {
  work: Work;
  shiftStartAt: Instant;
  startZone: Zone;
  zones: Zone[];
}

/** Whether a watch should be running, from state alone. */
export function planWatch(
  work: Work | null,
  access: LocationAccess | null,
  now: Instant,
): WatchPlan | WhyNoWatch {
  const shift = work && openShiftOf(knownShifts(work, now));
  if (!shift) return 'off_shift';
  const zones = work.today?.zones ?? [];
  const startZone = zones.find(({ id }) => id === shift.zoneId);
  if (!startZone) return 'no_zone';
  if (!work.consent) return 'no_consent';
  if (!canLocate(access)) return 'no_permission';
  return { work, shiftStartAt: shift.startAt, startZone, zones };
}
