import {
  because,
  ownCodeSchema,
  payrollNumbers,
  type PayrollPreview,
  type PayrollSettings,
} from '@attendance/contract';
import {
  GUSTO_EARNINGS,
  isCodeOf,
  NUMBERS_OF_LAYOUT,
  type PayrollLayout,
} from '@attendance/domain/payroll';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import { FormScreen, MissingScreen, orEmpty, useFinish, useForm, useWrite } from '#runtime';
import { Card, Select, Text, TextField } from '#ui';
import { useLineTitle } from '../pay-lines';
import { strings } from './strings';
import { usePayrollFile } from './use-payroll-file';

export default function CodesScreen(): ReactNode {
  const t = useStrings(strings);
  const { layout, settings, preview } = usePayrollFile();
  if (!settings.data || !preview.data)
    return <MissingScreen title={t.codes} query={settings.data ? preview : settings} />;
  return <CodesForm layout={layout} settings={settings.data} items={preview.data.payCodes} />;
}

interface CodesFormProps {
  layout: PayrollLayout;
  settings: PayrollSettings;
  items: PayrollPreview['payCodes'];
}

const GUSTO_OPTIONS = GUSTO_EARNINGS.map((value: string) => ({ value, label: value }));

function CodesForm({ layout, settings, items }: CodesFormProps): ReactNode {
  const t = useStrings(strings);
  const titleOf = useLineTitle();
  const write = useWrite();
  const finish = useFinish();
  const numbers = NUMBERS_OF_LAYOUT[layout] ?? [];
  const fittingCode = ownCodeSchema.refine(
    (code) => isCodeOf(layout, code),
    because('datev_code', 'Use up to 4 digits'),
  );
  const codeOf = (code: string, own = settings.codes[code] ?? ''): string =>
    layout === 'gusto' && !isCodeOf(layout, own) ? GUSTO_EARNINGS[0] : own;
  const fields = [
    ...numbers.map((name) => ({
      name,
      label: t.numbers[name],
      rule: payrollNumbers[name],
      value: settings[name] ?? '',
    })),
    ...items.map((item) => ({
      name: item.code,
      label: titleOf(item),
      rule: fittingCode,
      value: codeOf(item.code),
    })),
  ];
  const form = useForm({
    schema: z.object(Object.fromEntries(fields.map(({ name, rule }) => [name, orEmpty(rule)]))),
    defaults: Object.fromEntries(fields.map(({ name, value }) => [name, value])),
    record: {
      revision: settings.revision,
      lines: fields.map(({ label, value }) => `${label}: ${value || '–'}`),
    },
    async save(values, revision) {
      const pick = (names: readonly string[]) =>
        Object.fromEntries(names.map((name) => [name, values[name] ?? null]));
      await write('setPayrollSettings', {
        body: { ...pick(numbers), layout, codes: pick(items.map(({ code }) => code)) },
        revision,
      });
      finish(t.saved);
    },
  });

  return (
    <FormScreen title={t.codes} eyebrow={t.layouts[layout]} form={form} submitLabel={t.save}>
      <Text color="muted">{t.codeHints[layout]}</Text>
      {fields.length > 0 && (
        <Card gap={16}>
          {fields.map(({ name, label }) =>
            layout === 'gusto' ? (
              <Select key={name} label={label} options={GUSTO_OPTIONS} {...form.field(name)} />
            ) : (
              <TextField
                key={name}
                label={label}
                placeholder={layout === 'summary' ? name : undefined}
                inputMode={layout === 'datev' ? 'numeric' : 'text'}
                autoCorrect={false}
                {...form.field(name)}
              />
            ),
          )}
        </Card>
      )}
    </FormScreen>
  );
}
