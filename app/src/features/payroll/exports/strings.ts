import { plural, translated } from '#i18n';

export const fileStrings = translated({
  en: {
    names: {
      getReportCsv: 'CSV',
      getWorkbook: 'Excel workbook',
      getPayrollCsv: 'Payroll CSV',
      printTimesheets: 'Timesheets to print',
    },
    hints: {
      getWorkbook: 'A summary, every day and every shift',
      getPayrollCsv: 'A row for each person, day and pay code',
      printTimesheets: 'One for each person, with signature lines',
    },
    preparing: (name: string) => `${name}: preparing…`,
    soFar: (seconds: number) => `${seconds} s so far. Keep the app open.`,
    unreviewedTitle: (count: number) =>
      `${plural(count, 'shift has', 'shifts have')} not been reviewed`,
    unreviewedBody:
      'The file counts flagged shifts as they were recorded, so its hours and pay may be wrong.',
    shareAnyway: 'Share anyway',
  },
  tr: {
    names: {
      getReportCsv: 'CSV',
      getWorkbook: 'Excel dosyası',
      getPayrollCsv: 'Bordro CSV dosyası',
      printTimesheets: 'Yazdırılacak puantajlar',
    },
    hints: {
      getWorkbook: 'Özet, tüm günler ve tüm vardiyalar',
      getPayrollCsv: 'Her kişi, gün ve ödeme kodu için bir satır',
      printTimesheets: 'Her kişi için ayrı, imza yerleriyle',
    },
    preparing: (name: string) => `${name} hazırlanıyor…`,
    soFar: (seconds: number) => `${seconds} sn geçti. Uygulamayı açık tutun.`,
    unreviewedTitle: (count: number) => `${count} vardiya henüz incelenmedi`,
    unreviewedBody:
      'İşaretli vardiyalar dosyaya kaydedildikleri gibi girer; saatler ve tutarlar yanlış olabilir.',
    shareAnyway: 'Yine de paylaş',
  },
});
