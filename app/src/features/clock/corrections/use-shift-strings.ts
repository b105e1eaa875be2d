import type { Shift, ShiftRequest } from '@attendance/contract';
import { daysBetween, floorToMinute, MINUTE, type Span } from '@attendance/domain/calendar';
import type { ShiftEdge } from '@attendance/domain/corrections';
import { useFormat, useStrings } from '#i18n';
import { useToday } from '#runtime';
import { useJobName } from '../job-choice';
import { requestStrings } from './requests/strings';
import { shiftStrings } from './shift/strings';

interface ShiftStrings {
  /** "Monday 16 March", or in another year "16 Mar 2025". */
  day(instant: string): string;
  /** "09:00–17:00", or for a night "22:00–06:00 (+1)". */
  times(shift: Pick<Shift, 'startAt' | 'endAt'>): string;
  /** "End at 17:00" */
  edge(edge: ShiftEdge, instant: string): string;
  /** Between the minutes that people see, as pay counts it. */
  length(span: Span): string;
  kindOf(request: ShiftRequest): string;
  /** With its date, unless that is the date of `shownAt`, which is the request's own by default. */
  askOf(request: ShiftRequest, shownAt?: string): string;
}

export function useShiftStrings(): ShiftStrings {
  const format = useFormat();
  const { since } = useStrings(shiftStrings);
  const t = useStrings(requestStrings);
  const jobName = useJobName();
  const thisYear = useToday().slice(0, 4);
  const dateOf = (instant: string): string => format.wallClock.dateAt(Date.parse(instant));

  const describe: ShiftStrings = {
    day: (instant) =>
      dateOf(instant).startsWith(thisYear)
        ? format.longDay(dateOf(instant))
        : format.date(dateOf(instant)),
    times({ startAt, endAt }) {
      if (!endAt) return since(format.time(startAt));
      const days = daysBetween(dateOf(startAt), dateOf(endAt));
      return `${format.time(startAt)}–${format.time(endAt)}${days > 0 ? ` (+${days})` : ''}`;
    },
    edge: (edge, instant) => t.edge[edge](format.time(instant)),
    length: ({ startAt, endAt }) =>
      format.duration((floorToMinute(endAt) - floorToMinute(startAt)) / MINUTE),
    kindOf: ({ kind }) => t.kind[kind],
    askOf: (request, shownAt = request.at) =>
      [timesAsked(request, shownAt), jobName(request.jobId)].filter(Boolean).join(' · '),
  };

  function timesAsked({ punch, startAt, endAt, at }: ShiftRequest, shownAt: string): string {
    const dated = (instant: string, text: string): string =>
      dateOf(instant) === dateOf(shownAt) ? text : `${text}, ${describe.day(instant)}`;
    if (punch) return dated(punch.at, describe.edge(punch.edge, punch.at));
    if (startAt && endAt) return dated(startAt, describe.times({ startAt, endAt }));
    const only = endAt ?? startAt ?? at;
    return dated(only, describe.edge(endAt ? 'end' : 'start', only));
  }

  return describe;
}
