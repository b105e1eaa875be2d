import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'What this does to pay',
    working: 'Working it out…',
    unlocked: (days: string) => `Unlocked days, ${days}`,
    lastMonth: (month: string) => `Had it applied in ${month}`,
    nothingMoves: "Nobody's pay so far changes.",
    people: (count: number) => `Gross pay of ${plural(count, 'person', 'people')}`,
    inBrief: (amount: string, count: number) =>
      `${amount} for ${plural(count, 'person', 'people')}`,
    overlap: (date: string, count: number) =>
      `On ${date}, ${plural(count, 'person', 'people')} would start before their night ends`,
    overlapsUntil: (date: string) => `Later days too, up to ${date}`,
    startInstead: (date: string) => `Start on ${date} instead`,
    trimDay: 'Start that day when the night ends',
    trimDays: 'Start those days when the night ends',
    unlockMoves: 'These figures will move',
    unlockMovesNothing: "Unlocking moves nobody's figures.",
    noRate: 'No rate',
    gross: 'Gross',
    overtime: 'Overtime',
    showAll: (count: number) => `Show all ${count} people`,
  },
  tr: {
    title: 'Ödemelere etkisi',
    working: 'Hesaplanıyor…',
    unlocked: (days: string) => `Kilitlenmemiş günler, ${days}`,
    lastMonth: (month: string) => `${month} için geçerli olsaydı`,
    nothingMoves: 'Kimsenin bugüne kadarki ödemesi değişmiyor.',
    people: (count: number) => `${count} kişinin brüt ücreti`,
    inBrief: (amount: string, count: number) => `${count} kişi için ${amount}`,
    overlap: (date: string, count: number) =>
      `${date} günü ${count} kişi gece vardiyası bitmeden işe başlıyor`,
    overlapsUntil: (date: string) => `${date} tarihine kadar başka günler de var`,
    startInstead: (date: string) => `${date} günü başlat`,
    trimDay: 'O günü gece vardiyası bitince başlat',
    trimDays: 'O günleri gece vardiyası bitince başlat',
    unlockMoves: 'Bu rakamlar değişecek',
    unlockMovesNothing: 'Kilit açılınca kimsenin rakamları değişmiyor.',
    noRate: 'Ücret yok',
    gross: 'Brüt',
    overtime: 'Fazla mesai',
    showAll: (count: number) => `${count} kişinin tümünü göster`,
  },
});
