import { useStrings } from '#i18n';
import { useAction, useClient, useDevice, useGo, useSignal } from '#runtime';
import type { ButtonProps } from '#ui';
import type { WatchReach } from '../../../device/ports';
import { strings } from './strings';
import { useConsent } from './use-consent';

interface LocationHelp {
  title: string;
  body: string;
  action: ButtonProps;
}

/** What keeps location from working in full, and the button that fixes it. Null if nothing can be gained. */
export function useLocationHelp(): LocationHelp | null {
  const t = useStrings(strings);
  const go = useGo();
  const { location, openSettings } = useDevice();
  const { watch } = useClient();
  const access = useSignal(watch.access);
  const consent = useConsent();

  const ask = useAction(async (reach: WatchReach) => {
    const answer = await location.requestAccess(reach);
    await watch.reconcile();
    // A phone offers its prompt for the background only once.
    if (reach === 'background' && answer !== 'always') await openSettings?.();
  });

  if (!consent)
    return { ...t.noConsent, action: { label: t.turnOn, onPress: () => go.to('Consent') } };
  if (access === null || access === 'always') return null;
  if (access === 'not_asked' || access === 'denied')
    return { ...t.notAllowed, action: { label: t.allow, onPress: () => ask.run('foreground') } };
  if (access === 'while_in_use')
    return (
      openSettings && {
        ...t.whileInUse,
        action: { label: t.allowAlways, onPress: () => ask.run('background') },
      }
    );
  if (openSettings)
    return { ...t[access], action: { label: t.openSettings, onPress: openSettings } };
  return {
    ...t.blockedInBrowser,
    action: { label: t.checkAgain, onPress: () => ask.run('foreground') },
  };
}
