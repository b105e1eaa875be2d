import { addDays } from '@attendance/domain/calendar';
import { addLeaveType, setEmployment } from '../../leave';

let made = 0;

/** Each is on a day of its own, since some tests take many samples from one workplace. */
function someLeave() {
  const from = addDays('2026-04-01', ++made);
  return { typeId: 'sick', from, to: from };
}

const forOne = ({ employee }) => ({ body: { ...someLeave(), memberId: employee.memberId } });
const forMany = ({ employee }) => ({ body: { ...someLeave(), memberIds: [employee.memberId] } });

async function aboutARequest({ employee }) {
  const { id } = await employee.call('createLeave', { body: someLeave() });
  return { params: { id } };
}

const deciding = async (workplace) => ({ ...(await aboutARequest(workplace)), body: {} });

const typeIds = new WeakMap();

async function account(workplace) {
  if (!typeIds.has(workplace)) typeIds.set(workplace, await addLeaveType(workplace));
  return { id: workplace.employee.memberId, typeId: typeIds.get(workplace) };
}

const setLeaveBalance = async (workplace) => ({
  params: await account(workplace),
  body: { on: '2026-03-01', balance: 5, reason: 'From the old sheet' },
});

export default {
  createLeaveType: () => ({ body: { name: `Study ${++made}`, pay: 'unpaid' } }),
  updateLeaveType: async (workplace) => ({
    params: { id: (await account(workplace)).typeId },
    body: { name: `Study ${++made}` },
  }),
  listLeave: ({ employee }) => ({ query: { month: '2026-03', memberId: employee.memberId } }),
  previewLeave: forOne,
  createLeave: forOne,
  previewLeaveForMany: forMany,
  createLeaveForMany: forMany,
  getLeave: aboutARequest,
  approveLeave: deciding,
  declineLeave: deciding,
  cancelLeave: deciding,
  excuseNoShow: ({ employee }) => ({ body: { memberId: employee.memberId, date: '2026-03-16' } }),
  listLeaveBalances: async (workplace) => ({ query: { memberId: (await account(workplace)).id } }),
  getBalanceStatement: async (workplace) => ({
    params: await account(workplace),
    query: { month: '2026-03' },
  }),
  setLeaveBalance,
  async unsetLeaveBalance(workplace) {
    const input = await setLeaveBalance(workplace);
    await workplace.manager.call('setLeaveBalance', input);
    return { params: { ...input.params, on: input.body.on } };
  },
  getYearlyDays: async (workplace) => ({ params: await account(workplace) }),
  setYearlyDays: async (workplace) => ({
    params: await account(workplace),
    body: { days: 12, from: '2026-01-01' },
  }),
  listFinalBalances: ({ employee }) => ({ params: { id: employee.memberId } }),
  async payOutBalance(workplace) {
    await setEmployment(workplace, { leftOn: '2027-06-30' });
    const params = { id: workplace.employee.memberId, typeId: await addLeaveType(workplace) };
    return { params, body: { amount: '4000', reason: 'Unused leave' } };
  },
};
