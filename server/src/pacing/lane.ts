import { SECOND } from '@attendance/domain/calendar';
import { Refusal } from '../refusal';

export const MAX_WAITING_OWNERS = 500;
const SMALL_REQUEST_BYTES = 64 * 1024;
const MAX_WAITING_BYTES = 48 * 2 ** 20;
const MAX_WAITING_BYTES_EACH = 4 * 2 ** 20;

export interface Ticket {
  /** Whose work it is: a company, as a rule. */
  owner: string;
  /** The memory that it holds while it waits. */
  bytes?: number;
  signal?: AbortSignal;
}

interface Waiter {
  bytes: number;
  admit: () => void;
}

const bytesOf = (waiters: Iterable<Waiter>): number =>
  [...waiters].reduce((sum, { bytes }) => sum + bytes, 0);

/** Runs a few pieces of work at once. Owners take turns, however much each of them has waiting. */
export class Lane {
  /** In the order of their turns. */
  private readonly queues = new Map<string, Set<Waiter>>();
  private readonly owners: string[] = [];
  private waitingBytes = 0;

  constructor(
    private readonly places: number,
    private readonly placesEach: number = places,
  ) {}

  get running(): number {
    return this.owners.length;
  }

  get waiting(): number {
    return [...this.queues.values()].reduce((sum, { size }) => sum + size, 0);
  }

  async run<Result>(ticket: Ticket, work: () => Promise<Result>): Promise<Result> {
    await this.waitForTurn(ticket);
    try {
      return await work();
    } finally {
      this.owners.splice(this.owners.indexOf(ticket.owner), 1);
      this.admitNext();
    }
  }

  private waitForTurn({ owner, bytes = 0, signal }: Ticket): Promise<void> {
    signal?.throwIfAborted();
    const queue = this.queues.get(owner) ?? new Set();
    if (!this.hasRoomFor(queue, bytes))
      throw new Refusal('rate_limited', {
        retryAfterMs: 10 * SECOND,
        detail: 'Too much work is waiting.',
      });

    return new Promise((resolve, reject) => {
      const leaveQueue = (): void => {
        signal?.removeEventListener('abort', giveUp);
        this.waitingBytes -= bytes;
        queue.delete(waiter);
        if (queue.size === 0) this.queues.delete(owner);
      };
      const giveUp = (): void => (leaveQueue(), reject(signal?.reason));
      const waiter = { bytes, admit: () => (leaveQueue(), resolve()) };

      signal?.addEventListener('abort', giveUp);
      this.waitingBytes += bytes;
      this.queues.set(owner, queue.add(waiter));
      this.admitNext();
    });
  }

  /** An owner's first small request always has room, so that no few owners can fill the queue. */
  private hasRoomFor(queue: Set<Waiter>, bytes: number): boolean {
    if (queue.size === 0 && this.queues.size >= MAX_WAITING_OWNERS) return false;
    if (queue.size === 0 && bytes <= SMALL_REQUEST_BYTES) return true;
    return (
      this.waitingBytes + bytes <= MAX_WAITING_BYTES &&
      bytesOf(queue) + bytes <= MAX_WAITING_BYTES_EACH
    );
  }

  /** Whoever has least running goes first, and among those whoever has waited longest for a turn. */
  private admitNext(): void {
    if (this.running >= this.places) return;
    for (let held = 0; held < this.placesEach; held++)
      for (const [owner, queue] of this.queues) {
        if (this.owners.filter((other) => other === owner).length !== held) continue;
        this.owners.push(owner);
        this.queues.delete(owner);
        this.queues.set(owner, queue);
        const [first] = queue;
        return first?.admit();
      }
  }
}
