import { OVERNIGHT_MODES, ROUNDING_STEPS } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Card, Choice, Heading, Select, TextField } from '#ui';
import { SettingExample } from '../sentences/setting-example';
import { strings } from '../strings';
import type { PolicyForm } from '../typed-policy';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

export function CountingCard({ form }: { form: PolicyForm }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const policy = form.read();
  return (
    <Card gap={16}>
      <Heading>{t.counting}</Heading>
      <Select
        label={t.weekStart}
        options={MONDAY_TO_SUNDAY.map((value) => ({ value, label: format.weekday(value) }))}
        {...form.field('weekStart')}
      />
      <Choice
        label={t.overnight}
        hint={t.overnightHints[form.values.overnight]}
        options={OVERNIGHT_MODES.map((value) => ({ value, label: t.overnightModes[value] }))}
        {...form.field('overnight')}
      />
      {policy && <SettingExample policy={policy} setting={{ key: 'overnight' }} />}
      <TextField
        label={t.grace}
        hint={t.graceHint}
        inputMode="numeric"
        {...form.field('graceMinutes')}
      />
      <Select
        label={t.rounding}
        options={ROUNDING_STEPS.map((value) => ({
          value,
          label: value ? t.nearest(value) : t.noRounding,
        }))}
        {...form.field('roundToMinutes')}
      />
    </Card>
  );
}
