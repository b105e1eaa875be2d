import type { Zone } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { metresBetween, zoneAt, type LocationFix } from '@attendance/domain/zones';
import type { Device, LocationAccess, WatchReach } from '../../device/ports';
import type { WatchPlan } from './watch-plan';

/** The zone walked to since the shift began, which a restarted app must go on watching. */
const WALKED_TO_KEY = 'watched-zone';
/** An exit reported this soon after arming may have been caused by the arming. */
const ARMING_EXIT_WITHIN = 10 * MINUTE;
const MAX_VAGUE_ARMING_EXITS = 3;

/**
 * The system's watch. It is set on the one zone that the person is in, because a phone reports an
 * exit from every other zone as soon as it is given one.
 */
export class Fence {
  private armed: { setting: string; reach: WatchReach; at: number } | null = null;
  /** An earlier run of the app may have left a watch behind. */
  private mayBeRunning = true;
  private armingExits = 0;

  constructor(private readonly device: Device) {}

  async zoneOf({ zones, startZone }: WatchPlan): Promise<Zone> {
    const walkedTo = await this.device.storage.get(WALKED_TO_KEY);
    return zones.find(({ id }) => id === walkedTo) ?? startZone;
  }

  async arm(plan: WatchPlan, access: LocationAccess | null): Promise<WatchReach> {
    const { id, lat, lng, radiusM } = await this.zoneOf(plan);
    const zone = { id, lat, lng, radiusM };
    const setting = JSON.stringify([zone, access]);
    if (this.armed?.setting === setting) return this.armed.reach;

    this.armed = null;
    this.mayBeRunning = true;
    const reach = await this.device.location.watch(zone);
    this.armed = { setting, reach, at: this.device.now() };
    return reach;
  }

  async disarm(): Promise<void> {
    if (!this.mayBeRunning) return;
    this.armed = null;
    this.armingExits = 0;
    await this.device.location.stopWatching();
    await this.device.storage.remove(WALKED_TO_KEY);
    this.mayBeRunning = false;
  }

  /** After a false exit the system takes the person to be outside, and would miss the true one. */
  async noteFalseExit({ zones }: WatchPlan, fix: LocationFix): Promise<void> {
    const inside = zoneAt(zones, fix);
    const toEdge = (zone: Zone): number => metresBetween(zone, fix) - zone.radiusM;
    const nearest = inside ?? zones.reduce((a, b) => (toEdge(b) < toEdge(a) ? b : a));
    await this.device.storage.set(WALKED_TO_KEY, nearest.id);

    // Arming again after each of those would never end.
    const followsArming =
      this.armed !== null && this.device.now() - this.armed.at < ARMING_EXIT_WITHIN;
    this.armingExits = followsArming ? this.armingExits + 1 : 0;
    if (this.armingExits <= (inside ? 1 : MAX_VAGUE_ARMING_EXITS)) this.armed = null;
  }
}
