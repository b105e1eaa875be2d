import type { Input } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  useGo,
  useMembership,
  useParams,
  useQuery,
  useToday,
} from '#runtime';
import { Button, EmptyState, ListScreen, Stepper } from '#ui';
import { BalanceCards } from '../../payroll/balances';
import { LeaveRow } from './leave-row';
import { strings } from './strings';

/** Someone's balances and leave: the reader's own, unless the link names a member. */
export default function PersonsLeaveScreen(): ReactNode {
  const t = useStrings(strings);
  const { person } = useFormat();
  const go = useGo();
  const { may, memberId: ownId } = useMembership();
  const [params] = useParams<'PersonsLeave' | 'MyLeave'>();
  const memberId = params && 'memberId' in params ? params.memberId : ownId;
  const thisYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const inYear = (number: number): Input<'listLeave'> => ({
    query: { memberId, from: `${number}-01-01`, to: `${number}-12-31` },
  });
  const leave = useQuery('listLeave', inYear(year));
  // What is booked for next year belongs in sight, above all in December.
  const ahead = useQuery('listLeave', inYear(year + 1), { enabled: year === thisYear });
  const { employee = '' } = useQuery('listLeaveBalances', { query: { memberId } }).data ?? {};
  const later = ahead.data?.items.filter(({ from }) => from > `${year}-12-31`) ?? [];
  const isOwn = memberId === ownId;

  return (
    <ListScreen
      title={isOwn ? t.myLeave : t.leave}
      eyebrow={isOwn ? undefined : person(employee)}
      above={
        <>
          <LastUpdated query={leave} />
          <BalanceCards memberId={memberId} />
          <Stepper
            value={String(year)}
            previousLabel={t.previousYear}
            nextLabel={t.nextYear}
            onStep={(step) => setYear(year + step)}
          />
        </>
      }
      items={[...(leave.data?.items ?? []), ...later].reverse()}
      keyOf={({ id }) => id}
      renderItem={(item) => <LeaveRow leave={item} />}
      empty={
        leave.data ? (
          <EmptyState icon={TreePalm} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={leave} />
        )
      }
      footer={
        may('leave.enter', memberId) && (
          <Button
            label={may('rota.change', memberId) ? t.enter : t.ask}
            icon={Plus}
            onPress={() => go.to('NewLeave', isOwn ? undefined : { memberId })}
          />
        )
      }
    />
  );
}
