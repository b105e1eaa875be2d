import { plural, translated } from '#i18n';

export const timeOffStrings = translated({
  en: {
    leave: 'Leave',
    noShow: 'No-show',
    missed: 'Was due, and has no shift or leave',
    salaryStands: 'Their salary pays for this day unless it is marked as unpaid.',
    payAsUsual: 'Pay as usual',
    addShift: 'Add the shift',
    othersOff: (who: string) => `Also off: ${who}`,
    othersAsking: (who: string) => `Also asking: ${who}`,
    nobodyElse: 'Nobody else in the team is off',
    uncovered: (count: number, shifts: string) =>
      `Leaves ${plural(count, 'shift', 'shifts')} uncovered: ${shifts}`,
    partlyUncovered: (count: number, shifts: string) =>
      `Leaves part of ${plural(count, 'shift', 'shifts')} uncovered: ${shifts}`,
    excessAs: 'Count the excess as',
    overdraw: 'An overdraft',
    declineBody: 'These stay working days, and the employee is told why.',
    decidedMeanwhile: 'This request was decided or withdrawn meanwhile.',
  },
  tr: {
    leave: 'İzin',
    noShow: 'Gelmedi',
    missed: 'Çalışması gerekiyordu; vardiyası da izni de yok',
    salaryStands: 'Ücretsiz olarak işaretlenmezse bu gün maaşından kesilmez.',
    payAsUsual: 'Kesinti yapma',
    addShift: 'Vardiyayı ekle',
    othersOff: (who: string) => `Aynı günlerde izinli: ${who}`,
    othersAsking: (who: string) => `Aynı günleri isteyenler: ${who}`,
    nobodyElse: 'Ekipte başka izinli yok',
    uncovered: (count: number, shifts: string) => `${count} vardiya boş kalır: ${shifts}`,
    partlyUncovered: (count: number, shifts: string) =>
      `${count} vardiya kısmen boş kalır: ${shifts}`,
    excessAs: 'Bakiyeyi aşan kısım',
    overdraw: 'Eksi bakiye',
    declineBody: 'Bu günler iş günü olarak kalır ve gerekçe çalışana bildirilir.',
    decidedMeanwhile: 'Bu talep bu arada karara bağlandı ya da geri çekildi.',
  },
});
