import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo } from '#runtime';
import { Button, ListCard, ListRow, ListScreen, Pill } from '#ui';
import { ProposalsCard } from './proposals-card';
import { strings } from './strings';
import { useLeaveTypes } from './use-leave-types';
import { useTypeSummary } from './use-type-summary';

export default function LeaveTypesScreen(): ReactNode {
  const t = useStrings(strings);
  const summarise = useTypeSummary();
  const go = useGo();
  const { query, all, offered } = useLeaveTypes();
  return (
    <ListScreen
      title={t.title}
      above={
        <>
          <LastUpdated query={query} />
          <ProposalsCard />
        </>
      }
      items={[...offered, ...all.filter(({ archived }) => archived)]}
      keyOf={({ id }) => id}
      groupOf={({ archived }) => archived}
      renderItem={(type) => (
        <ListRow
          title={type.name}
          subtitle={summarise(type)}
          trailing={type.archived && <Pill tone="neutral" label={t.archived} />}
          onPress={() => go.to('LeaveType', { typeId: type.id })}
        />
      )}
      empty={<Pending query={query} />}
      below={
        offered.some(({ accrual }) => accrual) && (
          <ListCard>
            <ListRow
              icon={Scale}
              title={t.balances}
              subtitle={t.balancesHint}
              onPress={() => go.to('BalanceReport')}
            />
          </ListCard>
        )
      }
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('LeaveType')} />}
    />
  );
}
