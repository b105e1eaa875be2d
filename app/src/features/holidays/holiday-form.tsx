import { newHolidaySchema } from '@attendance/contract';
import type { Holiday } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '../../i18n';
import { FormProblem, typed, useClient, useForm, useGo, useToday } from '../../runtime';
import { Button, Card, DateField, Screen, TextField, TimeField, Toggle, useToast } from '../../ui';
import { CostPreview } from '../cost-preview';
import { RemoveTerm } from '../dated-terms';
import { strings } from './strings';

const USUAL_HALF_DAY_START = '13:00';

const timing = z.object({ date: typed.date, startsAt: typed.time.nullable() });
const schema = timing.extend({ name: newHolidaySchema.shape.name });

interface HolidayFormProps {
  holiday: Holiday | undefined;
  holidays: Holiday[];
}

export function HolidayForm({ holiday, holidays }: HolidayFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const go = useGo();
  const toast = useToast();
  const today = useToday();

  const form = useForm({
    schema,
    defaults: holiday ?? { name: '', date: today, startsAt: null },
    async save(body) {
      await api.call('addHoliday', { body });
      toast(t.saved(format.date(body.date)));
      go.back();
    },
  });
  const startsAt = form.field('startsAt');
  const planned = timing.safeParse(form.values).data;
  const replaced = holidays.find(({ date }) => date === planned?.date);

  return (
    <Screen
      title={holiday ? t.edit : t.add}
      eyebrow={holiday && format.date(holiday.date)}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <TextField label={t.name} {...form.field('name')} />
        {!holiday && (
          <DateField
            label={t.date}
            hint={replaced && t.replaces(replaced.name)}
            today={today}
            {...form.field('date')}
          />
        )}
        <Toggle
          label={t.halfDay}
          hint={t.halfDayHint}
          value={startsAt.value !== null}
          onChange={(isHalf) => startsAt.onChange(isHalf ? USUAL_HALF_DAY_START : null)}
        />
        {startsAt.value !== null && (
          <TimeField label={t.startsAt} {...startsAt} value={startsAt.value} />
        )}
      </Card>
      {/* The name changes no pay, so typing it asks nothing new of the server. */}
      <CostPreview change={planned && { holidays: [{ ...planned, name: t.name }] }} />
      {holiday && (
        <RemoveTerm
          label={t.remove}
          consequence={t.removeBody(format.date(holiday.date))}
          change={{ removeHoliday: { date: holiday.date } }}
          remove={() => {
            form.reset();
            return api.call('removeHoliday', { params: { date: holiday.date } });
          }}
        />
      )}
    </Screen>
  );
}
