import { monthlyHoursSchema, monthlySalarySchema } from '@attendance/contract';
import { hourlyRateOf, timeRateOf } from '@attendance/domain/money';
import { monthlyHoursUnder } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { typed, useMembership, useToday, type Form } from '#runtime';
import { Choice, DateField, TextField, Toggle } from '#ui';
import { usePolicy } from '../dated-terms';
import { strings } from './strings';
import type { EnteredWage, TypedWage } from './typed-wage';

interface WageFieldsProps {
  form: Form<TypedWage, EnteredWage>;
  asksHireDate: boolean;
}

export function WageFields({ form, asksHireDate }: WageFieldsProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const policy = usePolicy();
  const { currency } = useMembership().company;
  const salary = typed.decimal.pipe(monthlySalarySchema).safeParse(form.values.monthlySalary).data;
  const hours = typed.decimal.pipe(monthlyHoursSchema).safeParse(form.values.monthlyHours).data;

  function choose(isSalary: boolean): void {
    form.field('isSalary').onChange(isSalary);
    if (isSalary && policy && !form.values.monthlyHours)
      form.field('monthlyHours').onChange(monthlyHoursUnder(policy) ?? '');
  }

  return (
    <>
      <Choice
        label={t.paid}
        hideLabel
        options={[
          { value: false, label: t.byTheHour },
          { value: true, label: t.byTheMonth },
        ]}
        value={form.values.isSalary}
        onChange={choose}
      />
      {form.values.isSalary ? (
        <>
          <TextField
            label={t.salary}
            hint={t.salaryHint(currency)}
            inputMode="decimal"
            {...form.field('monthlySalary')}
          />
          <TextField
            label={t.hours}
            hint={
              salary && hours
                ? t.baseRate(format.money(hourlyRateOf(timeRateOf(salary, hours))))
                : t.hoursHint
            }
            inputMode="decimal"
            {...form.field('monthlyHours')}
          />
          {asksHireDate && (
            <DateField
              label={t.hiredOn}
              hint={t.hiredOnHint}
              today={today}
              {...form.field('hiredOn')}
            />
          )}
        </>
      ) : (
        <TextField
          label={t.rate}
          hint={t.hint(currency)}
          inputMode="decimal"
          {...form.field('hourlyRate')}
        />
      )}
      <Toggle label={t.exempt} hint={t.exemptHint} {...form.field('exempt')} />
    </>
  );
}
