import type { Dated, LocalDate } from '../calendar';
import { earliestFirst, type Block } from './block';
import { toWeekCycle, type Cycle, type WeekdayBlock } from './cycle';

export const ABSENCE_KINDS = ['leave', 'sick'] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

export type ScheduleScope = 'company' | 'pattern' | 'member';

/** The owner of the company's own rows, which needs no id. */
export const WHOLE_COMPANY = '';

export interface PatternPlace {
  id: string;
  /** A date on which the pattern is at its first day. Crews share a pattern and differ in this. */
  firstDay: LocalDate;
}

/** A member with neither a cycle nor a pattern works the company's hours. */
export interface Plan {
  cycle: Cycle | null;
  patternId: string | null;
  firstDay: LocalDate | null;
}

export interface DatedPlan extends Plan, Dated {
  scope: ScheduleScope;
  ownerId: string;
  /** The first that a company entered, which also covers the days before all of its rows. */
  isFirst: boolean;
}

/** Where one person's day departs from their plan. */
export interface DayException {
  memberId: string;
  date: LocalDate;
  /** Null keeps the plan's blocks. */
  blocks: Block[] | null;
  absence: AbsenceKind | null;
}

export interface ScheduleRecords {
  /** The company's are oldest first. */
  plans: readonly DatedPlan[];
  exceptions: readonly DayException[];
}

/** New hours for the members named, or else for the company. */
export interface ScheduleChange extends Dated {
  memberIds?: string[];
  days?: WeekdayBlock[] | null;
  pattern?: PatternPlace;
}

export function planOf({ days, pattern }: Partial<ScheduleChange>): Plan {
  return {
    cycle: days ? toWeekCycle(days) : null,
    patternId: pattern?.id ?? null,
    firstDay: pattern?.firstDay ?? null,
  };
}

export function planOfCycle(days: Cycle): Plan {
  return { cycle: days.map(earliestFirst), patternId: null, firstDay: null };
}

/** The row that covers the days before any of one owner's rows begins. */
export function firstOf<Row extends DatedPlan>(plans: readonly Row[]): Row | undefined {
  return plans.find(({ isFirst }) => isFirst) ?? plans[0];
}

/** The rows as they would be once the change was saved. */
export function plansAfter(plans: readonly DatedPlan[], change: ScheduleChange): DatedPlan[] {
  const { from, memberIds } = change;
  const scope: ScheduleScope = memberIds ? 'member' : 'company';
  const plan = planOf(change);
  const newcomers = new Set(memberIds ?? [WHOLE_COMPANY]);
  const replaced = plans.map((row) =>
    row.from === from && newcomers.delete(row.ownerId) ? { ...row, ...plan } : row,
  );
  const added = [...newcomers].map((ownerId) => ({
    ...plan,
    scope,
    ownerId,
    from,
    isFirst: false,
  }));
  return [...replaced, ...added];
}
