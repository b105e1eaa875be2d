export const NINE_TO_FIVE = { start: '09:00', end: '17:00' };

/** The `days` of a schedule with the same block on each weekday named. */
export function weekOfHours(block = NINE_TO_FIVE, weekdays = [1, 2, 3, 4, 5]) {
  return weekdays.map((weekday) => ({ weekday, ...block }));
}
