import { translated } from '#i18n';

export const strings = translated({
  en: {
    qrCode: 'QR code',
    show: 'Show QR',
    scanToPunch: 'Scan to start or end your shift',
    changesIn: (seconds: number) => `New code in ${seconds} s`,
    modes: {
      dynamic: {
        label: 'Dynamic',
        hint: 'Changes every minute, so a photo of it is soon useless. Needs a screen at the door.',
      },
      static: {
        label: 'Static',
        hint: 'Print it once, with no screen needed. A photo of it works until you replace it.',
      },
    },
    switchTo: {
      dynamic: {
        title: 'Switch to a dynamic code?',
        body: 'Printed codes stop working at once. People will need a screen to scan.',
        action: 'Use a dynamic code',
      },
      static: {
        title: 'Switch to a static code?',
        body: 'Dynamic codes stop working at once. Screens that are online change within a minute.',
        action: 'Use a static code',
      },
    },
    withoutLocation: 'QR works without location',
    withoutLocationHint:
      "On, people who don't share their location can start by scanning. Off, their phone must also be inside a work zone.",
    photoWorksAnywhere: {
      title: 'A photo of this code works from anywhere',
      body: 'Someone could start a shift from home. To prevent that, ask for location or use a dynamic code.',
    },
    useDisplay: {
      title: 'Leaving a screen at the door?',
      body: "Pair it as a door display. It works through outages and gives no way into anyone's pay.",
    },
    print: 'Print a poster',
    printHint: 'One page to hang at the door',
    posterSteps: 'Open Shift Attendance, tap Scan, and point your phone at this code.',
    replace: 'Replace the code',
    replaceHint: 'If a copy has got into the wrong hands',
    replaceQuestion: {
      title: 'Replace the code?',
      body: 'Every poster and photo of the old code stops working at once.',
      action: 'Replace',
    },
    replaced: 'Code replaced. Print a new poster.',
  },
  tr: {
    qrCode: 'QR kodu',
    show: 'QR göster',
    scanToPunch: 'Giriş ve çıkışta okutun',
    changesIn: (seconds) => `${seconds} sn sonra yenilenir`,
    modes: {
      dynamic: {
        label: 'Dinamik',
        hint: 'Her dakika değişir; fotoğrafı kısa sürede işe yaramaz olur. Kapıda bir ekran gerekir.',
      },
      static: {
        label: 'Sabit',
        hint: 'Bir kez yazdırırsınız, ekran gerekmez. Siz değiştirene kadar fotoğrafı da geçerlidir.',
      },
    },
    switchTo: {
      dynamic: {
        title: 'Dinamik koda geçilsin mi?',
        body: 'Basılı kodlar hemen geçersiz olur. Okutmak için bir ekran gerekecek.',
        action: 'Dinamik koda geç',
      },
      static: {
        title: 'Sabit koda geçilsin mi?',
        body: 'Dinamik kodlar hemen geçersiz olur. Çevrimiçi ekranlar bir dakika içinde güncellenir.',
        action: 'Sabit koda geç',
      },
    },
    withoutLocation: 'QR konum olmadan çalışsın',
    withoutLocationHint:
      'Açıkken konumunu paylaşmayanlar da okutarak başlayabilir. Kapalıyken telefonun bir çalışma bölgesinde olması gerekir.',
    photoWorksAnywhere: {
      title: 'Bu kodun fotoğrafı her yerden okutulabilir',
      body: 'Evden vardiya başlatılabilir. Önlemek için konum isteyin ya da dinamik kod kullanın.',
    },
    useDisplay: {
      title: 'Kapıda ekran mı bırakacaksınız?',
      body: 'Kapı ekranı olarak eşleştirin. Kesintide de çalışır, kimsenin ücretine erişim vermez.',
    },
    print: 'Afiş yazdır',
    printHint: 'Kapıya asmak için tek sayfa',
    posterSteps: 'Shift Attendance uygulamasını açın, Okut’a dokunun ve telefonu bu koda tutun.',
    replace: 'Kodu değiştir',
    replaceHint: 'Bir kopyası yanlış ellere geçtiyse',
    replaceQuestion: {
      title: 'Kod değiştirilsin mi?',
      body: 'Eski kodun tüm afişleri ve fotoğrafları hemen geçersiz olur.',
      action: 'Değiştir',
    },
    replaced: 'Kod değişti. Yeni bir afiş yazdırın.',
  },
});
