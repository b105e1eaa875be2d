import type { KioskPunch, Reply } from '@attendance/contract';
import { SECOND, toIso } from '@attendance/domain/calendar';
import { ApiError, createStore, failedWith, readJson, type Api } from '../../../client';
import type { Device, Signal } from '../../../device/ports';

export type KioskOutcome =
  | { is: 'counted'; shift: Reply<'punchAtKiosk'> }
  | { is: 'saved' | 'sent_for_approval' }
  | { is: 'refused'; error: unknown };

export interface Kiosk {
  /** How many punches are saved on this device and not yet with the server. */
  waiting: Signal<number>;
  /** With no PIN, or no answer, the punch stays saved, to become a request. */
  punch(memberId: string, kind: KioskPunch['kind'], pin: string | null): Promise<KioskOutcome>;
  handInSaved(): Promise<void>;
}

/** How long a person is kept at the door. The call itself goes on, and may still count. */
const PATIENCE = 4 * SECOND;
const REFUSAL_STATUSES = [400, 403, 404, 422, 429];

/** Punches are saved by company and outside the cache, so that pairing again loses none. PINs never are. */
export function createKiosk(
  { storage, now, randomUuid }: Pick<Device, 'storage' | 'now' | 'randomUuid'>,
  api: Pick<Api, 'call'>,
  companyId: string,
): Kiosk {
  const key = `kiosk:${companyId}`;
  const waiting = createStore(0);
  const sentWithPin = new Set<string>();
  let handingIn: Promise<void> | undefined;

  const readSaved = async (): Promise<KioskPunch[]> => (await readJson(storage, key)) ?? [];

  async function readWaiting(): Promise<KioskPunch[]> {
    const punches = (await readSaved()).filter(({ id }) => !sentWithPin.has(id));
    waiting.set(punches.length);
    return punches;
  }

  function changeSaved(change: (punches: KioskPunch[]) => KioskPunch[]): Promise<void> {
    return storage.exclusively(key, async () =>
      storage.set(key, JSON.stringify(change(await readSaved()))),
    );
  }

  const forget = (punch: KioskPunch): Promise<void> =>
    changeSaved((punches) => punches.filter(({ id }) => id !== punch.id));

  /** Rejects once the server stops answering. */
  async function handIn(punches: KioskPunch[]): Promise<void> {
    for (const punch of punches) {
      try {
        await api.call('handInKioskPunch', { body: { ...punch, sentAt: toIso(now()) } });
        await forget(punch);
      } catch (error) {
        // A refusal passes with time, or when the kiosk is turned on again, so the punch stays.
        if (!isRefusal(error)) throw error;
      }
    }
  }

  async function sendWithPin(
    { id, memberId, kind }: KioskPunch,
    pin: string,
  ): Promise<KioskOutcome> {
    try {
      await handIn((await readWaiting()).filter((earlier) => earlier.memberId === memberId));
      const shift = await api.call('punchAtKiosk', { body: { id, memberId, kind, pin } });
      return { is: 'counted', shift };
    } catch (error) {
      if (failedWith(error, 'sent_for_approval')) return { is: 'sent_for_approval' };
      return isRefusal(error) ? { is: 'refused', error } : { is: 'saved' };
    }
  }

  return {
    waiting,
    async punch(memberId, kind, pin) {
      const punch = { id: randomUuid(), memberId, kind, at: toIso(now()) };
      if (pin) sentWithPin.add(punch.id);
      await changeSaved((punches) => [...punches, punch]);

      const outcome = pin ? await orElseSaved(sendWithPin(punch, pin)) : { is: 'saved' as const };
      if (outcome.is !== 'saved') await forget(punch);
      sentWithPin.delete(punch.id);
      await readWaiting();
      return outcome;
    },
    handInSaved: () =>
      (handingIn ??= readWaiting()
        .then(handIn)
        .finally(readWaiting)
        .catch(() => undefined)
        .finally(() => (handingIn = undefined))),
  };
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
}

function orElseSaved(sending: Promise<KioskOutcome>): Promise<KioskOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ is: 'saved' }), PATIENCE);
    void sending.then(resolve).finally(() => clearTimeout(timer));
  });
}
