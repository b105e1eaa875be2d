import { field } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  MissingScreen,
  useGo,
  useMembership,
  useParams,
  useQuery,
  useToday,
} from '#runtime';
import { Button, Card, Notice, Screen, Stepper, Text } from '#ui';
import { useLeaveTypes, useQuantity } from '../../terms/leave-types';
import { SetBalanceSheet } from './set-balance-sheet';
import { Statement } from './statement';
import { strings } from './strings';
import { YearlyDaysSheet } from './yearly-days-sheet';

export default function BalanceScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const quantity = useQuantity();
  const go = useGo();
  const today = useToday();
  const { may, memberId: ownId } = useMembership();
  const [{ memberId, typeId, year: linkedYear }, setParams] = useParams<'Balance'>();
  const [sheet, setSheet] = useState<'balance' | 'days' | null>(null);
  const name = useLeaveTypes().nameOf(typeId);
  const balances = useQuery('listLeaveBalances', { query: { memberId } });
  const current = balances.data?.items.find((item) => item.typeId === typeId);
  if (!balances.data || !current) return <MissingScreen title={t.balance} query={balances} />;

  const { employee, revision } = balances.data;
  const year = Number((field.date.safeParse(`${linkedYear}-01-01`).data ?? today).slice(0, 4));
  const account = { ...current, memberId, revision };
  const mayChange = may('pay.manage');
  const close = (): void => setSheet(null);
  return (
    <Screen
      title={name}
      eyebrow={memberId === ownId ? undefined : format.person(employee)}
      footer={mayChange && <Button label={t.setBalance} onPress={() => setSheet('balance')} />}
    >
      <LastUpdated query={balances} />
      <Card gap={0} accessible>
        <Text variant="hero" color={current.balance < 0 ? 'attention' : 'text'}>
          {quantity(current.balance, current.unit)}
        </Text>
        <Text variant="caption">{t.leftToday}</Text>
      </Card>
      {current.needsHireDate && (
        <Notice
          title={t.needsHireDate}
          onPress={mayChange ? () => go.to('Member', { memberId }) : undefined}
        />
      )}
      <Stepper
        value={String(year)}
        previousLabel={t.previousYear}
        nextLabel={t.nextYear}
        onStep={(step) => setParams({ year: String(year + step) })}
      />
      <Statement account={account} year={year} />
      {mayChange && current.unit === 'days' && !current.needsHireDate && (
        <Button label={t.ownDays} look="soft" compact onPress={() => setSheet('days')} />
      )}
      {sheet === 'balance' && <SetBalanceSheet account={account} onClose={close} />}
      {sheet === 'days' && <YearlyDaysSheet account={account} onClose={close} />}
    </Screen>
  );
}
