import type { Language, Me, Zone } from '@attendance/contract';
import { SECOND, WallClock } from '@attendance/domain/calendar';
import { writeTime } from '@attendance/domain/typed';
import { enqueue, type Parts } from '../parts';
import type { QueuedPunch } from '../queue/entries';
import { regionOf } from '../region';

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
  const { hourCycle } = regionOf(language.get(), device.locale().languageTags);
  const time = writeTime(
    new WallClock(me.company?.utcOffsets ?? []).timeAt(exit.happenedAt),
    hourCycle,
  );
  await device.notifications.show(...NOTICES[language.get()](zone.name, time), { path: '/today' });
}
