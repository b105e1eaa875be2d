import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Toggle } from '#ui';
import { strings } from './strings';
import { useConsent } from './use-consent';
import { useWithdrawal } from './use-withdrawal';

/** Switching off is one tap. Switching on leads through the disclosure. */
export function ConsentSwitch(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const consent = useConsent();
  const withdrawal = useWithdrawal();
  return (
    <Toggle
      label={t.consent}
      hint={consent ? t.consentOn : t.consentOff}
      icon={MapPin}
      value={consent}
      onChange={(isOn) => (isOn ? go.to('Consent') : void withdrawal.run())}
    />
  );
}
