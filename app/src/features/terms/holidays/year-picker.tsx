import { field } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useParams, useToday } from '#runtime';
import { Stepper } from '#ui';
import { strings } from './strings';

/** The year in the screen's link, or else this one. */
export function useYear(): number {
  const today = useToday();
  const [{ year }] = useParams<'Holidays'>();
  return Number((field.date.safeParse(`${year}-01-01`).data ?? today).slice(0, 4));
}

export function YearPicker(): ReactNode {
  const t = useStrings(strings);
  const year = useYear();
  const [, setParams] = useParams<'Holidays'>();
  return (
    <Stepper
      value={String(year)}
      previousLabel={t.previousYear}
      nextLabel={t.nextYear}
      onStep={(step) => setParams({ year: String(year + step) })}
    />
  );
}
