import { yearlyDaysSchema } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormProblem, Loaded, typed, useForm, useQuery, useWrite } from '#runtime';
import { Button, Choice, Sheet, TextField } from '#ui';
import { useQuantity } from '../../terms/leave-types';
import type { ShownAccount } from './shown-account';
import { strings } from './strings';

const schema = z.object({
  days: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(typed.days.pipe(yearlyDaysSchema).nullable()),
  from: typed.date,
});

export function YearlyDaysSheet({
  account,
  onClose,
}: {
  account: ShownAccount;
  onClose: () => void;
}): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const format = useFormat();
  const quantity = useQuantity();
  const write = useWrite();
  const params = { id: account.memberId, typeId: account.typeId };
  const query = useQuery('getYearlyDays', { params });
  const { ownDays = null, years } = query.data ?? {};
  const toEdit = (days: number | null): string =>
    days === null ? '' : format.decimalToEdit(String(days));
  const form = useForm({
    schema,
    defaults: { days: toEdit(ownDays), from: years?.current ?? '' },
    record: { revision: account.revision, lines: [quantity(account.balance, 'days')] },
    guarded: false,
    save: (body, revision) => write('setYearlyDays', { params, body, revision }).then(onClose),
  });
  return (
    <Sheet
      title={t.ownDays}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Loaded query={query}>
        {({ typeDays, share, daysAWeek, fullWeek }) => (
          <>
            <TextField
              label={t.ownDays}
              hideLabel
              hint={t.ownDaysHint(quantity(typeDays, 'days'))}
              inputMode="decimal"
              {...form.field('days')}
            />
            {share < typeDays && (
              <Button
                label={t.share(quantity(share, 'days'), daysAWeek, fullWeek)}
                look="soft"
                compact
                onPress={() => form.field('days').onChange(toEdit(share))}
              />
            )}
            {years && (
              <Choice
                label={t.holdsFrom}
                options={[years.current, years.next].map((value) => ({
                  value,
                  label: format.date(value),
                }))}
                {...form.field('from')}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
