import { earliestFirst, type Block } from './block';

/** The blocks of each day of something that repeats. A week is a cycle that starts on Sunday. */
export type Cycle = Block[][];

export interface WeekdayBlock extends Block {
  weekday: number;
}

export function toWeekCycle(blocks: readonly WeekdayBlock[]): Cycle {
  const week: Cycle = Array.from({ length: 7 }, () => []);
  for (const { weekday, ...block } of blocks) week[weekday]?.push(block);
  return week.map(earliestFirst);
}

export function toWeekdayBlocks(week: Cycle): WeekdayBlock[] {
  return week.flatMap((blocks, weekday) => blocks.map((block) => ({ weekday, ...block })));
}

/** Where a cycle stands so many days after its first day, or before it. */
export function positionInCycle(length: number, daysSinceFirstDay: number): number {
  return daysSinceFirstDay - Math.floor(daysSinceFirstDay / length) * length;
}
