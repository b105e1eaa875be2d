import type { ParsedInput, Routes } from '@attendance/contract';
import {
  firstDayChanged,
  THE_START,
  withoutTerm,
  withTerm,
  type LocalDate,
  type TermDates,
} from '@attendance/domain/calendar';
import { withJobRate, withoutJobRate, withRate } from '@attendance/domain/pay';
import { ownersOf, patternEdit, planOf, type PlanEdit } from '@attendance/domain/schedules';
import { presentWage } from '../../terms/rates';
import type { TermOverrides } from '../figures';

export interface Effect {
  /** The first date that the change names, and the last where it does not last. */
  from: LocalDate;
  to?: LocalDate;
  memberIds?: string[];
  patternId?: string;
  /** For hours with no last day. */
  planEdit?: PlanEdit;
  onceSaved: TermOverrides;
  /** For lasting terms: as though they had held since an earlier date. */
  hadItHeldSince?: (date: LocalDate) => TermOverrides;
}

export function effectOf(
  change: ParsedInput<Routes['previewCost']>['body'],
  today: LocalDate,
): Effect {
  const { rate, removeRate, schedule, pattern, day, payRules, removePayRules, removeHoliday } =
    change;
  const { removeSchedule, removePatternEdit } = change;
  const firstDayOf = ({ from = today, replaces }: TermDates): LocalDate =>
    firstDayChanged({ from, replaces });
  const ofPlans = (planEdit: PlanEdit): Effect => ({
    from: firstDayOf(planEdit),
    planEdit,
    onceSaved: { schedules: (stored) => stored.withEdit(planEdit, today) },
    hadItHeldSince: planEdit.plan
      ? (date) => ({ schedules: (stored) => stored.withEditSince(planEdit, date) })
      : undefined,
  });

  if (rate?.jobId && rate.hourlyRate) {
    const { memberId, jobId, hourlyRate, from = today, replaces } = rate;
    const jobRate = { jobId, hourlyRate, from };
    return {
      from: firstDayOf(rate),
      memberIds: [memberId],
      onceSaved: { jobRates: (stored) => withJobRate(stored, jobRate, replaces) },
      hadItHeldSince: (date) => ({
        jobRates: (stored) => [
          ...stored.filter((it) => it.jobId !== jobId),
          { ...jobRate, from: date },
        ],
      }),
    };
  }
  if (removeRate?.jobId) {
    const { memberId, jobId, from } = removeRate;
    const onceSaved: TermOverrides = { jobRates: (stored) => withoutJobRate(stored, jobId, from) };
    return { from, memberIds: [memberId], onceSaved };
  }
  if (rate) {
    const { memberId, employment, ...given } = rate;
    const newRate = { ...given, ...presentWage(given) };
    const spells = employment && [employment];
    return {
      from: firstDayOf(rate),
      memberIds: [memberId],
      onceSaved: { rates: (stored) => withRate(stored, newRate, today), spells },
      hadItHeldSince: (from) => ({ rates: () => [{ ...newRate, from }], spells }),
    };
  }
  if (removeRate) {
    const { memberId, from } = removeRate;
    return {
      from,
      memberIds: [memberId],
      onceSaved: { rates: (stored) => withoutTerm(stored, from) },
    };
  }
  if (schedule) {
    const { memberIds } = schedule;
    const edit = { ...schedule, ...ownersOf(memberIds), plan: planOf(schedule) };
    return { ...ofPlans(edit), memberIds, patternId: schedule.pattern?.id };
  }
  if (removeSchedule) {
    const { memberId, from } = removeSchedule;
    const memberIds = memberId ? [memberId] : undefined;
    return { ...ofPlans({ ...ownersOf(memberIds), from, plan: null }), memberIds };
  }
  const edited = pattern ?? removePatternEdit;
  if (edited)
    return {
      ...ofPlans(patternEdit(edited.id, pattern?.days ?? null, edited)),
      patternId: edited.id,
    };
  if (day) {
    return {
      from: day.date,
      to: day.date,
      memberIds: [day.memberId],
      onceSaved: { schedules: (stored) => stored.withDays([day]) },
    };
  }
  if (payRules) {
    const { from = today, replaces } = payRules;
    return {
      from: firstDayOf(payRules),
      onceSaved: { policies: (stored) => withTerm(stored, { ...payRules, from }, replaces) },
      hadItHeldSince: () => ({ policies: () => [{ ...payRules, from: THE_START }] }),
    };
  }
  if (removePayRules) {
    const { from } = removePayRules;
    return { from, onceSaved: { policies: (stored) => withoutTerm(stored, from) } };
  }

  const added = change.holidays ?? [];
  const dates = removeHoliday ? [removeHoliday.date] : added.map(({ date }) => date).sort();
  return {
    from: dates[0] ?? today,
    to: dates.at(-1),
    onceSaved: {
      holidays: (stored) => [...stored.filter(({ date }) => !dates.includes(date)), ...added],
    },
  };
}
