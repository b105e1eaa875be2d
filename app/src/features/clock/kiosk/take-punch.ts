import type { KioskPunch, Reply } from '@attendance/contract';
import {
  ApiError,
  enqueue,
  failedWith,
  isRefusal,
  stampNow,
  type Client,
  type Entry,
} from '#client';

/** Saved, and held back while the person is asked whether they mean it. */
export interface UnclearPunch {
  is: 'unclear';
  /** How much longer a break must last to be a meal. With none, the question is "Arriving or leaving?" */
  mealLeftMs?: number;
  /** Their answer has taken its place. */
  discard: () => Promise<void>;
  /** They gave none, so it goes to a manager. */
  release: () => void;
}

export type KioskOutcome =
  | { is: 'counted'; shift: Reply<'punchAtKiosk'> }
  | { is: 'saved' | 'sent_for_approval' | 'unchecked' | 'locked_out' }
  | UnclearPunch
  | { is: 'refused'; error: unknown };

/** What the person pressed, and what they have answered since. */
export interface KioskChoice {
  kind: KioskPunch['kind'];
  jobId?: string | null;
  answered?: boolean;
  endsMealEarly?: boolean;
}

type KioskEntry = Entry & { kind: 'kiosk' };

const UNCHECKED = { is: 'unchecked' } as const;

/** Unless its PIN is checked, the punch stays in the queue, to become a request. A PIN is never stored. */
export async function takePunch(
  client: Client,
  memberId: string,
  choice: KioskChoice,
  pin: string | null,
): Promise<KioskOutcome> {
  const { queue, sender } = client;
  const ownerId = queue.currentOwnerId();
  if (!ownerId) throw new ApiError('unauthenticated');
  const entry: KioskEntry = {
    ...stampNow(client),
    kind: 'kiosk',
    memberId,
    punch: choice.kind,
    jobId: choice.jobId,
  };

  sender.withheld.add(entry.id);
  await enqueue(client, ownerId, entry);
  const outcome = pin ? await sendWithPin(client, entry, pin, choice) : ({ is: 'saved' } as const);
  if (outcome.is === 'unclear') return outcome;
  if (['counted', 'sent_for_approval', 'refused'].includes(outcome.is))
    await queue.remove(ownerId, entry);
  sender.withheld.delete(entry.id);
  return outcome;
}

async function sendWithPin(
  { api, queue, sender }: Client,
  entry: KioskEntry,
  pin: string,
  { answered = false, endsMealEarly = false }: KioskChoice,
): Promise<KioskOutcome> {
  const { id, memberId, punch: kind, jobId } = entry;
  const isEarlier = (other: Entry): boolean =>
    other.kind === 'kiosk' && other.memberId === memberId && other.id !== id;
  if (queue.get().waiting.some(isEarlier)) {
    await sender.current();
    if (sender.isHeldUp.get()) return UNCHECKED;
  }
  try {
    // Only an arrival and a departure can be taken for each other.
    const direction = (kind === 'start' || kind === 'end') && { answered };
    const body = { id, memberId, kind, jobId, pin, endsMealEarly, ...direction };
    return { is: 'counted', shift: await api.call('punchAtKiosk', { body }) };
  } catch (error) {
    if (failedWith(error, 'sent_for_approval')) return { is: 'sent_for_approval' };
    // Anyone can use up another's tries, which must not cost that person their hours.
    if (failedWith(error, 'rate_limited')) return { is: 'locked_out' };
    if (failedWith(error, 'direction_unclear') || failedWith(error, 'meal_too_short'))
      return {
        is: 'unclear',
        mealLeftMs: error.retryAfterMs || undefined,
        discard: () => queue.remove(queue.currentOwnerId() ?? '', entry),
        release: () => void sender.withheld.delete(id),
      };
    return isRefusal(error) ? { is: 'refused', error } : UNCHECKED;
  }
}
