import { translated } from '#i18n';

export const strings = translated({
  en: {
    findYourName: 'Find your name',
    press: { initial: 'Press the first letter of your name.', firstName: 'Press your first name.' },
    notListed: 'Not listed? Try fewer letters, or ask a manager for a PIN.',
    idEnds: (hint: string) => `Payroll id ends in ${hint}`,
    numbered: (hint: string, date: string) => `${hint} on the PIN slip · added ${date}`,
    checkingPin: 'Checking your PIN. Wait for the answer.',
    stillOpen: 'Your last shift is still open.',
    later: 'Not now',
    typePin: 'Type your PIN, then start or end your shift.',
    pressButton: 'Arriving or leaving? Press Start shift or End shift below.',
    digitsTyped: (count: number, all: number) => `${count} of ${all} digits typed`,
    erase: 'Erase a digit',
    actions: { start: 'Start shift', end: 'End shift' },
    noPinOffline: {
      title: 'No PIN while offline',
      body: 'Your name and the time will be saved here, for a manager to approve when the connection is back.',
    },
    alreadyOnShift: 'You are already on shift.',
    notOnShift:
      'You have no shift to end. A manager has been told, so your hours can be put right.',
    noLongerListed: "You can't punch here any more. Ask a manager.",
    notChecked: { unchecked: "Couldn't check your PIN", locked_out: 'Too many wrong PINs' },
    goesToManager: {
      start: (time: string) =>
        `Your start at ${time} goes to a manager, and counts only if they approve it.`,
      end: (time: string) =>
        `Your end at ${time} goes to a manager, and counts only if they approve it.`,
    },
    couldNotSave: "This device couldn't save your punch. Tell a manager the time.",
    started: (time: string) => `Started at ${time}`,
    ended: (time: string) => `Ended at ${time}`,
    goodShift: 'Have a good shift.',
    workedSince: (time: string) => `Your shift began at ${time}.`,
    saved: {
      start: (time: string) => `Start at ${time} saved`,
      end: (time: string) => `End at ${time} saved`,
    },
    waits: {
      saved: 'It counts once a manager approves it. No need to punch again.',
      sent_for_approval:
        'Your last punch left your hours unclear, so a manager is asked to count them.',
    },
    next: 'Next person',
  },
  tr: {
    findYourName: 'Adınızı bulun',
    press: { initial: 'Adınızın ilk harfine basın.', firstName: 'Adınıza basın.' },
    notListed: 'Adınız yok mu? Daha az harfle deneyin ya da yöneticinizden PIN isteyin.',
    idEnds: (hint) => `Sicil numarasının sonu ${hint}`,
    numbered: (hint, date) => `PIN kâğıdında ${hint} · eklenme: ${date}`,
    checkingPin: 'PIN’iniz denetleniyor. Yanıtı bekleyin.',
    stillOpen: 'Son vardiyanız hâlâ açık.',
    later: 'Şimdi değil',
    typePin: 'PIN’inizi girin, ardından giriş ya da çıkış yapın.',
    pressButton: 'Giriş mi, çıkış mı? Aşağıdaki Giriş yap ya da Çıkış yap düğmesine basın.',
    digitsTyped: (count, all) => `${all} rakamdan ${count} tanesi girildi`,
    erase: 'Son rakamı sil',
    actions: { start: 'Giriş yap', end: 'Çıkış yap' },
    noPinOffline: {
      title: 'Bağlantı yokken PIN sorulmaz',
      body: 'Adınız ve saat burada saklanacak, bağlantı gelince yönetici onayına gönderilecek.',
    },
    alreadyOnShift: 'Zaten vardiyadasınız.',
    notOnShift: 'Açık vardiyanız yok. Saatlerinizin düzeltilmesi için yöneticiye haber verildi.',
    noLongerListed: 'Artık buradan giriş çıkış yapamazsınız. Yöneticinize başvurun.',
    notChecked: { unchecked: 'PIN denetlenemedi', locked_out: 'Çok fazla yanlış PIN' },
    goesToManager: {
      start: (time) => `Girişiniz (${time}) yöneticiye iletilecek ve ancak onaylanırsa sayılacak.`,
      end: (time) => `Çıkışınız (${time}) yöneticiye iletilecek ve ancak onaylanırsa sayılacak.`,
    },
    couldNotSave: 'Cihaz kaydınızı saklayamadı. Saati yöneticinize bildirin.',
    started: (time) => `Giriş: ${time}`,
    ended: (time) => `Çıkış: ${time}`,
    goodShift: 'Kolay gelsin.',
    workedSince: (time) => `Giriş saatiniz: ${time}`,
    saved: {
      start: (time) => `Giriş kaydedildi: ${time}`,
      end: (time) => `Çıkış kaydedildi: ${time}`,
    },
    waits: {
      saved: 'Yönetici onaylayınca geçerli olur. Tekrarlamanıza gerek yok.',
      sent_for_approval:
        'Son kaydınızdan saatleriniz anlaşılamadığı için yönetici onayına gönderildi.',
    },
    next: 'Sıradaki kişi',
  },
});
