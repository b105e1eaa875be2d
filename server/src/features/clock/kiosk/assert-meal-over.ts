import { MINUTE, type Instant } from '@attendance/domain/calendar';
import { MEAL_MINUTES, mealEndOf } from '@attendance/domain/pay';
import { readCompany, type Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import { Refusal } from '../../../refusal';
import { readCurrentAttendance } from '../attendance';
import { shiftsDuring } from '../shifts';

/** Refuses while a start would make a break too short for a meal that the person is owed. */
export async function assertMealOver(
  db: Queryable,
  member: MemberKey,
  now: Instant,
): Promise<void> {
  const lately = await shiftsDuring(db, member, {
    startAt: now - MEAL_MINUTES * MINUTE,
    endAt: now + 1,
  });
  const { endAt, endMethod } = lately.at(-1) ?? {};
  if (!endAt || endMethod !== 'break' || mealEndOf(endAt) <= now) return;

  const company = await readCompany(db, member.companyId);
  for await (const { nextMeal } of readCurrentAttendance(db, company, now, [member.memberId]))
    if (nextMeal) throw new Refusal('meal_too_short', { retryAfterMs: mealEndOf(endAt) - now });
}
