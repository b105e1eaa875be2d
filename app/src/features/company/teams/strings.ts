import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    teams: 'Teams',
    add: 'Add a team',
    edit: 'Edit team',
    name: 'Name',
    people: (count: number) => plural(count, 'person', 'people'),
    supervisedBy: (names: string) => `supervised by ${names}`,
    unsupervised: 'no supervisor',
    emptyTitle: 'No teams',
    emptyBody:
      'Teams narrow Live, the rota and reports, and each can have supervisors who see its hours but not its pay.',
    howToFill: "Choose a person's team, or make them a supervisor, on their page in Team.",
    showPeople: 'Show its people',
    delete: 'Delete team',
    deleteBody:
      'Its people stay, in no team. Its supervisors no longer see them, and their alerts go to managers.',
  },
  tr: {
    teams: 'Ekipler',
    add: 'Ekip ekle',
    edit: 'Ekibi düzenle',
    name: 'Ad',
    people: (count: number) => `${count} kişi`,
    supervisedBy: (names: string) => `sorumlu: ${names}`,
    unsupervised: 'sorumlusu yok',
    emptyTitle: 'Henüz ekip yok',
    emptyBody:
      'Canlı ekranı, çizelge ve raporlar ekibe göre süzülür. Ekip sorumluları saatleri görür, ücretleri görmez.',
    howToFill:
      'Bir kişinin ekibini seçmek veya onu sorumlu yapmak için Ekip bölümünde sayfasını açın.',
    showPeople: 'Kişileri göster',
    delete: 'Ekibi sil',
    deleteBody:
      'Kişiler ekipsiz olarak kalır. Sorumlular artık onları görmez; uyarıları yöneticilere gider.',
  },
});
