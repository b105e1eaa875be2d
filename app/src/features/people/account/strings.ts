import { RESTORE_DAYS } from '@attendance/contract';
import { plural, translated } from '#i18n';

export const strings = translated({
  en: {
    title: 'Settings',
    name: 'Your name',
    nameHint: 'As your manager and payroll know you.',
    recordedName: (name: string) =>
      `Your company's records call you ${name}. Only a manager can change that.`,
    language: 'Language',
    notifications: 'Notifications',
    ownHours: 'Your own hours',
    today: 'Today',
    todayHint: 'Start or end your shift',
    month: 'Month',
    monthHint: 'Your overtime and pay',
    company: 'Company',
    leave: 'Leave company',
    leaveTitle: (company: string) => `Leave ${company}?`,
    leaveBody:
      'An open shift ends now, and only a manager can bring you back. Your past shifts stay in its reports.',
    account: 'Account',
    privacy: 'Privacy',
    privacyHint: 'What is stored, and who sees it',
    download: 'Download my data',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    onShiftAtSignOut: {
      title: 'You are still on shift',
      body: 'Signing out does not end your shift, and stops automatic check-out. If you are leaving, scan the QR code first.',
    },
    signOutBody: 'To sign in again you need a connection and a code from your mail.',
    unsent: (count: number) =>
      `${plural(count, 'punch or change has', 'punches or changes have')} not been sent`,
    unsentAtSignOut:
      'They wait on this device until you sign in here again. A punch more than 12 hours old is refused.',
    unsentAreLost: 'They would be lost. Connect and let them go out first.',
    deleteAccount: 'Delete account',
    erased: 'What is erased',
    erasedBody:
      'Your name, e-mail address, payroll id, kiosk PIN and sign-ins, the issues that you reported, and what was written on your requests and shifts.',
    kept: 'What stays',
    keptBody:
      'Your shifts, hours and rates stay with your employer as "Former employee", so that payroll totals hold. An open shift ends now.',
    signInToDelete: 'Sign in to delete your account',
    deleteAccountTitle: 'Delete your account?',
    deleteAccountBody: (email: string) =>
      `The account of ${email} is deleted at once. This can't be undone.`,
    deleteForGood: 'Delete for good',
    accountDeleted: 'Your account has been deleted',
    openTeam: 'Open Team',
    deleteCompany: 'Delete company',
    closeAndDelete: 'Close and delete',
    companyLoss: `It closes at once, and is erased after ${RESTORE_DAYS} days`,
    companyLossBody:
      "Nobody can clock in, and everyone is told by e-mail. Until it is erased, any manager can restore it. After that everyone's shifts, rates, reports and messages are gone, locked months too. People keep their accounts.",
    exportFirst: 'Export your reports first',
    exportFirstHint: 'You may be required to keep payroll records.',
    typeName: (company: string) => `Type "${company}" to confirm`,
    companyDeleted: (company: string) => `${company} has been deleted`,
  },
  tr: {
    title: 'Ayarlar',
    name: 'Adınız ve soyadınız',
    nameHint: 'Yöneticinizin ve bordronun sizi tanıdığı adla.',
    recordedName: (name: string) =>
      `Şirket kayıtlarındaki adınız ${name}. Bunu yalnızca bir yönetici değiştirebilir.`,
    language: 'Dil',
    notifications: 'Bildirimler',
    ownHours: 'Kendi saatleriniz',
    today: 'Bugün',
    todayHint: 'Vardiyanızı başlatın veya bitirin',
    month: 'Ay',
    monthHint: 'Fazla mesainiz ve ücretiniz',
    company: 'Şirket',
    leave: 'Şirketten ayrıl',
    leaveTitle: (company: string) => `${company} şirketinden ayrılıyor musunuz?`,
    leaveBody:
      'Açık vardiyanız şimdi biter ve sizi yalnızca bir yönetici geri alabilir. Geçmiş vardiyalarınız raporlarda kalır.',
    account: 'Hesap',
    privacy: 'Gizlilik',
    privacyHint: 'Neler saklanır, kimler görür',
    download: 'Verilerimi indir',
    signOut: 'Oturumu kapat',
    signOutTitle: 'Oturum kapatılsın mı?',
    onShiftAtSignOut: {
      title: 'Hâlâ vardiyadasınız',
      body: 'Oturumu kapatmak vardiyanızı bitirmez ve otomatik çıkışı durdurur. İşten çıkıyorsanız önce QR kodunu okutun.',
    },
    signOutBody: 'Yeniden giriş yapmak için bağlantı ve e-postanıza gelecek kod gerekir.',
    unsent: (count: number) => `${count} kayıt henüz gönderilmedi`,
    unsentAtSignOut:
      'Siz bu cihazda yeniden giriş yapana kadar bekler. 12 saatten eski giriş ve çıkışlar kabul edilmez.',
    unsentAreLost: 'Devam ederseniz kaybolur. Önce bağlanıp gönderilmesini bekleyin.',
    deleteAccount: 'Hesabı sil',
    erased: 'Silinenler',
    erasedBody:
      'Adınız, e-posta adresiniz, sicil numaranız, kiosk PIN’iniz, oturumlarınız, bildirdiğiniz sorunlar ile taleplerinize ve vardiyalarınıza yazılanlar.',
    kept: 'Kalanlar',
    keptBody:
      'Bordro toplamları değişmesin diye vardiyalarınız, saatleriniz ve ücretleriniz işvereninizde "Eski çalışan" adıyla kalır. Açık vardiyanız şimdi biter.',
    signInToDelete: 'Hesabı silmek için giriş yap',
    deleteAccountTitle: 'Hesabınız silinsin mi?',
    deleteAccountBody: (email: string) => `${email} hesabı hemen silinir. Bu işlem geri alınamaz.`,
    deleteForGood: 'Kalıcı olarak sil',
    accountDeleted: 'Hesabınız silindi',
    openTeam: 'Ekibi aç',
    deleteCompany: 'Şirketi sil',
    closeAndDelete: 'Kapat ve sil',
    companyLoss: `Şirket hemen kapanır, ${RESTORE_DAYS} gün sonra kalıcı olarak silinir`,
    companyLossBody:
      'Kimse giriş yapamaz ve herkese e-postayla haber verilir. Bu sürede yöneticilerden biri şirketi geri getirebilir. Sonrasında kilitli aylar dahil herkesin vardiyaları, ücretleri, raporları ve mesajları silinir. Kişilerin hesapları kalır.',
    exportFirst: 'Önce raporlarınızı dışa aktarın',
    exportFirstHint: 'Bordro kayıtlarını saklamakla yükümlü olabilirsiniz.',
    typeName: (company: string) => `Onaylamak için "${company}" yazın`,
    companyDeleted: (company: string) => `${company} silindi`,
  },
});
