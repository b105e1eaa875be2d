import { translated } from '#i18n';

export const strings = translated({
  en: {
    changeFrom: 'Change from',
    changeHint: 'Days before this date stay as they are.',
    firstHint: 'Being the first, it also covers every earlier day that is not locked.',
    replacesHint: 'This replaces the entry with the same date.',
    untilHint: (date: string) => `It ends when the entry from ${date} takes over.`,
    correcting: 'Correcting a mistake',
    correctingBody: (since: string) =>
      `${since}. Every unlocked day that this entry covers is worked out again.`,
    history: 'History',
    historyHint: 'To correct a mistake, open the entry.',
    fromTheStart: 'From the start',
    from: (date: string) => `From ${date}`,
    fromAndEarlier: (date: string) => `From ${date}, and earlier days`,
    current: 'Current',
    upcoming: 'Upcoming',
    locked: 'begins on a locked day',
  },
  tr: {
    changeFrom: 'Geçerlilik tarihi',
    changeHint: 'Bu tarihten önceki günler olduğu gibi kalır.',
    firstHint: 'İlk kayıt olduğu için kilitlenmemiş tüm önceki günleri de kapsar.',
    replacesHint: 'Aynı tarihli kaydın yerine geçer.',
    untilHint: (date: string) => `${date} tarihli kayıt başlayınca sona erer.`,
    correcting: 'Hata düzeltiliyor',
    correctingBody: (since: string) =>
      `${since}. Bu kaydın kapsadığı kilitlenmemiş tüm günler yeniden hesaplanır.`,
    history: 'Geçmiş',
    historyHint: 'Bir hatayı düzeltmek için kaydı açın.',
    fromTheStart: 'Başlangıçtan beri',
    from: (date: string) => `${date} tarihinden itibaren`,
    fromAndEarlier: (date: string) => `${date} tarihinden itibaren ve öncesi`,
    current: 'Güncel',
    upcoming: 'İleri tarihli',
    locked: 'kilitli bir günde başlıyor',
  },
});
