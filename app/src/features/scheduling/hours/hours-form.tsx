import type { DatedSchedule, Pattern } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { WeekdayBlock } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, useFinish, useForm, useGo, useWrite } from '#runtime';
import { Card, Choice, Notice, Text } from '#ui';
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory, useSince, useTermEditing } from '../../terms/dated-terms';
import { placeOn } from '../patterns';
import {
  DaysEditor,
  dayStrings,
  describeEachDay,
  NightNotice,
  summariseDays,
  toMondayFirst,
  WeekendNotice,
} from '../schedules';
import { OtherHours } from './other-hours';
import { PatternFields } from './pattern-fields';
import { RemoveHours } from './remove-hours';
import { strings } from './strings';
import { hoursSchema, sourceOf, SOURCES, SUGGESTED_WEEK } from './typed-hours';

interface HoursFormProps {
  /** Without one, the hours are the company's. */
  member: { id: string; displayName: string } | undefined;
  entries: DatedSchedule[];
  revision: number;
  /** The entry that the form opens with. */
  shown: DatedSchedule | undefined;
  correcting: DatedSchedule | undefined;
  companyWeek: WeekdayBlock[] | undefined;
  patterns: Pattern[];
}

export function HoursForm({
  member,
  entries,
  revision: latest,
  shown,
  correcting,
  companyWeek,
  patterns,
}: HoursFormProps): ReactNode {
  const t = { ...useStrings(dayStrings), ...useStrings(strings) };
  const format = useFormat();
  const write = useWrite();
  const go = useGo();
  const finish = useFinish();
  const since = useSince();
  const fixes = useOverlapFixes();
  const editing = useTermEditing({ terms: entries, correcting, firstCoversAll: !member });
  const memberId = member?.id;

  const form = useForm({
    schema: hoursSchema(patterns, shown?.pattern),
    defaults: {
      source: member ? sourceOf(shown) : 'own',
      week: toMondayFirst(shown?.days ?? companyWeek ?? SUGGESTED_WEEK),
      patternId: shown?.pattern?.id ?? patterns[0]?.id ?? '',
      place: null,
      from: editing.opensOn,
    },
    record: {
      revision: latest,
      lines: entries.flatMap(({ days, pattern, ...term }) =>
        (days
          ? describeEachDay(format, toMondayFirst(days))
          : [pattern?.name ?? t.sources.company]
        ).map((line) => `${line} (${since(term)})`),
      ),
    },
    async save({ from, days, pattern }, revision) {
      const dated = { ...editing.datesOf(from), trimOverlaps: fixes.trimOverlaps };
      if (!memberId) await write('setSchedule', { body: { ...dated, days: days ?? [] }, revision });
      else if (!pattern)
        await write('setMemberSchedule', {
          params: { id: memberId },
          body: { ...dated, days },
          revision,
        });
      else
        await write('assignPattern', {
          params: { id: pattern.id },
          body: { ...dated, memberIds: [memberId], firstDay: pattern.firstDay },
          revision,
        });
      finish(t.saved);
    },
  });
  const isSuggestion = !member && !shown;
  const hours = form.isEdited || isSuggestion ? form.read() : undefined;
  const schedule = hours && {
    ...hours,
    ...editing.datesOf(hours.from),
    memberIds: member && [member.id],
  };
  const { source, patternId } = form.values;

  const titleOf = ({ pattern, days }: DatedSchedule): string =>
    pattern?.name ?? (days ? summariseDays(format, toMondayFirst(days)) : t.sources.company);
  const sources = SOURCES.filter((value) => value !== 'pattern' || patterns.length > 0);

  function startOn(date: LocalDate): void {
    const chosen = patterns.find(({ id }) => id === patternId);
    if (chosen && hours?.pattern)
      form.field('place').onChange(placeOn(chosen.days, hours.pattern.firstDay, date));
    form.field('from').onChange(date);
  }

  return (
    <FormScreen
      title={t.title}
      eyebrow={member && format.person(member.displayName)}
      form={form}
      submitLabel={t.save}
      preview={
        <CostPreview
          brief
          change={schedule && { schedule }}
          fixes={{ ...fixes, startOn: editing.takesDate ? startOn : undefined }}
        />
      }
    >
      {isSuggestion && !form.isEdited && <Text color="muted">{t.suggestion}</Text>}
      {member && (
        <Choice
          label={t.works}
          hideLabel
          options={sources.map((value) => ({ value, label: t.sources[value] }))}
          {...form.field('source')}
        />
      )}
      {!isSuggestion && (
        <Card>
          <StartOfTerm
            field={form.field('from')}
            editing={editing}
            bringsForward={({ pattern }) => source === 'pattern' && pattern?.id === patternId}
          />
        </Card>
      )}
      {source === 'own' && <WeekendNotice days={form.values.week} from={form.values.from} />}
      {source === 'own' && <NightNotice days={form.values.week} from={form.values.from} />}
      {source === 'own' && <DaysEditor {...form.field('week')} />}
      {isSuggestion && !form.isEdited && <OtherHours />}
      {source === 'pattern' && (
        <PatternFields form={form} patterns={patterns} followed={shown?.pattern} />
      )}
      {source === 'company' &&
        (companyWeek ? (
          <DaysEditor value={toMondayFirst(companyWeek)} />
        ) : (
          <Notice title={t.noCompanyHours} onPress={() => go.to('WorkingHours')} />
        ))}
      {editing.isWhollyOpen && (
        <RemoveHours form={form} memberId={memberId} from={editing.opensOn} revision={latest} />
      )}
      {!correcting && (
        <TermHistory
          editing={editing}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectHours', { from, memberId })}
        />
      )}
    </FormScreen>
  );
}
