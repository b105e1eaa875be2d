export default {
  listAuditEntries: ({ employee }) => ({ query: { memberId: employee.memberId } }),
};
