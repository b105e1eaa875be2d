import { SECOND } from '@attendance/domain/calendar';
import { MIN_RADIUS_M, type Point } from '@attendance/domain/zones';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useDevice, useGo } from '#runtime';
import { Button, useToast } from '#ui';
import { useConsent } from '../../clock/consent';
import { strings } from './strings';

const FIX_TIME_LIMIT = 15 * SECOND;

export function MyPositionButton({ onFound }: { onFound: (point: Point) => void }): ReactNode {
  const t = useStrings(strings);
  const { location } = useDevice();
  const locationConsent = useConsent();
  const go = useGo();
  const toast = useToast();

  const locate = useAction(async () => {
    if (!locationConsent) return go.to('Consent');
    const access = await location.requestAccess('foreground');
    if (!['approximate', 'while_in_use', 'always'].includes(access))
      return toast(t.noPermission, 'error');
    const fix = await location.freshFix(FIX_TIME_LIMIT);
    if (!fix) return toast(t.noFix, 'error');
    if (fix.accuracy > MIN_RADIUS_M) toast(t.vagueFix(Math.round(fix.accuracy)), 'attention');
    onFound(fix);
  });

  return (
    <Button
      label={t.useMyPosition}
      icon={LocateFixed}
      look="soft"
      compact
      busy={locate.busy}
      onPress={locate.run}
    />
  );
}
