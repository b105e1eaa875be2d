import type { ReviewItem } from '@attendance/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { useAction, useClient } from '../../runtime';
import { Button, Card, Column, Text, useIsWide, useToast } from '../../ui';
import { useAcceptShift } from '../corrections';
import { strings } from './strings';

/** One with a likelier end is left out, since accepting it might cost someone hours. */
const isHarmless = (item: ReviewItem): boolean =>
  item.kind === 'shift' &&
  item.shift.endAt !== null &&
  item.earns.overtimeMinutes <= 0 &&
  !item.fix;

export function AcceptTogether({ items }: { items: readonly ReviewItem[] }): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const toast = useToast();
  const isWide = useIsWide();
  const { reason } = useAcceptShift();
  const shiftIds = items.filter(isHarmless).map(({ id }) => id);

  const accepting = useAction(async () => {
    const { accepted } = await api.call('acceptShifts', { body: { shiftIds, reason } });
    toast(t.acceptedAll(accepted));
  });

  if (shiftIds.length < 2) return null;
  return (
    <Card style={isWide && { flexDirection: 'row', alignItems: 'center' }}>
      <Column gap={2} grow={isWide}>
        <Text variant="heading">{t.harmless(shiftIds.length)}</Text>
        <Text color="muted">{t.harmlessBody}</Text>
      </Column>
      <Button
        label={t.acceptAll(shiftIds.length)}
        icon={CheckCheck}
        compact
        busy={accepting.busy}
        onPress={accepting.run}
      />
    </Card>
  );
}
