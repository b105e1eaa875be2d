import type { Shift, ShiftRequest } from '@attendance/contract';
import { daysBetween, floorToMinute, MINUTE, type Span } from '@attendance/domain/calendar';
import type { ShiftEdge } from '@attendance/domain/corrections';
import { useFormat, useStrings } from '#i18n';
import { requestStrings } from './requests/strings';
import { shiftStrings } from './shift/strings';

interface ShiftStrings {
  /** "Monday 16 March" */
  day(instant: string): string;
  /** "09:00–17:00", or for a night "22:00–06:00 (+1)". */
  times(shift: Pick<Shift, 'startAt' | 'endAt'>): string;
  /** "End at 17:00" */
  edge(edge: ShiftEdge, instant: string): string;
  /** Between the minutes that people see, as pay counts it. */
  length(span: Span): string;
  kindOf(request: ShiftRequest): string;
  askOf(request: ShiftRequest): string;
}

export function useShiftStrings(): ShiftStrings {
  const format = useFormat();
  const { since } = useStrings(shiftStrings);
  const t = useStrings(requestStrings);
  const dateOf = (instant: string): string => format.wallClock.dateAt(Date.parse(instant));

  const describe: ShiftStrings = {
    day: (instant) => format.longDay(dateOf(instant)),
    times({ startAt, endAt }) {
      if (!endAt) return since(format.time(startAt));
      const days = daysBetween(dateOf(startAt), dateOf(endAt));
      return `${format.time(startAt)}–${format.time(endAt)}${days > 0 ? ` (+${days})` : ''}`;
    },
    edge: (edge, instant) => t.edge[edge](format.time(instant)),
    length: ({ startAt, endAt }) =>
      format.duration((floorToMinute(endAt) - floorToMinute(startAt)) / MINUTE),
    kindOf: ({ kind }) => t.kind[kind],
    askOf({ punch, startAt, endAt, at }) {
      if (punch) return describe.edge(punch.edge, punch.at);
      if (startAt && endAt) return describe.times({ startAt, endAt });
      return endAt ? describe.edge('end', endAt) : describe.edge('start', startAt ?? at);
    },
  };
  return describe;
}
