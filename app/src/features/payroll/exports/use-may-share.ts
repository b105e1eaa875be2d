import type { PeopleWithoutRate } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { useClient } from '#runtime';
import { useConfirm } from '#ui';
import { UNDECIDED, unsettledStrings } from '../lock';
import { fileStrings } from './strings';

interface FileContents extends DateRange {
  memberId?: string;
  teamId?: string;
  pricesOrdinaryHours?: boolean;
}

/** Asks first if a file's hours may be wrong, or some of its pay would be empty. */
export function useMayShare(): (contents: FileContents) => Promise<boolean> {
  const t = useStrings(fileStrings);
  const say = useStrings(unsettledStrings);
  const { person } = useFormat();
  const { api } = useClient();
  const confirm = useConfirm();

  function namesOf({ count, people }: PeopleWithoutRate): string {
    const names = people.map(({ employee }) => person(employee)).join(', ');
    return count > people.length ? `${names} ${say.andMore(count - people.length)}` : names;
  }

  return async ({ pricesOrdinaryHours, ...query }) => {
    // Asked afresh, since something may have come in after the screen was drawn.
    const unsettled = await api.refresh('getUnsettled', { query });
    const unpriced = pricesOrdinaryHours
      ? unsettled.hoursWithoutRate
      : unsettled.overtimeWithoutRate;
    const undecided = UNDECIDED.flatMap((kind) =>
      unsettled[kind] ? say[kind](unsettled[kind]) : [],
    );
    const { count: negative } = unsettled.negativeGross;
    if (pricesOrdinaryHours && negative > 0) undecided.push(say.negativeGross(negative));
    const [title, ...others] =
      unpriced.count > 0
        ? [...undecided, say.withoutRate(unpriced.count), namesOf(unpriced)]
        : undecided;
    const body = [...others, '', t.mayBeWrong].join('\n').trim();
    return !title || confirm({ title, body, action: t.shareAnyway });
  };
}
