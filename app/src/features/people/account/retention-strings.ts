import { plural, translated } from '#i18n';

export const retentionStrings = translated({
  en: {
    title: "Leavers' details",
    hint: 'How long they are kept',
    intro:
      'When the time is up, a leaver\'s name, address, payroll id and written reasons are erased for good. Their hours and pay stay, as "Former employee". Check how long the law has you keep payroll records.',
    keep: 'Keep after their last day',
    forEver: 'For ever',
    years: (count: number) => plural(count, 'year', 'years'),
    order: 'Who is erased, and when',
    left: (day: string) => `Left ${day}`,
    nobody: 'Nobody has left whose details are still kept.',
    sureTitle: (years: string) => `Erase leavers' details after ${years}?`,
    sureBody: (name: string, others: number, day: string) =>
      `The first to go, on ${day}: ${name}${others > 0 ? ` and ${plural(others, 'other', 'others')}` : ''}. Erasing can't be undone.`,
    sure: 'Set the period',
  },
  tr: {
    title: 'Ayrılanların bilgileri',
    hint: 'Ne kadar süre saklanacağı',
    intro:
      'Süre dolunca ayrılan kişinin adı, e-posta adresi, sicil numarası ve yazılan gerekçeler kalıcı olarak silinir. Saatleri ve ücreti "Eski çalışan" adıyla kalır. Bordro kayıtlarının yasal saklama süresini kontrol edin.',
    keep: 'Son günden sonra saklama süresi',
    forEver: 'Süresiz',
    years: (count: number) => `${count} yıl`,
    order: 'Kim, ne zaman silinecek',
    left: (day: string) => `Ayrılış ${day}`,
    nobody: 'Ayrılıp da bilgileri saklanan kimse yok.',
    sureTitle: (years: string) => `Ayrılanların bilgileri ${years} sonra silinsin mi?`,
    sureBody: (name: string, others: number, day: string) =>
      `İlk olarak ${day} tarihinde ${name}${others > 0 ? ` ve ${others} kişi daha` : ''} silinecek. Silme geri alınamaz.`,
    sure: 'Süreyi belirle',
  },
});
