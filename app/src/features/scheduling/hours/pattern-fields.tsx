import type { Pattern } from '@attendance/contract';
import type { PatternPlace } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { typed, useToday, type Form } from '#runtime';
import { Card, Select } from '#ui';
import { daysOn, patternStrings, placeOn, startingPlacesOf } from '../patterns';
import { dayStrings, describeWeeklyHours } from '../schedules';
import type { TypedHours } from './typed-hours';

interface PatternFieldsProps {
  form: Pick<Form<TypedHours>, 'field'>;
  patterns: readonly Pattern[];
  /** Their place in the pattern that the form opened with. */
  followed?: PatternPlace | null;
}

export function PatternFields({ form, patterns, followed }: PatternFieldsProps): ReactNode {
  const { sources } = useStrings(dayStrings);
  const { startsAt } = useStrings(patternStrings);
  const format = useFormat();
  const [patternId, place] = [form.field('patternId'), form.field('place')];
  const chosen = patterns.find(({ id }) => id === patternId.value);
  const today = useToday();
  const from = typed.date.safeParse(form.field('from').value).data ?? today;
  const places = chosen ? startingPlacesOf(format, daysOn(chosen, from)) : [];
  const keptPlace =
    chosen && followed?.id === chosen.id ? placeOn(chosen.days, followed.firstDay, from) : 0;
  return (
    <Card gap={16}>
      <Select
        label={sources.pattern}
        options={patterns.map((pattern) => ({
          value: pattern.id,
          label: pattern.name,
          hint: describeWeeklyHours(format, daysOn(pattern, from)),
        }))}
        {...patternId}
        onChange={(id) => {
          patternId.onChange(id);
          place.onChange(null);
        }}
      />
      {places.length > 1 && (
        <Select label={startsAt} options={places} {...place} value={place.value ?? keptPlace} />
      )}
    </Card>
  );
}
