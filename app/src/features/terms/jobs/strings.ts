import { translated } from '#i18n';

export const strings = translated({
  en: {
    jobs: 'Jobs',
    add: 'Add a job',
    edit: 'Edit job',
    name: 'Name',
    archived: 'Archived',
    archivedHint: 'Nobody is offered it any more. Its shifts and their pay stay as they are.',
    emptyTitle: 'No jobs',
    emptyBody:
      'Add jobs, such as Barista and Shift lead, if one person earns different rates for different work.',
    howToGive: 'To give someone a job, open them in Team, then Wage, and enter their rate for it.',
  },
  tr: {
    jobs: 'Görevler',
    add: 'Görev ekle',
    edit: 'Görevi düzenle',
    name: 'Ad',
    archived: 'Arşivde',
    archivedHint: 'Artık kimseye önerilmez. Vardiyaları ve ücretleri olduğu gibi kalır.',
    emptyTitle: 'Henüz görev yok',
    emptyBody:
      'Bir kişi farklı işler için farklı ücret alıyorsa Barista, Vardiya şefi gibi görevler ekleyin.',
    howToGive:
      'Birine görev vermek için Ekip bölümünde kişiyi, ardından Ücret sayfasını açıp o görevin ücretini girin.',
  },
});
