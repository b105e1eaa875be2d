import type { Language, Me, Zone } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { enqueue, type Parts } from '../parts';
import type { QueuedPunch } from '../queue/entries';
import { writeClockTime } from '../write-clock-time';

/** A background task is given about 15 seconds, counted from the exit event. */
const TASK_TIME_LIMIT = 13 * SECOND;

const NOTICES: Record<Language, (zone: string, time: string) => [string, string]> = {
  en: (zone, time) => [
    'Shift ended',
    `You left ${zone} zone at ${time}. Open the app when you are online to send it.`,
  ],
  tr: (zone, time) => [
    'Vardiya bitti',
    `${zone} bölgesinden ayrıldınız (${time}). Göndermek için internete bağlanınca uygulamayı açın.`,
  ],
};

/** The server pushes the news of an exit that it accepts, so the device tells only of one that waits. */
export async function reportExit(
  parts: Parts,
  me: Me,
  zone: Zone,
  exit: QueuedPunch,
): Promise<void> {
  const { device, queue, sender, language } = parts;
  await enqueue(parts, me.id, exit);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, exit.at + TASK_TIME_LIMIT - device.now());
    void sender.current().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

  if (!queue.get().waiting.some(({ id }) => id === exit.id)) return;
  const time = writeClockTime(parts, me.company?.utcOffsets ?? [], exit.happenedAt);
  await device.notifications.show(...NOTICES[language.get()](zone.name, time), { path: '/today' });
}
