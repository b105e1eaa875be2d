import { presentLine } from '@attendance/contract';
import type { RuleKind } from '@attendance/domain/pay';
import { workedExampleOf } from '@attendance/domain/pay-examples';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { Card, TextField } from '#ui';
import { explainLine } from '../../../payroll/pay-lines';
import { strings } from '../strings';
import type { PolicyForm } from '../typed-policy';

/** The standard rules as three numbers. */
export function MultipliersCard({ form }: { form: PolicyForm }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const policy = form.read();
  const indexOf = (kind: RuleKind): number =>
    form.values.rules.findIndex((rule) => rule.kind === kind);
  const fieldOf = (kind: RuleKind): FieldBinding<string> =>
    form.field(`rules.${indexOf(kind)}.mult`);

  function withExample(hint: string, kind: RuleKind): string {
    const line =
      policy && workedExampleOf(policy, { key: 'rules', index: indexOf(kind) })?.lines.at(-1);
    return line
      ? `${hint}\n${t.forExample}: ${explainLine(format, presentLine(line), true).equation}`
      : hint;
  }

  return (
    <Card gap={16}>
      <TextField
        label={t.weekday}
        hint={withExample(t.weekdayHint, 'beyond_schedule')}
        inputMode="decimal"
        {...fieldOf('beyond_schedule')}
      />
      <TextField
        label={t.weekend}
        hint={withExample(t.weekendHint, 'weekend')}
        inputMode="decimal"
        {...fieldOf('weekend')}
        onChange={(mult) => {
          fieldOf('weekend').onChange(mult);
          fieldOf('day_off').onChange(mult);
        }}
      />
      <TextField
        label={t.holiday}
        hint={withExample(t.holidayHint, 'holiday')}
        inputMode="decimal"
        {...fieldOf('holiday')}
      />
    </Card>
  );
}
