import type { Instant } from '@attendance/domain/calendar';
import { isMealNear } from '@attendance/domain/pay';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import type { KnownMeal } from '#client';
import { useFormat, useStrings } from '#i18n';
import { Notice } from '#ui';
import { mealStrings } from './meal-strings';

export function MealNotice({
  meal: { meal, dueAt, breakCountsAt },
  now,
}: {
  meal: KnownMeal;
  now: Instant;
}): ReactNode {
  const t = useStrings(mealStrings);
  const { time } = useFormat();

  if (breakCountsAt !== null)
    return now < breakCountsAt ? (
      <Notice icon={Utensils} title={t.countsAt(time(breakCountsAt))} />
    ) : (
      <Notice icon={Utensils} tone="primary" title={t.counts} />
    );
  if (now > dueAt)
    return <Notice icon={Utensils} tone="error" title={t.overdue(time(dueAt))} body={t.length} />;
  return (
    <Notice
      icon={Utensils}
      tone={isMealNear(dueAt, now) ? 'attention' : 'neutral'}
      title={t.due(meal, time(dueAt))}
      body={t.length}
    />
  );
}
