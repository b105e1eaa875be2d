import { translated } from '#i18n';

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
    mayBeWrong:
      'The file has the figures as they stand, so some hours or pay may be wrong or missing.',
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
    mayBeWrong:
      'Rakamlar dosyaya şu anki hâliyle girer; bazı saatler veya tutarlar yanlış ya da eksik olabilir.',
    shareAnyway: 'Yine de paylaş',
  },
});
