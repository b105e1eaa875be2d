import { MINUTES_PER_DAY, toMinuteOfDay } from '../calendar';
import { minutesInto, type Block } from './block';
import type { Cycle } from './cycle';

export const BLOCK_FAULTS = {
  equal_times: 'The start and the end are the same time',
  break_incomplete: 'A break needs both a start and an end',
  break_outside_block: 'A break must lie inside its working hours and leave some of them',
  blocks_overlap: 'These hours overlap other working hours',
} as const;

interface BlockFault {
  reason: keyof typeof BLOCK_FAULTS;
  field: keyof Block;
}

export interface CycleFault extends BlockFault {
  day: number;
  /** The block's place among its day's, as they were given. */
  index: number;
}

/** What is wrong with each block that cannot be worked. The last day's night runs into the first. */
export function faultsOfCycle(cycle: Cycle): CycleFault[] {
  return cycle.flatMap((blocks, day) =>
    blocks.flatMap((block, index): CycleFault[] => {
      const fault = faultOfBlock(block);
      if (fault) return [{ ...fault, day, index }];
      const overlaps =
        blocks.some((other, place) => place !== index && startsDuring(other, block, 0)) ||
        runsIntoNextDay(cycle.at(day - 1) ?? [], [block]);
      return overlaps ? [{ reason: 'blocks_overlap', field: 'start', day, index }] : [];
    }),
  );
}

/** Whether a night of one day is still running when a block of the next day starts. */
export function runsIntoNextDay(day: readonly Block[], nextDay: readonly Block[]): boolean {
  return day.some((night) => nextDay.some((block) => startsDuring(night, block, 1)));
}

function startsDuring(running: Block, block: Block, daysLater: number): boolean {
  const minutesLater =
    daysLater * MINUTES_PER_DAY + toMinuteOfDay(block.start) - toMinuteOfDay(running.start);
  return minutesLater >= 0 && minutesLater < minutesInto(running, running.end);
}

function faultOfBlock(block: Block): BlockFault | null {
  const { start, end, breakStart, breakEnd } = block;
  if (start === end) return { reason: 'equal_times', field: 'end' };
  if (!breakStart && !breakEnd) return null;
  if (!breakStart) return { reason: 'break_incomplete', field: 'breakStart' };
  if (!breakEnd) return { reason: 'break_incomplete', field: 'breakEnd' };
  if (breakStart === breakEnd) return { reason: 'equal_times', field: 'breakEnd' };

  const length = minutesInto(block, end);
  const [from, to] = [minutesInto(block, breakStart), minutesInto(block, breakEnd)];
  if (from >= length) return { reason: 'break_outside_block', field: 'breakStart' };
  if (to < from || to > length || to - from === length)
    return { reason: 'break_outside_block', field: 'breakEnd' };
  return null;
}
