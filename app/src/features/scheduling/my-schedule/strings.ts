import { translated } from '#i18n';

export const strings = translated({
  en: {
    mySchedule: 'My schedule',
    nextTwoWeeks: 'The next two weeks',
    today: 'Today',
    kinds: { leave: 'Leave', sick: 'Sick' },
    changed: 'Changed for this day',
    halfDay: (name: string, time: string) => `${name}, from ${time}`,
    noHoursTitle: 'No hours planned',
    noHoursBody: "You'll be told when your manager sets or changes your hours.",
  },
  tr: {
    mySchedule: 'Çizelgem',
    nextTwoWeeks: 'Önümüzdeki iki hafta',
    today: 'Bugün',
    kinds: { leave: 'İzin', sick: 'Rapor' },
    changed: 'Bu güne özel değişiklik',
    halfDay: (name: string, time: string) => `${name}, ${time} sonrası`,
    noHoursTitle: 'Planlanmış saat yok',
    noHoursBody:
      'Yöneticiniz saatlerinizi belirlediğinde ya da değiştirdiğinde size haber verilir.',
  },
});
