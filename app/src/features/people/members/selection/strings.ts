import { plural, translated } from '#i18n';

const people = (count: number): string => plural(count, 'person', 'people');

export const selectionStrings = translated({
  en: {
    select: 'Select',
    all: (count: number) => `All ${count} in this list`,
    change: (count: number) =>
      count > 0 ? `Change ${people(count)}` : 'Tick the people to change',
    changed: (count: number) => `${people(count)} changed`,
    moveTo: 'Move to a team',
    hours: 'Set hours or a pattern',
    changes: {
      offPayroll: {
        action: 'Take off the payroll',
        title: (count: number) => `Take ${people(count)} off the payroll?`,
        body: 'From today they have hours and no pay. For those who never had a wage, it holds from the start.',
      },
      onPayroll: {
        action: 'Put on the payroll',
        title: (count: number) => `Put ${people(count)} on the payroll?`,
        body: "They are paid from today. For an earlier day, use each person's Employment.",
      },
      remove: {
        action: 'Remove from company',
        title: (count: number) => `Remove ${people(count)}?`,
        body: 'Today becomes their last day. They lose access at once, open shifts end now, and the invite code changes.',
      },
    },
  },
  tr: {
    select: 'Seç',
    all: (count: number) => `Listedeki ${count} kişinin tümü`,
    change: (count: number) => (count > 0 ? `${count} kişiyi değiştir` : 'Kişileri işaretleyin'),
    changed: (count: number) => `${count} kişi güncellendi`,
    moveTo: 'Bir ekibe taşı',
    hours: 'Çalışma saatlerini veya düzenini belirle',
    changes: {
      offPayroll: {
        action: 'Bordrodan çıkar',
        title: (count: number) => `${count} kişi bordrodan çıkarılsın mı?`,
        body: 'Bugünden itibaren saatleri tutulur, ücretleri hesaplanmaz. Hiç ücreti olmayanlar için baştan geçerlidir.',
      },
      onPayroll: {
        action: 'Bordroya al',
        title: (count: number) => `${count} kişi bordroya alınsın mı?`,
        body: 'Ücretleri bugünden itibaren hesaplanır. Daha erken bir gün için kişinin Çalışma bilgileri’ni kullanın.',
      },
      remove: {
        action: 'Şirketten çıkar',
        title: (count: number) => `${count} kişi çıkarılsın mı?`,
        body: 'Son günleri bugün olur. Erişimleri hemen kapanır, açık vardiyaları şimdi biter ve davet kodu değişir.',
      },
    },
  },
});
