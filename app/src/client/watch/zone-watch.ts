import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { isClearOf, zoneAt } from '@attendance/domain/zones';
import type { ExitSource, LocationAccess, Signal, WatchReach } from '../../device/ports';
import { stampNow, type Parts } from '../parts';
import type { Stamp } from '../queue/entries';
import type { Session } from '../session';
import { createStore } from '../store';
import { refreshWork } from '../work';
import { zonesToJudge } from './current-zones';
import { Fence } from './fence';
import { FenceEvents, type FenceEvent } from './fence-events';
import { reportExit } from './report-exit';
import { planWatch, type WatchPlan, type WhyNoWatch } from './watch-plan';

export type WatchState = WatchReach | WhyNoWatch | 'failed';

export interface ZoneWatch {
  state: Signal<WatchState>;
  /** Null without consent, when the system is not even asked. */
  access: Signal<LocationAccess | null>;
  /** Makes the system's watch agree with the shift, the consent and the permission. */
  reconcile(): Promise<unknown>;
  lastFenceEvent(): Promise<FenceEvent | null>;
}

/** An `echo` repeats what the system believed already, so it tells of no exit at that time. */
type LookTrigger = 'reported_exit' | 'echo' | 'ping';

const FIX_TIME_LIMIT = 8 * SECOND;
const LAST_FIX_MAX_AGE = 2 * MINUTE;
const PING_EVERY = 5 * MINUTE;
/** Someone found outside after this long unwatched may have left at any time in between. */
const UNWATCHED_AFTER = 3 * PING_EVERY;

export function createZoneWatch(
  parts: Parts,
  session: Session,
  restored: Promise<void>,
): ZoneWatch {
  const { device, api, work } = parts;
  const { location, storage } = device;
  const state = createStore<WatchState>('off_shift');
  const access = createStore<LocationAccess | null>(null);
  const fence = new Fence(device);
  const events = new FenceEvents(parts);
  /** Only while a watch is wanted. Its times are the device's. */
  let round: { timer: ReturnType<typeof setInterval>; lookedAt: number; seenAt: number } | null =
    null;
  let confirming: Promise<void> | undefined;

  const reconcile = (): Promise<WatchPlan | null> =>
    storage.exclusively('watch', async () => {
      await restored;
      try {
        access.set(work.get()?.consent ? await location.access() : null);
        const plan = planWatch(work.get(), access.get(), parts.now());
        if (typeof plan === 'string') return await stop(plan);
        const startedAt = device.now() - (parts.now() - plan.shiftStartAt);
        round ??= { timer: setInterval(pingIfDue, MINUTE), lookedAt: startedAt, seenAt: startedAt };
        // An exit that was reported must still be confirmed, though arming again fails.
        state.set(await fence.arm(plan, access.get()).catch(() => 'failed' as const));
        return plan;
      } catch {
        state.set('failed');
        return null;
      }
    });

  async function stop(why: WhyNoWatch): Promise<null> {
    clearInterval(round?.timer);
    round = null;
    state.set(why);
    await fence.disarm();
    return null;
  }

  /** One fresh fix decides. Only after a reported exit does the lack of one end the shift. */
  async function look(cause: LookTrigger, stamp: Stamp): Promise<void> {
    if (!(await reconcile())) return;
    const fix = await location.freshFix(FIX_TIME_LIMIT);
    // Android gives an app in the background a fresh fix only a few times an hour.
    const lastFix =
      (!fix && cause !== 'ping' && (await location.lastFix?.(LAST_FIX_MAX_AGE))) || null;
    // The app was suspended meanwhile, so the fix, or its lack, says nothing of the stamped time.
    if (device.now() - stamp.at > MINUTE) return look(cause, stampNow(parts));
    // The shift, the consent or the permission may have gone while the fix was taken.
    const plan = await reconcile();
    if (!plan || !round) return;

    const wasWatched =
      (cause === 'reported_exit' && state.get() === 'background') ||
      stamp.at - round.seenAt < UNWATCHED_AFTER;
    const zone = await fence.zoneOf(plan);
    const zones = await zonesToJudge(api, plan.zones, fix ?? lastFix);
    // If that call found the session over, the exit must still be kept for the next sign-in.
    if (work.get() && !(await reconcile())) return;

    // The last fix may be from before the exit, so it can confirm one and never cancel one.
    const evidence = fix ?? lastFix;
    const isSeenOutside = evidence !== null && isClearOf(zones, evidence);
    if (isSeenOutside || (!fix && cause === 'reported_exit')) {
      const exit = { ...stamp, kind: 'exit', unconfirmed: !isSeenOutside || !wasWatched } as const;
      return reportExit(parts, plan.work.me, zone, exit);
    }
    if (!fix || !round) return;

    round.seenAt = stamp.at;
    if (cause !== 'ping') {
      await fence.noteFalseExit({ ...plan, zones }, fix);
      await reconcile();
    }
    // A ping is news only now, so it is never queued. A refusal means that this device is behind.
    if (zoneAt(zones, fix) && plan.work.waiting.length === 0)
      api.call('pingPresence', { body: { insideZone: true } }).catch(() => refreshWork(api));
  }

  /** In turn with other tabs too, so that one exit is queued once. */
  async function lookInTurn(cause: LookTrigger): Promise<void> {
    await restored;
    const stamp = stampNow(parts);
    await storage.exclusively('look', async () => {
      await parts.queue.reload();
      await look(cause, stamp);
    });
  }

  async function pingIfDue(): Promise<void> {
    await reconcile();
    if (!round || confirming || !device.foreground.get()) return;
    if (Math.abs(device.now() - round.lookedAt) < PING_EVERY) return;
    round.lookedAt = device.now();
    await lookInTurn('ping');
  }

  async function confirmExit(source?: ExitSource): Promise<void> {
    await restored;
    const isEcho = source === 'geofence' && (await events.note('left'));
    confirming ??= lookInTurn(isEcho ? 'echo' : 'reported_exit').finally(
      () => (confirming = undefined),
    );
    await confirming;
  }

  location.onPossibleExit(confirmExit);
  location.onFenceNews?.(async (news) => {
    await restored;
    await events.note(news);
  });
  location.onAccessChange?.(() => void reconcile());
  // When someone left is not for the next person on this phone to see.
  session.subscribe(() => session.get() ?? events.forget().catch(() => undefined));
  work.subscribe(() => void reconcile());
  device.foreground.subscribe(() => void pingIfDue());
  void pingIfDue();

  return { state, access, reconcile, lastFenceEvent: () => events.last() };
}
