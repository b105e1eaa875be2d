import { MINUTE, SECOND } from '@attendance/domain/calendar';
import type { Device, Signal } from '../../device/ports';
import type { Api } from '../api';
import { ApiError, failedWith, type FailureCode } from '../api-error';
import { userIdOf, type Session } from '../session';
import { createStore } from '../store';
import { refreshWork } from '../work';
import { deliver } from './deliver';
import { toRefused, type Entry } from './entries';
import type { Queue } from './queue';

export interface Sender {
  /** Sends what waits, in order, until an entry gets no verdict. It never rejects. */
  flush(): Promise<void>;
  /** Waits for the latest flush, and starts none. */
  current(): Promise<void>;
  /** Whether the latest attempt ended with no verdict. */
  isHeldUp: Signal<boolean>;
}

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = MINUTE;
/** These say nothing about the entry itself. */
const NOT_VERDICTS = [401, 408, 426, 429];

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !NOT_VERDICTS.includes(error.status);
}

export function createSender(device: Device, api: Api, session: Session, queue: Queue): Sender {
  const isHeldUp = createStore(false);
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isToldToWait = false;
  let isTurnBooked = false;
  let latestTurn = Promise.resolve();

  async function verdictOn(entry: Entry): Promise<FailureCode | null> {
    try {
      await deliver(api, entry, device.now());
      return null;
    } catch (error) {
      if (isRefusal(error)) return error.code;
      throw error;
    }
  }

  async function sendOldest(): Promise<boolean> {
    const {
      userId,
      waiting: [entry],
    } = await queue.reload();
    // Someone else may have signed in while storage was read.
    if (!entry || !userId || userId !== userIdOf(session)) return false;
    const refusal = await verdictOn(entry);
    await queue.change(userId, ({ waiting, refused }) => {
      const wasErased = waiting[0]?.id !== entry.id;
      if (wasErased) return {};
      return {
        waiting: waiting.slice(1),
        refused: refusal ? [...refused, toRefused(entry, refusal)] : refused,
      };
    });
    return true;
  }

  function backOff(error: unknown): void {
    if (failedWith(error, 'unauthenticated') || failedWith(error, 'update_required')) return;
    const asked = error instanceof ApiError ? error.retryAfterMs : 0;
    const wait = Math.min(FIRST_WAIT * 2 ** failures++, LONGEST_WAIT);
    isToldToWait = asked > 0;
    retry = setTimeout(
      () => {
        isToldToWait = false;
        void flush();
      },
      // Spread out, so that a whole crew's phones do not come back in the same second.
      isToldToWait ? asked : wait * (1 - Math.random() / 4),
    );
  }

  async function sendAll(): Promise<void> {
    if (isToldToWait) return;
    clearTimeout(retry);
    try {
      let settled = 0;
      while (await sendOldest()) settled++;
      failures = 0;
      isHeldUp.set(false);
      if (settled > 0) void refreshWork(api);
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

  return { flush, current: () => latestTurn, isHeldUp };
}
