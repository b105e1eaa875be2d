const week = { from: '2026-03-02', to: '2026-03-08' };

async function workedSunday({ manager, employee: { memberId } }) {
  const times = { startAt: '2026-03-08T05:00+03:00', endAt: '2026-03-08T06:00+03:00' };
  await manager.call('addShift', { body: { memberId, ...times, reason: 'From paper' } });
  return { body: { ...week, people: [{ memberId }] } };
}

export default {
  listTimesheets: () => ({ query: { month: '2026-03' } }),
  listReadyTimesheets: () => ({ query: { month: '2026-03' } }),
  getSignOffs: ({ employee: { memberId } }) => ({ query: { month: '2026-03', memberId } }),
  approveTimesheets: workedSunday,
  async withdrawApproval(workplace) {
    await workplace.manager.call('approveTimesheets', await workedSunday(workplace));
    return { body: { ...week, memberId: workplace.employee.memberId } };
  },
  confirmTimesheet: (workplace) => workedSunday(workplace).then(() => ({ body: week })),
  getClosing: () => ({ query: { month: '2026-03' } }),
  previewRelock: () => ({ query: { through: '2026-02-28' } }),
  async listLockDifferences({ manager }) {
    await manager.call('setLock', { body: { through: '2026-01-31' } });
    return { params: { id: (await manager.call('listLockChanges')).items[0].id } };
  },
};
