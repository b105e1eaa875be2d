import type { PaidTime } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { translated, useFormat, useStrings } from '#i18n';
import { Card, Text } from '#ui';

const causeStrings = translated({
  en: {
    onTheClock: (length: string) => `${length} on the clock`,
    paid: (length: string) => `${length} paid`,
    causes: {
      scheduled: 'unpaid scheduled break',
      minimum: 'required break, not taken',
      paid: 'paid break',
      grace: 'grace',
      rounding: 'rounding',
    },
  },
  tr: {
    onTheClock: (length) => `Giriş ile çıkış arası ${length}`,
    paid: (length) => `${length} ücretli süre`,
    causes: {
      scheduled: 'çizelgedeki ücretsiz mola',
      minimum: 'verilmeyen zorunlu mola',
      paid: 'ücretli mola',
      grace: 'tolerans',
      rounding: 'yuvarlama',
    },
  },
});

/** Why the day's worked time is not the time between its punches. */
export function PaidTimeNote({ paid }: { paid: PaidTime }): ReactNode {
  const t = useStrings(causeStrings);
  const { duration } = useFormat();

  const minutesBy = new Map<keyof typeof t.causes, number>();
  for (const step of paid.adjustments) {
    const cause = step.kind === 'break' ? (step.cause ?? 'scheduled') : step.kind;
    minutesBy.set(cause, (minutesBy.get(cause) ?? 0) + step.minutes);
  }
  const steps = [...minutesBy].filter(([, minutes]) => minutes !== 0);
  if (steps.length === 0) return null;

  const onTheClock = steps.reduce((sum, [, minutes]) => sum - minutes, paid.minutes);
  return (
    <Card gap={0}>
      <Text variant="caption">{t.onTheClock(duration(onTheClock))}</Text>
      {steps.map(([cause, minutes]) => (
        <Text
          key={cause}
          variant="caption"
        >{`${minutes < 0 ? '−' : '+'}${duration(Math.abs(minutes))} ${t.causes[cause]}`}</Text>
      ))}
      <Text variant="label">{t.paid(duration(paid.minutes))}</Text>
    </Card>
  );
}
