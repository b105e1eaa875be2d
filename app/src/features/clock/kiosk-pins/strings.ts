import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    kioskPin: 'Kiosk PIN',
    hasPin: 'Set. Change it here if it is forgotten or locked.',
    hasNoPin: 'None yet. With one, they can punch at a door display.',
    newPin: 'New PIN',
    newPinHint: "Four digits. Tell them now: it can't be shown again.",
    savePin: 'Save PIN',
    pinSaved: 'PIN saved',
    removePin: 'Remove PIN',
    removeQuestion: {
      title: 'Remove the PIN?',
      body: 'Their name leaves the kiosks until you set a new one.',
      action: 'Remove PIN',
    },
    pins: 'Kiosk PINs',
    count: (withPin: number, all: number) => `${withPin} of ${all}`,
    havePin: 'people have a PIN',
    explanation:
      "A kiosk lists only people who have a PIN. Make many at once here and hand out the slips, or set one on a person's page in Team.",
    makeFor: 'Make PINs for',
    groups: {
      missing: (count: number) => `People with no PIN (${count})`,
      everyone: (count: number) => `Everyone (${count})`,
    },
    make: 'Make PINs',
    replaceQuestion: {
      title: 'Replace every PIN?',
      body: 'The PINs that people have now stop working at once.',
      action: 'Replace all',
    },
    made: (count: number) => `${plural(count, 'new PIN', 'new PINs')}, shown only this once`,
    madeHint: 'Print them before you leave this screen.',
    leaveQuestion: {
      title: 'Leave without printing?',
      body: "These PINs already work, and can't be shown again.",
      action: 'Leave',
    },
    print: 'Print slips',
    slipHint: 'Your PIN for the tablet at the door. Keep it to yourself.',
  },
  tr: {
    kioskPin: 'Kiosk PIN’i',
    hasPin: 'Belirlendi. Unutulur ya da kilitlenirse buradan değiştirin.',
    hasNoPin: 'Henüz yok. PIN ile kapı ekranından giriş çıkış yapabilir.',
    newPin: 'Yeni PIN',
    newPinHint: 'Dört rakam. Kendisine şimdi söyleyin; bir daha gösterilemez.',
    savePin: 'PIN’i kaydet',
    pinSaved: 'PIN kaydedildi',
    removePin: 'PIN’i kaldır',
    removeQuestion: {
      title: 'PIN kaldırılsın mı?',
      body: 'Yenisini belirleyene kadar adı kiosklarda görünmez.',
      action: 'PIN’i kaldır',
    },
    pins: 'Kiosk PIN’leri',
    count: (withPin, all) => `${withPin} / ${all}`,
    havePin: 'kişinin PIN’i var',
    explanation:
      'Kioskta yalnızca PIN’i olanlar listelenir. Buradan topluca oluşturup fişleri dağıtın ya da Ekip’te kişinin sayfasından tek tek belirleyin.',
    makeFor: 'Kimler için oluşturulsun?',
    groups: {
      missing: (count) => `PIN’i olmayanlar (${count})`,
      everyone: (count) => `Herkes (${count})`,
    },
    make: 'PIN oluştur',
    replaceQuestion: {
      title: 'Tüm PIN’ler değişsin mi?',
      body: 'Kullanılan PIN’ler hemen geçersiz olur.',
      action: 'Tümünü değiştir',
    },
    made: (count) => `${count} yeni PIN, yalnızca bir kez gösterilir`,
    madeHint: 'Bu ekrandan çıkmadan önce yazdırın.',
    leaveQuestion: {
      title: 'Yazdırmadan çıkılsın mı?',
      body: 'Bu PIN’ler artık geçerli ve bir daha gösterilemez.',
      action: 'Yazdırmadan çık',
    },
    print: 'Fişleri yazdır',
    slipHint: 'Kapıdaki tablet için PIN’iniz. Kimseyle paylaşmayın.',
  },
});
