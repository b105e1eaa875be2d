import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    overtime: 'Overtime',
    month: 'Month',
    timesheet: 'Timesheet',
    owedFor: (hours: string) => `Owed for ${hours} of overtime`,
    workedInAll: (hours: string) => `${hours} worked in all`,
    rateMissing: 'Rate missing',
    setRate: 'Enter an hourly rate to price this overtime',
    askForRate: 'Your hours are saved. The amount shows once your manager enters your hourly rate.',
    waitingForReview: (count: number) =>
      `${plural(count, 'shift is', 'shifts are')} waiting for review`,
    countedMeanwhile: 'Counted as recorded for now, so the amount may change.',
    emptyTitle: 'No shifts in these days',
    emptyBody: 'Each shift appears here with its hours and its overtime pay.',
    addShift: 'Add a shift',
    askForShift: 'Report a missing shift',
    print: 'Print',
  },
  tr: {
    overtime: 'Fazla mesai',
    month: 'Ay',
    timesheet: 'Puantaj',
    owedFor: (hours: string) => `${hours} fazla mesainin karşılığı`,
    workedInAll: (hours: string) => `Toplam ${hours} çalışıldı`,
    rateMissing: 'Ücret girilmemiş',
    setRate: 'Tutarın hesaplanması için saatlik ücreti girin',
    askForRate: 'Saatleriniz kayıtlı. Yöneticiniz saatlik ücretinizi girince tutar görünecek.',
    waitingForReview: (count: number) => `${count} vardiya inceleme bekliyor`,
    countedMeanwhile: 'Şimdilik kaydedildiği gibi sayılıyor; tutar değişebilir.',
    emptyTitle: 'Bu günlerde vardiya yok',
    emptyBody: 'Her vardiya, saatleri ve fazla mesai ücretiyle burada görünür.',
    addShift: 'Vardiya ekle',
    askForShift: 'Eksik vardiya bildir',
    print: 'Yazdır',
  },
});
