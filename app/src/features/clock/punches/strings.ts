import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Scan',
    titles: { start: 'Scan to start', end: 'Scan to end' },
    aim: "Point the camera at your workplace's QR code.",
    foreignCode: "That isn't a workplace code. Look for the one at the door.",
    reading: 'Got it. One moment…',
    torchOn: 'Turn the light on',
    torchOff: 'Turn the light off',

    shiftUnknown: "This device doesn't know yet whether you are on shift.",

    cameraNeeded: 'Camera permission is needed',
    cameraWhy: 'The camera only reads the QR code. No picture is kept or sent.',
    cameraBlocked: 'The camera only reads the QR code. Allow it for this app in your settings.',
    cameraBlockedInBrowser:
      'The camera only reads the QR code. Open the site settings beside the address bar and allow it.',
    noCamera: "The camera can't be used",
    noCameraBody: 'Close other apps that use it. If this device has none, scan with your phone.',
    allowCamera: 'Continue',
    openSettings: 'Open settings',
  },
  tr: {
    title: 'Okut',
    titles: { start: 'Giriş için okut', end: 'Çıkış için okut' },
    aim: 'Kamerayı iş yerinizin QR koduna tutun.',
    foreignCode: 'Bu bir iş yeri kodu değil. Kapıdaki kodu okutun.',
    reading: 'Kod okundu. Bir saniye…',
    torchOn: 'Işığı aç',
    torchOff: 'Işığı kapat',

    shiftUnknown: 'Bu cihaz vardiyada olup olmadığınızı henüz bilmiyor.',

    cameraNeeded: 'Kamera izni gerekiyor',
    cameraWhy: 'Kamera yalnızca QR kodunu okur. Hiçbir görüntü saklanmaz, gönderilmez.',
    cameraBlocked: 'Kamera yalnızca QR kodunu okur. Ayarlardan bu uygulamaya kamera izni verin.',
    cameraBlockedInBrowser:
      'Kamera yalnızca QR kodunu okur. Adres çubuğunun yanındaki site ayarlarından izin verin.',
    noCamera: 'Kamera kullanılamıyor',
    noCameraBody:
      'Kamerayı kullanan diğer uygulamaları kapatın. Bu cihazda kamera yoksa telefonunuzla okutun.',
    allowCamera: 'Devam et',
    openSettings: 'Ayarları aç',
  },
});
