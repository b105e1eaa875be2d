import { decimal, index, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { id, instant, keyedBy, localDate, unicode } from '../columns';

/** What a manager decided about one person's day, and why. */
const decision = () => ({
  companyId: id().notNull(),
  memberId: id().notNull(),
  date: localDate().notNull(),
  /** Null once the member's account is deleted. */
  reason: unicode({ length: 500 }),
  createdAt: instant().notNull(),
});

export const adjustments = mysqlTable(
  'adjustments',
  { ...decision(), id: id().notNull(), amount: decimal({ precision: 12, scale: 2 }).notNull() },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.date, table.id),
    unique('by_id').on(table.companyId, table.id),
    index('by_date').on(table.companyId, table.date),
  ],
);

export type AdjustmentRow = typeof adjustments.$inferSelect;

/** The date is that of the duty whose missed meal is not paid for. */
export const mealWaivers = mysqlTable('meal_waivers', decision(), (table) => [
  keyedBy(table.companyId, table.memberId, table.date),
]);

export type MealWaiverRow = typeof mealWaivers.$inferSelect;
