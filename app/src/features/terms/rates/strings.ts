import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Hourly rate',
    hint: (currency: string) => `In ${currency}. Overtime pay is this rate times a multiplier.`,
    aMonth: (salary: string) => `${salary} a month`,
    save: 'Save rate',
    saved: 'Rate saved',
    remove: 'Remove this rate',
    removeBody:
      'Its days go to the rate before it. With no rate left, overtime pay shows as missing.',
  },
  tr: {
    title: 'Saatlik ücret',
    hint: (currency: string) =>
      `${currency} cinsinden. Fazla mesai, bu ücrete çarpan uygulanarak ödenir.`,
    aMonth: (salary: string) => `Aylık ${salary}`,
    save: 'Ücreti kaydet',
    saved: 'Ücret kaydedildi',
    remove: 'Bu ücreti kaldır',
    removeBody:
      'Kapsadığı günlerde bir önceki ücret geçerli olur. Hiç ücret kalmazsa fazla mesai ücreti eksik görünür.',
  },
});
