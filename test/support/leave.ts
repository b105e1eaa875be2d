let made = 0;

export const yearly = (days = 20, rest = {}) => ({
  kind: 'yearly',
  on: '01-01',
  from: '2026-01-01',
  steps: [{ afterYears: 0, days }],
  ...rest,
});

/** Paid, with 20 days each January, unless the body says otherwise. Returns its id. */
export async function addLeaveType({ manager }, body = {}) {
  const type = { name: `Annual ${++made}`, pay: 'paid', accrual: yearly(), ...body };
  return (await manager.call('createLeaveType', { body: type })).id;
}

export const setEmployment = ({ manager, employee }, body, { memberId } = employee) =>
  manager.call('updateMember', { params: { id: memberId }, body });

export async function balanceOf(person, typeId, query = {}) {
  const { items } = await person.call('listLeaveBalances', { query });
  return items.find((item) => item.typeId === typeId).balance;
}
