import type { Zone } from '@attendance/contract';
import { metresBetween, zoneAt, type LocationFix } from '@attendance/domain/zones';
import type { Device, LocationAccess, WatchReach } from '../../device/ports';
import { readJson } from '../stored-json';
import { ARMING_EXIT_WITHIN } from './fence-events';
import type { WatchPlan } from './watch-plan';

/** The zone walked to since the shift began, which a restarted app must go on watching. */
const WALKED_TO_KEY = 'watched-zone';
const ARMING_KEY = 'fence';
const MAX_VAGUE_ARMING_EXITS = 3;

/** Stored, because most wakes are a new process, which must not arm again what is armed. */
interface Arming {
  /** The zone and the permission. Null once it has to be armed again. */
  setting: string | null;
  at: number;
  /** False exits in a row that each followed an arming. */
  armingExits: number;
}

/**
 * The system's watch. It is set on the one zone that the person is in, because a phone reports an
 * exit from every other zone as soon as it is given one.
 */
export class Fence {
  /** What this run of the app has asked the system for. */
  private armed: { setting: string; reach: WatchReach } | null = null;
  /** An earlier run of the app may have left a watch behind. */
  private mayBeRunning = true;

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
    const stored = await this.readArming();
    const isResumed = stored?.setting === setting;
    const reach = await this.device.location.watch(zone, isResumed);
    this.armed = { setting, reach };
    if (!isResumed)
      await this.keepArming({
        setting,
        at: this.device.now(),
        armingExits: stored?.armingExits ?? 0,
      });
    return reach;
  }

  async disarm(): Promise<void> {
    if (!this.mayBeRunning) return;
    this.armed = null;
    await this.device.storage.remove(ARMING_KEY);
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
    const { setting = null, at = 0, armingExits: before = 0 } = (await this.readArming()) ?? {};
    const armingExits = this.device.now() - at < ARMING_EXIT_WITHIN ? before + 1 : 0;
    const armsAgain = armingExits <= (inside ? 1 : MAX_VAGUE_ARMING_EXITS);
    await this.keepArming({ setting: armsAgain ? null : setting, at, armingExits });
    if (armsAgain) this.armed = null;
  }

  private readArming(): Promise<Arming | null> {
    return readJson(this.device.storage, ARMING_KEY);
  }

  /** With the disk full, the next run arms again. */
  private keepArming(arming: Arming): Promise<void> {
    return this.device.storage.set(ARMING_KEY, JSON.stringify(arming)).catch(() => undefined);
  }
}
