import { commonStrings, useStrings } from '#i18n';
import { useDevice, useMembership } from '#runtime';
import type { ButtonProps } from '#ui';
import { strings } from './strings';
import { usePushes } from './use-pushes';

interface PushHelp {
  isOn: boolean;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** Whether pushes reach this device and, if not, why and what would fix it. Undefined until that is known. */
export function usePushHelp(): PushHelp | undefined {
  const t = useStrings(strings);
  const { tryAgain } = useStrings(commonStrings);
  const { openSettings } = useDevice();
  const { state, check, turnOn } = usePushes();
  const whatIsSent = useMembership().may('messages.manage') ? t.managerGets : t.employeeGets;

  if (!state) return undefined;
  if (state === 'on') return { isOn: true, title: t.on, body: whatIsSent };

  const ask = {
    body: whatIsSent,
    action: { label: t.turnOn, busy: turnOn.busy, onPress: turnOn.run },
  };
  const remedies: Record<typeof state, { body: string; action?: ButtonProps }> = {
    not_asked: ask,
    denied: ask,
    blocked: openSettings
      ? { body: t.blocked, action: { label: t.openSettings, onPress: openSettings } }
      : { body: t.blockedInBrowser },
    unavailable: { body: t.unavailable },
    not_set_up: { body: t.notSetUp },
    failed: { body: t.failed, action: { label: tryAgain, onPress: () => check() } },
  };
  return { isOn: false, title: t.off, ...remedies[state] };
}
