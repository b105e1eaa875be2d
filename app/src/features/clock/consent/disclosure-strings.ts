import { translated } from '#i18n';

export const disclosureStrings = translated({
  en: {
    title: 'Your location',
    lead: 'This app uses your location to start your shift and to end it when you leave work, even when the app is closed or not in use.',
    when: {
      title: 'Only for a shift',
      subtitle:
        'Once as you start, then in the background until the shift ends. Never on a break or after work.',
    },
    kept: {
      title: 'No position is stored',
      subtitle:
        'A start sends your position once, to find the zone. Only the zone is kept, with no location history.',
    },
    seen: {
      title: 'What your manager sees',
      subtitle: 'The zone you started in, whether you are still inside, and when you left.',
    },
    choice: {
      title: 'Your choice',
      subtitle: 'Withdraw in Settings at any time. It stops at once, offline too.',
    },
    qrWorksWithout: 'Without location you can still start and end by QR code.',
    qrNeedsIt: 'Your company needs location to start a shift from your own device, by QR code too.',
    agree: 'I agree',
    notNow: 'Not now',
    withdraw: 'Withdraw consent',
  },
  tr: {
    title: 'Konumunuz',
    lead: 'Bu uygulama, vardiyanızı başlatmak ve işten ayrıldığınızda bitirmek için, kapalıyken veya kullanılmıyorken bile konumunuzu kullanır.',
    when: {
      title: 'Yalnızca vardiya için',
      subtitle:
        'Başlarken bir kez, ardından vardiya bitene kadar arka planda. Molada ve iş dışında asla.',
    },
    kept: {
      title: 'Konumunuz saklanmaz',
      subtitle:
        'Girişte, bölgeyi bulmak için konumunuz bir kez gönderilir. Yalnızca bölge kaydedilir; konum geçmişi tutulmaz.',
    },
    seen: {
      title: 'Yöneticiniz ne görür?',
      subtitle:
        'Hangi bölgede başladığınızı, hâlâ içeride olup olmadığınızı ve ne zaman ayrıldığınızı.',
    },
    choice: {
      title: 'Karar sizin',
      subtitle: "Onayınızı Ayarlar'dan istediğiniz an geri çekin. Çevrimdışıyken de hemen durur.",
    },
    qrWorksWithout: 'Konum olmadan da QR koduyla giriş ve çıkış yapabilirsiniz.',
    qrNeedsIt: 'Şirketiniz, kendi cihazınızdan vardiya başlatırken QR koduyla bile konum istiyor.',
    agree: 'Onaylıyorum',
    notNow: 'Şimdi değil',
    withdraw: 'Onayı geri çek',
  },
});
