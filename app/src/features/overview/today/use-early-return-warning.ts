import { MINUTE } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { mealStrings } from './meal-strings';
import type { WorkInView } from './use-work';

/** What to ask first, while a start would make a break too short for a meal that is owed. */
export function useEarlyReturnWarning({
  meal,
  now,
}: WorkInView): { title: string; body: string; action: string } | null {
  const t = useStrings(mealStrings);
  const { time, duration } = useFormat();
  if (!meal?.breakCountsAt || now >= meal.breakCountsAt) return null;
  return {
    title: t.early(duration((meal.breakCountsAt - now) / MINUTE)),
    body: t.earlyBody(time(meal.breakCountsAt), time(meal.dueAt)),
    action: t.startAnyway,
  };
}
