import type { ShiftFlag } from '@attendance/domain/shifts';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Notice, type Tone } from '#ui';
import { flagStrings } from './flag-strings';

/** A manager's save reviews a shift, so whatever saves one shows its flags first. */
export function FlagNotices({
  flags,
  tone,
}: {
  flags: readonly ShiftFlag[];
  tone?: Tone;
}): ReactNode {
  const labels = useStrings(flagStrings);
  return flags.map((flag) => <Notice key={flag} icon={Flag} tone={tone} {...labels[flag]} />);
}
