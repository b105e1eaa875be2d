import { MAX_ACCRUAL_STEPS } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useToday, type Form } from '#runtime';
import { Button, Card, Choice, Column, DateField, IconButton, Notice, Row, TextField } from '#ui';
import { strings } from './strings';
import type { TypedLeaveType } from './typed-leave-type';

const ACCRUAL_KINDS = ['none', 'yearly', 'hourly', 'time_account'] as const;

interface FieldsProps {
  form: Pick<Form<TypedLeaveType>, 'field' | 'values'>;
}

export function AccrualCard({ form }: FieldsProps): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const { kind } = form.values.accrual;
  return (
    <Card gap={16}>
      <Choice
        label={t.balance}
        hint={kind === 'time_account' ? t.timeAccountHint : undefined}
        options={ACCRUAL_KINDS.map((value) => ({ value, label: t.accruals[value] }))}
        {...form.field('accrual.kind')}
      />
      {kind === 'yearly' && <YearlyFields form={form} />}
      {kind === 'hourly' && (
        <>
          <Row align="flex-start">
            <Column grow>
              <TextField label={t.hours} inputMode="decimal" {...form.field('accrual.hours')} />
            </Column>
            <Column grow>
              <TextField label={t.per} inputMode="decimal" {...form.field('accrual.per')} />
            </Column>
          </Row>
          <TextField label={t.cap} inputMode="decimal" {...form.field('accrual.capHours')} />
        </>
      )}
      {kind !== 'none' && (
        <DateField label={t.from} hint={t.fromHint} today={today} {...form.field('accrual.from')} />
      )}
    </Card>
  );
}

function YearlyFields({ form }: FieldsProps): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const { value: steps, onChange: setSteps, error } = form.field('accrual.steps');
  return (
    <>
      <Choice
        label={t.givenOn}
        options={[
          { value: false, label: t.fixedDay },
          { value: true, label: t.anniversary },
        ]}
        {...form.field('accrual.isOnAnniversary')}
      />
      {!form.values.accrual.isOnAnniversary && (
        <DateField
          label={t.yearStartsOn}
          hint={t.yearStartsHint}
          today={today}
          {...form.field('accrual.yearStartsOn')}
        />
      )}
      {steps.map((_, index) => (
        <Row key={index} align="flex-end">
          <Column grow>
            <TextField
              label={t.afterYears}
              inputMode="numeric"
              {...form.field(`accrual.steps.${index}.afterYears`)}
            />
          </Column>
          <Column grow>
            <TextField
              label={t.days}
              inputMode="decimal"
              {...form.field(`accrual.steps.${index}.days`)}
            />
          </Column>
          {steps.length > 1 && (
            <IconButton
              label={t.removeStep(index + 1)}
              icon={X}
              onPress={() => setSteps(steps.filter((_step, other) => other !== index))}
            />
          )}
        </Row>
      ))}
      {error && <Notice tone="error" title={error} />}
      {steps.length < MAX_ACCRUAL_STEPS && (
        <Button
          label={t.addStep}
          icon={Plus}
          look="soft"
          compact
          onPress={() => setSteps([...steps, { afterYears: '', days: '' }])}
        />
      )}
      <TextField
        label={t.carryOver}
        hint={t.carryOverHint}
        inputMode="decimal"
        {...form.field('accrual.carryOverDays')}
      />
    </>
  );
}
