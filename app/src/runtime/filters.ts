import { monthOf } from '@attendance/domain/calendar';

export type LinkParams = Record<string, string | undefined>;

/**
 * Choices that stay in the address from screen to screen. Each picks its own parameters out of a
 * screen's, or gives nothing where none is set.
 */
export const FILTERS = {
  period: ({ month, from, to, date }) =>
    month || from ? { month, from, to } : date ? { month: monthOf(date) } : undefined,
  team: ({ team }) => (team ? { team } : undefined),
  week: ({ date }) => (date ? { date } : undefined),
} satisfies Record<string, (params: LinkParams) => LinkParams | undefined>;

export type FilterName = keyof typeof FILTERS;
