import { translated } from '#i18n';

export const leftBehindStrings = translated({
  en: {
    title: (company: string | undefined) => `Not counted at ${company ?? 'your last company'}`,
    advice:
      'You are no longer in that company, so these times are only on this device. Show them to a manager there.',
    dismiss: 'Dismiss',
    question: {
      title: 'Erase these times?',
      body: 'Note them down first if you have not been paid for them.',
      action: 'Erase',
    },
  },
  tr: {
    title: (company: string | undefined) =>
      `${company ?? 'Önceki şirketiniz'}: sayılmayan kayıtlar`,
    advice:
      'Artık o şirkette olmadığınız için bu saatler yalnızca bu cihazda. Oradaki bir yöneticiye gösterin.',
    dismiss: 'Kapat',
    question: {
      title: 'Bu saatler silinsin mi?',
      body: 'Ücretini almadıysanız önce bir yere not edin.',
      action: 'Sil',
    },
  },
});
