import { MAX_DRAFT_DAYS, type DraftDayInput, type SavedRotaDay } from '@attendance/contract';
import { DAY, SECOND, type LocalDate } from '@attendance/domain/calendar';
import type { Block } from '@attendance/domain/schedules';
import { createStore, isRefusal, type ApiError, type Client, type Writer } from '#client';
import { draftsOn } from '#runtime';

export interface DayEdit {
  memberId: string;
  date: LocalDate;
  /** Of the day as it was seen. */
  revision: number;
  /** What the day shows until the server answers. */
  blocks: readonly Block[];
  /** Back to what is published, or to the usual hours, rather than to the blocks. */
  backTo?: 'published' | 'usual';
}

/** What one action did. It is saved whole or not at all, so that a move never loses its shift. */
export interface EditStep {
  id: string;
  days: DayEdit[];
  refusal?: {
    /** A problem's code, or a field's reason. */
    reason: string;
    /** The places in `days` that it is about. */
    places: number[];
  };
}

export interface OutboxState {
  /** Oldest first: those that wait, and those that were refused. */
  steps: readonly EditStep[];
  /** By `dayKey`. They stand in until the week has been fetched again. */
  saved: ReadonlyMap<string, SavedRotaDay>;
  /** The last try got no answer. */
  isStuck: boolean;
}

export const dayKey = ({ memberId, date }: { memberId: string; date: LocalDate }): string =>
  `${memberId} ${date}`;

const RETRY_AFTER = 5 * SECOND;

/** A member's edits of the rota, kept on the device until the server has them, and sent in order. */
export class Outbox {
  readonly state = createStore<OutboxState>({ steps: [], saved: new Map(), isStuck: false });
  private readonly storageKey: string;
  private readonly write: Writer;
  /** Other tabs store their steps under the same key. */
  private readonly ownIds = new Set<string>();
  /** The revision that each saved day had before this device changed it. */
  private readonly replaced = new Map<string, number>();
  private sending: Promise<void> | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: Client,
    private readonly memberId: string,
  ) {
    this.storageKey = `rota-edits:1:${memberId}`;
    this.write = client.api.writer();
    client.connection.subscribe(() => client.connection.get() === 'online' && void this.flush());
    void this.restore().catch(() => undefined);
  }

  add(days: readonly DayEdit[]): void {
    const { saved, steps: earlier } = this.state.get();
    const steps = [...earlier];
    for (let from = 0; from < days.length; from += MAX_DRAFT_DAYS)
      steps.push({
        id: this.client.device.randomUuid(),
        days: days.slice(from, from + MAX_DRAFT_DAYS).map((edit) => this.rebased(edit, saved)),
      });
    this.change({ steps });
    void this.flush();
  }

  drop(id: string): void {
    this.change({ steps: this.state.get().steps.filter((step) => step.id !== id) });
  }

  /** Resolves once nothing waits, or the server cannot be reached. */
  flush(): Promise<void> {
    return (this.sending ??= this.sendAll().finally(() => (this.sending = undefined)));
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retry);
    for (let step; (step = this.nextToSend());) {
      try {
        const body = { days: step.days.map(toInput) };
        this.settle(step, (await this.write('saveRotaDraft', { body })).days);
      } catch (error) {
        if (isRefusal(error)) this.refuse(step, error);
        else {
          this.retry = setTimeout(() => void this.flush(), RETRY_AFTER);
          return this.change({ isStuck: true });
        }
      }
    }
  }

  /** Nothing while someone else is signed in, or the member is in another company. */
  private nextToSend(): EditStep | undefined {
    const isTheirs = this.client.api.cached('getMe').get()?.data.membership?.id === this.memberId;
    return isTheirs ? this.state.get().steps.find(({ refusal }) => !refusal) : undefined;
  }

  private settle(sent: EditStep, days: readonly SavedRotaDay[]): void {
    const saved = new Map(this.state.get().saved);
    for (const day of days) saved.set(dayKey(day), day);
    for (const day of sent.days) this.replaced.set(dayKey(day), day.revision);
    const rebase = (edit: DayEdit): DayEdit => this.rebased(edit, saved);
    const steps = this.state
      .get()
      .steps.filter(({ id }) => id !== sent.id)
      .map((step) => (step.refusal ? step : { ...step, days: step.days.map(rebase) }));
    this.change({ steps, saved, isStuck: false });
  }

  /** An edit that was made on top of one's own, before the server had answered that. */
  private rebased(edit: DayEdit, saved: OutboxState['saved']): DayEdit {
    const day = this.replaced.get(dayKey(edit)) === edit.revision && saved.get(dayKey(edit));
    return day ? { ...edit, revision: day.revision } : edit;
  }

  private refuse({ id }: EditStep, { code, errors }: ApiError): void {
    const refusal = {
      reason: code === 'invalid_input' ? (errors[0]?.reason ?? code) : code,
      places: errors.flatMap(({ field }) => /^days\.(\d+)/.exec(field)?.slice(1).map(Number) ?? []),
    };
    const steps = this.state
      .get()
      .steps.map((step) => (step.id === id ? { ...step, refusal } : step));
    this.change({ steps, isStuck: false });
  }

  private change(changes: Partial<OutboxState>): void {
    this.state.set({ ...this.state.get(), ...changes });
    if (!changes.steps) return;
    for (const { id } of changes.steps) this.ownIds.add(id);
    // The device's store takes a moment, and a reload may come first.
    draftsOn(this.client.device).keep(this.storageKey, changes.steps, DAY);
    // With the disk full they are still sent, for as long as the app is open.
    void this.store().catch(() => undefined);
  }

  private async readStored(): Promise<EditStep[]> {
    return JSON.parse((await this.client.device.storage.get(this.storageKey)) ?? '[]');
  }

  private async restore(): Promise<void> {
    const latest = (draftsOn(this.client.device).read(this.storageKey) ?? []) as EditStep[];
    const byId = new Map([...(await this.readStored()), ...latest].map((step) => [step.id, step]));
    const stored = [...byId.values()].filter(({ id }) => !this.ownIds.has(id));
    if (stored.length === 0) return;
    this.change({ steps: [...stored, ...this.state.get().steps] });
    await this.flush();
  }

  private store(): Promise<void> {
    const { storage } = this.client.device;
    return storage.exclusively(this.storageKey, async () => {
      const others = (await this.readStored()).filter(({ id }) => !this.ownIds.has(id));
      const steps = [...others, ...this.state.get().steps];
      if (steps.length > 0) await storage.set(this.storageKey, JSON.stringify(steps));
      else await storage.remove(this.storageKey);
    });
  }
}

function toInput({ blocks, backTo, ...day }: DayEdit): DraftDayInput {
  if (backTo === 'published') return { ...day, discard: true };
  return { ...day, blocks: backTo === 'usual' ? null : [...blocks] };
}
