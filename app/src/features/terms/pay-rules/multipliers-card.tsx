import type { RuleKind } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { Card, TextField } from '#ui';
import { strings } from './strings';
import type { PolicyForm } from './typed-policy';

/** The standard rules as three numbers. */
export function MultipliersCard({ form }: { form: PolicyForm }): ReactNode {
  const t = useStrings(strings);
  const fieldOf = (kind: RuleKind): FieldBinding<string> =>
    form.field(`rules.${form.values.rules.findIndex((rule) => rule.kind === kind)}.mult`);

  return (
    <Card gap={16}>
      <TextField
        label={t.weekday}
        hint={t.weekdayHint}
        inputMode="decimal"
        {...fieldOf('beyond_schedule')}
      />
      <TextField
        label={t.weekend}
        hint={t.weekendHint}
        inputMode="decimal"
        {...fieldOf('weekend')}
        onChange={(mult) => {
          fieldOf('weekend').onChange(mult);
          fieldOf('day_off').onChange(mult);
        }}
      />
      <TextField
        label={t.holiday}
        hint={t.holidayHint}
        inputMode="decimal"
        {...fieldOf('holiday')}
      />
    </Card>
  );
}
