const onTuesdays = ({ employee }) => ({ body: { memberId: employee.memberId, weekdays: [2] } });

export default {
  listUnavailability: ({ employee }) => ({ query: { memberId: employee.memberId } }),
  addUnavailability: onTuesdays,
  removeUnavailability: async (workplace) => ({
    params: await workplace.employee.call('addUnavailability', onTuesdays(workplace)),
  }),
};
