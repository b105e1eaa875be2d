import { translated } from '#i18n';

export const strings = translated({
  en: {
    keys: 'API keys',
    keysHint: 'For a payroll script or another program',
    emptyTitle: 'No API keys',
    emptyBody:
      'A key lets a program fetch payroll files or keep records up to date, with nobody signed in.',
    add: 'Make a key',
    name: 'Name',
    nameHint: 'The audit log shows what the key does under this name.',
    role: 'Role',
    roles: { accountant: 'Accountant', manager: 'Manager' },
    roleHints: {
      accountant: 'Reads reports, timesheets, files and the audit log. Changes nothing.',
      manager:
        'Does what a manager does, but cannot make keys, change roles or delete the company.',
    },
    madeBy: (maker: string, when: string) => `Made by ${maker} · ${when}`,
    lastUsed: (when: string) => `Last used ${when}`,
    neverUsed: 'Never used',
    lifetime: 'A key stops working for good when its maker is no longer a manager.',
    revoke: 'Revoke',
    revokeKey: (name: string) => `Revoke ${name}`,
    revokeBody: 'Any program that uses it stops working at once. This cannot be undone.',
    revoked: 'Key revoked',
    shownOnce: 'Copy the key now',
    shownOnceBody:
      'It is never shown again. Anyone who has it can read everyone’s pay, so keep it as you would a password.',
    copy: 'Copy key',
    copied: 'Key copied',
    lost: 'The key was made, but did not reach this device',
    lostBody: 'It cannot be sent again. Revoke it and make another.',
    done: 'Done',
  },
  tr: {
    keys: 'API anahtarları',
    keysHint: 'Bordro betiği veya başka bir program için',
    emptyTitle: 'API anahtarı yok',
    emptyBody:
      'Bir program, kimse oturum açmadan anahtarla bordro dosyalarını alabilir veya kayıtları güncelleyebilir.',
    add: 'Anahtar oluştur',
    name: 'Ad',
    nameHint: 'Anahtarın yaptıkları işlem geçmişinde bu adla görünür.',
    role: 'Rol',
    roles: { accountant: 'Muhasebeci', manager: 'Yönetici' },
    roleHints: {
      accountant:
        'Raporları, puantajları, dosyaları ve işlem geçmişini okur. Hiçbir şeyi değiştiremez.',
      manager:
        'Yöneticinin yaptıklarını yapar; ancak anahtar oluşturamaz, rol değiştiremez ve şirketi silemez.',
    },
    madeBy: (maker: string, when: string) => `Oluşturan: ${maker} · ${when}`,
    lastUsed: (when: string) => `Son kullanım: ${when}`,
    neverUsed: 'Hiç kullanılmadı',
    lifetime: 'Oluşturan kişinin yöneticiliği biterse anahtar kalıcı olarak geçersiz olur.',
    revoke: 'Anahtarı iptal et',
    revokeKey: (name: string) => `${name} anahtarını iptal et`,
    revokeBody: 'Bu anahtarı kullanan programlar hemen durur. Bu işlem geri alınamaz.',
    revoked: 'Anahtar iptal edildi',
    shownOnce: 'Anahtarı şimdi kopyalayın',
    shownOnceBody:
      'Bir daha gösterilmez. Anahtarı bilen herkes tüm ücretleri okuyabilir; parola gibi saklayın.',
    copy: 'Anahtarı kopyala',
    copied: 'Anahtar kopyalandı',
    lost: 'Anahtar oluşturuldu ama bu cihaza ulaşmadı',
    lostBody: 'Yeniden gönderilemez. İptal edip yenisini oluşturun.',
    done: 'Bitti',
  },
});
