import useSWR from 'swr';
import { canLocate } from '#client';
import { useStrings } from '#i18n';
import { useAction, useClient, useDevice, useSignal, useWhen } from '#runtime';
import { useLocationHelp } from '../../clock/consent';
import type { Finding } from './finding';
import { strings } from './strings';

/** Permission, precision and the background, as far as the first that is lacking. No position is read. */
export function useLocationFindings(): Finding[] {
  const t = useStrings(strings);
  const when = useWhen();
  const { location } = useDevice();
  const { watch } = useClient();
  const access = useSignal(watch.access);
  const state = useSignal(watch.state);
  const help = useLocationHelp();
  const { data: event } = useSWR('fence-check', () => watch.lastFenceEvent());
  const retry = useAction(() => watch.reconcile());
  const hasGeofence = location.onFenceNews !== undefined;

  const findings: Finding[] = [];
  if (canLocate(access) || access === 'approximate')
    findings.push({ is: 'good', title: t.locationAllowed });
  // A browser does not say whether its fixes are precise.
  if (canLocate(access) && hasGeofence) findings.push({ is: 'good', title: t.precise });
  if (access === 'always') findings.push({ is: 'good', title: t.always });
  if (help) findings.push({ is: 'bad', ...help });
  if (state === 'failed')
    findings.push({
      is: 'bad',
      ...t.watchFailed,
      action: { label: t.setAgain, onPress: retry.run },
    });

  if (!hasGeofence) findings.push({ is: 'note', ...t.noGeofence });
  else if (event)
    findings.push({
      is: 'good',
      title: t.lastEvent[event.kind](when(event.at)),
      body: t.noPosition,
    });
  else if (event === null) findings.push({ is: 'note', ...t.noEvent });
  return findings;
}
