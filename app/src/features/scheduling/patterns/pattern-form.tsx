import { MAX_PATTERN_DAYS, routes, type Pattern } from '@attendance/contract';
import { addDays, type LocalDate, type TermDates } from '@attendance/domain/calendar';
import { throughHolidays, worksOnHoliday, type Cycle } from '@attendance/domain/schedules';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, typed, useClient, useForm, useGo, useToday, useWrite } from '#runtime';
import { Card, TextField, Toggle } from '#ui';
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import {
  currentTerm,
  StartOfTerm,
  TermHistory,
  useSince,
  useTermEditing,
} from '../../terms/dated-terms';
import {
  DaysEditor,
  describeEachDay,
  NightNotice,
  summariseDays,
  WeekendNotice,
} from '../schedules';
import { DeletePattern } from './delete-pattern';
import { RemovePatternEdit } from './remove-pattern-edit';
import { patternStrings } from './strings';

export type PatternDraft = Pick<Pattern, 'name' | 'days'> & Partial<Pattern>;

const schema = z.object({
  name: routes.createPattern.body.shape.name,
  dayCount: typed.number.pipe(z.int().min(1).max(MAX_PATTERN_DAYS)),
  cycle: z.custom<Cycle>(),
  worksHolidays: z.boolean(),
  from: typed.date,
});

const resized = (days: Cycle, length: number): Cycle =>
  Array.from({ length }, (_, index) => days[index] ?? []);

interface PatternFormProps {
  pattern: PatternDraft;
  correcting?: Pattern['history'][number];
}

export function PatternForm({ pattern, correcting }: PatternFormProps): ReactNode {
  const t = useStrings(patternStrings);
  const { api } = useClient();
  const write = useWrite();
  const go = useGo();
  const today = useToday();
  const format = useFormat();
  const since = useSince();
  const fixes = useOverlapFixes();
  const { id, everUsed, revision, history = [], members = [] } = pattern;
  const editing = useTermEditing({ terms: history, correcting, openFrom: today });
  const shown = correcting ?? currentTerm(history, today) ?? pattern;

  /** Nothing if neither the hours nor an entry's date would change. */
  function editOf(days: Cycle, from: LocalDate): (TermDates & { days: Cycle }) | undefined {
    const dates = editing.datesOf(from);
    return dates.replaces || !isEqual(days, shown.days) ? { ...dates, days } : undefined;
  }

  const form = useForm({
    schema,
    defaults: {
      name: pattern.name,
      dayCount: String(pattern.days.length),
      cycle: shown.days,
      worksHolidays: worksOnHoliday(shown.days.flat()),
      from: correcting ? editing.opensOn : addDays(today, 1),
    },
    record:
      revision === undefined
        ? undefined
        : {
            revision,
            lines: [
              pattern.name,
              ...history.flatMap((entry) =>
                describeEachDay(format, entry.days).map((line) => `${line} (${since(entry)})`),
              ),
            ],
          },
    async save({ name, dayCount, from, cycle, worksHolidays }, seen) {
      const days = throughHolidays(resized(cycle, dayCount), worksHolidays);
      if (id) {
        await write('updatePattern', {
          params: { id },
          body: { name, ...editOf(days, from), trimOverlaps: fixes.trimOverlaps },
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
  const holidays = form.field('worksHolidays');
  const edit =
    everUsed && from ? editOf(throughHolidays(days.value, holidays.value), from) : undefined;

  return (
    <FormScreen
      title={id ? t.edit : t.add}
      form={form}
      submitLabel={t.save}
      preview={
        <CostPreview
          brief
          change={id && edit ? { pattern: { ...edit, id } } : null}
          fixes={{ ...fixes, startOn: editing.takesDate ? form.field('from').onChange : undefined }}
        />
      }
    >
      <Card gap={16}>
        <TextField label={t.name} {...form.field('name')} />
        {everUsed ? (
          <StartOfTerm field={form.field('from')} editing={editing} />
        ) : (
          <TextField label={t.length} inputMode="numeric" {...form.field('dayCount')} />
        )}
        <Toggle
          label={t.worksHolidays}
          hint={holidays.value ? t.dueOnHolidays : t.freeOnHolidays}
          value={holidays.value}
          onChange={holidays.onChange}
        />
      </Card>
      <WeekendNotice days={resized(days.value, dayCount)} from={form.values.from} />
      <NightNotice days={resized(days.value, dayCount)} from={form.values.from} />
      {/* Days past the typed length are kept, so that typing "14" by way of "1" loses nothing. */}
      <DaysEditor
        value={resized(days.value, dayCount)}
        onChange={(edited) => days.onChange([...edited, ...days.value.slice(dayCount)])}
      />
      {id && everUsed && !correcting && (
        <TermHistory
          editing={editing}
          titleOf={(entry) => summariseDays(format, entry.days)}
          onCorrect={(entry) => go.to('CorrectPattern', { patternId: id, from: entry.from })}
        />
      )}
      {id && editing.isWhollyOpen && (
        <RemovePatternEdit form={form} params={{ id, from: editing.opensOn }} revision={revision} />
      )}
      {id && !correcting && <DeletePattern form={form} pattern={{ ...pattern, id, members }} />}
    </FormScreen>
  );
}
