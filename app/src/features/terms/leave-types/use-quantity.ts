import type { BalanceUnit } from '@attendance/domain/leave';
import { translated, useFormat, useStrings } from '#i18n';

const strings = translated({
  en: { days: (count: string) => `${count} ${count === '1' ? 'day' : 'days'}` },
  tr: { days: (count: string) => `${count} gün` },
});

/** "2.5 days" or "−7 h 30 min" */
export function useQuantity(): (quantity: number, unit: BalanceUnit) => string {
  const t = useStrings(strings);
  const { decimal, duration } = useFormat();
  return (quantity, unit) => {
    const size = Math.abs(quantity);
    return (quantity < 0 ? '−' : '') + (unit === 'days' ? t.days(decimal(size)) : duration(size));
  };
}
