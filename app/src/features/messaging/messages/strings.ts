import { translated } from '#i18n';

export const strings = translated({
  en: {
    sections: { announcements: 'Announcements', issues: 'Issues', alerts: 'Alerts' },
    unread: 'Unread',
    showOlder: 'Show older',
    title: 'Title',

    newAnnouncement: 'New announcement',
    announcementForm: {
      body: 'Message',
      note: 'Everyone in the company sees it, and gets a notification.',
      send: 'Publish',
      sent: 'Announcement published',
    },
    markAllRead: 'Mark all as read',
    readBy: (count: number) => (count === 0 ? 'Not read yet' : `Read by ${count}`),
    delete: 'Delete',
    deleteTitle: (title: string) => `Delete “${title}”?`,
    deleteBody: 'It disappears for everyone. Notifications already sent stay on their devices.',
    noAnnouncements: 'No announcements yet',
    noAnnouncementsForEmployee: 'News from your managers will appear here.',
    noAnnouncementsForManager:
      'Publish one to reach the whole team, and see how many have read it.',

    reportIssue: 'Report issue',
    issueForm: {
      body: 'What happened?',
      note: 'Only managers see it, with your name.',
      send: 'Send',
      sent: 'Sent to your managers',
    },
    show: 'Show',
    allIssues: 'All issues',
    status: { open: 'Open', in_progress: 'In progress', resolved: 'Resolved' },
    mark: { open: 'Reopen', in_progress: 'Mark in progress', resolved: 'Mark resolved' },
    noIssues: 'No issues',
    noIssuesForEmployee: 'If something is wrong at work, report it and follow its status here.',
    noIssuesForManager: 'Problems that employees report will appear here.',
    noneWithStatus: 'No issues with this status',
    noneWithStatusBody: 'Choose another status to see the rest.',

    noAlerts: 'No alerts',
    noAlertsForEmployee: 'Automatic check-outs and changes to your hours will appear here.',
    noAlertsForManager: 'Zone exits, forgotten check-outs and refused punches will appear here.',
  },
  tr: {
    sections: { announcements: 'Duyurular', issues: 'Sorunlar', alerts: 'Uyarılar' },
    unread: 'Okunmadı',
    showOlder: 'Daha eskileri göster',
    title: 'Başlık',

    newAnnouncement: 'Yeni duyuru',
    announcementForm: {
      body: 'Mesaj',
      note: 'Şirketteki herkes görür ve bildirim alır.',
      send: 'Yayımla',
      sent: 'Duyuru yayımlandı',
    },
    markAllRead: 'Tümünü okundu say',
    readBy: (count: number) => (count === 0 ? 'Henüz okunmadı' : `${count} kişi okudu`),
    delete: 'Sil',
    deleteTitle: (title: string) => `“${title}” silinsin mi?`,
    deleteBody: 'Duyuru herkesten kaldırılır. Gönderilmiş bildirimler cihazlarda kalır.',
    noAnnouncements: 'Henüz duyuru yok',
    noAnnouncementsForEmployee: 'Yöneticilerinizin duyuruları burada görünür.',
    noAnnouncementsForManager: 'Bir duyuruyla tüm ekibe ulaşın, kaç kişinin okuduğunu görün.',

    reportIssue: 'Sorun bildir',
    issueForm: {
      body: 'Ne oldu?',
      note: 'Adınızla birlikte yalnızca yöneticiler görür.',
      send: 'Gönder',
      sent: 'Yöneticilerinize iletildi',
    },
    show: 'Göster',
    allIssues: 'Tüm sorunlar',
    status: { open: 'Açık', in_progress: 'İşlemde', resolved: 'Çözüldü' },
    mark: { open: 'Yeniden aç', in_progress: 'İşleme al', resolved: 'Çözüldü olarak işaretle' },
    noIssues: 'Bildirilen sorun yok',
    noIssuesForEmployee: 'İş yerinde bir aksaklık varsa bildirin, durumunu buradan izleyin.',
    noIssuesForManager: 'Çalışanların bildirdiği sorunlar burada görünür.',
    noneWithStatus: 'Bu durumda olan sorun yok',
    noneWithStatusBody: 'Diğerlerini görmek için başka bir durum seçin.',

    noAlerts: 'Uyarı yok',
    noAlertsForEmployee: 'Otomatik çıkışlar ve saatlerinizdeki değişiklikler burada görünür.',
    noAlertsForManager:
      'Bölgeden ayrılanlar, unutulan çıkışlar ve reddedilen kayıtlar burada görünür.',
  },
});
