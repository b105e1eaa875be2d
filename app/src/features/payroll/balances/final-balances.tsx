import { adjustmentAmountSchema, reasonSchema, type FinalBalance } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { FormProblem, typed, useForm, useQuery, useWrite } from '#runtime';
import { Button, Card, Choice, Column, Heading, Pill, Row, Sheet, Text, TextField } from '#ui';
import { useLeaveTypes, useQuantity } from '../../terms/leave-types';
import { strings } from './strings';

const BASES = ['wholeYear', 'partOfYear'] as const;
const schema = z.object({
  amount: typed.decimal.pipe(adjustmentAmountSchema),
  reason: reasonSchema,
});

/** What a leaver has left. Nothing for someone with no last day. */
export function FinalBalances({ memberId }: { memberId: string }): ReactNode {
  const t = useStrings(strings);
  const { money } = useFormat();
  const quantity = useQuantity();
  const { nameOf, offered } = useLeaveTypes();
  const [paying, setPaying] = useState<FinalBalance | null>(null);
  const enabled = offered.some(({ accrual }) => accrual);
  const items =
    useQuery('listFinalBalances', { params: { id: memberId } }, { enabled }).data?.items ?? [];
  return (
    <>
      {items.map((item) => (
        <Card key={item.typeId}>
          <Row wrap justify="space-between">
            <Heading>{t.onLeaving(nameOf(item.typeId))}</Heading>
            {item.isPaid && <Pill label={t.paidOut} />}
          </Row>
          <Row align="flex-start">
            {BASES.slice(0, item.unit === 'days' ? 2 : 1).map((basis) => {
              const { balance, worth } = item[basis];
              return (
                <Column key={basis} gap={0} grow accessible>
                  {item.unit === 'days' && <Text variant="caption">{t[basis]}</Text>}
                  <Text variant="figure" color={balance < 0 ? 'attention' : 'text'}>
                    {quantity(balance, item.unit)}
                  </Text>
                  {worth && <Text color="muted">{money(worth)}</Text>}
                </Column>
              );
            })}
          </Row>
          {!item.isPaid && item.wholeYear.balance > 0 && (
            <Button label={t.payOut} look="soft" compact onPress={() => setPaying(item)} />
          )}
        </Card>
      ))}
      {paying && <PayoutSheet memberId={memberId} item={paying} onClose={() => setPaying(null)} />}
    </>
  );
}

function PayoutSheet({
  memberId,
  item,
  onClose,
}: {
  memberId: string;
  item: FinalBalance;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const { decimalToEdit } = useFormat();
  const quantity = useQuantity();
  const write = useWrite();
  const { typeId, unit, wholeYear, partOfYear } = item;
  const name = useLeaveTypes().nameOf(typeId);
  const [basis, setBasis] = useState<(typeof BASES)[number]>(
    partOfYear.balance > 0 ? 'partOfYear' : 'wholeYear',
  );
  const { balance, worth } = item[basis];
  const form = useForm({
    schema,
    defaults: {
      amount: worth ? decimalToEdit(worth) : '',
      reason: t.payoutReason(name, quantity(balance, unit)),
    },
    guarded: false,
    save: (body) =>
      write('payOutBalance', { params: { id: memberId, typeId }, body }).then(onClose),
  });
  return (
    <Sheet
      title={t.payOut}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.pay} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      {partOfYear.balance > 0 && partOfYear.balance < wholeYear.balance && !form.isEdited && (
        <Choice
          label={t.balance}
          hideLabel
          options={BASES.map((value) => ({ value, label: t[value] }))}
          value={basis}
          onChange={setBasis}
        />
      )}
      <TextField
        label={t.amount}
        hint={t.amountHint}
        inputMode="decimal"
        {...form.field('amount')}
      />
      <TextField label={t.reason} {...form.field('reason')} />
    </Sheet>
  );
}
