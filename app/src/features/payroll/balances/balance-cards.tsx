import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useQuery } from '#runtime';
import { ListCard, ListRow, Text } from '#ui';
import { useLeaveTypes, useQuantity } from '../../terms/leave-types';
import { strings } from './strings';

/** Each of a person's balances today, leading to how it came about. */
export function BalanceCards({ memberId }: { memberId: string }): ReactNode {
  const t = useStrings(strings);
  const quantity = useQuantity();
  const go = useGo();
  const { nameOf } = useLeaveTypes();
  const items = useQuery('listLeaveBalances', { query: { memberId } }).data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map(({ typeId, unit, balance, needsHireDate }) => (
        <ListRow
          key={typeId}
          title={nameOf(typeId)}
          subtitle={needsHireDate ? t.needsHireDate : t.leftToday}
          trailing={
            <Text variant="figure" color={balance < 0 ? 'attention' : 'primary'}>
              {quantity(balance, unit)}
            </Text>
          }
          onPress={() => go.to('Balance', { memberId, typeId })}
        />
      ))}
    </ListCard>
  );
}
