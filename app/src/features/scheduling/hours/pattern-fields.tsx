import type { Pattern } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import type { Form } from '#runtime';
import { Card, Select } from '#ui';
import { patternStrings, startingPlacesOf } from '../patterns';
import { dayStrings, describeWeeklyHours } from '../schedules';
import type { TypedHours } from './typed-hours';

interface PatternFieldsProps {
  form: Pick<Form<TypedHours>, 'field'>;
  patterns: readonly Pattern[];
}

export function PatternFields({ form, patterns }: PatternFieldsProps): ReactNode {
  const { sources } = useStrings(dayStrings);
  const { startsAt } = useStrings(patternStrings);
  const format = useFormat();
  const [patternId, place] = [form.field('patternId'), form.field('place')];
  const chosen = patterns.find(({ id }) => id === patternId.value);
  const places = chosen ? startingPlacesOf(format, chosen.days) : [];
  return (
    <Card gap={16}>
      <Select
        label={sources.pattern}
        options={patterns.map(({ id, name, days }) => ({
          value: id,
          label: name,
          hint: describeWeeklyHours(format, days),
        }))}
        {...patternId}
        onChange={(id) => {
          patternId.onChange(id);
          place.onChange(0);
        }}
      />
      {places.length > 1 && <Select label={startsAt} options={places} {...place} />}
    </Card>
  );
}
