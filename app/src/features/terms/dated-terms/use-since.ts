import { addDays } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { strings } from './strings';
import { holdsFromStart, termAfter, type Term } from './term';

/** Says since when a term holds, and until when if a later one of its history is given. */
export function useSince(): (term: Term, history?: readonly Term[]) => string {
  const t = useStrings(strings);
  const format = useFormat();
  return (term, history = []) => {
    const next = termAfter(history, term.from);
    const lastDay = next && format.date(addDays(next.from, -1));
    if (holdsFromStart(term)) return lastDay ? t.fromTheStartTo(lastDay) : t.fromTheStart;
    const firstDay = format.date(term.from);
    return lastDay ? [...new Set([firstDay, lastDay])].join(' – ') : t.from(firstDay);
  };
}
