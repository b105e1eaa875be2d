import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    pairTitle: 'Pair a door display',
    pairExplanation:
      "This device will show your company's QR code at the door. It can't open anyone's hours or pay.",
    pairingCode: 'Pairing code',
    pairingCodeHint: 'A manager gets one in Setup, under Door displays.',
    pair: 'Pair this device',
    signsYouOut: {
      title: 'Pairing signs you out here',
      body: 'All that this device has kept of your account is erased.',
    },
    sendPunchesFirst: {
      title: 'Your punches have not been sent yet',
      body: 'Pairing would erase them. Connect this device, and wait here until they have gone.',
    },

    otherLanguage: 'Türkçe',
    openKiosk: 'No phone? Punch here',
    offline: 'This display is offline',
    outdated: 'This display needs an update',
    tapToStayOn: 'Tap the screen once to keep it on',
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
    pairTitle: 'Kapı ekranı eşleştir',
    pairExplanation:
      'Bu cihaz kapıda şirketinizin QR kodunu gösterecek. Kimsenin saatlerine ya da ücretine erişemez.',
    pairingCode: 'Eşleştirme kodu',
    pairingCodeHint: 'Yönetici bu kodu Kurulum’daki Kapı ekranları sayfasından alır.',
    pair: 'Bu cihazı eşleştir',
    signsYouOut: {
      title: 'Eşleştirince buradaki oturumunuz kapanır',
      body: 'Hesabınızla ilgili bu cihazda saklanan her şey silinir.',
    },
    sendPunchesFirst: {
      title: 'Giriş çıkış kayıtlarınız henüz gönderilmedi',
      body: 'Eşleştirme bunları siler. Cihazı internete bağlayın ve gönderilmelerini bekleyin.',
    },

    otherLanguage: 'English',
    openKiosk: 'Telefonsuz giriş çıkış',
    offline: 'Bu ekranın bağlantısı yok',
    outdated: 'Bu ekranın güncellenmesi gerekiyor',
    tapToStayOn: 'Açık kalması için ekrana bir kez dokunun',
    codesUntil: (time) => `Okutmaya devam edin. Yedek kodların biteceği saat: ${time}.`,
    waiting: (count) => `${count} kayıt burada saklı, henüz gönderilmedi.`,
    ranOut: 'Kodlar tükendi',
    ranOutAdvice: (hasKiosk) =>
      hasKiosk
        ? 'Bu ekrandan adınızı seçerek devam edin ve bağlantı gerektiğini yöneticinize bildirin.'
        : 'Saatinizi not edin ve ekrana bağlantı gerektiğini yöneticinize bildirin.',
  },
});
