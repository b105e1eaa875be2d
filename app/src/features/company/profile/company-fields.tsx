import type { Input } from '@attendance/contract';
import type { ReactNode } from 'react';
import { translated, useFormat, useStrings } from '#i18n';
import { Loaded, useQuery, type Form } from '#runtime';
import { Card, Select, TextField } from '#ui';

const strings = translated({
  en: {
    companyName: 'Company name',
    timeZone: 'Time zone',
    timeZoneHint: 'Days and working hours follow this clock, wherever a phone is.',
    currency: 'Currency',
    currencyHint: "The time zone and currency can't change after the first shift.",
  },
  tr: {
    companyName: 'Şirket adı',
    timeZone: 'Saat dilimi',
    timeZoneHint: 'Telefon nerede olursa olsun, günler ve çalışma saatleri bu saate göredir.',
    currency: 'Para birimi',
    currencyHint: 'İlk vardiyadan sonra saat dilimi ve para birimi değiştirilemez.',
  },
});

export function CompanyFields({
  field,
}: Pick<Form<Input<'createCompany'>['body']>, 'field'>): ReactNode {
  const t = useStrings(strings);
  const choices = useQuery('getCompanyChoices', { query: { language: useFormat().language } });
  const [name, timeZone] = [field('name'), field('timeZone')];
  return (
    <Loaded query={choices}>
      {({ timeZones, currencies }) => (
        <Card gap={16}>
          <TextField
            label={t.companyName}
            autoComplete="organization"
            autoFocus={!name.value}
            {...name}
          />
          <Select
            label={t.timeZone}
            hint={t.timeZoneHint}
            options={[...new Set([timeZone.value || 'UTC', ...timeZones])].map((value) => ({
              value,
              label: value.replaceAll('_', ' '),
            }))}
            {...timeZone}
          />
          <Select
            label={t.currency}
            hint={t.currencyHint}
            options={currencies.map((currency) => ({
              value: currency.code,
              label: currency.code,
              hint: currency.name,
            }))}
            {...field('currency')}
          />
        </Card>
      )}
    </Loaded>
  );
}
