import type { PayRule, RuleKind } from '@attendance/domain/pay';
import { plural, translated, useFormat, useStrings } from '#i18n';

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
    rest_day: () => 'On the weekly rest day',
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
    rest_day: () => 'Hafta tatilinde',
    beyond_schedule: () => 'Planlanan süre aşılınca',
    daily: (minutes) => `Günde ${sonra(minutes)}`,
    seventh_day: (minutes) =>
      `Haftanın yedinci çalışma gününde${minutes > 0 ? ` ${sonra(minutes)}` : ''}`,
    weekly: (minutes) => `Haftada ${sonra(minutes)}`,
  },
});

const conditions = translated({
  en: {
    day: (length: string) => `the first ${length}, paid in full`,
    roundUp: (length: string) => `rounded up to ${length}`,
  },
  tr: {
    day: (length: string) => `ilk ${length}, tamamı ödenir`,
    roundUp: (length: string) => `${length} katına tamamlanır`,
  },
});

/** Says when a rule applies: "After 45 hours in a week". */
export function useRuleSentence(): (rule: Omit<PayRule, 'mult'>) => string {
  const t = useStrings(sentences);
  const { day, roundUp } = useStrings(conditions);
  const { duration, weekday } = useFormat();
  return ({ kind, afterMinutes = 0, weekdays = [], dayMinutes, roundUpMinutes }) =>
    [
      t[kind](afterMinutes),
      ...weekdays.map((number) => weekday(number)),
      dayMinutes && day(duration(dayMinutes)),
      roundUpMinutes && roundUp(duration(roundUpMinutes)),
    ]
      .filter(Boolean)
      .join(', ');
}
