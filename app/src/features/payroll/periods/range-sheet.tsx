import { periodQuery, rangeOf, type Period } from '@attendance/contract';
import {
  addDays,
  addMonths,
  monthOf,
  payPeriodOn,
  rangeOfMonth,
  stepPeriod,
  weekOf,
  type DateRange,
} from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { useStrings } from '#i18n';
import { typed, useForm, useMembership, useQuery, useToday } from '#runtime';
import { Button, DateField, Row, Sheet } from '#ui';
import { strings } from './strings';
import type { ShownPeriod } from './use-period';

const schema = z
  .object({ from: typed.date, to: typed.date })
  .transform((range): Period => range)
  .pipe(periodQuery);

export function RangeSheet({
  period,
  onClose,
}: {
  period: ShownPeriod;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const { weekStart } = policyOn(useQuery('listPayRules').data?.items ?? [], today);
  const atHand: [string, DateRange][] = [
    [t.thisWeek, weekOf(today, weekStart)],
    [t.lastWeek, weekOf(addDays(today, -7), weekStart)],
    [t.thisMonth, rangeOfMonth(monthOf(today))],
    [t.lastMonth, rangeOfMonth(addMonths(monthOf(today), -1))],
  ];

  const { payCycles } = useMembership().company;
  const current = payPeriodOn(payCycles, today);
  if (payCycles.length > 0)
    atHand.unshift([t.thisPeriod, current], [t.lastPeriod, stepPeriod(payCycles, current, -1)]);

  function choose(range: DateRange): void {
    period.show(range);
    onClose();
  }

  const form = useForm({
    schema,
    defaults: { from: period.from, to: period.to },
    save: async (chosen) => choose(rangeOf(chosen)),
    guarded: false,
  });

  return (
    <Sheet
      title={t.chooseDates}
      onClose={onClose}
      footer={<Button label={t.show} onPress={form.submit} />}
    >
      <Row wrap gap={8}>
        {atHand.map(([label, range]) => (
          <View key={label} style={{ flexGrow: 1, flexBasis: '40%' }}>
            <Button label={label} look="soft" compact onPress={() => choose(range)} />
          </View>
        ))}
      </Row>
      <DateField label={t.firstDay} today={today} {...form.field('from')} />
      <DateField label={t.lastDay} today={today} {...form.field('to')} />
    </Sheet>
  );
}
