const NEW_YEAR = { date: '2027-01-01', name: 'Yılbaşı' };
const FORTY_HOURS = {
  from: '2026-04-01',
  rules: [{ kind: 'weekly', afterMinutes: 2400, mult: '1.5' }],
};

export default {
  listRates: ({ employee }) => ({ params: { id: employee.memberId } }),
  setRate: ({ employee }) => ({ params: { id: employee.memberId }, body: { hourlyRate: '100' } }),
  removeRate: async ({ manager, employee: { memberId: id } }) => {
    const { from } = await manager.call('setRate', { params: { id }, body: { hourlyRate: '100' } });
    return { params: { id, from } };
  },
  setPayRules: () => ({ body: FORTY_HOURS }),
  removePayRules: async ({ manager }) => {
    const { from } = await manager.call('setPayRules', { body: FORTY_HOURS });
    return { params: { from } };
  },
  addHoliday: () => ({ body: NEW_YEAR }),
  addHolidays: () => ({ body: { holidays: [NEW_YEAR] } }),
  removeHoliday: async ({ manager }) => {
    const { date } = await manager.call('addHoliday', { body: NEW_YEAR });
    return { params: { date } };
  },
  proposeHolidays: () => ({ query: { country: 'TR', year: 2026 } }),
  getTimesheet: ({ employee }) => ({ query: { month: '2026-03', memberId: employee.memberId } }),
  getReport: () => ({ query: { month: '2026-03' } }),
  previewCost: ({ employee: { memberId } }) => ({
    body: { rate: { memberId, hourlyRate: '120' } },
  }),
  previewUnlock: () => ({ query: { through: '2025-12-31' } }),
  setLock: () => ({ body: { through: '2026-02-28' } }),
};
