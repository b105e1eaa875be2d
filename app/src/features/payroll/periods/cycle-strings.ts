import { translated } from '#i18n';

export const cycleStrings = translated({
  en: {
    title: 'Pay periods and approval',
    frequency: 'How often people are paid',
    frequencies: {
      monthly: 'Monthly',
      twice_monthly: 'Twice a month',
      fortnightly: 'Every two weeks',
      weekly: 'Weekly',
    },
    startsOn: 'First day of a period',
    startsOnHint: 'Any one will do, past or future.',
    coming: 'The next periods to close',
    lockedKeep: 'Days that are locked keep the periods that they were paid in.',
    approval: 'Approval',
    approvals: {
      off: { label: 'No approvals', hint: 'Check the days that stand out, then lock.' },
      optional: {
        label: 'Approve timesheets',
        hint: 'Supervisors and managers approve hours. The lock does not wait.',
      },
      required: {
        label: 'Require approval before the lock',
        hint: 'No day can be locked until its hours are approved.',
      },
    },
    confirmation: 'Ask employees to confirm their hours',
    confirmationHint: 'They are asked when a period ends. The lock does not wait.',
  },
  tr: {
    title: 'Bordro dönemleri ve onay',
    frequency: 'Ödeme sıklığı',
    frequencies: {
      monthly: 'Aylık',
      twice_monthly: 'Ayda iki kez',
      fortnightly: 'İki haftada bir',
      weekly: 'Haftalık',
    },
    startsOn: 'Bir dönemin ilk günü',
    startsOnHint: 'Geçmiş ya da gelecek, herhangi bir dönem olabilir.',
    coming: 'Sıradaki dönemler',
    lockedKeep: 'Kilitli günler, ödendikleri dönemlerde kalır.',
    approval: 'Onay',
    approvals: {
      off: { label: 'Onay kullanma', hint: 'Göze çarpan günleri kontrol edin, sonra kilitleyin.' },
      optional: {
        label: 'Puantajları onayla',
        hint: 'Saatleri sorumlular ve yöneticiler onaylar. Kilit beklemez.',
      },
      required: {
        label: 'Kilitten önce onay zorunlu',
        hint: 'Saatleri onaylanmayan gün kilitlenemez.',
      },
    },
    confirmation: 'Çalışanlardan saatlerini teyit etmelerini iste',
    confirmationHint: 'Dönem bitince sorulur. Kilit beklemez.',
  },
});
