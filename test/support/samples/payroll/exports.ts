const march = () => ({ query: { month: '2026-03' } });

export default {
  getReportCsv: march,
  getPayrollCsv: march,
  getWorkbook: march,
  printTimesheets: march,
  printTimesheet: ({ employee }) => ({ query: { month: '2026-03', memberId: employee.memberId } }),
};
