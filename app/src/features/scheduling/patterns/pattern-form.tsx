import { MAX_PATTERN_DAYS, routes, type Pattern } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import type { Cycle } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import {
  FormScreen,
  RemoveButton,
  typed,
  useClient,
  useForm,
  useGo,
  useToday,
  useWrite,
} from '#runtime';
import { Card, DateField, TextField } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { DaysEditor, describeEachDay, WeekendNotice } from '../schedules';
import { patternStrings } from './strings';

export type PatternDraft = Pick<Pattern, 'name' | 'days'> & Partial<Pattern>;

const schema = z.object({
  name: routes.createPattern.body.shape.name,
  dayCount: typed.number.pipe(z.int().min(1).max(MAX_PATTERN_DAYS)),
  cycle: z.custom<Cycle>(),
  from: typed.date,
});

const resized = (days: Cycle, length: number): Cycle =>
  Array.from({ length }, (_, index) => days[index] ?? []);

export function PatternForm({ pattern }: { pattern: PatternDraft }): ReactNode {
  const t = useStrings(patternStrings);
  const { api } = useClient();
  const write = useWrite();
  const go = useGo();
  const today = useToday();
  const format = useFormat();
  const { id, everUsed, revision } = pattern;
  const keepsHours = (days: Cycle): boolean =>
    !pattern.changesOn && JSON.stringify(days) === JSON.stringify(pattern.days);

  const form = useForm({
    schema,
    defaults: {
      name: pattern.name,
      dayCount: String(pattern.days.length),
      cycle: pattern.days,
      from: pattern.changesOn ?? addDays(today, 1),
    },
    record:
      revision === undefined
        ? undefined
        : { revision, lines: [pattern.name, ...describeEachDay(format, pattern.days)] },
    async save({ name, dayCount, from, cycle }, seen) {
      const days = resized(cycle, dayCount);
      if (id) {
        await write('updatePattern', {
          params: { id },
          body: keepsHours(days) ? { name } : { name, days, from },
          revision: seen,
        });
        return go.back();
      }
      const created = await write('createPattern', { body: { name, days } });
      // It is saved whether or not this fails, and a second try would add another.
      await api.refresh('listPatterns').catch(() => undefined);
      go.instead('AssignPattern', { patternId: created.id });
    },
  });

  const days = form.field('cycle');
  const dayCount = schema.shape.dayCount.safeParse(form.values.dayCount).data ?? days.value.length;
  const from = typed.date.safeParse(form.values.from).data;
  const edit =
    id && everUsed && from && !keepsHours(days.value) ? { id, from, days: days.value } : null;

  return (
    <FormScreen
      title={id ? t.edit : t.add}
      form={form}
      submitLabel={t.save}
      preview={<CostPreview brief change={edit && { pattern: edit }} />}
    >
      <Card gap={16}>
        <TextField label={t.name} {...form.field('name')} />
        {everUsed ? (
          <DateField
            label={t.changesFrom}
            hint={t.changesFromHint}
            today={today}
            {...form.field('from')}
          />
        ) : (
          <TextField label={t.length} inputMode="numeric" {...form.field('dayCount')} />
        )}
      </Card>
      <WeekendNotice days={resized(days.value, dayCount)} from={form.values.from} />
      {/* Days past the typed length are kept, so that typing "14" by way of "1" loses nothing. */}
      <DaysEditor
        value={resized(days.value, dayCount)}
        onChange={(shown) => days.onChange([...shown, ...days.value.slice(dayCount)])}
      />
      {id && (
        <RemoveButton
          label={t.delete}
          question={t.deleteTitle(pattern.name)}
          consequence={t.deleteBody}
          form={form}
          remove={() => write('archivePattern', { params: { id }, revision })}
        />
      )}
    </FormScreen>
  );
}
