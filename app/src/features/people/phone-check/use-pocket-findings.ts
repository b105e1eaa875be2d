import type { Reply } from '@attendance/contract';
import { useState } from 'react';
import { Platform } from 'react-native';
import useSWR from 'swr';
import { useStrings } from '#i18n';
import { useAction, useClient, useDevice } from '#runtime';
import { sendTestPush, usePushHelp } from '../../messaging/pushes';
import type { Finding } from './finding';
import { strings } from './strings';

export function useBackgroundFindings(): Finding[] {
  const t = useStrings(strings);
  const device = useDevice();
  const { data: limits } = useSWR('battery-check', () => device.batteryLimits?.());

  if (!device.batteryLimits)
    return [
      device.background ? { is: 'good', ...t.sendsClosed } : { is: 'note', ...t.sendsOnlyOpen },
    ];
  if (!limits) return [];
  const findings: Finding[] = [];
  if (limits.isSavingPower) findings.push({ is: 'bad', ...t.savingPower });
  if (limits.isAppOptimised) {
    const action = { label: t.openSettings, onPress: () => device.openSettings?.() };
    findings.push({ is: 'bad', ...t.optimised, action });
  }
  return findings.length > 0 ? findings : [{ is: 'good', ...t.noBatteryLimits }];
}

export function useNotificationFindings(): Finding[] {
  const t = useStrings(strings);
  const device = useDevice();
  const { api } = useClient();
  const help = usePushHelp();
  const [test, setTest] = useState<Reply<'sendTestPush'>>();
  const send = useAction(async () => {
    setTest(undefined);
    setTest(await sendTestPush(device, api, Platform.OS === 'web'));
  });

  if (!help) return [];
  if (!help.isOn) return [{ is: 'bad', ...help }];
  const action = { label: t.sendTest, busy: send.busy, onPress: send.run };
  const findings: Finding[] = [{ is: 'good', title: help.title, action }];
  if (test?.outcome === 'sent') findings.push({ is: 'good', ...t.testSent });
  else if (test) {
    const body = t.whyNotSent[test.outcome] + (test.reason ? ` (${test.reason})` : '');
    findings.push({ is: 'bad', title: t.testNotSent, body });
  }
  return findings;
}
