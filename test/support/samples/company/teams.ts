const aTeam = async ({ manager }) => ({
  params: { id: (await manager.call('createTeam', { body: { name: 'Kitchen' } })).id },
});

export default {
  createTeam: () => ({ body: { name: 'Kitchen' } }),
  renameTeam: async (workplace) => ({ ...(await aTeam(workplace)), body: { name: 'Canteen' } }),
  deleteTeam: aTeam,
  handOver: ({ employee }) => ({ params: { id: employee.memberId } }),
  setAlertChoices: () => ({ body: { allTeams: true } }),
};
