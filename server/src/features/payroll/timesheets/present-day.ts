import { presentLine, type TimesheetDay } from '@attendance/contract';
import type { WallClock } from '@attendance/domain/calendar';
import { amountOf, sumTotals } from '@attendance/domain/pay';
import type { MealWaiverRow } from '#db';
import { presentShift } from '../../clock/shifts';
import type { DayFigures } from '../figures';

interface DayContext {
  wallClock: WallClock;
  zoneNames: ReadonlyMap<string | null, string>;
  /** Those of adjustments, by id. */
  reasons: ReadonlyMap<string, string | null>;
  waivers: readonly MealWaiverRow[];
}

export function presentDay(
  day: DayFigures,
  { wallClock, zoneNames, reasons, waivers }: DayContext,
): Omit<TimesheetDay, 'employed'> {
  return {
    ...day,
    ...sumTotals([day]),
    blocks: [...day.blocks],
    lines: day.lines.flatMap((line) => {
      const rule = line.item.rule ?? line.basis?.lastRule;
      if (!rule) return [];
      return { rule, minutes: line.minutes, amount: amountOf(line), week: line.basis?.week };
    }),
    payLines: day.lines.map((line) => presentLine(line, reasons)),
    mealWaiver: waivers.find(({ date }) => date === day.date) ?? null,
    shifts: day.shifts.map((shift) => ({
      ...presentShift(shift),
      zoneName: zoneNames.get(shift.zoneId) ?? null,
    })),
    adjustments: day.adjustments.map((adjustment) =>
      adjustment.kind === 'break'
        ? adjustment
        : {
            ...adjustment,
            punched: wallClock.timeAt(adjustment.punchedAt),
            counted: wallClock.timeAt(adjustment.countedAt),
          },
    ),
  };
}
