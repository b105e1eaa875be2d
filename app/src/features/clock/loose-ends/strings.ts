import { translated } from '#i18n';

export const strings = translated({
  en: {
    whichWay: 'Arriving or leaving?',
    doubts: {
      left_open: (when: string) => `Your shift of ${when} is still open.`,
      on_break: (when: string) => `You have been on a break since ${when}.`,
      ended_for_you: (when: string) =>
        `Your last shift was ended for you at ${when}, so this scan could be either.`,
    },
    arriving: "I'm arriving at work",
    leaving: "I'm leaving work",
    whenDidItEnd: 'When did your shift end?',
    neverEnded: (when: string) => `Your shift of ${when} was never ended.`,
    leftAt: 'I left at',
    send: 'Send to manager',
    sent: 'Your manager is asked to count it',
    autoExit: (when: string) => `Checked out automatically at ${when}`,
    ifStillHere:
      'Your device left the work zone. If you stayed, start again or scan as you leave, and you can claim the time between.',
    ifStayedUntil: (when: string) => `Were you at work until you started again at ${when}?`,
    ifStayedLonger: 'If you stayed longer, tell your manager until when.',
    stillHere: "I'm still here",
    neverLeft: 'I never left',
    didLeave: 'I did leave',
    noReturn: (when: string) => `Not back from your break of ${when}`,
    ifWorkedOn: 'If you worked after it, ask your manager to count that time.',
    workedOn: 'I worked after it',
  },
  tr: {
    whichWay: 'Giriş mi, çıkış mı?',
    doubts: {
      left_open: (when) => `Son vardiyanız hâlâ açık (giriş: ${when}).`,
      on_break: (when) => `Moladasınız (başlangıç: ${when}).`,
      ended_for_you: (when) =>
        `Son vardiyanız sizin yerinize bitirildi (${when}). Bu okutma giriş de olabilir, çıkış da.`,
    },
    arriving: 'İşe başlıyorum',
    leaving: 'İşten çıkıyorum',
    whenDidItEnd: 'Vardiyanız ne zaman bitti?',
    neverEnded: (when) => `${when} vardiyanızda çıkış yapılmamış.`,
    leftAt: 'Çıkış saatim',
    send: 'Yöneticiye gönder',
    sent: 'Talebiniz yöneticinize iletiliyor',
    autoExit: (when) => `Otomatik çıkış yapıldı: ${when}`,
    ifStillHere:
      'Cihazınız çalışma bölgesinden çıktı. Ayrılmadıysanız yeniden başlayın ya da çıkarken kodu okutun; aradaki süreyi talep edebilirsiniz.',
    ifStayedUntil: (when) => `Yeniden başlayana kadar (${when}) iş yerinde miydiniz?`,
    ifStayedLonger: 'Daha uzun kaldıysanız çıkış saatinizi yöneticinize bildirin.',
    stillHere: 'Hâlâ buradayım',
    neverLeft: 'Hiç ayrılmadım',
    didLeave: 'Ayrılmıştım',
    noReturn: (when) => `Moladan dönüş kaydı yok: ${when}`,
    ifWorkedOn: 'Moladan sonra çalıştıysanız bu sürenin sayılmasını yöneticinizden isteyin.',
    workedOn: 'Sonra çalıştım',
  },
});
