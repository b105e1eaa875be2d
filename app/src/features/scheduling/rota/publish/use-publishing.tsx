import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { RotaLayoutProps } from '../layout-props';
import { PublishSheet, type PublishSheetProps } from './publish-sheet';
import { strings } from './strings';

export function usePublishing(
  tools: Omit<PublishSheetProps, 'onClose'>,
): RotaLayoutProps['publishing'] & { sheet: ReactNode } {
  const t = useStrings(strings);
  const [isOpen, setIsOpen] = useState(false);
  const count = tools.week.sums.draftCount + tools.open.drafts.length;
  const review = (): void => setIsOpen(true);
  return {
    review,
    button:
      count > 0
        ? { label: t.publish(count), icon: Send, onPress: review }
        : { label: t.published, icon: Check, look: 'plain', disabled: true, onPress: review },
    sheet: isOpen && <PublishSheet {...tools} onClose={() => setIsOpen(false)} />,
  };
}
