import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { FormProblem, Loaded, useClient, useDevice, useForm, useQuery } from '../../runtime';
import { Button, Card, Screen, Select, TextField } from '../../ui';
import { strings } from './strings';

export default function CreateCompanyScreen(): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const { timeZone, currency } = useDevice().locale();
  const choices = useQuery('getCompanyChoices', { query: { language: useFormat().language } });
  const form = useForm({
    schema: routes.createCompany.body,
    defaults: { name: '', timeZone: timeZone ?? '', currency: currency ?? '' },
    save: (body) => api.call('createCompany', { body }),
  });

  return (
    <Screen
      title={t.create}
      width="narrow"
      footer={<Button label={t.create} busy={form.saving} onPress={form.submit} />}
    >
      <Loaded query={choices}>
        {({ timeZones, currencies }) => (
          <Card gap={16}>
            <TextField
              label={t.companyName}
              autoComplete="organization"
              autoFocus
              {...form.field('name')}
            />
            <Select
              label={t.timeZone}
              hint={t.timeZoneHint}
              options={[...new Set([timeZone ?? 'UTC', ...timeZones])].map((value) => ({
                value,
                label: value.replaceAll('_', ' '),
              }))}
              {...form.field('timeZone')}
            />
            <Select
              label={t.currency}
              hint={t.currencyHint}
              options={currencies.map(({ code, name }) => ({
                value: code,
                label: code,
                hint: name,
              }))}
              {...form.field('currency')}
            />
          </Card>
        )}
      </Loaded>
      <FormProblem form={form} />
    </Screen>
  );
}
