import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListCard, ListRow } from '#ui';
import { useLeaveTypes } from '../../terms/leave-types';
import { strings } from './strings';

/** Nothing, until some type of leave has a balance. */
export function BalanceReportRow({ onOpen }: { onOpen?: () => void }): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  if (!useLeaveTypes().offered.some(({ accrual }) => accrual)) return null;
  return (
    <ListCard>
      <ListRow
        icon={Scale}
        title={t.report}
        subtitle={t.reportHint}
        onPress={() => {
          onOpen?.();
          go.to('BalanceReport');
        }}
      />
    </ListCard>
  );
}
