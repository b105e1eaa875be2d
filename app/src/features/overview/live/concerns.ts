import type { Instant } from '@attendance/domain/calendar';
import { isMealNear } from '@attendance/domain/pay';
import type { Format } from '#i18n';
import type { Tone } from '#ui';
import type { LivePerson } from './live-rows';
import { strings } from './strings';

export interface Concern {
  label: string;
  tone: Tone;
}

/** What a manager may want to see to about someone on shift, the most pressing first. */
export function concernsOf(format: Format, person: LivePerson, now: Instant): Concern[] {
  if (!('shiftId' in person)) return [];
  const t = format.strings(strings);
  const mealDueAt = person.mealDueAt ? Date.parse(person.mealDueAt) : Infinity;
  const concerns: Concern[] = [];

  if (person.ping?.insideZone === false) concerns.push({ tone: 'error', label: t.outside });
  if (now > mealDueAt) concerns.push({ tone: 'error', label: t.mealOverdue });
  else if (isMealNear(mealDueAt, now))
    concerns.push({ tone: 'attention', label: t.mealDue(format.time(mealDueAt)) });
  if (person.minutesLate > 0)
    concerns.push({ tone: 'attention', label: t.late(format.duration(person.minutesLate)) });
  return concerns;
}
