import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { DayChips } from '../../../scheduling/schedules';
import { strings } from '../strings';

const WEEK = Array.from({ length: 7 }, () => []);

/** Its value counts from Sunday, as the API does. */
export function WeekdaysField({ value, onChange }: FieldBinding<number[]>): ReactNode {
  return (
    <DayChips
      label={useStrings(strings).onlyOn}
      days={WEEK}
      value={value.map((weekday) => (weekday + 6) % 7)}
      onChange={(places) =>
        onChange([...places].sort((a, b) => a - b).map((place) => (place + 1) % 7))
      }
    />
  );
}
