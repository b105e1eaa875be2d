import { HOUR, MINUTE } from '@attendance/domain/calendar';
import type { WorkingDay } from './plan-month';

export const TOLERANCE = 30 * MINUTE;

/**
 * The kinds that docs/timesheets.md lists, each of which leaves the punches of another, honest day.
 * Each gives the time that it adds to the day's pay, or takes from it.
 */
export const UNDETECTABLE: Record<string, (day: WorkingDay) => number[]> = {
  'a scan made late': ({ person, punches, worked, leftAt }) => [
    leftAt - worked.at(-1).endAt,
    ...punches
      .filter(
        ({ does, dueAt }) =>
          does === 'arrive' && (person.isUnscheduled || dueAt > worked[0].startAt),
      )
      .map(({ at, dueAt }) => dueAt - at),
  ],

  'a break with no punch'({ person, worked: [before, after], punches }) {
    const isPunched = (at) => punches.some(({ dueAt }) => dueAt === at);
    // A kiosk's Start says which way it is meant, and so gives the break away.
    const isKnown =
      !after || isPunched(before.endAt) || (person.usesKiosk && isPunched(after.startAt));
    return isKnown ? [] : [after.startAt - before.endAt];
  },

  'unscheduled work with no punch'({ person, block, worked, punches, falseExitAt }) {
    const { endAt } = worked.at(-1);
    const scans = punches.filter(({ does }) => does !== 'pause');
    const homeTime = person.isUnscheduled
      ? worked[0].startAt + 7 * HOUR
      : block.endAt - 30 * MINUTE;
    const seemsGone = falseExitAt >= homeTime && !scans.some(({ at }) => at > falseExitAt);
    // A kiosk's End for lunch looks like going home. So does a phone's scan after a break with no punch.
    const [first, second, third] = punches;
    const seemsDone =
      first?.does === 'arrive' &&
      second?.does === (person.usesKiosk ? 'pause' : 'arrive') &&
      !third;
    return [
      seemsGone ? falseExitAt - endAt : 0,
      person.isUnscheduled ? worked[0].startAt - (scans[0]?.dueAt ?? endAt) : 0,
      person.isUnscheduled && seemsDone ? second.at - endAt : 0,
    ];
  },
};

/** The chief kind, if the kinds together account for the whole of a day's error. */
export function undetectableCauseOf(error: number, days: WorkingDay[]) {
  const causes = Object.entries(UNDETECTABLE)
    .flatMap(([kind, errorsOf]) =>
      days.flatMap(errorsOf).map((part) => ({ kind, size: part * Math.sign(error) })),
    )
    .filter(({ size }) => size > 0)
    .sort((a, b) => b.size - a.size);
  const left = causes.reduce((rest, { size }) => rest - size, Math.abs(error));
  return left <= TOLERANCE ? causes[0].kind : undefined;
}
