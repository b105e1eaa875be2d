import { newUnavailabilitySchema } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, orEmpty, typed, useFinish, useForm, useToday, useWrite } from '#runtime';
import { Card, Choice, Column, DateField, Row, Text, TextField, TimeField, Toggle } from '#ui';
import { DayChips } from '../../schedules';
import { strings } from './strings';

const A_WEEK = Array.from({ length: 7 }, () => []);

interface TypedTime {
  isWeekly: boolean;
  /** From Monday, as the chips are. */
  places: number[];
  from: string;
  to: string;
  isAllDay: boolean;
  start: string;
  end: string;
  note: string;
}

const fieldsInView = z.object({
  places: z
    .array(z.int())
    .refine((places) => places.length > 0, { params: { reason: 'when_required' } })
    .optional(),
  from: typed.date.optional(),
  to: orEmpty(typed.date),
  start: typed.time.optional(),
  end: typed.time.optional(),
  note: z.string(),
});

const schema = z
  .custom<TypedTime>()
  .transform(
    ({ isWeekly, places, from, isAllDay, start, end, ...rest }): z.input<typeof fieldsInView> => ({
      ...rest,
      ...(isWeekly ? { places } : { from }),
      ...(!isAllDay && { start, end }),
    }),
  )
  .pipe(fieldsInView)
  .transform(({ places, to, note, ...rest }): z.input<typeof newUnavailabilitySchema> => ({
    ...rest,
    weekdays: places?.map((place) => (place + 1) % 7),
    to: to ?? undefined,
    note: note.trim() || undefined,
  }))
  .pipe(newUnavailabilitySchema);

export default function NewUnavailabilityScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const today = useToday();
  const write = useWrite();
  const finish = useFinish();
  const form = useForm({
    schema,
    defaults: {
      isWeekly: true,
      places: [],
      from: '',
      to: '',
      isAllDay: true,
      start: '',
      end: '',
      note: '',
    },
    async save(body) {
      await write('addUnavailability', { body });
      finish(t.saved);
    },
  });
  const { isWeekly, isAllDay } = form.values;

  return (
    <FormScreen title={t.title} width="narrow" form={form} submitLabel={t.save}>
      <Card>
        <Choice
          label={t.when}
          hideLabel
          options={[
            { value: true, label: t.weekly },
            { value: false, label: t.dates },
          ]}
          {...form.field('isWeekly')}
        />
        {isWeekly ? (
          <DayChips label={t.days} days={A_WEEK} {...form.field('places')} />
        ) : (
          <DateField label={t.firstDay} today={today} {...form.field('from')} />
        )}
        <DateField label={t.lastDay} today={today} {...form.field('to')} />
        <Toggle label={t.allDay} {...form.field('isAllDay')} />
        {!isAllDay && (
          <Row align="flex-start">
            {(['start', 'end'] as const).map((time) => (
              <Column key={time} grow>
                <TimeField label={t[time]} {...form.field(time)} />
              </Column>
            ))}
          </Row>
        )}
        <TextField label={t.note} hint={t.noteHint} {...form.field('note')} />
      </Card>
      <Text variant="caption">{t.explanation}</Text>
    </FormScreen>
  );
}
