import type { KioskPerson } from '@attendance/contract';
import { useFormat, useStrings } from '#i18n';
import { strings } from './strings';

export function useNamesakeHint(): (person: KioskPerson) => string | undefined {
  const t = useStrings(strings);
  const format = useFormat();
  return ({ hint, joinedAt }) =>
    hint &&
    (joinedAt
      ? t.numbered(hint, format.date(format.wallClock.dateAt(Date.parse(joinedAt))))
      : t.idEnds(hint));
}
