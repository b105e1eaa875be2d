import type { PayRule, RuleKind } from '@attendance/domain/pay';
import { plural, translated, useStrings } from '#i18n';

const hoursAndMinutes = (total: number): [number, number] => [Math.floor(total / 60), total % 60];

function after(total: number): string {
  const [hours, minutes] = hoursAndMinutes(total);
  const rest = minutes > 0 ? ` ${plural(minutes, 'minute', 'minutes')}` : '';
  return `After ${plural(hours, 'hour', 'hours')}${rest}`;
}

function sonra(total: number): string {
  const [hours, minutes] = hoursAndMinutes(total);
  return minutes > 0 ? `${hours} saat ${minutes} dakikadan sonra` : `${hours} saatten sonra`;
}

const sentences = translated<Record<RuleKind, (afterMinutes: number) => string>>({
  en: {
    holiday: () => 'On a public holiday',
    weekend: () => 'On Saturday or Sunday',
    day_off: () => 'On a day off',
    beyond_schedule: () => 'Beyond the scheduled hours',
    daily: (minutes) => `${after(minutes)} in a day`,
    seventh_day: (minutes) =>
      `${minutes > 0 ? `${after(minutes)} on` : 'On'} the seventh day worked in a week`,
    weekly: (minutes) => `${after(minutes)} in a week`,
  },
  tr: {
    holiday: () => 'Resmî tatilde',
    weekend: () => 'Cumartesi veya pazar günü',
    day_off: () => 'Çizelgedeki boş günde',
    beyond_schedule: () => 'Planlanan süre aşılınca',
    daily: (minutes) => `Günde ${sonra(minutes)}`,
    seventh_day: (minutes) =>
      `Haftanın yedinci çalışma gününde${minutes > 0 ? ` ${sonra(minutes)}` : ''}`,
    weekly: (minutes) => `Haftada ${sonra(minutes)}`,
  },
});

/** Says when a rule applies: "After 45 hours in a week". */
export function useRuleSentence(): (rule: Omit<PayRule, 'mult'>) => string {
  const t = useStrings(sentences);
  return ({ kind, afterMinutes = 0 }) => t[kind](afterMinutes);
}
