import type { Reply } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import type { ShiftEdge } from '@attendance/domain/corrections';
import {
  ApiError,
  enqueue,
  failedWith,
  isAboutThePerson,
  stampNow,
  type Client,
  type Entry,
} from '#client';

export type KioskOutcome =
  | { is: 'counted'; shift: Reply<'punchAtKiosk'> }
  | { is: 'saved' | 'sent_for_approval' }
  | { is: 'refused'; error: unknown };

type KioskEntry = Entry & { kind: 'kiosk' };

/** How long a person is kept at the door. The call itself goes on, and may still count. */
const PATIENCE = 4 * SECOND;
const SAVED = { is: 'saved' } as const;

/** With no PIN, or no answer, the punch stays in the queue, to become a request. A PIN is never stored. */
export async function takePunch(
  client: Client,
  memberId: string,
  punch: ShiftEdge,
  pin: string | null,
): Promise<KioskOutcome> {
  const { queue, sender } = client;
  const ownerId = queue.currentOwnerId();
  if (!ownerId) throw new ApiError('unauthenticated');
  const entry: KioskEntry = { ...stampNow(client), kind: 'kiosk', memberId, punch };

  sender.withheld.add(entry.id);
  await enqueue(client, ownerId, entry);
  const outcome = pin ? await orElseSaved(sendWithPin(client, entry, pin)) : SAVED;
  if (outcome.is !== 'saved') await queue.remove(ownerId, entry);
  sender.withheld.delete(entry.id);
  return outcome;
}

async function sendWithPin(
  { api, queue, sender }: Client,
  { id, memberId, punch: kind }: KioskEntry,
  pin: string,
): Promise<KioskOutcome> {
  const isEarlier = (other: Entry): boolean =>
    other.kind === 'kiosk' && other.memberId === memberId && other.id !== id;
  if (queue.get().waiting.some(isEarlier)) {
    await sender.current();
    if (sender.isHeldUp.get()) return SAVED;
  }
  try {
    return {
      is: 'counted',
      shift: await api.call('punchAtKiosk', { body: { id, memberId, kind, pin } }),
    };
  } catch (error) {
    if (failedWith(error, 'sent_for_approval')) return { is: 'sent_for_approval' };
    return isAboutThePerson(error) ? { is: 'refused', error } : SAVED;
  }
}

function orElseSaved(sending: Promise<KioskOutcome>): Promise<KioskOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(SAVED), PATIENCE);
    void sending.then(resolve).finally(() => clearTimeout(timer));
  });
}
