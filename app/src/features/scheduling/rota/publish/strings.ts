import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    publish: (count: number) => `Publish ${plural(count, 'change', 'changes')}`,
    published: 'Published',
    confirm: 'Publish',
    warnings: 'Warnings',
    changes: 'Changes',
    willTell: (count: number) =>
      `${plural(count, 'person', 'people')} will be told, once, what changed.`,
    alsoUnseen: (count: number) =>
      `Published too, but not listed here: ${plural(count, 'change', 'changes')} for people who aren't on screen.`,
    moreWarnings: (count: number) => plural(count, 'more warning', 'more warnings'),
    findWarnings: 'Choose a team, or search, to read them.',
    paySoFar: 'Pay for days up to today will change',
    overtime: (hours: string) => `${hours} of overtime`,
    detailsChanged: 'break or holiday changed',
    freed: 'holiday: does not come in',
    offered: 'Open shifts to offer',
    done: 'Published. Everyone whose days moved is being told.',
    notAllSaved: "Some changes aren't saved yet. Publish once they are.",
    changedMeanwhile:
      'Someone changed this week meanwhile, and nothing was published. Check the list, then publish again.',
    trim: 'Start such a day when the night before it ends',
    discard: 'Discard the drafts',
    discardTitle: (count: number) => `Discard ${plural(count, 'draft', 'drafts')}?`,
    discardBody:
      'These days go back to what is published, whoever drafted them. Undo brings the drafts back.',
    discardUnseenBody:
      "Everyone's days go back to what is published, also those of people who aren't shown. This can't be undone.",
  },
  tr: {
    publish: (count: number) => `${count} değişikliği yayımla`,
    published: 'Yayımlandı',
    confirm: 'Yayımla',
    warnings: 'Uyarılar',
    changes: 'Değişiklikler',
    willTell: (count: number) =>
      `Günleri değişen herkese bir kez haber verilir. ${count} kişinin haftası değişiyor.`,
    alsoUnseen: (count: number) =>
      `Ekrandaki listenin dışında kalanların ${count} değişikliği de buna dahil; bunlar burada sıralanmaz.`,
    moreWarnings: (count: number) => `${count} uyarı daha`,
    findWarnings: 'Okumak için bir ekip seçin ya da arayın.',
    paySoFar: 'Bugüne kadarki günlerin ücreti değişecek',
    overtime: (hours: string) => `${hours} fazla mesai`,
    detailsChanged: 'mola ya da tatil değişti',
    freed: 'tatil: işe gelmez',
    offered: 'Duyurulacak açık vardiyalar',
    done: 'Yayımlandı. Günleri değişenlere haber veriliyor.',
    notAllSaved: 'Bazı değişiklikler henüz kaydedilmedi. Kaydedilince yayımlayın.',
    changedMeanwhile:
      'Bu arada başkası haftayı değiştirdi; hiçbir şey yayımlanmadı. Listeye bakıp yeniden yayımlayın.',
    trim: 'Böyle bir günü, önceki gece bitince başlat',
    discard: 'Taslakları sil',
    discardTitle: (count: number) => `${count} taslak silinsin mi?`,
    discardBody:
      'Kim yazmış olursa olsun, bu günler yayımlanmış hâline döner. Geri al, taslakları geri getirir.',
    discardUnseenBody:
      'Listede görünmeyenler dahil, herkesin günleri yayımlanmış hâline döner. Bu işlem geri alınamaz.',
  },
});
