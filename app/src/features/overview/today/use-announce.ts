import { MINUTE } from '@attendance/domain/calendar';
import { knownShifts, type Attempt } from '#client';
import { describeReason, punchRemedies, translated, useFormat, useStrings } from '#i18n';
import { useClient, useDevice } from '#runtime';
import { useToast } from '#ui';

const results = translated({
  en: {
    start: (time: string) => `Shift started at ${time}`,
    end: (time: string) => `Shift ended at ${time}`,
    left: (time: string) => `Left at ${time}. Your manager is asked to count the time until then`,
    break: (time: string) => `Break started at ${time}`,
    switch: (time: string) => `Job changed at ${time}`,
    unsent: (result: string) => `${result}. Saved on this device until it can be sent.`,
  },
  tr: {
    start: (time: string) => `Vardiya başladı: ${time}`,
    end: (time: string) => `Vardiya bitti: ${time}`,
    left: (time: string) => `Çıkış: ${time}. Aradaki süre yöneticinizin onayına gidiyor`,
    break: (time: string) => `Mola başladı: ${time}`,
    switch: (time: string) => `Görev değişti: ${time}`,
    unsent: (result: string) => `${result}. Gönderilene kadar bu cihazda saklanıyor.`,
  },
});

/** Tells what became of a punch, in words, colour and a buzz. */
export function useAnnounce(): (attempt: Attempt) => Promise<void> {
  const t = useStrings(results);
  const format = useFormat();
  const toast = useToast();
  const device = useDevice();
  const { queue, sender, connection, work } = useClient();

  function tellRefusal(reason: string): void {
    device.buzz('failure');
    toast(describeReason(format.language, reason), 'error', punchRemedies[format.language][reason]);
  }

  return async (attempt) => {
    if ('obstacle' in attempt) return tellRefusal(attempt.obstacle);
    const { id, kind, happenedAt } = attempt.saved;
    if (connection.get() === 'online') await sender.current();

    const { waiting, refused } = queue.get();
    const refusal = refused.find((entry) => entry.id === id);
    if (refusal) return tellRefusal(refusal.reason);

    // The server's time for it may fall in another minute than the device's guess.
    const current = work.get();
    const shift = current && knownShifts(current, happenedAt).at(-1);
    const at = (kind === 'start' ? shift?.startAt : shift?.endAt) ?? happenedAt;
    const result =
      attempt.saved.kind === 'end' && attempt.saved.answered && happenedAt - at > MINUTE
        ? t.left(format.time(happenedAt))
        : t[kind === 'exit' ? 'end' : kind](format.time(at));
    device.buzz('success');
    if (waiting.some((entry) => entry.id === id)) toast(t.unsent(result), 'attention');
    else toast(result);
  };
}
