import { punch } from '../../punches';

const body = { title: 'Broken heater', body: 'It is cold in the depot.' };

const anAnnouncement = async ({ manager }) => ({
  params: { id: (await manager.call('publishAnnouncement', { body })).id },
});

export default {
  publishAnnouncement: () => ({ body }),
  deleteAnnouncement: anAnnouncement,
  markAnnouncementRead: anAnnouncement,
  reportIssue: () => ({ body }),
  setIssueStatus: async ({ employee }) => ({
    params: { id: (await employee.call('reportIssue', { body })).id },
    body: { status: 'resolved' },
  }),
  async markAlertsRead({ employee, currentQr }, server) {
    await employee.refusal('endShift', punch(server, { qrPayload: await currentQr() }));
    return { params: { id: (await employee.call('listAlerts')).items[0].id } };
  },
  registerPushDevice: () => ({ body: { platform: 'android', token: 'a-token' } }),
  setReminders: () => ({ body: { notStarted: false } }),
};
