import type { Pattern } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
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
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import { crewsOf, keptPlaceOf } from './crews';
import { daysOn, firstDayFor, placeOn, startingPlacesOf } from './starting-places';
import { patternStrings } from './strings';
import { WithPattern } from './with-pattern';

/** Until a place is chosen, those who follow the pattern already keep theirs. */
const schema = z.object({ from: typed.date, place: z.int().nullable() });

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
  const fixes = useOverlapFixes();
  const team = useQuery('listMembers');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const { id, days } = pattern;
  const memberIds = [...chosen];

  const form = useForm({
    schema,
    defaults: { from: today, place: null },
    guarded: false,
    async save({ from, place }) {
      if (chosen.size === 0) return toast(t.choosePeople, 'attention');
      const firstDay = firstDayFor(days, place ?? keptPlaceOf(pattern, chosen, from), from);
      const body = { memberIds, from, firstDay, trimOverlaps: fixes.trimOverlaps };
      // This screen shows nobody's hours, so there is no revision of them to hold it to.
      await write('assignPattern', { params: { id }, body, revision: undefined });
      setChosen(new Set());
      fixes.setTrimOverlaps(false);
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
  const startsOn = typed.date.safeParse(form.values.from).data ?? today;
  const places = startingPlacesOf(format, daysOn(pattern, startsOn));
  const start = chosen.size > 0 ? schema.safeParse(form.values).data : undefined;
  const shownPlace = form.values.place ?? keptPlaceOf(pattern, chosen, startsOn);
  const proposal = start && {
    memberIds,
    from: start.from,
    pattern: { id, firstDay: firstDayFor(days, shownPlace, start.from) },
  };

  /** The same rotation, joined later. */
  function startOn(date: LocalDate): void {
    form.field('place').onChange(placeOn(days, firstDayFor(days, shownPlace, startsOn), date));
    form.field('from').onChange(date);
  }

  return (
    <ListScreen
      title={t.assign}
      eyebrow={pattern.name}
      above={
        <>
          <Card gap={16}>
            <DateField
              label={t.from}
              hint={pattern.members.length > 0 ? t.fromHint : undefined}
              today={today}
              {...form.field('from')}
            />
            {places.length > 1 && (
              <Select
                label={t.startsAt}
                options={places}
                {...form.field('place')}
                value={shownPlace}
              />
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
          <CostPreview
            brief
            fixes={{ ...fixes, startOn }}
            change={proposal && { schedule: proposal }}
          />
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
