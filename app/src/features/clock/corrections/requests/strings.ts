import { translated } from '#i18n';

export const requestStrings = translated({
  en: {
    yourRequests: 'Your requests',
    waiting: (count: number) => `${count} waiting`,
    latest: (status: string) => `Latest: ${status}`,
    emptyTitle: 'No requests yet',
    emptyBody:
      'If your hours are wrong, open that day in Month and ask for a correction. Requests for leave are listed here too.',
    openMonth: 'Open Month',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this request?',
    withdrawBody: 'Your hours stay as they are, and it leaves the managers’ list.',
    otherTimes: (asked: string) => `Approved with other times. Asked for: ${asked}`,
    openShift: 'See the shift',
    decide: 'Decide in Review',
    kind: {
      correction: 'Correction',
      missing_shift: 'Missing shift',
      refused_punch: 'Refused punch',
      gap: 'Still there after a check-out or break',
      kiosk_punch: 'Offline kiosk, without a PIN',
      kiosk_wrong_pin: 'Kiosk, with a wrong PIN',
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
    emptyBody:
      'Saatleriniz yanlışsa Ay sekmesinde o günü açıp düzeltme isteyin. İzin talepleriniz de burada görünür.',
    openMonth: 'Ay sekmesini aç',
    withdraw: 'Geri çek',
    withdrawTitle: 'Talep geri çekilsin mi?',
    withdrawBody: 'Saatleriniz olduğu gibi kalır; talep yöneticilerin listesinden kalkar.',
    otherTimes: (asked: string) => `Başka saatlerle onaylandı. İstenen: ${asked}`,
    openShift: 'Vardiyayı gör',
    decide: 'İnceleme ekranında karar ver',
    kind: {
      correction: 'Düzeltme',
      missing_shift: 'Eksik vardiya',
      refused_punch: 'Kabul edilmeyen kayıt',
      gap: 'Otomatik çıkış ya da moladan sonra hâlâ iş yerinde',
      kiosk_punch: 'Çevrimdışı kiosk, PIN olmadan',
      kiosk_wrong_pin: 'Kiosk, yanlış PIN ile',
    },
    edge: {
      start: (time: string) => `Başlangıç ${time}`,
      end: (time: string) => `Bitiş ${time}`,
    },
  },
});
