import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Check this phone',
    faults: (count: number) =>
      count === 1 ? '1 thing needs a look' : `${count} things need a look`,
    noFaults: 'Nothing needs fixing',
    version: (version: string) => `App version ${version}`,
    openSettings: 'Open settings',

    punching: 'Punching',
    online: { title: 'The server answers', body: 'Nothing is waiting to be sent.' },
    offline: {
      title: "The server can't be reached",
      body: 'Turn off flight mode, or try mobile data in place of Wi-Fi. Punches are kept until then.',
    },
    updateRequired: {
      title: 'The app is out of date',
      body: 'Update it. Waiting punches are kept.',
    },
    waiting: (count: number) => `Waiting to be sent: ${count}.`,
    clockRight: 'The clock is right',
    clockUnknown: "The clock can't be checked offline",
    clockBehind: (by: string) => `The clock is ${by} behind`,
    clockAhead: (by: string) => `The clock is ${by} ahead`,
    setClock:
      'Punches still get the true time. Set date and time to automatic in the settings, at a moment when no punch is waiting.',
    cameraAllowed: 'The camera is allowed',
    cameraNotAllowed: 'The camera is not allowed',
    cameraUse: 'It is needed to scan the QR code.',
    cameraBlockedInBrowser: 'Open the site settings beside the address bar and allow the camera.',
    allowCamera: 'Allow the camera',
    noCamera: { title: 'No camera was found', body: "This device can't scan the QR code." },

    location: 'Location',
    locationAllowed: 'Location is allowed',
    precise: 'Precise location is on',
    always: 'Location works with the app closed',
    watchFailed: {
      title: "Automatic check-out couldn't start",
      body: 'Check that location is on for the whole phone. Android also needs Google Play services.',
    },
    setAgain: 'Start it again',
    lastEvent: {
      entered: (when: string) => `Last zone signal: inside, ${when}`,
      left: (when: string) => `Last zone signal: outside, ${when}`,
    },
    noPosition: 'Only its time is kept, on this phone.',
    noEvent: {
      title: 'No zone signal yet',
      body: 'The first comes within minutes of a start in a zone. If it never does, allow location all the time, keep Wi-Fi on and lift any battery limit.',
    },
    noGeofence: {
      title: 'Automatic check-out needs this page open',
      body: 'A browser gets no zone signal once it is closed, so scan the QR code when you leave.',
    },

    whileClosed: 'While the app is closed',
    sendsClosed: {
      title: 'Waiting punches are sent by themselves',
      body: 'The browser sends them once it is online, with this page closed too.',
    },
    sendsOnlyOpen: {
      title: 'Waiting punches need this page open',
      body: 'After a punch made offline, open it again with a connection within 12 hours.',
    },
    savingPower: {
      title: 'Power saving is on',
      body: "It holds back automatic check-out and waiting punches. Turn it off under Battery in the phone's settings.",
    },
    optimised: {
      title: "The phone limits this app's battery use",
      body: 'That can delay automatic check-out and waiting punches. In settings, open Battery and choose Unrestricted.',
    },
    noBatteryLimits: {
      title: 'No battery limit was found',
      body: 'Leave the app among your recent ones: closing it by force can stop its work until you open it again.',
    },
    sendTest: 'Send a test',
    testSent: {
      title: 'The test was sent',
      body: "If it doesn't appear within a minute, check Do Not Disturb and this app's notification settings.",
    },
    testNotSent: "The test couldn't be sent",
    whyNotSent: {
      no_device: "The server doesn't know this device. Close the app, and open it again.",
      dead_token: 'The push service no longer knows this device. Sign out, and sign in again.',
      not_configured:
        "Your company's server has no push service for this device. Tell whoever runs it.",
      retry: 'The push service is not answering. Try again later.',
      failed: "The push service refused it. Show this to whoever runs your company's server.",
    },
  },
  tr: {
    title: 'Bu telefonu kontrol et',
    faults: (count: number) => `Bakılması gereken ${count} şey var`,
    noFaults: 'Düzeltilecek bir şey yok',
    version: (version: string) => `Uygulama sürümü ${version}`,
    openSettings: 'Ayarları aç',

    punching: 'Giriş ve çıkış',
    online: { title: 'Sunucu yanıt veriyor', body: 'Gönderilmeyi bekleyen kayıt yok.' },
    offline: {
      title: 'Sunucuya ulaşılamıyor',
      body: 'Uçak modunu kapatın ya da Wi-Fi yerine mobil veriyi deneyin. Kayıtlar o zamana kadar saklanır.',
    },
    updateRequired: {
      title: 'Uygulama güncel değil',
      body: 'Güncelleyin. Bekleyen kayıtlar korunur.',
    },
    waiting: (count: number) => `Gönderilmeyi bekleyen kayıt: ${count}.`,
    clockRight: 'Saat doğru',
    clockUnknown: 'Saat çevrimdışıyken kontrol edilemez',
    clockBehind: (by: string) => `Saat ${by} geri`,
    clockAhead: (by: string) => `Saat ${by} ileri`,
    setClock:
      'Kayıtlar yine de doğru saatle işlenir. Bekleyen kayıt yokken ayarlardan tarih ve saati otomatik yapın.',
    cameraAllowed: 'Kamera izni var',
    cameraNotAllowed: 'Kamera izni yok',
    cameraUse: 'QR kodunu okutmak için gerekir.',
    cameraBlockedInBrowser: 'Adres çubuğunun yanındaki site ayarlarından kameraya izin verin.',
    allowCamera: 'Kameraya izin ver',
    noCamera: { title: 'Kamera bulunamadı', body: 'Bu cihaz QR kodunu okuyamaz.' },

    location: 'Konum',
    locationAllowed: 'Konum izni var',
    precise: 'Tam konum açık',
    always: 'Konum, uygulama kapalıyken de çalışıyor',
    watchFailed: {
      title: 'Otomatik çıkış başlatılamadı',
      body: "Telefonun konumunun açık olduğundan emin olun. Android'de Google Play hizmetleri de gerekir.",
    },
    setAgain: 'Yeniden başlat',
    lastEvent: {
      entered: (when: string) => `Son bölge sinyali: içeride, ${when}`,
      left: (when: string) => `Son bölge sinyali: dışarıda, ${when}`,
    },
    noPosition: 'Yalnızca saati, bu telefonda saklanır.',
    noEvent: {
      title: 'Henüz bölge sinyali yok',
      body: "İlki, bölgede vardiya başlattıktan birkaç dakika sonra gelir. Gelmezse konuma her zaman izin verin, Wi-Fi'ı açık tutun ve pil kısıtlamasını kaldırın.",
    },
    noGeofence: {
      title: 'Otomatik çıkış için bu sayfa açık kalmalı',
      body: 'Tarayıcı kapalıyken bölge sinyali almaz. Ayrılırken QR kodunu okutun.',
    },

    whileClosed: 'Uygulama kapalıyken',
    sendsClosed: {
      title: 'Bekleyen kayıtlar kendiliğinden gönderilir',
      body: 'Tarayıcı, internete bağlanınca bu sayfa kapalı olsa da gönderir.',
    },
    sendsOnlyOpen: {
      title: 'Bekleyen kayıtlar için bu sayfa açık olmalı',
      body: 'Çevrimdışı kayıt yaptıysanız 12 saat içinde internete bağlanıp sayfayı yeniden açın.',
    },
    savingPower: {
      title: 'Güç tasarrufu açık',
      body: 'Otomatik çıkışı ve bekleyen kayıtları geciktirir. Telefon ayarlarında Pil bölümünden kapatın.',
    },
    optimised: {
      title: 'Telefon, bu uygulamanın pil kullanımını kısıtlıyor',
      body: "Otomatik çıkış ve bekleyen kayıtlar gecikebilir. Ayarlarda Pil bölümünü açıp Kısıtlanmamış'ı seçin.",
    },
    noBatteryLimits: {
      title: 'Pil kısıtlaması bulunmadı',
      body: 'Uygulamayı son kullanılanlarda bırakın: zorla kapatılırsa siz yeniden açana kadar çalışmayabilir.',
    },
    sendTest: 'Deneme gönder',
    testSent: {
      title: 'Deneme gönderildi',
      body: 'Bir dakika içinde gelmezse Rahatsız Etmeyin modunu ve uygulamanın bildirim ayarlarını kontrol edin.',
    },
    testNotSent: 'Deneme gönderilemedi',
    whyNotSent: {
      no_device: 'Sunucu bu cihazı tanımıyor. Uygulamayı kapatıp yeniden açın.',
      dead_token: 'Bildirim hizmeti bu cihazı artık tanımıyor. Oturumu kapatıp yeniden açın.',
      not_configured:
        'Şirketinizin sunucusunda bu cihaz için bildirim hizmeti kurulu değil. Sunucu yöneticinize bildirin.',
      retry: 'Bildirim hizmeti yanıt vermiyor. Daha sonra yeniden deneyin.',
      failed: 'Bildirim hizmeti reddetti. Bunu sunucu yöneticinize gösterin.',
    },
  },
});
