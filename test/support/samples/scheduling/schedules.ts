import { NINE_TO_FIVE, weekOfHours } from '../../working-hours';

const EVERY_OTHER_DAY = { name: 'Every other day', days: [[NINE_TO_FIVE], []] };
const newPattern = (manager) => manager.call('createPattern', { body: EVERY_OTHER_DAY });
const ownWeek = ({ employee }) => ({
  params: { id: employee.memberId },
  body: { from: '2026-03-17', days: weekOfHours() },
});

export default {
  listSchedules: ({ employee }) => ({ query: { memberId: employee.memberId } }),
  setSchedule: () => ({ body: { days: weekOfHours() } }),
  setMemberSchedule: ownWeek,
  async removeSchedule({ manager, employee }) {
    await manager.call('setMemberSchedule', ownWeek({ employee }));
    return { params: { from: '2026-03-17' }, query: { memberId: employee.memberId } };
  },
  createPattern: () => ({ body: EVERY_OTHER_DAY }),
  updatePattern: async ({ manager }) => ({
    params: await newPattern(manager),
    body: { name: 'Odd days' },
  }),
  async removePatternEdit({ manager, employee }) {
    const params = { ...(await newPattern(manager)), from: '2027-04-05' };
    await manager.call('assignPattern', { params, body: { memberIds: [employee.memberId] } });
    await manager.call('updatePattern', { params, body: { days: [[], []], from: params.from } });
    return { params };
  },
  archivePattern: async ({ manager }) => ({ params: await newPattern(manager) }),
  assignPattern: async ({ manager, employee }) => ({
    params: await newPattern(manager),
    body: { memberIds: [employee.memberId] },
  }),
  getRota: () => ({ query: { from: '2026-03-16' } }),
  changeDay: ({ employee }) => ({
    params: { id: employee.memberId, date: '2026-03-18' },
    body: { blocks: [NINE_TO_FIVE] },
  }),
  setAbsence: ({ employee }) => ({
    params: { id: employee.memberId },
    body: { from: '2026-03-18', to: '2026-03-20', kind: 'leave' },
  }),
};
