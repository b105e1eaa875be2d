import { MEAL_MINUTES } from '@attendance/domain/pay';
import { translated } from '#i18n';

export const mealStrings = translated({
  en: {
    due: (meal: number, time: string) =>
      `Start your ${meal > 1 ? 'next ' : ''}meal break by ${time}`,
    overdue: (time: string) => `Your meal break was due by ${time}`,
    length: `It counts if it lasts ${MEAL_MINUTES} minutes or more.`,
    countsAt: (time: string) => `This break counts as your meal from ${time}`,
    counts: 'This break counts as your meal',
    early: (left: string) => `${left} short of a meal break`,
    earlyBody: (counts: string, due: string) =>
      `Come back at ${counts} and this break is your meal. If you start now, you still need one, due by ${due}.`,
    startAnyway: 'Start anyway',
  },
  tr: {
    due: (meal, time) => `${meal > 1 ? 'Sonraki yemek' : 'Yemek'} molası için son saat: ${time}`,
    overdue: (time) => `Yemek molanız gecikti (son saat ${time})`,
    length: `En az ${MEAL_MINUTES} dakika sürerse sayılır.`,
    countsAt: (time) => `Bu mola ${time} itibarıyla yemek molası sayılır`,
    counts: 'Bu mola yemek molanız sayılıyor',
    early: (left) => `Yemek molası için ${left} eksik`,
    earlyBody: (counts, due) =>
      `Bu mola ${counts} itibarıyla yemek molası sayılır. Şimdi başlarsanız yeniden çıkmanız gerekir (son saat ${due}).`,
    startAnyway: 'Yine de başla',
  },
});
