import { translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Working hours',
    works: 'Works',
    suggestion: 'These hours are a suggestion until you save them. Tap a day to change it.',
    noCompanyHours: 'The company has no working hours yet',
    crewsRotate: 'Our crews rotate',
    hoursDiffer: 'Each person has their own hours',
    save: 'Save hours',
    saved: 'Hours saved',
    remove: 'Remove this entry',
    removeBody: 'The hours that held before it will run on in its place.',
  },
  tr: {
    title: 'Çalışma saatleri',
    works: 'Çalışma şekli',
    suggestion: 'Bu bir öneri, henüz kaydedilmedi. Değiştirmek için bir güne dokunun.',
    noCompanyHours: 'Şirketin çalışma saatleri henüz girilmedi',
    crewsRotate: 'Dönüşümlü vardiyayla çalışıyoruz',
    hoursDiffer: 'Herkesin saatleri farklı',
    save: 'Saatleri kaydet',
    saved: 'Saatler kaydedildi',
    remove: 'Bu kaydı sil',
    removeBody: 'Yerine, ondan önceki saatler geçerli olur.',
  },
});
