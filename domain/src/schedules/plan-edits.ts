import {
  defaultStart,
  inForceOn,
  withoutTerm,
  withTerm,
  withTermKeepingStart,
  type LocalDate,
  type TermDates,
} from '../calendar';
import { sameBlocks } from './block';
import type { Cycle } from './cycle';
import {
  planOfCycle,
  WHOLE_COMPANY,
  type DatedPlan,
  type Plan,
  type ScheduleScope,
} from './records';

export interface PlanOwners {
  scope: ScheduleScope;
  ownerIds: readonly string[];
}

/** One edit of the hours of a company, a pattern or some members. Saving and previewing share it. */
export interface PlanEdit extends PlanOwners, TermDates {
  /** Null removes the entry of that date. */
  plan: Plan | null;
}

/** The members named, or else the company. */
export function ownersOf(memberIds?: readonly string[]): PlanOwners {
  return memberIds
    ? { scope: 'member', ownerIds: memberIds }
    : { scope: 'company', ownerIds: [WHOLE_COMPANY] };
}

/** With no days, it removes the pattern's entry of that date. */
export function patternEdit(
  id: string,
  days: Cycle | null,
  { from, replaces }: TermDates,
): PlanEdit {
  return { scope: 'pattern', ownerIds: [id], plan: days && planOfCycle(days), from, replaces };
}

/** One owner's rows, oldest first, after the edit. Those that it leaves alone are the same objects. */
export function plansAfter(
  plans: readonly DatedPlan[],
  ownerId: string,
  edit: PlanEdit,
  today: LocalDate,
): DatedPlan[] {
  const { scope, plan, replaces } = edit;
  // Before a member's first row come the company's hours, so it never reaches back.
  const from = edit.from ?? (scope === 'member' ? today : defaultStart(plans, today));
  if (!plan) return withoutTerm(plans, from);
  const row = {
    ...plan,
    scope,
    ownerId,
    from,
    firstDay: plan.patternId && (plan.firstDay ?? from),
  };
  if (scope === 'member') return withTerm(plans, row, replaces ?? laterStartOf(plans, row));
  if (scope === 'pattern') return withTerm(plans, row, replaces ?? postponedBy(plans, row, today));
  return withTermKeepingStart(plans, row, replaces);
}

/** A pattern that is given again from an earlier date must not start over on the old one. */
function laterStartOf(plans: readonly DatedPlan[], row: DatedPlan): LocalDate | undefined {
  const next = plans.find(({ from }) => from >= row.from);
  return row.patternId && next?.patternId === row.patternId ? next.from : undefined;
}

/** Days that are waiting to begin, saved again with a later date, can only be meant to wait longer. */
function postponedBy(
  plans: readonly DatedPlan[],
  { from, cycle }: DatedPlan,
  today: LocalDate,
): LocalDate | undefined {
  const previous = inForceOn(plans, from);
  const isSame = previous?.cycle?.every((blocks, day) => sameBlocks(blocks, cycle?.[day] ?? []));
  return previous && isSame && previous.from > today ? previous.from : undefined;
}
