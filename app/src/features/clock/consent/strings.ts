import { translated } from '#i18n';

export const strings = translated({
  en: {
    consent: 'Location consent',
    consentOn: 'Used to start a shift, and while one is open',
    consentOff: 'Off: no one-tap start, no automatic check-out',
    withdrawn: 'Location is off. An open shift stays open until you scan.',
    turnOn: 'Turn on location',
    allow: 'Continue',
    allowAlways: 'Change location access',
    openSettings: 'Open settings',
    checkAgain: 'Check again',
    noConsent: {
      title: 'Location is off',
      body: 'With your consent, location shows that you are at work and ends your shift when you leave.',
    },
    notAllowed: {
      title: 'Location permission is needed',
      body: 'It shows that you are inside a work zone. Your device will ask you next.',
    },
    blocked: {
      title: 'Location permission is needed',
      body: 'It shows that you are inside a work zone. Allow location for this app in your settings.',
    },
    blockedInBrowser: {
      title: 'Location permission is needed',
      body: 'It shows that you are inside a work zone. Open the site settings beside the address bar and allow location.',
    },
    services_off: {
      title: 'Location services are off',
      body: "Switch location on in your phone's settings, so that it can tell when you are at work.",
    },
    approximate: {
      title: 'Precise location is needed',
      body: 'An approximate position is wider than a work zone. Switch on precise location for this app.',
    },
    whileInUse: {
      title: 'Location works only while the app is open',
      body: 'Allow location all the time, and your shift ends when you leave with the phone in your pocket.',
    },
  },
  tr: {
    consent: 'Konum onayı',
    consentOn: 'Vardiya başlatırken ve vardiya açıkken kullanılır',
    consentOff: 'Kapalı: tek dokunuşla giriş ve otomatik çıkış yok',
    withdrawn: 'Konum kapatıldı. Açık vardiya, siz QR okutana kadar sürer.',
    turnOn: 'Konumu aç',
    allow: 'Devam et',
    allowAlways: 'Konum erişimini değiştir',
    openSettings: 'Ayarları aç',
    checkAgain: 'Yeniden kontrol et',
    noConsent: {
      title: 'Konum kapalı',
      body: 'Onay verirseniz konum, iş yerinde olduğunuzu gösterir ve ayrıldığınızda vardiyanızı bitirir.',
    },
    notAllowed: {
      title: 'Konum izni gerekiyor',
      body: 'Çalışma bölgesinde olduğunuz konumla anlaşılır. Cihazınız şimdi izin isteyecek.',
    },
    blocked: {
      title: 'Konum izni gerekiyor',
      body: 'Çalışma bölgesinde olduğunuz konumla anlaşılır. Ayarlardan bu uygulamaya konum izni verin.',
    },
    blockedInBrowser: {
      title: 'Konum izni gerekiyor',
      body: 'Çalışma bölgesinde olduğunuz konumla anlaşılır. Adres çubuğunun yanındaki site ayarlarından konuma izin verin.',
    },
    services_off: {
      title: 'Konum servisleri kapalı',
      body: 'İş yerinde olduğunuzun anlaşılması için telefon ayarlarından konumu açın.',
    },
    approximate: {
      title: 'Tam konum gerekiyor',
      body: 'Yaklaşık konum, çalışma bölgesinden daha geniştir. Bu uygulama için tam konumu açın.',
    },
    whileInUse: {
      title: 'Konum yalnızca uygulama açıkken çalışıyor',
      body: 'Konuma her zaman izin verirseniz, telefon cebinizdeyken ayrıldığınızda da vardiyanız biter.',
    },
  },
});
