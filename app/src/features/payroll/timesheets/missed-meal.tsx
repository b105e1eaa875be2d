import type { TimesheetDay } from '@attendance/contract';
import type { MissedMeal } from '@attendance/domain/pay';
import { useState, type ReactNode } from 'react';
import { translated, useFormat, useStrings } from '#i18n';
import { useAction, useMembership, useWrite } from '#runtime';
import { Button, Column, Divider, Pill, Text } from '#ui';
import { ReasonSheet } from '../../clock/corrections';

const missedMealStrings = translated({
  en: {
    missed: 'Missed meal',
    name: (meal: number): string => (meal > 1 ? 'further meal break' : 'meal break'),
    never: (name: string, duty: string, by: string) =>
      `No ${name} in ${duty}. One was due within ${by}.`,
    late: (name: string, after: string, by: string) =>
      `The ${name} began after ${after}. It was due within ${by}.`,
    owed: "An hour at the week's average rate is paid for it, on the week's last day.",
    waived: 'Waived',
    waive: 'Waive',
    waiveMeal: 'Waive the meal',
    waiveBody: 'The extra hour is not paid. The employee sees that, and your reason.',
    undo: 'Pay it after all',
  },
  tr: {
    missed: 'Yemek molası eksik',
    name: (meal) => (meal > 1 ? 'Sonraki yemek molası' : 'Yemek molası'),
    never: (name, duty, by) => `${name} ${duty} boyunca verilmedi. İlk ${by} içinde başlamalıydı.`,
    late: (name, after, by) => `${name} ${after} sonra başladı. İlk ${by} içinde başlamalıydı.`,
    owed: 'Karşılığında, haftanın son gününde ortalama ücretten bir saat ödenir.',
    waived: 'Feragat edildi',
    waive: 'Feragat kaydet',
    waiveMeal: 'Feragati kaydet',
    waiveBody: 'Ek saat ödenmez. Çalışan bunu ve gerekçenizi görür.',
    undo: 'Yine de öde',
  },
});

/** "No meal break in 8 h. One was due within 5 h." */
export function useMissedMealText(): (missedMeal: MissedMeal) => string {
  const t = useStrings(missedMealStrings);
  const { duration } = useFormat();
  return ({ meal, byMinutes, takenAfterMinutes, dutyMinutes }) =>
    (takenAfterMinutes === null ? t.never : t.late)(
      t.name(meal),
      duration(takenAfterMinutes ?? dutyMinutes),
      duration(byMinutes),
    );
}

export function MissedMealPill({ day }: { day: TimesheetDay }): ReactNode {
  const t = useStrings(missedMealStrings);
  return day.missedMeal && !day.mealWaiver && <Pill tone="attention" label={t.missed} />;
}

export function MissedMealNote({
  day,
  memberId,
  onWaived,
}: {
  day: TimesheetDay;
  memberId: string;
  onWaived?: () => void;
}): ReactNode {
  const t = useStrings(missedMealStrings);
  const describe = useMissedMealText();
  const write = useWrite();
  const { date, missedMeal, mealWaiver } = day;
  // The day's own lock does not decide it, but that of the day that pays for the meal.
  const mayDecide = useMembership().may('pay.manage', memberId);
  const [isAsking, setIsAsking] = useState(false);
  const undo = useAction(() => write('removeMealWaiver', { params: { id: memberId, date } }));
  if (!missedMeal) return null;

  const waived = mealWaiver?.reason ? `${t.waived}: “${mealWaiver.reason}”` : t.waived;

  return (
    <>
      <Divider />
      <Column gap={8} style={{ paddingVertical: 10 }}>
        <Column gap={0}>
          <Text variant="label" color={mealWaiver ? 'text' : 'attention'}>
            {describe(missedMeal)}
          </Text>
          <Text variant="caption">{mealWaiver ? waived : t.owed}</Text>
        </Column>
        {mayDecide && (
          <Button
            label={mealWaiver ? t.undo : t.waive}
            look="soft"
            compact
            busy={undo.busy}
            onPress={mealWaiver ? undo.run : () => setIsAsking(true)}
          />
        )}
      </Column>
      <ReasonSheet
        isOpen={isAsking}
        action={t.waiveMeal}
        body={t.waiveBody}
        save={(reason) => write('waiveMeal', { body: { memberId, date, reason } }).then(onWaived)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
