import {
  addDays,
  datesIn,
  MINUTE,
  monthOf,
  rangeOfMonth,
  THE_START,
  WallClock,
  weekdayOf,
  weekOf,
  type DateRange,
  type LocalDate,
} from '../calendar';
import {
  calculatePay,
  PayCalendar,
  periodLinesOf,
  premiumCodeOf,
  ruleCodeOf,
  sumTotals,
  type LineKind,
  type PayDay,
  type PayLine,
  type PayPolicy,
  type PayShift,
} from '../pay';
import type { PaySetting } from './pay-setting';
import { scenesFor, USUAL_BLOCK, type Scene } from './scenes';

export interface WorkedExample {
  scene: Scene;
  day: PayDay;
  /** Worked in its week before it, and counted on the day after it. */
  earlierMinutes: number;
  nextDayMinutes: number;
  /** Those that the setting bears on. */
  lines: PayLine[];
}

export const EXAMPLE_WAGES = {
  hourlyRate: '100.00',
  otherJobRate: '150.00',
  monthlySalary: '30000.00',
};

const OTHER_JOB = { id: 'other', name: '' };
const WALL_CLOCK = new WallClock([]);
/** Its week is well inside a month of 31 days, whichever day that starts on. */
const MID_MONTH = '2026-03-11';
/** A Friday has most of a week behind it, and is no weekend. */
const LIKELIEST_WEEKDAYS = [5, 6, 0, 4, 3, 2, 1];

/** A day on which the setting shows, paid as any real day is. Null if none was found. */
export function workedExampleOf(policy: PayPolicy, setting: PaySetting): WorkedExample | null {
  const week = weekOf(MID_MONTH, policy.weekStart);
  const { kinds, code } = whatShows(policy, setting);
  for (const weekday of LIKELIEST_WEEKDAYS) {
    const daysBefore = (weekday - policy.weekStart + 7) % 7;
    for (const scene of scenesFor(policy, setting, daysBefore)) {
      const days = play(policy, scene, week, addDays(week.from, daysBefore));
      const [day, nextDay] = days.slice(daysBefore);
      const lines = periodLinesOf(days.slice(daysBefore)).filter(({ item }) =>
        kinds.includes(item.kind),
      );
      if (!day || (code && !lines.some(({ item }) => item.code === code || item.kind === code)))
        continue;
      const earlierMinutes = sumTotals(days.slice(0, daysBefore)).workedMinutes;
      return { scene, day, lines, earlierMinutes, nextDayMinutes: nextDay?.workedMinutes ?? 0 };
    }
  }
  return null;
}

/** The kinds of line to show, and a code or kind without which a day is no example. */
function whatShows(
  policy: PayPolicy,
  { key, index = 0 }: PaySetting,
): { kinds: LineKind[]; code?: string | false } {
  switch (key) {
    case 'rules':
      return {
        kinds: ['ordinary', 'overtime', 'round_up'],
        code: policy.rules.map(ruleCodeOf)[index],
      };
    case 'premiums':
      return {
        kinds: ['ordinary', 'overtime', 'premium'],
        code: premiumCodeOf(policy.premiums[index]?.name ?? ''),
      };
    case 'averageRate':
      return {
        kinds: ['overtime', 'average_rate'],
        code: policy.averageRate ? 'average_rate' : 'overtime',
      };
    case 'meals':
      return { kinds: ['missed_meal'], code: 'missed_meal' };
    case 'paidHolidays':
      return { kinds: ['paid_holiday'] };
    case 'restDayMinutes':
      return { kinds: ['paid_rest_day'], code: 'paid_rest_day' };
    case 'partMonth':
      return { kinds: ['salary'] };
    default:
      return { kinds: ['ordinary', 'overtime'] };
  }
}

function play(policy: PayPolicy, scene: Scene, week: DateRange, date: LocalDate): PayDay[] {
  const { punches, blocks, isHoliday, earlierMinutes, startsInOtherJob, startsOnSalary } = scene;
  const { hourlyRate, otherJobRate, monthlySalary } = EXAMPLE_WAGES;
  const shift = (on: LocalDate, [start, end]: [number, number], jobId?: string): PayShift => ({
    id: `${on} ${start}`,
    startAt: WALL_CLOCK.startOf(on) + start * MINUTE,
    endAt: WALL_CLOCK.startOf(on) + end * MINUTE,
    needsReview: false,
    jobId,
  });
  const terms = {
    wallClock: WALL_CLOCK,
    policies: [{ ...policy, from: THE_START }],
    holidays: isHoliday ? [{ date, name: '', startsAt: null }] : [],
    jobs: [OTHER_JOB],
    hasNoSalaries: !startsOnSalary,
  };
  const range = startsOnSalary ? { from: week.from, to: rangeOfMonth(monthOf(date)).to } : week;

  return calculatePay(new PayCalendar(terms, range), {
    shifts: [
      ...datesIn(week).flatMap((on) =>
        earlierMinutes && on < date ? shift(on, [9 * 60, 9 * 60 + earlierMinutes]) : [],
      ),
      ...punches.map((punch, place) =>
        shift(date, punch, startsInOtherJob && place === 0 ? OTHER_JOB.id : undefined),
      ),
    ],
    blocksOn: (on) =>
      blocks && on === date ? blocks : weekdayOf(on) % 6 === 0 ? [] : [USUAL_BLOCK],
    rates: [
      {
        from: THE_START,
        ...(startsOnSalary ? { monthlySalary, monthlyHours: '160' } : { hourlyRate }),
      },
    ],
    jobRates: [{ from: THE_START, jobId: OTHER_JOB.id, hourlyRate: otherJobRate }],
    employment: startsOnSalary
      ? { spells: [{ hiredOn: date, leftOn: null }], recordedFrom: THE_START, onPayroll: [] }
      : undefined,
  });
}
