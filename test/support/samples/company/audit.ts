export default {
  listAuditEntries: ({ employee }) => ({ query: { memberId: employee.memberId } }),
  getAuditCsv: () => ({ query: { month: '2026-03' } }),
};
