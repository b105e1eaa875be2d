import type { Pattern } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { useMemo, type ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import {
  FormProblem,
  typed,
  useForm,
  useParams,
  usePeopleChoice,
  useToday,
  useWrite,
} from '#runtime';
import { Button, Card, DateField, ListScreen, Select, useToast } from '#ui';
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
  const t = useStrings(patternStrings);
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const today = useToday();
  const fixes = useOverlapFixes();
  const crewLabels = useMemo(
    () =>
      new Map(
        crewsOf(format, pattern, today).flatMap(({ label, members }) =>
          members.map((member) => [member.id, label]),
        ),
      ),
    [format, pattern, today],
  );
  const { chosen, clear, controls, list } = usePeopleChoice({
    hintOf: (member) => crewLabels.get(member.id),
  });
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
      clear();
      fixes.setTrimOverlaps(false);
      toast(t.assigned);
    },
  });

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
          {controls}
        </>
      }
      {...list}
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
