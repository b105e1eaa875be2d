import { translated } from '#i18n';

export const statusStrings = translated({
  en: {
    open: 'Waiting',
    approved: 'Approved',
    declined: 'Declined',
    withdrawn: 'Withdrawn',
    cancelled: 'Cancelled',
    lapsed: 'Lapsed',
  },
  tr: {
    open: 'Bekliyor',
    approved: 'Onaylandı',
    declined: 'Reddedildi',
    withdrawn: 'Geri çekildi',
    cancelled: 'İptal edildi',
    lapsed: 'Geçersiz kaldı',
  },
});
