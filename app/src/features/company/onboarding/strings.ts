import { translated } from '#i18n';

export const strings = translated({
  en: {
    welcome: (name: string) => `Welcome, ${name}`,
    question: "You aren't in a company yet. How will you use the app?",
    removed: (company: string) => `A manager removed you from ${company}`,
    removedAdvice: (day: string) =>
      `That was on ${day}. If it is a mistake, ask a manager to restore you. You can still download your records in Settings.`,
    ended: (company: string) => `Your last day at ${company} has passed`,
    deleted: (company: string) => `${company} was deleted`,
    erasedOn: (day: string) => `Its records will be erased on ${day}.`,
    restoreHint: 'Until then you can restore it, with everyone who has joined no other company.',
    askToRestore: 'Until then you can download your own, and a manager can restore it.',
    restore: 'Restore company',
    restored: (company: string) => `${company} is back`,
    join: 'Join with invite code',
    joinHint: 'My manager gave me a six-character code.',
    create: 'Create company',
    createHint: 'I manage a workplace. Setting up takes about three minutes.',
    joinNow: 'Join',
    settings: 'Settings',
    offer: (name: string) => `A manager added you to this company as ${name}.`,
    accept: 'Accept and join',
    decline: 'Decline',
    declineTitle: 'Decline this offer?',
    declineBody: 'Your address is taken off their list. You could still join with an invite code.',
    waiting: 'Waiting for a manager',
    waitingBody:
      'Your record holds pay, so a manager has been asked to confirm that it is you. If you have no shifts yet, the invite code lets you in at once.',
  },
  tr: {
    welcome: (name: string) => `Hoş geldiniz, ${name}`,
    question: 'Henüz bir şirkette değilsiniz. Uygulamayı nasıl kullanacaksınız?',
    removed: (company: string) => `Bir yönetici sizi ${company} şirketinden çıkardı`,
    removedAdvice: (day: string) =>
      `Tarih: ${day}. Bir yanlışlık varsa bir yöneticiden sizi geri almasını isteyin. Kayıtlarınızı Ayarlar’dan indirebilirsiniz.`,
    ended: (company: string) => `${company} şirketindeki son gününüz geçti`,
    deleted: (company: string) => `${company} şirketi silindi`,
    erasedOn: (day: string) => `Kayıtları ${day} tarihinde kalıcı olarak silinecek.`,
    restoreHint:
      'O güne kadar şirketi, başka bir şirkete katılmamış herkesle birlikte geri getirebilirsiniz.',
    askToRestore:
      'O güne kadar kendi kayıtlarınızı indirebilirsiniz; bir yönetici de şirketi geri getirebilir.',
    restore: 'Şirketi geri getir',
    restored: (company: string) => `${company} geri getirildi`,
    join: 'Davet koduyla katıl',
    joinHint: 'Yöneticim bana altı karakterli bir kod verdi.',
    create: 'Şirket oluştur',
    createHint: 'Bir iş yerini yönetiyorum. Kurulum yaklaşık üç dakika sürer.',
    joinNow: 'Katıl',
    settings: 'Ayarlar',
    offer: (name: string) => `Bir yönetici sizi bu şirkete ${name} adıyla ekledi.`,
    accept: 'Kabul et ve katıl',
    decline: 'Reddet',
    declineTitle: 'Davet reddedilsin mi?',
    declineBody:
      'Adresiniz şirketin listesinden silinir. Daha sonra davet koduyla yine katılabilirsiniz.',
    waiting: 'Yönetici onayı bekleniyor',
    waitingBody:
      'Kaydınızda ücret bilgisi olduğu için bir yöneticiden sizi onaylaması istendi. Henüz vardiyanız yoksa davet koduyla hemen katılabilirsiniz.',
  },
});
