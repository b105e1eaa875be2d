export default {
  requestCode: ({ employee }) => ({ body: { email: employee.email } }),
  verifyCode: ({ employee }) => ({ body: { email: employee.email, code: '123456' } }),
  updateMe: () => ({ body: { displayName: 'New Name' } }),
  createCompany: () => ({ body: { name: 'Kafe', timeZone: 'UTC', currency: 'EUR' } }),
  updateCompany: () => ({ body: { name: 'Renamed', qrMode: 'static' } }),
  joinCompany: () => ({ body: { code: 'AAAAAA' } }),
};
