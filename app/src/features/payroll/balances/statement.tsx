import type { LocalDate } from '@attendance/domain/calendar';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pending, useAction, useMembership, useQuery, useToday, useWrite } from '#runtime';
import { Column, IconButton, ListCard, ListRow, Text, useConfirm } from '#ui';
import { useQuantity } from '../../terms/leave-types';
import type { ShownAccount } from './shown-account';
import { strings } from './strings';

/** How a balance came about in one year. */
export function Statement({
  account: { memberId, typeId, unit, revision },
  year,
}: {
  account: ShownAccount;
  year: number;
}): ReactNode {
  const t = useStrings(strings);
  const { dayOfMonth } = useFormat();
  const quantity = useQuantity();
  const today = useToday();
  const write = useWrite();
  const confirm = useConfirm();
  const mayChange = useMembership().may('pay.manage');
  const params = { id: memberId, typeId };
  const statement = useQuery('getBalanceStatement', {
    params,
    query: { from: `${year}-01-01`, to: `${year}-12-31` },
  });
  const unset = useAction(async (on: LocalDate) => {
    if (await confirm({ title: t.unset, body: t.unsetBody, action: t.unset, destructive: true }))
      await write('unsetLeaveBalance', { params: { ...params, on }, revision });
  });
  if (!statement.data) return <Pending query={statement} />;

  return (
    <ListCard>
      <ListRow
        title={t.opening}
        trailing={<Text variant="strong">{quantity(statement.data.opening, unit)}</Text>}
      />
      {statement.data.entries.map(({ cause, from, to, change, balance, reason }) => (
        <ListRow
          key={cause + from}
          title={t.causes[cause === 'earned' && change < 0 ? 'short' : cause]}
          subtitle={[
            [...new Set([from, to])].map(dayOfMonth).join(' – '),
            from > today && t.planned,
            reason,
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <>
              {cause === 'set' && mayChange && (
                <IconButton label={t.unset} icon={Undo2} onPress={() => unset.run(from)} />
              )}
              <Column gap={0} align="flex-end">
                <Text variant="strong" color={change > 0 ? 'primary' : 'text'}>
                  {(change > 0 ? '+' : '') + quantity(change, unit)}
                </Text>
                <Text variant="caption">{`= ${quantity(balance, unit)}`}</Text>
              </Column>
            </>
          }
        />
      ))}
    </ListCard>
  );
}
