import type { DayWarning, WarningKind } from '@attendance/domain/schedules';
import { translated, useFormat, useStrings } from '#i18n';

type Texts = Record<WarningKind, (value: string) => string>;

const strings = translated<
  Texts & { leaveGoesBy: string; limit: (text: string, limit: string, isLeast: boolean) => string }
>({
  en: {
    short_rest: (time) => `${time} rest`,
    long_day: (time) => `${time} in a day`,
    long_week: (time) => `${time} in a week`,
    days_in_row: (days) => `${days} days in a row`,
    leave: () => 'During leave',
    leaveGoesBy: 'Leave counts and pays by the hours of its day',
    unavailable: () => 'Unavailable',
    limit: (text, limit, isLeast) => `${text} (${isLeast ? 'at least' : 'at most'} ${limit})`,
  },
  tr: {
    short_rest: (time) => `${time} dinlenme`,
    long_day: (time) => `Günde ${time}`,
    long_week: (time) => `Haftada ${time}`,
    days_in_row: (days) => `Art arda ${days} gün`,
    leave: () => 'İzne denk geliyor',
    leaveGoesBy: 'İzin, o günün saatlerine göre sayılır ve ödenir',
    unavailable: () => 'Müsait değil',
    limit: (text, limit, isLeast) => `${text} (${isLeast ? 'en az' : 'en çok'} ${limit})`,
  },
});

/** "9 h 30 min rest", and with `withLimit` "9 h 30 min rest (at least 11 h)". */
export function useWarningText(): (
  warning: Omit<DayWarning, 'date'>,
  options?: { withLimit?: boolean; writeMinutes?: (minutes: number) => string },
) => string {
  const t = useStrings(strings);
  const format = useFormat();
  return ({ kind, value = 0, limit }, options) => {
    const write = (amount: number): string =>
      kind === 'days_in_row' ? String(amount) : (options?.writeMinutes ?? format.duration)(amount);
    const text = t[kind](write(value));
    if (options?.withLimit && kind === 'leave') return `${text}. ${t.leaveGoesBy}`;
    return options?.withLimit && limit ? t.limit(text, write(limit), kind === 'short_rest') : text;
  };
}
