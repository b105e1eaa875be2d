import type { PayDay } from '../pay';

/** Fewer than this in a period come of arriving a little early. */
const WORTH_ASKING_ABOUT = 60;

/** On a salary: the minutes worked beyond those due, over all the days, that no rule paid for. */
export function unpaidExtraMinutes(days: readonly PayDay<unknown>[]): number {
  let [extra, due] = [0, 0];
  for (const { lines, dueMinutes, leave, ordinaryMinutes } of days) {
    if (!lines.some(({ item }) => item.kind === 'salary')) continue;
    due += dueMinutes;
    extra += ordinaryMinutes + Math.min(leave?.minutes ?? 0, dueMinutes) - dueMinutes;
  }
  return due > 0 && extra >= WORTH_ASKING_ABOUT ? extra : 0;
}
