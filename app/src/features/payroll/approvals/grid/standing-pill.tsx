import { standingOf, type TimesheetRow } from '@attendance/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { Icon, Pill, Row } from '#ui';
import { daysToCheck } from '../rows';
import { strings } from '../strings';

export function StandingPill({ row }: { row: TimesheetRow }): ReactNode {
  const t = useStrings(strings);
  const { approvals, asksConfirmation } = useMembership().company;
  const standing = standingOf(row);
  return (
    <Row gap={4}>
      {asksConfirmation && row.confirmation === 'signed' && (
        <View role="img" aria-label={t.confirmed}>
          <Icon glyph={UserCheck} color="primary" size={15} />
        </View>
      )}
      {standing === 'to_check' ? (
        <Pill tone="attention" label={t.toCheck(daysToCheck(row).length)} />
      ) : (
        standing &&
        approvals !== 'off' && (
          <Pill
            tone={standing === 'approved' ? 'primary' : 'neutral'}
            label={t.standings[standing]}
          />
        )
      )}
    </Row>
  );
}
