import { MINUTE } from '@attendance/domain/calendar';
import useSWR from 'swr';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, useQuery, useSignal } from '#runtime';
import type { Finding } from './finding';
import { strings } from './strings';

const CLOCK_TOLERANCE = 2 * MINUTE;

export function useConnectionFinding(): Finding {
  const t = useStrings(strings);
  const { tryAgain } = useStrings(commonStrings);
  const { connection, queue, sender, api } = useClient();
  const state = useSignal(connection);
  const { length: waiting } = useSignal(queue).waiting;
  const { error } = useQuery('getMe');
  const retry = useAction(() => sender.flush().then(() => api.refresh('getMe')));

  if (state === 'update_required') return { is: 'bad', ...t.updateRequired };
  const action = { label: tryAgain, busy: retry.busy, onPress: retry.run };
  const count = waiting > 0 ? `${t.waiting(waiting)} ` : '';
  if (state === 'offline' || error)
    return { is: 'bad', title: t.offline.title, body: count + t.offline.body, action };
  return waiting > 0
    ? { is: 'bad', title: t.waiting(waiting), action }
    : { is: 'good', ...t.online };
}

/** The client knows the server's time from its last reply. */
export function useClockFinding(): Finding {
  const t = useStrings(strings);
  const { duration } = useFormat();
  const device = useDevice();
  const { now, connection, api } = useClient();
  useSignal(api.cached('getMe'));
  const isOffline = useSignal(connection) === 'offline';

  const behind = now() - device.now();
  if (Math.abs(behind) >= CLOCK_TOLERANCE) {
    const by = duration(Math.round(Math.abs(behind) / MINUTE));
    return {
      is: 'bad',
      title: behind > 0 ? t.clockBehind(by) : t.clockAhead(by),
      body: t.setClock,
    };
  }
  return isOffline ? { is: 'note', title: t.clockUnknown } : { is: 'good', title: t.clockRight };
}

export function useCameraFinding(): Finding | undefined {
  const t = useStrings(strings);
  const { camera, openSettings } = useDevice();
  const { data: access, mutate } = useSWR('camera-check', () => camera.access());
  // Its answer is kept, since some browsers go on saying that they have not asked.
  const ask = useAction(() => mutate(camera.requestAccess(), { revalidate: false }));

  if (!access) return undefined;
  if (access === 'granted') return { is: 'good', title: t.cameraAllowed };
  if (access === 'unavailable') return { is: 'note', ...t.noCamera };
  const refused = { is: 'bad', title: t.cameraNotAllowed } as const;
  if (access !== 'blocked')
    return { ...refused, body: t.cameraUse, action: { label: t.allowCamera, onPress: ask.run } };
  return openSettings
    ? { ...refused, body: t.cameraUse, action: { label: t.openSettings, onPress: openSettings } }
    : { ...refused, body: t.cameraBlockedInBrowser };
}
