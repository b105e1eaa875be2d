import { translated } from '#i18n';

export const dayStrings = translated({
  en: {
    noShift: 'No shift',
    since: (time: string) => `On shift since ${time}`,
    toReview: 'To review',
    voided: 'Voided',
    absences: { leave: 'Leave', sick: 'Sick' },
    noRate: 'No rate',
    onTheClock: (length: string) => `${length} on the clock`,
    breaks: { scheduled: 'unpaid break', paid: 'paid break', minimum: 'minimum break' },
    start: 'start',
    end: 'end',
    grace: (edge: string, punched: string, counted: string) =>
      `grace: the ${punched} ${edge} counts as ${counted}`,
    rounding: (edge: string, punched: string, counted: string) =>
      `rounding: the ${punched} ${edge} counts as ${counted}`,
    workedOfScheduled: (worked: string, scheduled: string) =>
      `${worked} worked, ${scheduled} scheduled`,
    workedUnscheduled: (worked: string) => `${worked} worked, none scheduled`,
    noOvertime: 'No overtime on this day.',
    holidayFrom: (time: string) => `The holiday begins at ${time}.`,
    splitAtMidnight: "A shift is split at midnight, and this day's part counts here.",
    countsOnceEnded: 'A shift counts once it has ended.',
    locked: 'This day is locked for payroll.',
    history: 'Shift details',
    correct: 'Correct',
    addShift: 'Add the shift',
    askForCorrection: 'Ask for a correction',
  },
  tr: {
    noShift: 'Vardiya yok',
    since: (time: string) => `Giriş ${time}, devam ediyor`,
    toReview: 'İncelenecek',
    voided: 'İptal edildi',
    absences: { leave: 'İzinli', sick: 'Raporlu' },
    noRate: 'Ücret eksik',
    onTheClock: (length: string) => `Giriş ile çıkış arası ${length}`,
    breaks: { scheduled: 'ücretsiz mola', paid: 'ücretli mola', minimum: 'zorunlu mola' },
    start: 'girişi',
    end: 'çıkışı',
    grace: (edge: string, punched: string, counted: string) =>
      `tolerans: ${punched} ${edge} ${counted} sayıldı`,
    rounding: (edge: string, punched: string, counted: string) =>
      `yuvarlama: ${punched} ${edge} ${counted} sayıldı`,
    workedOfScheduled: (worked: string, scheduled: string) =>
      `Çalışılan ${worked}, planlanan ${scheduled}`,
    workedUnscheduled: (worked: string) => `Çalışılan ${worked}, planlanan mesai yok`,
    noOvertime: 'Bu gün için fazla mesai yok.',
    holidayFrom: (time: string) => `Tatilin başlangıç saati ${time}.`,
    splitAtMidnight: 'Vardiya gece yarısı bölünür; burada bu güne düşen kısmı sayılır.',
    countsOnceEnded: 'Vardiya bitince hesaba katılır.',
    locked: 'Bu gün bordro için kilitlendi.',
    history: 'Vardiya ayrıntıları',
    correct: 'Düzelt',
    addShift: 'Vardiyayı ekle',
    askForCorrection: 'Düzeltme iste',
  },
});
