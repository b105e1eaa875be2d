import { translated } from '#i18n';

export const lockStrings = translated({
  en: {
    lock: 'Lock',
    unlock: 'Unlock',
    done: { lock: 'Locked', unlock: 'Unlocked' },
    lockMonth: (month: string) => `Lock ${month}`,
    lockThrough: (date: string) => `Lock through ${date}`,
    unlockMonth: (month: string) => `Unlock ${month}`,
    unlockFrom: (date: string) => `Unlock from ${date}`,
    lockConsequence: (date: string) =>
      `The figures of every day through ${date} become final. No shift, rate or rule can change them unless a manager unlocks them.`,
    unlockConsequence: (from: string, to: string) =>
      `Every day from ${from} to ${to} is worked out afresh and can change again, so files that you have shared may no longer match. This goes on the record with your name.`,
    inTheWay: 'Not locked yet. See to this first:',
    history: 'Lock history',
    lockedThrough: (date: string) => `Locked through ${date}`,
    unlockedFrom: (date: string) => `Unlocked from ${date}`,
    unlockedAll: 'Unlocked every day',
    emptyTitle: 'Nothing has been locked',
    emptyBody: 'Lock a month from Reports before you pay it, and its figures stay as they are.',
  },
  tr: {
    lock: 'Kilitle',
    unlock: 'Kilidi aç',
    done: { lock: 'Kilitlendi', unlock: 'Kilit açıldı' },
    lockMonth: (month: string) => `${month} ayını kilitle`,
    lockThrough: (date: string) => `${date} dahil kilitle`,
    unlockMonth: (month: string) => `${month} kilidini aç`,
    unlockFrom: (date: string) => `${date} ve sonrasını aç`,
    lockConsequence: (date: string) =>
      `${date} ve önceki tüm günlerin rakamları kesinleşir. Bir yönetici kilidi açmadıkça hiçbir vardiya, ücret ya da kural bunları değiştiremez.`,
    unlockConsequence: (from: string, to: string) =>
      `${from} – ${to} arasındaki günler yeniden hesaplanır ve değiştirilebilir; paylaştığınız dosyalarla uyuşmayabilir. Bu işlem adınızla kayda geçer.`,
    inTheWay: 'Henüz kilitlenmedi. Önce şunları çözün:',
    history: 'Kilit geçmişi',
    lockedThrough: (date: string) => `${date} ve öncesi kilitlendi`,
    unlockedFrom: (date: string) => `${date} ve sonrasının kilidi açıldı`,
    unlockedAll: 'Tüm günlerin kilidi açıldı',
    emptyTitle: 'Henüz hiçbir gün kilitlenmedi',
    emptyBody: 'Ödemeden önce ayı Raporlar ekranından kilitleyin; rakamları olduğu gibi kalır.',
  },
});
