import {
  hasThreshold,
  type DatedPolicy,
  type PayPolicy,
  type PayRule,
  type Premium,
} from '@attendance/domain/pay';
import type { Format } from '#i18n';
import { typed } from '#runtime';
import { typedHours, type TypedPolicy, type TypedPremium, type TypedRule } from './typed-policy';

export function hoursToEdit(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return minutes > 0 ? `${hours}:${String(minutes).padStart(2, '0')}` : String(hours);
}

export function toTypedRule(format: Format, rule: PayRule): TypedRule {
  const { kind, mult, afterMinutes = 0, weekdays = [], dayMinutes, roundUpMinutes } = rule;
  return {
    kind,
    weekdays,
    mult: format.decimalToEdit(mult),
    dayMinutes: dayMinutes ? hoursToEdit(dayMinutes) : '',
    roundUpMinutes: String(roundUpMinutes ?? ''),
    ...(hasThreshold(kind) && { afterMinutes: hoursToEdit(afterMinutes) }),
  };
}

export function toTypedPremium(format: Format, premium: Premium): TypedPremium {
  const {
    name,
    percent,
    perHour,
    start = '',
    end = '',
    weekdays = [],
    holiday = false,
    group = '',
  } = premium;
  const toEdit = (amount?: string): string | null => (amount ? format.decimalToEdit(amount) : null);
  return {
    name,
    start,
    end,
    weekdays,
    holiday,
    group,
    percent: toEdit(percent),
    perHour: toEdit(perHour),
  };
}

export function toTypedPolicy(format: Format, policy: DatedPolicy): TypedPolicy {
  return {
    ...policy,
    rules: policy.rules.map((rule) => toTypedRule(format, rule)),
    premiums: policy.premiums.map((premium) => toTypedPremium(format, premium)),
    graceMinutes: String(policy.graceMinutes),
    paidBreakMinutes: String(policy.paidBreakMinutes),
    minimumBreaks: policy.minimumBreaks.map(({ afterMinutes, minutes }) => ({
      afterMinutes: hoursToEdit(afterMinutes),
      minutes: String(minutes),
    })),
    meals: policy.meals.map(({ overMinutes, byMinutes }) => ({
      overMinutes: hoursToEdit(overMinutes),
      byMinutes: hoursToEdit(byMinutes),
    })),
    restDayMinutes: hoursToEdit(policy.restDayMinutes),
  };
}

const hours = (text = ''): number => typedHours.safeParse(text).data ?? 0;
const decimal = (text: string): string => typed.decimal.safeParse(text).data ?? '0';
const count = (text: string): number => Math.floor(Number(decimal(text)));

/** As much as can be read while it is being typed. It is for sentences, and not fit to save. */
export function readSoFar(values: TypedPolicy): PayPolicy {
  return {
    ...values,
    rules: values.rules.map((rule) => ({
      kind: rule.kind,
      mult: decimal(rule.mult),
      afterMinutes: hours(rule.afterMinutes),
      weekdays: rule.weekdays.length > 0 ? rule.weekdays : undefined,
      dayMinutes: hours(rule.dayMinutes),
      roundUpMinutes: count(rule.roundUpMinutes),
    })),
    premiums: values.premiums.map(({ percent, perHour, start, end, ...premium }) => ({
      ...premium,
      ...(percent === null ? { perHour: decimal(perHour ?? '') } : { percent: decimal(percent) }),
      start: typed.time.safeParse(start).data,
      end: typed.time.safeParse(end).data,
    })),
    graceMinutes: count(values.graceMinutes),
    paidBreakMinutes: count(values.paidBreakMinutes),
    minimumBreaks: values.minimumBreaks.map((minimum) => ({
      afterMinutes: hours(minimum.afterMinutes),
      minutes: count(minimum.minutes),
    })),
    meals: values.meals.map((meal) => ({
      overMinutes: hours(meal.overMinutes),
      byMinutes: hours(meal.byMinutes),
    })),
    restDayMinutes: hours(values.restDayMinutes),
  };
}
