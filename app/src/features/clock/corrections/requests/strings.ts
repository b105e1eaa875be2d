import { translated } from '#i18n';

export const requestStrings = translated({
  en: {
    yourRequests: 'Your requests',
    waiting: (count: number) => `${count} waiting`,
    latest: (status: string) => `Latest: ${status}`,
    emptyTitle: 'No requests yet',
    emptyBody: 'If your hours are wrong, open that day in Month and ask for a correction.',
    openMonth: 'Open Month',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this request?',
    withdrawBody: 'Your hours stay as they are, and it leaves the managers’ list.',
    openShift: 'See the shift',
    decide: 'Decide in Review',
    status: { open: 'Waiting', approved: 'Approved', declined: 'Declined', withdrawn: 'Withdrawn' },
    kind: {
      correction: 'Correction',
      missing_shift: 'Missing shift',
      refused_punch: 'Refused punch',
      gap: 'Still there after an automatic check-out',
      kiosk_punch: 'Offline kiosk, without a PIN',
    },
    edge: {
      start: (time: string) => `Start at ${time}`,
      end: (time: string) => `End at ${time}`,
    },
  },
  tr: {
    yourRequests: 'Talepleriniz',
    waiting: (count: number) => `${count} bekliyor`,
    latest: (status: string) => `Son talep: ${status}`,
    emptyTitle: 'Henüz talep yok',
    emptyBody: 'Saatleriniz yanlışsa Ay sekmesinde o günü açıp düzeltme isteyin.',
    openMonth: 'Ay sekmesini aç',
    withdraw: 'Geri çek',
    withdrawTitle: 'Talep geri çekilsin mi?',
    withdrawBody: 'Saatleriniz olduğu gibi kalır; talep yöneticilerin listesinden kalkar.',
    openShift: 'Vardiyayı gör',
    decide: 'İnceleme ekranında karar ver',
    status: {
      open: 'Bekliyor',
      approved: 'Onaylandı',
      declined: 'Reddedildi',
      withdrawn: 'Geri çekildi',
    },
    kind: {
      correction: 'Düzeltme',
      missing_shift: 'Eksik vardiya',
      refused_punch: 'Kabul edilmeyen kayıt',
      gap: 'Otomatik çıkıştan sonra hâlâ iş yerinde',
      kiosk_punch: 'Çevrimdışı kiosk, PIN olmadan',
    },
    edge: {
      start: (time: string) => `Başlangıç ${time}`,
      end: (time: string) => `Bitiş ${time}`,
    },
  },
});
