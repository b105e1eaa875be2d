import {
  addDays,
  datesIn,
  weekOf,
  type DateRange,
  inForceOn,
  termOn,
  toEpochDay,
  type LocalDate,
} from '../calendar';
import { includesDate, type LeaveRecord } from '../leave';
import { scheduledMinutesOf, type Block, type BlocksOn } from './block';
import { positionInCycle, type Cycle } from './cycle';
import { plansAfter, type PlanEdit } from './plan-edits';
import {
  absenceKindOf,
  WHOLE_COMPANY,
  type AbsenceKind,
  type DatedPlan,
  type DayException,
  type Plan,
  type ScheduleRecords,
} from './records';

const A_SUNDAY = toEpochDay('2000-01-02');
const DAY_OFF: readonly Block[] = [];
const NO_LEAVE: readonly LeaveRecord[] = [];

/**
 * The one place that says who works when. A one-day change comes first, then the person's own
 * week or pattern, then the company's week. Leave and sickness keep the day's blocks.
 */
export class Schedules {
  private readonly plansByOwner = new Map<string, DatedPlan[]>();
  private readonly exceptionsByMember = new Map<string, Map<LocalDate, DayException>>();
  private readonly leaveByMember = new Map<string, LeaveRecord[]>();

  constructor(private readonly records: ScheduleRecords) {
    for (const plan of records.plans) kept(this.plansByOwner, plan.ownerId, () => []).push(plan);
    for (const day of records.exceptions)
      kept(this.exceptionsByMember, day.memberId, () => new Map()).set(day.date, day);
    for (const leave of records.leave ?? [])
      kept(this.leaveByMember, leave.memberId, () => []).push(leave);
  }

  readonly blocksOf = (memberId: string): BlocksOn => {
    const usual = this.usualBlocksOf(memberId);
    const exceptions = this.exceptionsByMember.get(memberId);
    if (!exceptions) return usual;
    return (date) => exceptions.get(date)?.blocks ?? usual(date);
  };

  /** Without one-day changes. */
  usualBlocksOf(memberId: string): BlocksOn {
    const ownPlans = this.plansOf(memberId);
    let latest: Plan | undefined;
    let firstDay = A_SUNDAY;
    return (date) => {
      const own = inForceOn(ownPlans, date);
      if (own !== latest) firstDay = own?.firstDay ? toEpochDay(own.firstDay) : A_SUNDAY;
      latest = own;
      const cycle = this.cycleUnder(own, date);
      if (!cycle) return DAY_OFF;
      const daysIn = toEpochDay(date) - firstDay;
      return cycle[positionInCycle(cycle.length, daysIn)] ?? DAY_OFF;
    };
  }

  /** Approved or open. */
  leaveOf(memberId: string, date: LocalDate): LeaveRecord | undefined {
    return leaveOn(this.leaveByMember.get(memberId), date);
  }

  /** The same for many dates of one person. */
  leaveFinderOf(memberId: string): (date: LocalDate) => LeaveRecord | undefined {
    const records = this.leaveByMember.get(memberId);
    return (date) => leaveOn(records, date);
  }

  /** The leave that keeps someone from work. Whoever reports sick stays away before anyone decides. */
  timeOffOf(memberId: string, date: LocalDate): LeaveRecord | undefined {
    const leave = this.leaveOf(memberId, date);
    return leave?.isApproved || leave?.type.kind === 'sick' ? leave : undefined;
  }

  /** Null where they are due for some of the day. */
  absenceOf(memberId: string, date: LocalDate): AbsenceKind | null {
    const leave = this.timeOffOf(memberId, date);
    if (!leave) return null;
    const isPart = (leave.minutes ?? Infinity) < scheduledMinutesOf(this.blocksOf(memberId)(date));
    return isPart ? null : absenceKindOf(leave.type);
  }

  hasBlocksIn(memberId: string, range: DateRange): boolean {
    const blocksOn = this.blocksOf(memberId);
    return datesIn(range).some((date) => blocksOn(date).length > 0);
  }

  /** Whether nobody has yet said if they work: they have no usual hours, and none in that week. */
  isUnwritten(memberId: string, date: LocalDate, weekStart: number): boolean {
    const cycle = this.cycleUnder(this.ownPlanOf(memberId, date), date);
    if (this.hasDayChange(memberId, date) || cycle?.some((blocks) => blocks.length > 0))
      return false;
    return !this.hasBlocksIn(memberId, weekOf(date, weekStart));
  }

  /** Undefined for someone who has always worked the company's hours. */
  ownPlanOf(memberId: string, date: LocalDate): Plan | undefined {
    return inForceOn(this.plansOf(memberId), date);
  }

  hasDayChange(memberId: string, date: LocalDate): boolean {
    return Boolean(this.exceptionsByMember.get(memberId)?.get(date)?.blocks);
  }

  /** The dates whose hours may come from another entry than their eve's. Only these can overlap. */
  seamsOf(memberId: string): LocalDate[] {
    const patternIds = this.plansOf(memberId).flatMap(({ patternId }) => patternId ?? []);
    const dates = new Set<LocalDate>();
    for (const ownerId of [WHOLE_COMPANY, memberId, ...patternIds])
      for (const { from } of this.plansOf(ownerId)) dates.add(from);
    for (const { date, blocks } of this.exceptionsByMember.get(memberId)?.values() ?? [])
      if (blocks) dates.add(date).add(addDays(date, 1));
    return [...dates];
  }

  /** As they would be once the edit was saved. */
  withEdit(edit: PlanEdit, today: LocalDate): Schedules {
    return this.withPlans(edit, (ownerId) =>
      plansAfter(this.plansOf(ownerId), ownerId, edit, today),
    );
  }

  /** As they would be had the edit held since a date, with no later row of its owners. */
  withEditSince(edit: PlanEdit, from: LocalDate): Schedules {
    return this.withPlans(edit, (ownerId) => {
      const earlier = this.plansOf(ownerId).filter((plan) => plan.from < from);
      return plansAfter(earlier, ownerId, { ...edit, from, replaces: from }, from);
    });
  }

  /** As they would be once these days were changed. */
  withDays(days: readonly DayException[]): Schedules {
    return new Schedules({ ...this.records, exceptions: [...this.records.exceptions, ...days] });
  }

  /** As they would be once every open request, and any further leave, was approved. */
  withLeaveApproved(further: readonly LeaveRecord[]): Schedules {
    const leave = [...further, ...(this.records.leave ?? [])].map((record) => ({
      ...record,
      isApproved: true,
    }));
    return new Schedules({ ...this.records, leave });
  }

  private withPlans({ ownerIds }: PlanEdit, plansOf: (ownerId: string) => DatedPlan[]): Schedules {
    const owners = new Set(ownerIds);
    const others = this.records.plans.filter(({ ownerId }) => !owners.has(ownerId));
    return new Schedules({ ...this.records, plans: [...others, ...[...owners].flatMap(plansOf)] });
  }

  private plansOf(ownerId: string): readonly DatedPlan[] {
    return this.plansByOwner.get(ownerId) ?? [];
  }

  private cycleUnder(own: Plan | undefined, date: LocalDate): Cycle | null | undefined {
    return own?.cycle ?? termOn(this.plansOf(own?.patternId ?? WHOLE_COMPANY), date)?.cycle;
  }
}

function leaveOn(
  records: readonly LeaveRecord[] = NO_LEAVE,
  date: LocalDate,
): LeaveRecord | undefined {
  for (const leave of records) if (includesDate(leave, date)) return leave;
  return undefined;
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
