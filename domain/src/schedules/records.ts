import type { Dated, LocalDate, TermDates } from '../calendar';
import type { LeaveRecord, LeaveType } from '../leave';
import { earliestFirst, type Block } from './block';
import { toWeekCycle, type Cycle, type WeekdayBlock } from './cycle';

export const ABSENCE_KINDS = ['leave', 'sick'] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

export const absenceKindOf = ({ kind }: Pick<LeaveType, 'kind'>): AbsenceKind =>
  kind === 'sick' ? 'sick' : 'leave';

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
}

/** Where one person's day departs from their plan. */
export interface DayException {
  memberId: string;
  date: LocalDate;
  /** Null keeps the plan's blocks. */
  blocks: Block[] | null;
}

export interface ScheduleRecords {
  /** Each owner's are oldest first. */
  plans: readonly DatedPlan[];
  exceptions: readonly DayException[];
  leave?: readonly LeaveRecord[];
}

/** New hours for the members named, or else for the company. */
export interface ScheduleChange extends TermDates {
  memberIds?: string[];
  days?: WeekdayBlock[] | null;
  pattern?: PatternPlace;
}

export function planOf({ days, pattern }: ScheduleChange): Plan {
  return {
    cycle: days ? toWeekCycle(days) : null,
    patternId: pattern?.id ?? null,
    firstDay: pattern?.firstDay ?? null,
  };
}

export function planOfCycle(days: Cycle): Plan {
  return { cycle: days.map(earliestFirst), patternId: null, firstDay: null };
}
