import type { Me, Today } from '@attendance/contract';
import type { Signal } from '../device/ports';
import type { Api } from './api';
import type { Entry } from './queue/entries';
import type { Queue } from './queue/queue';
import { userIdOf, type Session } from './session';
import { createStore } from './store';

/** What the server last said about the signed-in person, with what it has not been told yet. */
export interface Work {
  me: Me;
  today: Today | null;
  waiting: readonly Entry[];
  /** A change counts here at once, while it still waits to be sent. */
  consent: boolean;
}

export function followWork(api: Api, session: Session, queue: Queue): Signal<Work | null> {
  const work = createStore<Work | null>(null);
  const cachedMe = api.cached('getMe');
  const cachedToday = api.cached('getToday');

  function current(): Work | null {
    const me = cachedMe.get()?.data;
    const today = cachedToday.get()?.data;
    const { ownerId, waiting } = queue.get();
    if (!me || me.id !== ownerId || me.id !== userIdOf(session)) return null;
    return {
      me,
      today: today && today.memberId === me.membership?.id ? today : null,
      waiting,
      consent: waiting.findLast((entry) => entry.kind === 'consent')?.granted ?? me.locationConsent,
    };
  }

  for (const source of [session, queue, cachedMe, cachedToday])
    source.subscribe(() => work.set(current()));
  return work;
}

/** With no network, what is cached goes on standing. */
export async function refreshWork(api: Api): Promise<void> {
  await api.refresh('getToday').catch(() => undefined);
}
