import { translated } from '#i18n';

export const strings = translated({
  en: {
    paintWith: 'Paint with',
    namedShifts: 'Named shifts',
    nameShifts: 'Name your usual shifts',
    about:
      'Paint the rota with them, or type their number into a day. Changing one leaves the days that have it as they are.',
    name: (number: number) => `Name ${number}`,
    hours: (number: number) => `Hours ${number}`,
    unpaidBreak: (number: number) => `Unpaid break ${number}`,
    more: (number: number) => `Break, job and site of shift ${number}`,
    remove: (number: number) => `Remove shift ${number}`,
    add: 'Add a shift',
  },
  tr: {
    paintWith: 'Boya',
    namedShifts: 'Adlı vardiyalar',
    nameShifts: 'Sık vardiyalara ad verin',
    about:
      'Çizelgeyi bunlarla boyayın ya da bir güne numarasını yazın. Birini değiştirmek, yazılmış günleri değiştirmez.',
    name: (number: number) => `Ad ${number}`,
    hours: (number: number) => `Saatler ${number}`,
    unpaidBreak: (number: number) => `Ücretsiz mola ${number}`,
    more: (number: number) => `${number}. vardiyanın molası, görevi ve yeri`,
    remove: (number: number) => `${number}. vardiyayı kaldır`,
    add: 'Vardiya ekle',
  },
});
