import { EARLIEST_DATE } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { strings } from './strings';
import type { Term } from './term';

/** Says since when a term holds. */
export function useSince(): (term: Term) => string {
  const t = useStrings(strings);
  const format = useFormat();
  return ({ from, coversEarlier }) => {
    if (from === EARLIEST_DATE) return t.fromTheStart;
    return (coversEarlier ? t.fromAndEarlier : t.from)(format.date(from));
  };
}
