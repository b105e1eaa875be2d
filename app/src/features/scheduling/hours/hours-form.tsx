import type { DatedSchedule, Pattern } from '@attendance/contract';
import { EARLIEST_DATE } from '@attendance/domain/calendar';
import type { WeekdayBlock } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, RemoveButton, useFinish, useForm, useGo, useToday, useWrite } from '#runtime';
import { Card, Choice, Notice, Text } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory } from '../../terms/dated-terms';
import { placeOn } from '../patterns';
import {
  DaysEditor,
  dayStrings,
  describeEachDay,
  describeWeeklyHours,
  toMondayFirst,
  WeekendNotice,
} from '../schedules';
import { OtherHours } from './other-hours';
import { PatternFields } from './pattern-fields';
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
  const today = useToday();
  const memberId = member?.id;
  const opensOn = correcting?.from ?? today;
  const followed = patterns.find(({ id }) => id === shown?.pattern?.id);

  const form = useForm({
    schema: hoursSchema(patterns),
    defaults: {
      source: member ? sourceOf(shown) : 'own',
      week: toMondayFirst(shown?.days ?? companyWeek ?? SUGGESTED_WEEK),
      patternId: shown?.pattern?.id ?? patterns[0]?.id ?? '',
      place:
        followed && shown?.pattern ? placeOn(followed.days, shown.pattern.firstDay, opensOn) : 0,
      from: opensOn,
    },
    record: {
      revision: latest,
      lines: entries.flatMap(({ from, days, pattern }) =>
        (days
          ? describeEachDay(format, toMondayFirst(days))
          : [pattern?.name ?? t.sources.company]
        ).map((line) => `${line} (${format.date(from)})`),
      ),
    },
    async save({ from, days, pattern }, revision) {
      if (!memberId) await write('setSchedule', { body: { from, days: days ?? [] }, revision });
      else if (!pattern)
        await write('setMemberSchedule', {
          params: { id: memberId },
          body: { from, days },
          revision,
        });
      else
        await write('assignPattern', {
          params: { id: pattern.id },
          body: { memberIds: [memberId], from, firstDay: pattern.firstDay },
          revision,
        });
      finish(t.saved);
    },
  });
  const isSuggestion = !member && !shown;
  const hours = form.isEdited || isSuggestion ? form.read() : undefined;
  const { source } = form.values;

  const titleOf = ({ pattern, days }: DatedSchedule): string =>
    pattern?.name ?? (days ? describeWeeklyHours(format, toMondayFirst(days)) : t.sources.company);
  const sources = SOURCES.filter((value) => value !== 'pattern' || patterns.length > 0);

  return (
    <FormScreen
      title={t.title}
      eyebrow={member && format.person(member.displayName)}
      form={form}
      submitLabel={t.save}
      preview={
        <CostPreview
          brief
          change={hours && { schedule: { ...hours, memberIds: member && [member.id] } }}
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
          {/* A member's first entry, unlike the company's, leaves earlier days alone. */}
          <StartOfTerm
            field={form.field('from')}
            terms={[...entries, { from: EARLIEST_DATE }]}
            correcting={correcting}
          />
        </Card>
      )}
      {source === 'own' && <WeekendNotice days={form.values.week} from={form.values.from} />}
      {source === 'own' && <DaysEditor {...form.field('week')} />}
      {isSuggestion && !form.isEdited && <OtherHours />}
      {source === 'pattern' && <PatternFields form={form} patterns={patterns} />}
      {source === 'company' &&
        (companyWeek ? (
          <DaysEditor value={toMondayFirst(companyWeek)} />
        ) : (
          <Notice title={t.noCompanyHours} onPress={() => go.to('WorkingHours')} />
        ))}
      {correcting ? (
        <RemoveButton
          label={t.remove}
          consequence={t.removeBody}
          preview={<CostPreview change={{ removeSchedule: { memberId, from: opensOn } }} />}
          form={form}
          remove={() =>
            write('removeSchedule', {
              params: { from: opensOn },
              query: { memberId },
              revision: latest,
            })
          }
        />
      ) : (
        <TermHistory
          terms={entries}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectHours', { from, memberId })}
        />
      )}
    </FormScreen>
  );
}
