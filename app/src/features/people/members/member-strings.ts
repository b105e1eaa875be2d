import { translated } from '#i18n';

export const memberStrings = translated({
  en: {
    schedule: 'Own schedule',
    scheduleHint: "Hours that differ from the company's",
    timesheet: 'Timesheet',
    timesheetHint: 'Shifts, overtime and pay, day by day',
    details: 'Details',
    detailsHint: 'Name, e-mail and payroll id',
    access: 'Role and access',
    deletedHint: 'Their shifts and rates stay, so that reports keep their totals.',
    claim: (name: string) => `Is this ${name}?`,
    claimBody: (email: string, name: string) =>
      `Someone signed in as ${email}, gave the name “${name}”, and asks for this record. They would see its shifts and pay. Refusing takes the address off it.`,
    confirmClaim: 'Yes, confirm',
    refuseClaim: 'Not them',
    changes: {
      promote: {
        action: 'Make manager',
        title: (name: string) => `Make ${name} a manager?`,
        body: "They will see everyone's pay, and can change or delete anything in the company.",
      },
      handOver: {
        action: 'Hand over my role',
        title: (name: string) => `Hand over to ${name}?`,
        body: 'They become a manager and you become an employee. Only a manager can undo it.',
      },
      demote: {
        action: 'Make employee',
        title: (name: string) => `Make ${name} an employee?`,
        body: 'From then on they see only their own shifts and pay.',
      },
      remove: {
        action: 'Remove from company',
        title: (name: string) => `Remove ${name}?`,
        body: 'They lose access at once, an open shift ends now, and the invite code changes. Their past shifts stay in reports.',
      },
      detach: {
        action: 'Detach the account',
        title: (name: string) => `Detach the account of ${name}?`,
        body: 'That account loses access at once. The record stays in the team with its shifts and pay, and you can enter the right address under Details.',
      },
      delete: {
        action: 'Delete this record',
        title: (name: string) => `Delete ${name}?`,
        body: "The record goes, with its rates and hours. This can't be undone.",
      },
      restore: {
        action: 'Restore',
        title: (name: string) => `Restore ${name}?`,
        body: 'They come back as an employee, with their rates and past shifts.',
      },
    },
    deleteHint: 'If it was added by mistake',
    link: 'Merge with another record',
    linkHint: 'If this person is listed twice',
    linkQuestion: (name: string) => `Which of these is also ${name}?`,
    linkTitle: (name: string, other: string) => `Merge ${name} with ${other}?`,
    linkBody: (name: string) => `The two records become one, named ${name}. This can't be undone.`,
    linkAccount: 'That account sees all its shifts and pay.',
    linkRates: (one: string, other: string) =>
      `Their rates differ (${one} and ${other}), so check the rate afterwards.`,
    linkNow: 'Merge',
    linked: 'The records are now one',
    linkOverlap: 'Their shifts overlap. Correct or void one of each pair first.',
    linkLocked: 'Both have shifts in locked days. Unlock those days first.',
  },
  tr: {
    schedule: 'Kişisel çalışma saatleri',
    scheduleHint: 'Şirketinkinden farklı saatler',
    timesheet: 'Puantaj',
    timesheetHint: 'Gün gün vardiyalar, fazla mesai ve ücret',
    details: 'Bilgiler',
    detailsHint: 'Ad, e-posta ve sicil no',
    access: 'Rol ve erişim',
    deletedHint: 'Rapor toplamları değişmesin diye vardiyaları ve ücretleri saklanır.',
    claim: (name: string) => `${name} için onay gerekiyor`,
    claimBody: (email: string, name: string) =>
      `${email} adresi ve “${name}” adıyla giriş yapan biri bu kaydı istiyor. Onaylarsanız vardiyaları ve ücreti görür; reddederseniz adres kayıttan silinir.`,
    confirmClaim: 'Bu o, onayla',
    refuseClaim: 'O değil',
    changes: {
      promote: {
        action: 'Yönetici yap',
        title: (name: string) => `${name} yönetici yapılsın mı?`,
        body: 'Herkesin ücretini görür; şirketteki her şeyi değiştirebilir ve silebilir.',
      },
      handOver: {
        action: 'Yöneticiliği devret',
        title: (name: string) => `Yöneticiliği ${name} devralsın mı?`,
        body: 'O yönetici, siz çalışan olursunuz. Bunu yalnızca bir yönetici geri alabilir.',
      },
      demote: {
        action: 'Çalışan yap',
        title: (name: string) => `${name} çalışan yapılsın mı?`,
        body: 'Bundan sonra yalnızca kendi vardiyalarını ve ücretini görür.',
      },
      remove: {
        action: 'Şirketten çıkar',
        title: (name: string) => `${name} çıkarılsın mı?`,
        body: 'Erişimi hemen kapanır, açık vardiyası şimdi biter ve davet kodu değişir. Geçmiş vardiyaları raporlarda kalır.',
      },
      detach: {
        action: 'Hesabı kayıttan ayır',
        title: (name: string) => `${name} kaydındaki hesap ayrılsın mı?`,
        body: 'O hesabın erişimi hemen kapanır. Kayıt, vardiyaları ve ücretiyle ekipte kalır; doğru adresi Bilgiler bölümüne yazabilirsiniz.',
      },
      delete: {
        action: 'Bu kaydı sil',
        title: (name: string) => `${name} silinsin mi?`,
        body: 'Kayıt, ücretleri ve çalışma saatleriyle birlikte silinir. Bu işlem geri alınamaz.',
      },
      restore: {
        action: 'Ekibe geri al',
        title: (name: string) => `${name} geri alınsın mı?`,
        body: 'Ücretleri ve geçmiş vardiyalarıyla birlikte çalışan olarak döner.',
      },
    },
    deleteHint: 'Yanlışlıkla eklendiyse',
    link: 'Başka bir kayıtla birleştir',
    linkHint: 'Bu kişi listede iki kez görünüyorsa',
    linkQuestion: (name: string) => `${name} bunlardan hangisi?`,
    linkTitle: (name: string, other: string) => `${name}, ${other} ile birleştirilsin mi?`,
    linkBody: (name: string) => `İki kayıt, ${name} adıyla tek kayıt olur. Bu işlem geri alınamaz.`,
    linkAccount: 'O hesap tüm vardiyaları ve ücreti görür.',
    linkRates: (one: string, other: string) =>
      `Ücretleri farklı (${one} ve ${other}); birleştirdikten sonra ücreti kontrol edin.`,
    linkNow: 'Birleştir',
    linked: 'Kayıtlar birleştirildi',
    linkOverlap: 'Vardiyaları çakışıyor. Önce çakışanları düzeltin veya iptal edin.',
    linkLocked: 'İkisinin de kilitli günlerde vardiyası var. Önce o günlerin kilidini açın.',
  },
});
