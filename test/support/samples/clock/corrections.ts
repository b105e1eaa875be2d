import { punch } from '../../punches';

const reason = 'The phone was dead';
const monday = { startAt: '2026-03-16T09:00:00+03:00', endAt: '2026-03-16T17:00:00+03:00', reason };

const addShift = ({ employee }) => ({ body: { ...monday, memberId: employee.memberId } });
const aShift = async (workplace) =>
  (await workplace.manager.call('addShift', addShift(workplace))).id;
const aboutAShift = (body?) => async (workplace) => ({
  params: { id: await aShift(workplace) },
  body,
});
const aboutARequest =
  (body?) =>
  async ({ employee }) => {
    const { id } = await employee.call('createRequest', {
      body: { ...monday, kind: 'missing_shift' },
    });
    return { params: { id }, body };
  };

export default {
  addShift,
  getShift: aboutAShift(),
  correctShift: aboutAShift({ reason }),
  voidShift: aboutAShift({ reason }),
  async restoreShift(workplace) {
    const input = await aboutAShift({ reason })(workplace);
    await workplace.manager.call('voidShift', input);
    return input;
  },
  listVoidedShifts: ({ employee }) => ({
    query: { month: '2026-03', memberId: employee.memberId },
  }),
  createRequest: async (workplace) => ({
    body: {
      kind: 'correction',
      shiftId: await aShift(workplace),
      endAt: '2026-03-16T18:00:00+03:00',
      reason,
    },
  }),
  listRequests: ({ employee }) => ({ query: { memberId: employee.memberId } }),
  withdrawRequest: aboutARequest(),
  approveRequest: aboutARequest({}),
  declineRequest: aboutARequest({ note: 'We were closed' }),
  acceptShifts: async (workplace) => ({ body: { shiftIds: [await aShift(workplace)], reason } }),
  async dismissRefusedPunch({ employee, manager, currentQr }, server) {
    await employee.refusal('endShift', punch(server, { qrPayload: await currentQr() }));
    const { items } = await manager.call('getReview');
    return { params: { id: items.find(({ kind }) => kind === 'refused_punch').id } };
  },
};
