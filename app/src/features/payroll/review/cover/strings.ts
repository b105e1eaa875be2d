import { translated } from '#i18n';

export const coverStrings = translated({
  en: {
    week: (name: string, before: string, after: string) =>
      `${name}: ${before === after ? `still ${before}` : `${before} → ${after}`} that week`,
    overtime: (hours: string) => `${hours} more overtime`,
    accepted: (name: string) => `${name} has accepted`,
    declineBody: 'The rota stays as it is, and they are told why.',
    closedMeanwhile: 'It was decided, withdrawn or lapsed meanwhile.',
  },
  tr: {
    week: (name: string, before: string, after: string) =>
      `${name}: o hafta ${before === after ? `yine ${before}` : `${before} → ${after}`}`,
    overtime: (hours: string) => `${hours} ek fazla mesai`,
    accepted: (name: string) => `${name} kabul etti`,
    declineBody: 'Çizelge değişmez ve nedeni kendilerine bildirilir.',
    closedMeanwhile: 'Bu arada karara bağlandı, geri çekildi ya da geçersiz kaldı.',
  },
});
