import type { PayPolicy, PayRule, Premium } from '@attendance/domain/pay';
import type { PaySetting } from '@attendance/domain/pay-examples';
import { useFormat, useStrings } from '#i18n';
import { useRuleSentence } from '../../../payroll/pay-lines';
import { sentenceStrings } from './sentence-strings';

/** Says what one setting of a policy does. */
export function useSettingSentence(): (policy: PayPolicy, setting: PaySetting) => string {
  const t = useStrings(sentenceStrings);
  const { decimal, duration, money, timeSpan, weekday } = useFormat();
  const whenOf = useRuleSentence();

  function ruleSentence(rule: PayRule, index: number, all: PayRule[]): string {
    const { kind, dayMinutes, weekdays } = all[index - 1] ?? {};
    const takesTheRest = kind === rule.kind && dayMinutes && !weekdays;
    return `${whenOf(rule)}${takesTheRest ? t.beyondThat : ''}: ${decimal(rule.mult)}×`;
  }

  function premiumSentence(
    { name, percent, perHour = '0', start, end, weekdays = [], holiday, group }: Premium,
    index: number,
    all: Premium[],
  ): string {
    const rivals = all.slice(0, index).filter((earlier) => group && earlier.group === group);
    const conditions = [
      (start ?? end) && timeSpan(start ?? '00:00', end ?? '00:00'),
      ...weekdays.map((number) => weekday(number)),
      holiday && t.onHolidays,
    ].filter(Boolean);
    const more = percent ? t.percentMore(decimal(percent)) : t.amountMore(money(perHour));
    const unless = rivals.length > 0 ? t.unless(rivals.map((rival) => rival.name)) : '';
    return `${name}: ${more}, ${conditions.join(', ') || t.always}${unless}`;
  }

  function sentencesOf(policy: PayPolicy, key: PaySetting['key']): string[] {
    switch (key) {
      case 'rules':
        return policy.rules.map(ruleSentence);
      case 'premiums':
        return policy.premiums.map(premiumSentence);
      case 'minimumBreaks':
        return policy.minimumBreaks.map(({ afterMinutes, minutes }) =>
          t.minimumBreak(duration(afterMinutes), duration(minutes)),
        );
      case 'meals':
        return policy.meals.map(({ overMinutes, byMinutes }, index) =>
          t.meal(index + 1, duration(overMinutes), duration(byMinutes)),
        );
      case 'averageRate':
        return [policy.averageRate ? t.averageRate : t.ownRate];
      case 'paidBreakMinutes':
        return [
          policy.paidBreakMinutes
            ? t.paidBreaks(duration(policy.paidBreakMinutes))
            : t.noPaidBreaks,
        ];
      case 'deductScheduledBreaks':
        return [policy.deductScheduledBreaks ? t.deductsBreaks : t.keepsBreaks];
      case 'paidHolidays':
        return [policy.paidHolidays ? t.paidHolidays : t.unpaidHolidays];
      case 'restDayMinutes':
        return [
          policy.restDayMinutes ? t.paidRestDay(duration(policy.restDayMinutes)) : t.unpaidRestDay,
        ];
      case 'partMonth':
        return [t.partMonth[policy.partMonth]];
      case 'overnight':
        return [t.overnight[policy.overnight]];
    }
  }
  return (policy, { key, index = 0 }) => sentencesOf(policy, key)[index] ?? '';
}
