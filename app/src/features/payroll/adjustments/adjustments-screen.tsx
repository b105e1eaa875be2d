import type { Adjustment } from '@attendance/contract';
import Diff from 'lucide-react-native/icons/diff';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  useAction,
  useGo,
  useParams,
  useQuery,
  useToday,
  useWrite,
} from '#runtime';
import { Button, EmptyState, IconButton, ListRow, ListScreen, Pill, useConfirm } from '#ui';
import { PeriodPicker, usePeriod } from '../periods';
import { strings } from './strings';

export default function AdjustmentsScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const [params, setParams] = useParams<'Adjustments'>();
  const { memberId } = params;
  const period = usePeriod(params, setParams);
  const member = useQuery('getMember', { params: { id: memberId } }).data;
  const query = useQuery('listAdjustments', { query: { ...period.query, memberId } });
  const { from, to } = period;
  const date = today >= from && today <= to ? today : to;

  return (
    <ListScreen
      title={t.title}
      eyebrow={member && format.person(member.displayName)}
      actions={<PeriodPicker period={period} />}
      above={<LastUpdated query={query} />}
      items={query.data?.items ?? []}
      keyOf={({ id }) => id}
      renderItem={(adjustment) => <ListedAdjustment {...adjustment} />}
      empty={
        query.data ? (
          <EmptyState icon={Diff} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={query} />
        )
      }
      footer={
        <Button
          label={t.add}
          icon={Plus}
          onPress={() => go.to('AddAdjustment', { memberId, date })}
        />
      }
    />
  );
}

function ListedAdjustment({ id, date, amount, reason, locked }: Adjustment): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const confirm = useConfirm();
  const write = useWrite();
  const removal = useAction(async () => {
    const body = t.removeBody(format.money(amount), format.date(date));
    if (await confirm({ title: t.remove, body, action: t.remove, destructive: true }))
      await write('removeAdjustment', { params: { id } });
  });

  return (
    <ListRow
      title={format.money(amount)}
      subtitle={[format.date(date), reason].filter(Boolean).join(' · ')}
      trailing={
        locked ? (
          <Pill label={t.locked} tone="neutral" />
        ) : (
          <IconButton
            label={`${t.remove}: ${format.money(amount)}`}
            icon={Trash}
            color="error"
            disabled={removal.busy}
            onPress={removal.run}
          />
        )
      }
    />
  );
}
