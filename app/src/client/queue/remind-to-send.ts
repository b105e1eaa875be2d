import type { Language } from '@attendance/contract';
import { HOUR } from '@attendance/domain/calendar';
import { MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import isEqual from 'fast-deep-equal';
import type { ScheduledNotification } from '../../device/ports';
import type { Parts } from '../parts';
import { writeClockTime } from '../write-clock-time';
import { isPunch } from './entries';

/** Early, so that an end at 17:00 is brought up that evening and not in the night before its limit. */
const REMIND_AFTER = [2 * HOUR, 5 * HOUR];

const WORDS: Record<Language, (deadline: string) => { title: string; body: string }> = {
  en: (deadline) => ({
    title: 'A punch has not been sent',
    body: `Open the app with a connection before ${deadline}, or your manager will have to confirm it.`,
  }),
  tr: (deadline) => ({
    title: 'Bir kaydınız gönderilmedi',
    body: `İnternete bağlanıp uygulamayı açın (en geç ${deadline}). Yoksa kaydı yöneticinizin onaylaması gerekir.`,
  }),
};

/**
 * Gives the function that makes the phone's scheduled reminders agree with the queue. They outlast
 * a sign-out, as the punches do.
 */
export function remindToSend(parts: Parts): () => Promise<void> {
  const { device, queue, api, language } = parts;
  const scheduled = new Map<string, ScheduledNotification | null>();

  function reminderAfter(delay: number): ScheduledNotification | null | 'already_due' {
    const punches = queue.get().waiting.filter(isPunch);
    if (punches.length === 0) return null;
    const next = punches.find(({ at }) => at + delay > device.now());
    if (!next) return 'already_due';
    const at = next.at + delay;
    const mostUrgent = punches.find((punch) => punch.at + MAX_PUNCH_AGE > at) ?? next;
    const utcOffsets = api.cached('getMe').get()?.data.company?.utcOffsets ?? [];
    const deadline = writeClockTime(parts, utcOffsets, mostUrgent.happenedAt + MAX_PUNCH_AGE);
    return { at, ...WORDS[language.get()](deadline), data: { path: '/today' } };
  }

  async function update(ownerId: string | null, planned = reminderAfter): Promise<void> {
    if (!ownerId) return;
    const reminders = REMIND_AFTER.map((delay) => planned(delay));
    for (const [index, reminder] of reminders.entries()) {
      const name = `unsent-${index}-${ownerId}`;
      // One that is due may be unread, or put off by Android, and is still true.
      if (reminder === 'already_due' || isEqual(scheduled.get(name), reminder)) continue;
      await device.notifications.schedule?.(name, reminder);
      scheduled.set(name, reminder);
    }
  }

  const inTurn = (work: () => Promise<void>): Promise<void> =>
    device.storage.exclusively('reminders', work).catch(() => undefined);

  queue.lastEmptied.subscribe(() => {
    const { ownerId } = queue.lastEmptied.get();
    void inTurn(() => update(ownerId, () => null));
  });
  // Notifications may have been allowed meanwhile.
  device.foreground.subscribe(() => scheduled.clear());
  return () => inTurn(() => update(queue.get().ownerId));
}
