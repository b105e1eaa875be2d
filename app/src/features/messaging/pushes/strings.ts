import { REMINDER_DELAY_MINUTES as DELAY, MEAL_NOTICE_MINUTES } from '@attendance/contract';
import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Notifications',
    on: 'Notifications are on',
    off: 'Notifications are off',
    employeeGets:
      'Automatic check-outs, changes to your hours, announcements and news of your issues.',
    managerGets:
      'Zone exits, forgotten check-outs, refused punches, correction requests and new issues.',
    blocked: "They are blocked for this app. Allow them in the device's settings.",
    blockedInBrowser:
      'They are blocked for this site. Allow them from the icon beside the address bar.',
    unavailable:
      "They can't be shown here. On an iPhone or iPad, add this page to the Home Screen and open it from there.",
    notSetUp:
      "Your company's server has no push service for this device. Alerts still appear in the app.",
    failed: "This device couldn't be registered for them. Check the connection, and try again.",
    turnOn: 'Turn on notifications',
    openSettings: 'Open settings',
    allTeams: {
      label: 'Alerts about every team',
      hint: 'Otherwise those about a team go only to its supervisors',
    },
    reminders: 'Reminders',
    remindersHint: 'These apply to all your devices. None is sent on leave, holidays or days off.',
    notStarted: {
      label: 'Forgot to clock in',
      hint: `${DELAY.notStarted} minutes after your shift should have started`,
    },
    stillOnShift: {
      label: 'Still clocked in',
      hint: `${DELAY.stillOnShift} minutes after your shift should have ended`,
    },
    mealDue: { label: 'Meal break', hint: `${MEAL_NOTICE_MINUTES} minutes before it must begin` },
    notArrivedDigest: {
      label: 'Who has not arrived',
      hint: `One summary, ${DELAY.notArrivedDigest} minutes after a shift starts`,
    },
  },
  tr: {
    title: 'Bildirimler',
    on: 'Bildirimler açık',
    off: 'Bildirimler kapalı',
    employeeGets:
      'Otomatik çıkışlar, saatlerinizdeki değişiklikler, duyurular ve bildirdiğiniz sorunların durumu.',
    managerGets:
      'Bölgeden ayrılanlar, unutulan çıkışlar, reddedilen kayıtlar, düzeltme talepleri ve yeni sorunlar.',
    blocked: 'Bu uygulama için engellenmiş. Cihazın ayarlarından izin verin.',
    blockedInBrowser: 'Bu site için engellenmiş. Adres çubuğunun yanındaki simgeden izin verin.',
    unavailable:
      "Burada bildirim gösterilemiyor. iPhone veya iPad'de bu sayfayı Ana Ekran'a ekleyip oradan açın.",
    notSetUp:
      'Şirketinizin sunucusunda bu cihaz için bildirim hizmeti kurulu değil. Uyarıları yine uygulamada görürsünüz.',
    failed: 'Bu cihaz bildirimler için kaydedilemedi. Bağlantınızı kontrol edip yeniden deneyin.',
    turnOn: 'Bildirimleri aç',
    openSettings: 'Ayarları aç',
    allTeams: {
      label: 'Tüm ekiplerin uyarıları',
      hint: 'Kapalıyken bir ekibin uyarıları yalnızca sorumlularına gider',
    },
    reminders: 'Hatırlatmalar',
    remindersHint:
      'Tüm cihazlarınızda geçerlidir. İzinde, resmî tatilde ve boş günlerde gönderilmez.',
    notStarted: {
      label: 'Girişi unutunca',
      hint: `Vardiyanızın başlangıcından ${DELAY.notStarted} dakika sonra`,
    },
    stillOnShift: {
      label: 'Çıkışı unutunca',
      hint: `Vardiyanızın bitişinden ${DELAY.stillOnShift} dakika sonra`,
    },
    mealDue: { label: 'Yemek molası', hint: `Son saatinden ${MEAL_NOTICE_MINUTES} dakika önce` },
    notArrivedDigest: {
      label: 'Gelmeyenler',
      hint: `Vardiya başladıktan ${DELAY.notArrivedDigest} dakika sonra tek bir özet`,
    },
  },
});
