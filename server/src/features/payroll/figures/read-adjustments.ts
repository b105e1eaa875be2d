import type { DateRange } from '@attendance/domain/calendar';
import { and, between, type SQL } from 'drizzle-orm';
import { adjustments, mealWaivers, memberRead, ofMembers, type MemberSlots, type Slots } from '#db';

type Which = MemberSlots & Slots<keyof DateRange>;

function isWanted(table: typeof adjustments | typeof mealWaivers, which: Which): SQL | undefined {
  return and(ofMembers(which, table), between(table.date, which.from, which.to));
}

/** Everyone's, or those of the members named, by date. */
export const readAdjustments = memberRead((db, which: Which) =>
  db
    .select()
    .from(adjustments)
    .where(isWanted(adjustments, which))
    .orderBy(adjustments.date, adjustments.id),
);

export const readMealWaivers = memberRead((db, which: Which) =>
  db.select().from(mealWaivers).where(isWanted(mealWaivers, which)),
);
