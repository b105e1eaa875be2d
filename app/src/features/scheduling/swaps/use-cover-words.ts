import type { CoverRequest } from '@attendance/contract';
import { weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import type { Block } from '@attendance/domain/schedules';
import { useFormat, useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { describeHours, usePlaceOf } from '../schedules';
import { strings } from './strings';

interface CoverWords {
  /** "Sat 21 Mar, 10:00–14:00 · Barista · Pier" */
  shift(date: LocalDate, blocks: readonly Block[]): string;
  kind(request: CoverRequest): string;
  /** Who takes what, a line for each. */
  moves(request: CoverRequest): string[];
}

export function useCoverWords(): CoverWords {
  const t = useStrings(strings);
  const format = useFormat();
  const placeOf = usePlaceOf();
  const { memberId: ownId } = useMembership();

  function shift(date: LocalDate, blocks: readonly Block[]): string {
    const day = `${format.weekday(weekdayOf(date), 'short')} ${format.dayOfMonth(date)}`;
    const places = new Set(blocks.map(placeOf).filter(Boolean));
    return [`${day}, ${describeHours(format, blocks)}`, ...places].join(' · ');
  }
  const takes = (id: string, name: string, what: string): string =>
    id === ownId ? t.youTake(what) : t.takes(format.person(name), what);

  return {
    shift,
    kind: ({ kind, withDate }) => t.kinds[kind === 'swap' && !withDate ? 'give' : kind],
    moves({ memberId, employee, date, blocks, withMemberId, colleague, withDate, withBlocks }) {
      const first = takes(withMemberId ?? memberId, colleague ?? employee, shift(date, blocks));
      return withDate && withBlocks
        ? [first, takes(memberId, employee, shift(withDate, withBlocks))]
        : [first];
    },
  };
}
