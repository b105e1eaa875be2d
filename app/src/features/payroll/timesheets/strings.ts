import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    overtime: 'Overtime',
    month: 'Month',
    timesheet: 'Timesheet',
    owedFor: (hours: string) => `Owed for ${hours} of overtime`,
    workedInAll: (hours: string) => `${hours} worked in all`,
    rateMissing: 'Rate missing',
    gross: 'Gross pay',
    beforeTax: 'Before tax, overtime included',
    countsAhead: (date: string) =>
      `It includes what the days up to ${date} earn with no work, such as a salary.`,
    showLines: (count: number) => (count === 1 ? 'Show the line' : `Show all ${count} lines`),
    adjustments: 'Adjustments',
    setRate: 'Enter a wage to price these hours',
    askForRate: 'Your hours are saved. The amount shows once your manager enters your wage.',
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
    gross: 'Brüt ücret',
    beforeTax: 'Vergi öncesi, fazla mesai dahil',
    countsAhead: (date: string) =>
      `Maaş gibi sabit kalemler ${date} gününe kadar hesaba katılmıştır.`,
    showLines: (count: number) =>
      count === 1 ? 'Satırı göster' : `${count} satırın tümünü göster`,
    adjustments: 'Ek ödeme ve kesintiler',
    setRate: 'Tutarın hesaplanması için ücreti girin',
    askForRate: 'Saatleriniz kayıtlı. Yöneticiniz ücretinizi girince tutar görünecek.',
    waitingForReview: (count: number) => `${count} vardiya inceleme bekliyor`,
    countedMeanwhile: 'Şimdilik kaydedildiği gibi sayılıyor; tutar değişebilir.',
    emptyTitle: 'Bu günlerde vardiya yok',
    emptyBody: 'Her vardiya, saatleri ve fazla mesai ücretiyle burada görünür.',
    addShift: 'Vardiya ekle',
    askForShift: 'Eksik vardiya bildir',
    print: 'Yazdır',
  },
});
