const query = { month: '2026-03', layout: 'summary' };

export default {
  getPayrollFile: () => ({ query: { ...query, draft: true } }),
  previewPayrollFile: () => ({ query }),
  setPayrollSettings: () => ({
    body: { layout: 'adp', companyCode: 'XYZ', codes: { ordinary: 'R' } },
  }),
  setPayrollName: ({ employee }) => ({
    params: { id: employee.memberId },
    body: { firstName: 'Ayşe', lastName: 'Işık' },
  }),
};
