import { translated } from '../i18n';

export const strings = translated({
  en: {
    offline: 'Offline.',
    offlineScans: 'Offline. Scans are saved on this device.',
    updateRequired: 'Update the app to go on. Waiting punches are kept.',
    updating: 'The app will update itself when left alone for a moment. Waiting punches are kept.',
    sections: 'Sections',
    withNew: (tab: string, count: number) => `${tab}, ${count} new`,
    crashTitle: "This screen couldn't be shown",
    crashBody: 'Nothing you saved is lost. If it happens again, close the app and open it afresh.',
  },
  tr: {
    offline: 'Çevrimdışı.',
    offlineScans: 'Çevrimdışı. Okutmalar bu cihazda saklanır.',
    updateRequired: 'Devam etmek için uygulamayı güncelleyin. Bekleyen kayıtlar korunur.',
    updating: 'Uygulama, kısa bir süre dokunmazsanız kendini günceller. Bekleyen kayıtlar korunur.',
    sections: 'Bölümler',
    withNew: (tab: string, count: number) => `${tab}, ${count} yeni`,
    crashTitle: 'Bu ekran gösterilemedi',
    crashBody: 'Kaydettikleriniz duruyor. Yinelenirse uygulamayı kapatıp yeniden açın.',
  },
});
