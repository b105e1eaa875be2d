import { MINUTE } from '@attendance/domain/calendar';

import type { Parts } from './parts';
import { toRefused, type Entry, type QueuedPunch, type Refused } from './queue/entries';

export interface Refusals {
  dismiss(refusal: Refused): Promise<void>;
  /** Asks a manager to count the punch after all, and takes the refusal away. */
  askForCorrection(refusal: Refused): Promise<void>;
}

const ASKED_AS: Partial<Record<Entry['kind'], 'start' | 'end' | 'break'>> = {
  start: 'start',
  end: 'end',
  exit: 'end',
  break: 'break',
};
const SAME_TRY_WITHIN = 15 * MINUTE;
const NOTHING_LOST_WITHIN = MINUTE;

const OUT_OF_ZONE = ['outside_zone', 'vague_fix'] as const;
const isOutOfZone = ({ reason }: Refused): boolean => OUT_OF_ZONE.some((each) => each === reason);

export function isCorrectable({ kind, reason }: Refused): boolean {
  const hadEndedAlready = kind === 'exit' && reason === 'not_on_shift';
  return kind in ASKED_AS && !hadEndedAlready && reason !== 'period_locked';
}

/** Shows a punch that was turned away on the device. Of several tries, the first one's time counts. */
export function keepUnsent(
  { queue }: Parts,
  userId: string,
  punch: QueuedPunch,
  reason: (typeof OUT_OF_ZONE)[number],
): Promise<void> {
  const isSameTry = (earlier: Refused): boolean =>
    isOutOfZone(earlier) && Math.abs(punch.at - earlier.at) < SAME_TRY_WITHIN;
  return queue.change(userId, ({ refused }) =>
    refused.some(isSameTry)
      ? { refused: refused.map((each) => (isSameTry(each) ? { ...each, reason } : each)) }
      : { refused: [...refused, toRefused(punch, reason)] },
  );
}

/** After a start that succeeds moments later, the first try leaves no time to ask for. */
export function forgetTryFromOutside(
  { queue }: Parts,
  userId: string,
  start: QueuedPunch,
): Promise<void> {
  return queue.change(userId, ({ refused }) => ({
    refused: refused.filter(
      (earlier) => !isOutOfZone(earlier) || Math.abs(start.at - earlier.at) >= NOTHING_LOST_WITHIN,
    ),
  }));
}

export function createRefusals({ device, queue, sender }: Parts): Refusals {
  async function replace({ id }: Refused, entries: Entry[]): Promise<void> {
    const { ownerId } = queue.get();
    if (!ownerId) return;
    await queue.change(ownerId, ({ waiting, refused }) => ({
      waiting: [...waiting, ...entries],
      refused: refused.filter((other) => other.id !== id),
    }));
  }

  return {
    dismiss: (refusal) => replace(refusal, []),
    async askForCorrection(refusal) {
      const { id: punchId, kind, at, happenedAt, jobId } = refusal;
      const punch = ASKED_AS[kind];
      if (!punch) return;
      await replace(refusal, [
        { id: device.randomUuid(), at, happenedAt, kind: 'correction', punchId, punch, jobId },
      ]);
      void sender.flush();
    },
  };
}
