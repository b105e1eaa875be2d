import { translated } from '../translated';

export const exportProblems = translated({
  en: { too_many_pages: 'That is too many pages to print at once. Choose a shorter period.' },
  tr: {
    too_many_pages: 'Tek seferde yazdırılamayacak kadar çok sayfa var. Daha kısa bir dönem seçin.',
  },
});
