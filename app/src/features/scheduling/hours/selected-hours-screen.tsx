import type { Pattern } from '@attendance/contract';
import type { WeekdayBlock } from '@attendance/domain/schedules';
import { useState, type ReactNode } from 'react';
import { plural, translated, useStrings } from '#i18n';
import {
  FormScreen,
  MissingScreen,
  useFinish,
  useForm,
  useGo,
  useQuery,
  useToday,
  useWrite,
} from '#runtime';
import { Card, Choice, DateField, Notice, Screen } from '#ui';
import { selectedMembers } from '../../company/teams';
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import { currentTerm } from '../../terms/dated-terms';
import { patternStrings } from '../patterns';
import { DaysEditor, dayStrings, toMondayFirst } from '../schedules';
import { PatternFields } from './pattern-fields';
import { strings } from './strings';
import { hoursSchema, SOURCES, SUGGESTED_WEEK } from './typed-hours';

const selectedStrings = translated({
  en: {
    people: (count: number) => plural(count, 'person', 'people'),
    nobody: 'Select people on Team first',
  },
  tr: { people: (count: number) => `${count} kişi`, nobody: 'Önce Ekip bölümünde kişileri seçin' },
});

export default function SelectedHoursScreen(): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(selectedStrings) };
  const today = useToday();
  const go = useGo();
  const [memberIds] = useState(() => [...(selectedMembers.get() ?? [])]);
  const company = useQuery('listSchedules', { query: {} });
  const patterns = useQuery('listPatterns');

  if (memberIds.length === 0)
    return (
      <Screen title={t.title}>
        <Notice title={t.nobody} onPress={() => go.to('Team')} />
      </Screen>
    );
  if (!company.data || !patterns.data)
    return <MissingScreen title={t.title} query={company.data ? patterns : company} />;
  const companyWeek = currentTerm(company.data.items, today)?.days ?? undefined;
  return (
    <SelectedHoursForm
      memberIds={memberIds}
      companyWeek={companyWeek}
      patterns={patterns.data.items}
    />
  );
}

interface SelectedHoursFormProps {
  memberIds: string[];
  companyWeek: WeekdayBlock[] | undefined;
  patterns: Pattern[];
}

function SelectedHoursForm({
  memberIds,
  companyWeek,
  patterns,
}: SelectedHoursFormProps): ReactNode {
  const t = { ...useStrings(dayStrings), ...useStrings(strings), ...useStrings(selectedStrings) };
  const { from: fromLabel } = useStrings(patternStrings);
  const today = useToday();
  const write = useWrite();
  const finish = useFinish();
  const fixes = useOverlapFixes();

  const form = useForm({
    schema: hoursSchema(patterns),
    defaults: {
      source: 'own',
      week: toMondayFirst(companyWeek ?? SUGGESTED_WEEK),
      patternId: patterns[0]?.id ?? '',
      place: null,
      from: today,
    },
    async save({ from, days, pattern }) {
      const dated = { memberIds, from, trimOverlaps: fixes.trimOverlaps };
      if (pattern) {
        const body = { ...dated, firstDay: pattern.firstDay };
        await write('assignPattern', { params: { id: pattern.id }, body, revision: undefined });
      } else await write('setMembersSchedule', { body: { ...dated, days }, revision: undefined });
      selectedMembers.set(null);
      finish(t.saved);
    },
  });
  const hours = form.read();
  const { source } = form.values;
  const sources = SOURCES.filter((value) => value !== 'pattern' || patterns.length > 0);

  return (
    <FormScreen
      title={t.title}
      eyebrow={t.people(memberIds.length)}
      form={form}
      submitLabel={t.save}
      preview={
        <CostPreview brief change={hours && { schedule: { ...hours, memberIds } }} fixes={fixes} />
      }
    >
      <Choice
        label={t.works}
        hideLabel
        options={sources.map((value) => ({ value, label: t.sources[value] }))}
        {...form.field('source')}
      />
      <Card>
        <DateField label={fromLabel} today={today} {...form.field('from')} />
      </Card>
      {source === 'own' && <DaysEditor {...form.field('week')} />}
      {source === 'pattern' && <PatternFields form={form} patterns={patterns} />}
      {source === 'company' &&
        (companyWeek ? (
          <DaysEditor value={toMondayFirst(companyWeek)} />
        ) : (
          <Notice title={t.noCompanyHours} />
        ))}
    </FormScreen>
  );
}
