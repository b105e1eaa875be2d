import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Wage',
    paid: 'Paid',
    byTheHour: 'By the hour',
    byTheMonth: 'Salary',
    rate: 'Hourly rate',
    hint: (currency: string) =>
      `In ${currency}, before tax. Overtime pay is this rate times a multiplier.`,
    salary: 'Monthly salary',
    salaryHint: (currency: string) => `In ${currency}, before tax.`,
    hours: 'Monthly hours',
    hoursHint: 'The hours that the salary is for. A 40-hour week makes 173.33.',
    baseRate: (rate: string) => `Overtime and premiums are worked out on ${rate} an hour.`,
    hiredOn: 'Hire date',
    hiredOnHint:
      'A salary is paid from this day. A date long ago adds no pay before the month that they were added, or that of their first shift.',
    exempt: 'Exempt from overtime',
    exemptHint: 'No overtime rule applies, and no meal is owed.',
    noOvertime: 'exempt',
    aMonth: (salary: string, hours: string) => `${salary} a month, for ${hours} h`,
    save: 'Save rate',
    saved: 'Rate saved',
    saveSalary: 'Save salary',
    salarySaved: 'Salary saved',
    remove: 'Remove this rate',
    removeBody: 'Its days go to the wage before it. With no wage left, pay shows as missing.',
    jobRates: 'Rates for jobs',
    jobRatesHint: 'Work in no job, or in one with no rate here, is paid at the hourly rate.',
    addJob: 'Add a rate for a job',
    jobRateHint: 'For shifts in this job, from the date below.',
    removeJobRateBody:
      "Its days go to this job's rate before it, or else to the person's usual rate.",
  },
  tr: {
    title: 'Ücret',
    paid: 'Ücret türü',
    byTheHour: 'Saatlik',
    byTheMonth: 'Maaşlı',
    rate: 'Saatlik ücret',
    hint: (currency: string) =>
      `${currency} cinsinden, brüt. Fazla mesai, bu ücrete çarpan uygulanarak ödenir.`,
    salary: 'Aylık maaş',
    salaryHint: (currency: string) => `${currency} cinsinden, brüt.`,
    hours: 'Aylık saat',
    hoursHint: 'Maaşın kaç saatin karşılığı olduğu. Türkiye’de genellikle 225.',
    baseRate: (rate: string) => `Fazla mesai ve ek ücretler saatlik ${rate} üzerinden hesaplanır.`,
    hiredOn: 'İşe giriş tarihi',
    hiredOnHint:
      'Maaş bu günden başlar. Eski bir tarih, kişinin eklendiği ya da ilk vardiyasının olduğu aydan öncesine ücret eklemez.',
    exempt: 'Fazla mesaiden muaf',
    exemptHint: 'Fazla mesai kuralları ve yemek molası ödemesi uygulanmaz.',
    noOvertime: 'muaf',
    aMonth: (salary: string, hours: string) => `Aylık ${salary}, ${hours} saat için`,
    save: 'Ücreti kaydet',
    saved: 'Ücret kaydedildi',
    saveSalary: 'Maaşı kaydet',
    salarySaved: 'Maaş kaydedildi',
    remove: 'Bu ücreti kaldır',
    removeBody:
      'Kapsadığı günlerde bir önceki ücret geçerli olur. Hiç ücret kalmazsa tutarlar eksik görünür.',
    jobRates: 'Görev ücretleri',
    jobRatesHint:
      'Görevsiz ya da burada ücreti olmayan bir görevdeki çalışma saatlik ücretten ödenir.',
    addJob: 'Bir görev için ücret ekle',
    jobRateHint: 'Aşağıdaki tarihten itibaren bu görevdeki vardiyalar için.',
    removeJobRateBody:
      'Kapsadığı günlerde bu görevin önceki ücreti, o da yoksa kişinin olağan ücreti geçerli olur.',
  },
});
