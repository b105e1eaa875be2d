import type { DateRange } from '@attendance/domain/calendar';
import { between, type SQL } from 'drizzle-orm';
import { adjustments, inList, matching, mealWaivers, prepared, type Slots } from '#db';

type Which = Slots<'companyId' | keyof DateRange, 'memberIds'>;

function isWanted(
  table: typeof adjustments | typeof mealWaivers,
  { companyId, memberIds, from, to }: Which,
): SQL | undefined {
  const ofMembers = memberIds && inList(table.memberId, memberIds);
  return matching(table, { companyId }, ofMembers, between(table.date, from, to));
}

/** Everyone's, or those of the members named, by date. */
export const readAdjustments = prepared((db, which: Which) =>
  db
    .select()
    .from(adjustments)
    .where(isWanted(adjustments, which))
    .orderBy(adjustments.date, adjustments.id),
);

export const readMealWaivers = prepared((db, which: Required<Which>) =>
  db.select().from(mealWaivers).where(isWanted(mealWaivers, which)),
);
