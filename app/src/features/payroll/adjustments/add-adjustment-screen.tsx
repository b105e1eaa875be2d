import { adjustmentAmountSchema, reasonSchema } from '@attendance/contract';
import { monthOf } from '@attendance/domain/calendar';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import {
  FormScreen,
  typed,
  useFinish,
  useForm,
  useMembership,
  useParams,
  useQuery,
  useToday,
  useWrite,
} from '#runtime';
import { Card, Choice, DateField, Notice, TextField } from '#ui';
import { useIsLocked } from '../../terms/dated-terms';
import { strings } from './strings';

const SIGNS = ['', '-'] as const;
const TYPED_SIGN = /^\s*[-−–+]/;

const effect = z.object({
  sign: z.enum(SIGNS),
  amount: typed.decimal.pipe(adjustmentAmountSchema),
  date: typed.date,
});
const schema = effect.extend({ reason: reasonSchema });

export default function AddAdjustmentScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const finish = useFinish();
  const today = useToday();
  const isLocked = useIsLocked();
  const { currency } = useMembership().company;
  const [{ memberId, date: linkedDate }] = useParams<'AddAdjustment'>();
  const member = useQuery('getMember', { params: { id: memberId } }).data;
  const wanted = typed.date.safeParse(linkedDate).data ?? today;
  const form = useForm({
    schema,
    defaults: { sign: '', amount: '', date: isLocked(wanted) ? today : wanted, reason: '' },
    async save({ sign, amount, ...adjustment }) {
      await write('addAdjustment', { body: { ...adjustment, memberId, amount: sign + amount } });
      finish(t.saved(format.date(adjustment.date)));
    },
  });
  const planned = effect.safeParse(form.values).data;

  function typeAmount(text: string): void {
    if (TYPED_SIGN.test(text)) form.field('sign').onChange(text.includes('+') ? '' : '-');
    form.field('amount').onChange(text.replace(TYPED_SIGN, ''));
  }

  return (
    <FormScreen
      title={t.add}
      eyebrow={member && format.person(member.displayName)}
      form={form}
      submitLabel={t.save}
      preview={
        planned &&
        !isLocked(planned.date) && (
          <Notice
            icon={Coins}
            title={(planned.sign ? t.takes : t.adds)(
              format.money(planned.amount),
              format.month(monthOf(planned.date)),
            )}
          />
        )
      }
    >
      <Card gap={16}>
        <Choice
          label={t.kind}
          hideLabel
          options={SIGNS.map((value) => ({ value, label: value ? t.deduction : t.addition }))}
          {...form.field('sign')}
        />
        <TextField
          label={t.amount}
          hint={t.amountHint(currency)}
          inputMode="decimal"
          {...form.field('amount')}
          onChange={typeAmount}
        />
        <TextField label={t.reason} hint={t.reasonHint} {...form.field('reason')} />
        <DateField label={t.date} hint={t.dateHint} today={today} {...form.field('date')} />
      </Card>
    </FormScreen>
  );
}
