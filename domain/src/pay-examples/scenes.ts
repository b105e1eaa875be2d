import { MINUTES_PER_DAY, toMinuteOfDay } from '../calendar';
import type { MealRule, PayPolicy, Premium } from '../pay';
import type { Block } from '../schedules';
import type { PaySetting } from './pay-setting';

/** A made-up day in the life of someone who is due from nine to five on weekdays. */
export interface Scene {
  /** Each start and end, in minutes from the day's midnight. */
  punches: [number, number][];
  /** In place of the usual one. */
  blocks?: Block[];
  isHoliday?: boolean;
  /** Worked on each earlier day of the week. */
  earlierMinutes?: number;
  /** The first punch is in a job with a higher rate. */
  startsInOtherJob?: boolean;
  /** They are on a salary, and hired on this day. */
  startsOnSalary?: boolean;
}

export const USUAL_BLOCK: Block = { start: '09:00', end: '17:00' };
const [NINE, FIVE] = [9 * 60, 17 * 60];
const LUNCH_MINUTES = 60;

/** Days on which the setting may come into play, for the day that has so many before it in its week. */
export function scenesFor(
  policy: PayPolicy,
  { key, index = 0 }: PaySetting,
  daysBefore: number,
): Scene[] {
  switch (key) {
    case 'rules':
      // Another rule may take one of the earlier days out of the week's count.
      return [daysBefore, Math.max(0, daysBefore - 1)].flatMap(
        (days) => ruleScenes(policy, days)[index] ?? [],
      );
    case 'averageRate':
      return ruleScenes(policy, daysBefore).reverse().map(inTwoJobs);
    case 'premiums':
      return policy.premiums.slice(index, index + 1).map(premiumScene);
    case 'minimumBreaks':
      return policy.minimumBreaks.slice(index, index + 1).map(({ afterMinutes, minutes }) => ({
        punches: [[NINE, NINE + afterMinutes + minutes + 30]],
      }));
    case 'meals':
      return [mealScene(policy.meals.slice(0, index + 1))];
    case 'paidBreakMinutes':
      return [
        {
          punches: [
            [NINE, NINE + 120],
            [NINE + 120 + (policy.paidBreakMinutes || 10), NINE + 270],
          ],
        },
      ];
    case 'deductScheduledBreaks':
      return [
        {
          punches: [[NINE, FIVE]],
          blocks: [{ ...USUAL_BLOCK, breakStart: '12:00', breakEnd: '12:30' }],
        },
      ];
    case 'paidHolidays':
      return [{ punches: [], isHoliday: true }];
    case 'restDayMinutes':
      return [{ punches: [], earlierMinutes: FIVE - NINE }];
    case 'partMonth':
      return [{ punches: [], startsOnSalary: true }];
    case 'overnight':
      return [{ punches: [[22 * 60, 28 * 60]], blocks: [{ start: '22:00', end: '04:00' }] }];
  }
}

function ruleScenes({ rules, minimumBreaks }: PayPolicy, daysBefore: number): Scene[] {
  function withBreaks(minutes: number): number {
    const owed = minimumBreaks.filter(({ afterMinutes }) => afterMinutes < minutes);
    return Math.min(
      MINUTES_PER_DAY,
      minutes + Math.max(0, ...owed.map((minimum) => minimum.minutes)),
    );
  }
  function working(minutes: number): Scene {
    const length = withBreaks(minutes);
    const start = NINE + length > MINUTES_PER_DAY ? 0 : NINE;
    return { punches: [[start, start + length]] };
  }

  return rules.map(({ kind, afterMinutes = 0, roundUpMinutes = 0 }, index): Scene => {
    if (kind === 'weekly') {
      const earlierMinutes = 60 * Math.min(9, Math.ceil(afterMinutes / 60 / (daysBefore + 1)));
      const untilThreshold = Math.max(0, afterMinutes - earlierMinutes * daysBefore);
      return {
        ...working(untilThreshold + 60 + Math.ceil(roundUpMinutes / 3)),
        earlierMinutes: withBreaks(earlierMinutes),
      };
    }
    const takenFirst = rules
      .slice(0, index)
      .reduce((sum, earlier) => sum + (earlier.kind === kind ? (earlier.dayMinutes ?? 0) : 0), 0);
    const threshold = kind === 'beyond_schedule' ? FIVE - NINE : afterMinutes;
    return {
      ...working(threshold + takenFirst + 120),
      isHoliday: kind === 'holiday',
      blocks: kind === 'day_off' ? [] : undefined,
      earlierMinutes: kind === 'seventh_day' ? 240 : 0,
    };
  });
}

function inTwoJobs(scene: Scene): Scene {
  const punches = scene.punches.flatMap(([start, end]): Scene['punches'] => [
    [start, start + 60],
    [start + 60, end],
  ]);
  return { ...scene, punches, startsInOtherJob: true };
}

/** From an hour before its window until two hours into it. */
function premiumScene({ start, end, holiday }: Premium): Scene {
  const opens = toMinuteOfDay(start ?? (end ? '00:00' : '10:00'));
  return { punches: [[Math.max(0, opens - 60), opens + 120]], isHoliday: holiday };
}

/** Every meal is taken in time but the last. */
function mealScene(meals: readonly MealRule[]): Scene {
  let worked = 0;
  const punches = meals.map(({ overMinutes, byMinutes }, taken): [number, number] => {
    const start = NINE + taken * LUNCH_MINUTES + worked;
    worked = Math.max(
      worked + 1,
      taken === meals.length - 1 ? overMinutes + 60 : Math.min(byMinutes, overMinutes),
    );
    return [start, NINE + taken * LUNCH_MINUTES + worked];
  });
  return { punches };
}
