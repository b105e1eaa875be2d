import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Limits on working time',
    hint: 'Be warned of short rests and long days',
    intro:
      'The rota warns you when a plan passes one of these, and Timesheets marks the days that did. They block nothing and change no pay. Leave a field empty for no limit.',
    fields: {
      minRestMinutes: 'Least rest between working days, in hours',
      maxDayMinutes: 'Most hours in a day',
      maxWeekMinutes: 'Most hours in a week',
      maxDaysInRow: 'Most days in a row',
    },
    brief: {
      minRestMinutes: (time: string) => `${time} rest`,
      maxDayMinutes: (time: string) => `${time} a day`,
      maxWeekMinutes: (time: string) => `${time} a week`,
      maxDaysInRow: (days: string) => `${days} days in a row`,
    },
    none: 'No limits',
    places: {
      turkiye: 'Türkiye',
      california: 'California',
      germany: 'Germany',
      british_columbia: 'British Columbia',
      ontario: 'Ontario',
      france: 'France',
    },
    usualIn: (place: string) => `Usual in ${place}`,
    proposed: (place: string) => `None yet. See what is usual in ${place}`,
    useThese: 'Use these',
    otherPlaces: 'Start from a place',
    caveat:
      'These are the general rules for adults. Your trade, your agreements and young workers may have others.',
    save: 'Save limits',
    saved: 'Limits saved',
  },
  tr: {
    title: 'Çalışma süresi sınırları',
    hint: 'Kısa dinlenme ve uzun günler için uyarı alın',
    intro:
      'Plan bunlardan birini aşarsa çizelge uyarır, aşılan günler de puantajda işaretlenir. Sınırlar hiçbir şeyi engellemez, ücreti değiştirmez. Sınır istemediğiniz alanı boş bırakın.',
    fields: {
      minRestMinutes: 'İki iş günü arasında en az dinlenme (saat)',
      maxDayMinutes: 'Günde en çok saat',
      maxWeekMinutes: 'Haftada en çok saat',
      maxDaysInRow: 'Art arda en çok gün',
    },
    brief: {
      minRestMinutes: (time) => `${time} dinlenme`,
      maxDayMinutes: (time) => `günde ${time}`,
      maxWeekMinutes: (time) => `haftada ${time}`,
      maxDaysInRow: (days) => `art arda ${days} gün`,
    },
    none: 'Sınır yok',
    places: {
      turkiye: 'Türkiye',
      california: 'Kaliforniya',
      germany: 'Almanya',
      british_columbia: 'Britanya Kolumbiyası',
      ontario: 'Ontario',
      france: 'Fransa',
    },
    usualIn: (place) => `${place} için genel sınırlar`,
    proposed: (place) => `Henüz yok. ${place} için genel sınırlara bakın`,
    useThese: 'Kullan',
    otherPlaces: 'Hazır sınırlarla başlayın',
    caveat:
      'Bunlar yetişkinler için genel kurallardır. Sektörünüz, sözleşmeleriniz ve genç işçiler için başka kurallar olabilir.',
    save: 'Sınırları kaydet',
    saved: 'Sınırlar kaydedildi',
  },
});
