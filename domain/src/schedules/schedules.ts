import { addDays, inForceOn, toEpochDay, type LocalDate } from '../calendar';
import type { Block, BlocksOn } from './block';
import { positionInCycle, type Cycle } from './cycle';
import {
  firstOf,
  planOfCycle,
  plansAfter,
  WHOLE_COMPANY,
  type AbsenceKind,
  type DatedPlan,
  type DayException,
  type Plan,
  type ScheduleChange,
  type ScheduleRecords,
} from './records';

const A_SUNDAY: LocalDate = '2000-01-02';
const DAY_OFF: readonly Block[] = [];

/**
 * The one place that says who works when. A one-day change comes first, then the person's own
 * week or pattern, then the company's week. Leave and sickness keep the day's blocks.
 */
export class Schedules {
  private readonly plansByOwner = new Map<string, DatedPlan[]>();
  private readonly exceptionsByMember = new Map<string, Map<LocalDate, DayException>>();
  private readonly epochDays = new Map<LocalDate, number>();
  private readonly sharedByContent = new Map<string, readonly Block[]>();
  private readonly sharedByArray = new Map<readonly Block[], readonly Block[]>();

  constructor(private readonly records: ScheduleRecords) {
    for (const plan of records.plans) kept(this.plansByOwner, plan.ownerId, () => []).push(plan);
    for (const day of records.exceptions)
      kept(this.exceptionsByMember, day.memberId, () => new Map()).set(day.date, day);
  }

  readonly blocksOf = (memberId: string): BlocksOn => {
    const usual = this.usualBlocksOf(memberId);
    const exceptions = this.exceptionsByMember.get(memberId);
    if (!exceptions) return usual;
    return (date) => {
      const blocks = exceptions.get(date)?.blocks;
      return blocks ? this.shared(blocks) : usual(date);
    };
  };

  readonly absenceOf = (memberId: string, date: LocalDate): AbsenceKind | null =>
    this.exceptionsByMember.get(memberId)?.get(date)?.absence ?? null;

  /** Undefined for someone who has always worked the company's hours. */
  ownPlanOf(memberId: string, date: LocalDate): Plan | undefined {
    return inForceOn(this.plansByOwner.get(memberId) ?? [], date);
  }

  hasDayChange(memberId: string, date: LocalDate): boolean {
    return Boolean(this.exceptionsByMember.get(memberId)?.get(date)?.blocks);
  }

  /** As they would be once the change was saved. */
  withChange(change: ScheduleChange): Schedules {
    return new Schedules({ ...this.records, plans: plansAfter(this.records.plans, change) });
  }

  /** The same, had no later row of those it is for taken over. */
  withLastingChange(change: ScheduleChange): Schedules {
    const plans = this.plansUpTo(change.from, change.memberIds ?? [WHOLE_COMPANY]);
    return new Schedules({ ...this.records, plans: plansAfter(plans, change) });
  }

  /** As they would be once the pattern had these days from the date on. */
  withPatternDays(id: string, from: LocalDate, days: Cycle): Schedules {
    const plans = this.plansUpTo(addDays(from, -1), [id]);
    plans.push({ ...planOfCycle(days), scope: 'pattern', ownerId: id, from, isFirst: false });
    return new Schedules({ ...this.records, plans });
  }

  /** As they would be once one person's day was changed. */
  withDay(day: Omit<DayException, 'absence'>): Schedules {
    const changed = { ...day, absence: this.absenceOf(day.memberId, day.date) };
    return new Schedules({ ...this.records, exceptions: [...this.records.exceptions, changed] });
  }

  /** As they would be once a member's row of that date, or the company's, was removed. */
  withoutPlan(from: LocalDate, ownerId: string = WHOLE_COMPANY): Schedules {
    const plans = this.records.plans.filter(
      (plan) => plan.ownerId !== ownerId || plan.from !== from,
    );
    return new Schedules({ ...this.records, plans });
  }

  /** All rows but these owners' that begin after the date. */
  private plansUpTo(date: LocalDate, ownerIds: readonly string[]): DatedPlan[] {
    const owners = new Set(ownerIds);
    return this.records.plans.filter(({ ownerId, from }) => from <= date || !owners.has(ownerId));
  }

  private usualBlocksOf(memberId: string): BlocksOn {
    const ownPlans = this.plansByOwner.get(memberId) ?? [];
    return (date) => {
      const own = inForceOn(ownPlans, date);
      const cycle = own?.cycle ?? this.cycleOf(own?.patternId ?? WHOLE_COMPANY, date);
      if (!cycle) return DAY_OFF;
      const daysIn = this.epochDay(date) - this.epochDay(own?.firstDay ?? A_SUNDAY);
      return this.shared(cycle[positionInCycle(cycle.length, daysIn)] ?? DAY_OFF);
    };
  }

  private cycleOf(ownerId: string, date: LocalDate): Cycle | null | undefined {
    const plans = this.plansByOwner.get(ownerId) ?? [];
    return (inForceOn(plans, date) ?? firstOf(plans))?.cycle;
  }

  private epochDay(date: LocalDate): number {
    return kept(this.epochDays, date, toEpochDay);
  }

  private shared(blocks: readonly Block[]): readonly Block[] {
    if (blocks.length === 0) return DAY_OFF;
    return kept(this.sharedByArray, blocks, () =>
      kept(this.sharedByContent, JSON.stringify(blocks), () => blocks),
    );
  }
}

function kept<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: (key: Key) => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create(key);
    map.set(key, value);
  }
  return value;
}
