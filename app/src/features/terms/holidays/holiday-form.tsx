import { newHolidaySchema } from '@attendance/contract';
import type { Holiday } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, RemoveButton, typed, useFinish, useForm, useToday, useWrite } from '#runtime';
import { Card, DateField, TextField, TimeField, Toggle } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { strings } from './strings';

const USUAL_HALF_DAY_START = '13:00';

const timing = z.object({ date: typed.date, startsAt: typed.time.nullable() });
const schema = timing.extend({ name: newHolidaySchema.shape.name });

interface HolidayFormProps {
  holiday: Holiday | undefined;
  holidays: Holiday[];
  revision: number;
}

export function HolidayForm({ holiday, holidays, revision }: HolidayFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const finish = useFinish();
  const today = useToday();

  const form = useForm({
    schema,
    defaults: holiday ?? { name: '', date: today, startsAt: null },
    record: {
      revision,
      lines: holidays.map(({ date, startsAt, name }) =>
        [name, format.date(date), startsAt && format.timeOfDay(startsAt)]
          .filter(Boolean)
          .join(' · '),
      ),
    },
    async save(body, seen) {
      await write('addHoliday', { body, revision: seen });
      finish(t.saved(format.date(body.date)));
    },
  });
  const startsAt = form.field('startsAt');
  const planned = timing.safeParse(form.values).data;
  const replaced = holidays.find(({ date }) => date === planned?.date);

  return (
    <FormScreen
      title={holiday ? t.edit : t.add}
      eyebrow={holiday && format.date(holiday.date)}
      form={form}
      submitLabel={t.save}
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
        <RemoveButton
          label={t.remove}
          consequence={t.removeBody(format.date(holiday.date))}
          preview={<CostPreview change={{ removeHoliday: { date: holiday.date } }} />}
          form={form}
          remove={() => write('removeHoliday', { params: { date: holiday.date }, revision })}
        />
      )}
    </FormScreen>
  );
}
