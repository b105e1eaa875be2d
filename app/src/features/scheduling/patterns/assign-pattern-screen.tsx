import type { Pattern } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo, useState, type ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import {
  FormProblem,
  Pending,
  typed,
  useForm,
  useParams,
  useQuery,
  useToday,
  useWrite,
} from '#runtime';
import {
  Button,
  Card,
  CheckRow,
  DateField,
  ListCard,
  ListScreen,
  SearchField,
  Select,
  Text,
  useToast,
} from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { crewsOf } from './crews';
import { firstDayFor, startingPlacesOf } from './starting-places';
import { patternStrings } from './strings';
import { WithPattern } from './with-pattern';

const schema = z.object({ from: typed.date, place: z.int() });

export default function AssignPatternScreen(): ReactNode {
  const [{ patternId }] = useParams<'AssignPattern'>();
  return (
    <WithPattern id={patternId} title={useStrings(patternStrings).assign}>
      {(pattern) => <AssignForm key={patternId} pattern={pattern} />}
    </WithPattern>
  );
}

/** It stays open after a save, since a pattern usually goes to several crews in turn. */
function AssignForm({ pattern }: { pattern: Pattern }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(patternStrings) };
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const today = useToday();
  const team = useQuery('listMembers');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const { id, days } = pattern;
  const memberIds = [...chosen];

  const form = useForm({
    schema,
    defaults: { from: today, place: 0 },
    guarded: false,
    async save({ from, place }) {
      if (chosen.size === 0) return toast(t.choosePeople, 'attention');
      const body = { memberIds, from, firstDay: firstDayFor(days, place, from) };
      // This screen shows nobody's hours, so there is no revision of them to hold it to.
      await write('assignPattern', { params: { id }, body, revision: undefined });
      setChosen(new Set());
      toast(t.assigned);
    },
  });

  function choose(ids: string[], isChosen: boolean): void {
    const next = new Set(chosen);
    for (const memberId of ids) next[isChosen ? 'add' : 'delete'](memberId);
    setChosen(next);
  }

  const crewLabels = useMemo(
    () =>
      new Map(
        crewsOf(format, pattern, today).flatMap(({ label, members }) =>
          members.map((member) => [member.id, label]),
        ),
      ),
    [format, pattern, today],
  );
  const active = team.data?.items.filter(({ status }) => status === 'active') ?? [];
  const listed = filterByText(active, search, ({ displayName }) => displayName);
  const places = startingPlacesOf(format, days);
  const start = chosen.size > 0 ? schema.safeParse(form.values).data : undefined;
  const proposal = start && {
    memberIds,
    from: start.from,
    pattern: { id, firstDay: firstDayFor(days, start.place, start.from) },
  };

  return (
    <ListScreen
      title={t.assign}
      eyebrow={pattern.name}
      above={
        <>
          <Card gap={16}>
            <DateField label={t.from} today={today} {...form.field('from')} />
            {places.length > 1 && (
              <Select label={t.startsAt} options={places} {...form.field('place')} />
            )}
          </Card>
          <SearchField value={search} onChange={setSearch} />
          {listed.length > 1 && (
            <ListCard>
              <CheckRow
                label={t.everyone}
                value={listed.every((member) => chosen.has(member.id))}
                onChange={(isChosen) =>
                  choose(
                    listed.map((member) => member.id),
                    isChosen,
                  )
                }
              />
            </ListCard>
          )}
        </>
      }
      items={listed}
      keyOf={(member) => member.id}
      renderItem={(member) => (
        <CheckRow
          label={member.displayName}
          hint={crewLabels.get(member.id)}
          value={chosen.has(member.id)}
          onChange={(isChosen) => choose([member.id], isChosen)}
        />
      )}
      empty={team.data ? <Text color="muted">{t.nothingFound}</Text> : <Pending query={team} />}
      footer={
        <>
          <CostPreview brief change={proposal && { schedule: proposal }} />
          <FormProblem form={form} />
          <Button
            label={chosen.size > 0 ? t.assignTo(chosen.size) : t.assign}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
