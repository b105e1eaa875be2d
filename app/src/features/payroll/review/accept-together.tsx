import { isHarmless, type ReviewItem } from '@attendance/contract';
import { SHIFT_FLAGS } from '@attendance/domain/shifts';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient } from '#runtime';
import { Button, Card, Column, Text, useIsWide, useToast } from '#ui';
import { flagStrings, useAcceptShift } from '../../clock/corrections';
import { strings } from './strings';

export function AcceptTogether({ items }: { items: readonly ReviewItem[] }): ReactNode {
  const t = useStrings(strings);
  const { decimal } = useFormat();
  const { api } = useClient();
  const toast = useToast();
  const isWide = useIsWide();
  const { reason } = useAcceptShift();
  const flagLabels = useStrings(flagStrings);
  const shifts = items.flatMap((item) =>
    item.kind === 'shift' && isHarmless(item) ? item.shift : [],
  );
  const shiftIds = shifts.map(({ id }) => id);
  const revisions = Object.fromEntries(shifts.map(({ id, revision }) => [id, revision]));
  const tally = SHIFT_FLAGS.flatMap((flag) => {
    const count = shifts.filter(({ flags }) => flags.includes(flag)).length;
    return count > 0 ? `${flagLabels[flag].title}: ${decimal(count)}` : [];
  });

  const accepting = useAction(async () => {
    const { accepted } = await api.call('acceptShifts', { body: { shiftIds, reason, revisions } });
    toast(t.acceptedAll(accepted));
  });

  if (shiftIds.length < 2) return null;
  return (
    <Card style={isWide && { flexDirection: 'row', alignItems: 'center' }}>
      <Column gap={2} grow={isWide}>
        <Text variant="heading">{t.harmless(shiftIds.length)}</Text>
        <Text color="muted">{tally.join(' · ')}</Text>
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
