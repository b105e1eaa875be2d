const createApiKey = () => ({ body: { name: 'Payroll script', role: 'accountant' } });

export default {
  createApiKey,
  revokeApiKey: async ({ manager }) => ({
    params: { id: (await manager.call('createApiKey', createApiKey())).id },
  }),
};
