import { plural, translated } from '#i18n';

export const UNDECIDED = ['shiftsToReview', 'openRequests', 'refusedPunches', 'noShows'] as const;

export const unsettledStrings = translated({
  en: {
    noShows: (count: number) =>
      `${plural(count, 'missed day is', 'missed days are')} still paid by a salary`,
    shiftsToReview: (count: number) =>
      `${plural(count, 'shift has', 'shifts have')} not been reviewed`,
    openRequests: (count: number) =>
      `${plural(count, 'request has', 'requests have')} no answer yet`,
    refusedPunches: (count: number) =>
      `${plural(count, 'refused punch is', 'refused punches are')} still in Review`,
    withoutRate: (count: number) =>
      `${plural(count, 'person has', 'people have')} hours but no rate`,
    andMore: (count: number) => `and ${count} more`,
    unapproved: (count: number) =>
      `${plural(count, 'timesheet is', 'timesheets are')} not approved`,
    changedSince: (count: number) =>
      `The hours of ${plural(count, 'person', 'people')} changed after they were approved.`,
    unconfirmed: (count: number) =>
      `${plural(count, 'person has', 'people have')} not confirmed their hours`,
    negativeGross: (count: number) =>
      `${plural(count, 'statement has', 'statements have')} a gross below zero`,
    whyNegative: 'More is deducted than was earned. Tap a name to check it before you lock.',
    waitsForRate: 'The lock waits for their rates. Tap a name to set one.',
    staysUnpriced: 'Hours that are locked without a rate stay unpriced. Tap a name to set one.',
  },
  tr: {
    noShows: (count: number) => `İşe gelinmeyen ${count} gün hâlâ maaşa dahil`,
    shiftsToReview: (count: number) => `${count} vardiya henüz incelenmedi`,
    openRequests: (count: number) => `${count} talep yanıt bekliyor`,
    refusedPunches: (count: number) =>
      `Kabul edilmeyen ${count} giriş veya çıkış inceleme bekliyor`,
    withoutRate: (count: number) => `Çalışması olan ${count} kişinin ücreti girilmemiş`,
    andMore: (count: number) => `ve ${count} kişi daha`,
    unapproved: (count: number) => `${count} puantaj onaylanmadı`,
    changedSince: (count: number) => `${count} kişinin saatleri onaydan sonra değişti.`,
    unconfirmed: (count: number) => `${count} kişi saatlerini teyit etmedi`,
    negativeGross: (count: number) => `${count} ücret dökümünde brüt tutar sıfırın altında`,
    whyNegative: 'Kesinti kazançtan fazla. Kilitlemeden önce kontrol etmek için bir ada dokunun.',
    waitsForRate: 'Ücretleri girilmeden kilitlenemez. Ücret girmek için bir ada dokunun.',
    staysUnpriced:
      'Ücret girilmeden kilitlenen saatlerin tutarı boş kalır. Ücret girmek için bir ada dokunun.',
  },
});
