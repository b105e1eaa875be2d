import type { DatedSchedule, Pattern, RotaMember } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Cycle, PatternPlace, WeekdayBlock } from '@attendance/domain/schedules';
import * as z from 'zod';
import { typed } from '#runtime';
import { firstDayFor } from '../patterns';
import { fromMondayFirst, USUAL_BLOCK } from '../schedules';

export const SOURCES = ['company', 'own', 'pattern'] as const;

export const SUGGESTED_WEEK: WeekdayBlock[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  ...USUAL_BLOCK,
}));

const typedHours = z.object({
  source: z.enum(SOURCES),
  week: z.custom<Cycle>(),
  patternId: z.string(),
  /** Null until one is chosen, so that changing the date alone keeps a person in step with their crew. */
  place: z.int().nullable(),
  from: typed.date,
});

export type TypedHours = z.input<typeof typedHours>;

interface ChosenHours {
  from: LocalDate;
  days: WeekdayBlock[] | null;
  pattern?: PatternPlace;
}

export function sourceOf(entry: DatedSchedule | undefined): RotaMember['follows'] {
  if (entry?.pattern) return 'pattern';
  return entry?.days ? 'own' : 'company';
}

export function hoursSchema(
  patterns: readonly Pattern[],
  followed?: PatternPlace | null,
): z.ZodType<ChosenHours, TypedHours> {
  return typedHours.transform(({ source, week, patternId, place, from }, context) => {
    if (source !== 'pattern')
      return { from, days: source === 'own' ? fromMondayFirst(week) : null };
    const pattern = patterns.find(({ id }) => id === patternId);
    if (pattern)
      return {
        from,
        days: null,
        pattern: {
          id: patternId,
          firstDay:
            place === null && followed?.id === patternId
              ? followed.firstDay
              : firstDayFor(pattern.days, place ?? 0, from),
        },
      };
    context.addIssue({ code: 'custom', path: ['patternId'], params: { reason: 'days_required' } });
    return z.NEVER;
  });
}
