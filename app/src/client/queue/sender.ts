import type { SendingDevice, Signal } from '../../device/ports';
import type { Api } from '../api';
import { ApiError, isAboutThePerson, isRefusal, type FailureCode } from '../api-error';
import { isPastRetrying, waitAfter } from '../keep-trying';
import { createStore } from '../store';
import { refreshWork } from '../work';
import { deliver } from './deliver';
import type { Entry } from './entries';
import type { Queue } from './queue';

export interface Sender {
  /** Sends what waits, in order, until an entry gets no verdict. It never rejects. */
  flush(): Promise<void>;
  /** Waits for the latest flush, and starts none. */
  current(): Promise<void>;
  /** The ids of entries to pass over, while they are being sent another way. */
  withheld: Set<string>;
  /** Whether the latest attempt ended with no verdict. */
  isHeldUp: Signal<boolean>;
}

export function createSender(device: SendingDevice, api: Api, queue: Queue): Sender {
  const withheld = new Set<string>();
  const isHeldUp = createStore(false);
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  /** A time and not a flag, because the timers of an app in the background stand still. */
  let toldToWaitUntil = 0;
  let isTurnBooked = false;
  let isTodayBehind = false;
  let latestTurn = Promise.resolve();

  async function verdictOn(entry: Entry): Promise<FailureCode | null> {
    try {
      const delivery = await deliver(
        entry.company ? api.meantFor(entry.company.id) : api,
        entry,
        device.now(),
      );
      if (!delivery?.isTodayCurrent) isTodayBehind = true;
      return null;
    } catch (error) {
      isTodayBehind = true;
      if (isRefusal(error) || (entry.kind === 'kiosk' && isAboutThePerson(error)))
        return error.code;
      throw error;
    }
  }

  async function sendOldest(kept: Set<string>): Promise<boolean> {
    const { ownerId, waiting: all } = await queue.reload();
    const entry = all.find(({ id }) => !withheld.has(id) && !kept.has(id));
    // Someone else may have signed in while storage was read.
    if (!entry || !ownerId || ownerId !== queue.currentOwnerId()) return false;
    const refusal = await verdictOn(entry);
    // Nobody at a kiosk would see the refusal, which passes with time or when it is turned on again.
    if (refusal && entry.kind === 'kiosk') kept.add(entry.id);
    else await queue.remove(ownerId, entry, refusal);
    return true;
  }

  function backOff(error: unknown): void {
    if (isPastRetrying(error)) return;
    const asked = error instanceof ApiError ? error.retryAfterMs : 0;
    const wait = waitAfter(failures++);
    toldToWaitUntil = asked > 0 ? device.now() + asked : 0;
    retry = setTimeout(
      () => {
        toldToWaitUntil = 0;
        void flush();
      },
      asked > 0 ? asked : wait,
    );
  }

  async function sendAll(): Promise<void> {
    if (device.now() < toldToWaitUntil) return;
    toldToWaitUntil = 0;
    clearTimeout(retry);
    try {
      const kept = new Set<string>();
      while (await sendOldest(kept));
      failures = 0;
      isHeldUp.set(false);
      if (isTodayBehind && api.cached('getMe').get()) void refreshWork(api);
      isTodayBehind = false;
    } catch (error) {
      isHeldUp.set(true);
      device.storage.askToPersist?.();
      backOff(error);
    }
  }

  /** Calls made while one turn runs share the next, so they cannot pile up behind a dead network. */
  function flush(): Promise<void> {
    if (isTurnBooked) return latestTurn;
    isTurnBooked = true;
    latestTurn = device.storage.exclusively('sender', () => {
      isTurnBooked = false;
      return sendAll();
    });
    return latestTurn;
  }

  return { flush, current: () => latestTurn, isHeldUp, withheld };
}
