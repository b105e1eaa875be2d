import { translated } from '#i18n';

export const TAB_NAMES = {
  employee: translated({ en: 'Messages', tr: 'Mesajlar' }),
  manager: translated({ en: 'Inbox', tr: 'Gelenler' }),
};
