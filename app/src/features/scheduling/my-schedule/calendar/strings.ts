import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Add to calendar',
    what: 'A private address puts your shifts and time off in your own calendar, and keeps them up to date. It has no pay, and never says why you are off.',
    make: 'Make my address',
    inUse: (when: string) => `Your address was made on ${when}`,
    inUseBody: 'It is shown only once. If you need it again, make a new one.',
    shownOnce: 'Keep it to yourself',
    shownOnceBody: 'Anyone who has it can see when you work. It is shown only this once.',
    how: 'In your calendar, choose to subscribe or to add a calendar from a URL, and paste it. A calendar may take hours to show a change, so the app has the last word.',
    copy: 'Copy the address',
    copied: 'Address copied',
    renew: 'Make a new address',
    revoke: 'Turn it off',
    endsBody: 'The address that you have now will stop working.',
  },
  tr: {
    title: 'Takvime ekle',
    what: 'Size özel bir adres, vardiyalarınızı ve izinlerinizi kendi takviminize ekler ve güncel tutar. Ücret içermez, iznin nedenini de yazmaz.',
    make: 'Adresimi oluştur',
    inUse: (when: string) => `Adresiniz oluşturuldu: ${when}`,
    inUseBody: 'Adres yalnızca bir kez gösterilir. Yeniden gerekirse yenisini oluşturun.',
    shownOnce: 'Kimseyle paylaşmayın',
    shownOnceBody:
      'Adresi bilen herkes ne zaman çalıştığınızı görebilir. Yalnızca bu kez gösterilir.',
    how: 'Takviminizde abone olmayı ya da URL ile takvim eklemeyi seçip adresi yapıştırın. Değişikliklerin takvime yansıması saatler sürebilir; esas olan uygulamadır.',
    copy: 'Adresi kopyala',
    copied: 'Adres kopyalandı',
    renew: 'Yeni adres oluştur',
    revoke: 'Adresi iptal et',
    endsBody: 'Şu anki adresiniz artık çalışmayacak.',
  },
});
