import { plural, translated } from '../../i18n';

export const doorStrings = translated({
  en: {
    otherLanguage: 'Türkçe',
    openKiosk: 'No phone? Punch here',
    offline: 'This display is offline',
    outdated: 'This display needs an update',
    codesUntil: (time: string) => `Scan as usual: it has codes until ${time}.`,
    waiting: (count: number) =>
      `${plural(count, 'punch is', 'punches are')} saved here, not sent yet.`,
    ranOut: 'The codes have run out',
    ranOutAdvice: (hasKiosk: boolean): string =>
      hasKiosk
        ? 'Pick your name on this screen instead, and tell a manager that it needs a connection.'
        : 'Note your time, and tell a manager that this display needs a connection.',
  },
  tr: {
    otherLanguage: 'English',
    openKiosk: 'Telefonsuz giriş çıkış',
    offline: 'Bu ekranın bağlantısı yok',
    outdated: 'Bu ekranın güncellenmesi gerekiyor',
    codesUntil: (time) => `Okutmaya devam edin. Yedek kodların biteceği saat: ${time}.`,
    waiting: (count) => `${count} kayıt burada saklı, henüz gönderilmedi.`,
    ranOut: 'Kodlar tükendi',
    ranOutAdvice: (hasKiosk) =>
      hasKiosk
        ? 'Bu ekrandan adınızı seçerek devam edin ve bağlantı gerektiğini yöneticinize bildirin.'
        : 'Saatinizi not edin ve ekrana bağlantı gerektiğini yöneticinize bildirin.',
  },
});
