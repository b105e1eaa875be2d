const march = () => ({ query: { month: '2026-03' } });

export default {
  getUnsettled: () => ({ query: { from: '2026-03-01', to: '2026-03-31' } }),
  getReportCsv: march,
  getPayrollCsv: march,
  getWorkbook: march,
  printTimesheets: march,
  printTimesheet: ({ employee }) => ({ query: { month: '2026-03', memberId: employee.memberId } }),
};
