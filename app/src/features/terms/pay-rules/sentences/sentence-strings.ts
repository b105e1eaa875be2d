import { translated } from '#i18n';

export const sentenceStrings = translated({
  en: {
    percentMore: (percent: string) => `${percent}% more`,
    amountMore: (amount: string) => `${amount} an hour more`,
    onHolidays: 'on holidays',
    unless: (names: string[]) => `, unless ${names.join(' or ')} is paid`,
    beyondThat: ', beyond that',
    always: 'for every hour worked',
    minimumBreak: (after: string, length: string) =>
      `After ${after} of work, time is unpaid until the day's breaks come to ${length}`,
    meal: (number: number, over: string, by: string) =>
      `A day of over ${over} earns an extra hour unless ${['a', 'a second', 'a third'][number - 1] ?? 'a further'} meal begins within ${by}`,
    paidBreaks: (length: string) => `Breaks of up to ${length} are paid`,
    noPaidBreaks: 'Time off the clock is unpaid, however short',
    deductsBreaks: 'A scheduled break is unpaid, even if it is worked',
    keepsBreaks: 'A scheduled break is paid if it is worked',
    averageRate: "Overtime is worked out on the week's average rate",
    ownRate: 'Overtime is worked out on the rate of the hour itself',
    paidHolidays: 'Hourly staff are paid for the hours that a holiday frees',
    unpaidHolidays: 'Hourly staff are not paid for a holiday off',
    paidRestDay: (length: string) => `Hourly staff are paid ${length} for the weekly rest day`,
    unpaidRestDay: 'Hourly staff are not paid for the weekly rest day',
    partMonth: {
      calendar: "A day's salary is the month's divided by its days",
      thirtieths: "A day's salary is a thirtieth of the month's",
    },
    overnight: {
      split: 'A night is split at midnight',
      whole: 'A whole night counts on the day that it starts',
    },

    example: 'For example',
    holiday: 'a holiday',
    dayOff: 'a day off',
    restDay: 'the rest day',
    scheduled: (times: string) => `scheduled ${times}`,
    withBreak: (times: string) => `with a break ${times}`,
    afterEarlier: (length: string) => `after ${length} earlier that week`,
    works: (rate: string, times: string) => `Someone on ${rate} an hour works ${times}.`,
    staysHome: (rate: string) => `Someone on ${rate} an hour has the day off.`,
    otherJob: (rate: string) => `The first hour is in a job at ${rate}.`,
    counts: (length: string) => `That counts as ${length}.`,
    countsOn: (parts: [length: string, day: string][]) =>
      `That counts as ${parts.map(([length, day]) => `${length} on ${day}`).join(' and ')}.`,
    hired: (salary: string, date: string) => `Someone on ${salary} a month is hired on ${date}.`,
    nothingPaid: 'Nothing is paid.',
  },
  tr: {
    percentMore: (percent: string) => `%${percent} fazla`,
    amountMore: (amount: string) => `saat başına ${amount} fazla`,
    onHolidays: 'resmî tatillerde',
    unless: (names: string[]) => `, ${names.join(' veya ')} ödenmiyorsa`,
    beyondThat: ', bunu aşan süre',
    always: 'çalışılan her saat için',
    minimumBreak: (after: string, length: string) =>
      `${after} çalışmadan sonra, günün molaları ${length} olana kadar geçen süre ödenmez`,
    meal: (number: number, over: string, by: string) =>
      `${over} üzeri çalışılan günde ${number > 1 ? `${number}. ` : ''}yemek molası ilk ${by} içinde başlamazsa bir saat fazla ödenir`,
    paidBreaks: (length: string) => `En çok ${length} süren molalar ödenir`,
    noPaidBreaks: 'Çıkış yapılan süre, ne kadar kısa olursa olsun ödenmez',
    deductsBreaks: 'Planlı mola, çalışılsa da ödenmez',
    keepsBreaks: 'Planlı molada çalışılırsa ödenir',
    averageRate: 'Fazla mesai, haftanın ortalama ücretinden hesaplanır',
    ownRate: 'Fazla mesai, o saatin kendi ücretinden hesaplanır',
    paidHolidays: 'Saat ücretlilere resmî tatile denk gelen saatler ödenir',
    unpaidHolidays: 'Saat ücretlilere çalışılmayan resmî tatil ödenmez',
    paidRestDay: (length: string) => `Saat ücretlilere hafta tatili için ${length} ödenir`,
    unpaidRestDay: 'Saat ücretlilere hafta tatili ödenmez',
    partMonth: {
      calendar: 'Günlük maaş, aylığın o ayın gün sayısına bölümüdür',
      thirtieths: 'Günlük maaş, aylığın otuzda biridir',
    },
    overnight: {
      split: 'Gece vardiyası gece yarısında bölünür',
      whole: 'Gecenin tamamı başladığı güne yazılır',
    },

    example: 'Örnek',
    holiday: 'resmî tatil',
    dayOff: 'çizelgede boş gün',
    restDay: 'hafta tatili',
    scheduled: (times: string) => `planlanan ${times}`,
    withBreak: (times: string) => `mola ${times}`,
    afterEarlier: (length: string) => `haftanın önceki günlerinde ${length} çalışılmış`,
    works: (rate: string, times: string) =>
      `Saatlik ücreti ${rate} olan biri ${times} arasında çalışıyor.`,
    staysHome: (rate: string) => `Saatlik ücreti ${rate} olan biri o gün çalışmıyor.`,
    otherJob: (rate: string) => `İlk saat, ücreti ${rate} olan bir görevde geçiyor.`,
    counts: (length: string) => `${length} çalışmış sayılır.`,
    countsOn: (parts: [length: string, day: string][]) =>
      `${parts.map(([length, day]) => `${day} gününe ${length}`).join(', ')} yazılır.`,
    hired: (salary: string, date: string) =>
      `Aylık maaşı ${salary} olan biri ${date} günü işe giriyor.`,
    nothingPaid: 'Ödeme yapılmaz.',
  },
});
