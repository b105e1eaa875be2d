import { addDays } from '@attendance/domain/calendar';
import { partnerOf } from '../../cover';

const block = { start: '10:00', end: '14:00' };
let made = 0;

/** Each is on a day of its own, since some tests take many samples from one workplace. */
const someDate = ({ freeFrom = '2027-01-01' }) => addDays(freeFrom, 2 * ++made);

const onTuesdays = ({ employee }) => ({ body: { memberId: employee.memberId, weekdays: [2] } });

/** For the first team, if there is one, since a supervisor changes only their own teams'. */
async function newShift(workplace) {
  const [team] = (await workplace.manager.call('listTeams')).items;
  return { body: { date: someDate(workplace), block, teamId: team?.id, offered: true } };
}

const aboutAShift = async (workplace) => ({
  params: await workplace.manager.call('createOpenShift', await newShift(workplace)),
});

async function forEveryone(workplace) {
  const body = { date: someDate(workplace), block, offered: true };
  return { date: body.date, params: await workplace.manager.call('createOpenShift', { body }) };
}

async function rostered(workplace, { memberId }) {
  const date = someDate(workplace);
  await workplace.manager.call('changeDay', {
    params: { id: memberId, date },
    body: { blocks: [block] },
  });
  return date;
}

async function offSick(workplace) {
  const { memberId } = workplace.employee;
  const from = await rostered(workplace, workplace.employee);
  await workplace.manager.call('createLeave', {
    body: { memberId, typeId: 'sick', from, to: from },
  });
  return { memberId, from, to: from };
}

async function newSwap(workplace) {
  const { memberId: withMemberId } = await partnerOf(workplace);
  return { body: { date: await rostered(workplace, workplace.employee), withMemberId } };
}

async function aboutASwap(workplace) {
  const { id } = await workplace.employee.call('createSwap', await newSwap(workplace));
  return { params: { id }, body: {} };
}

export default {
  listUnavailability: ({ employee }) => ({ query: { memberId: employee.memberId } }),
  addUnavailability: onTuesdays,
  removeUnavailability: async (workplace) => ({
    params: await workplace.employee.call('addUnavailability', onTuesdays(workplace)),
  }),
  async revokeCalendarAddress({ employee }) {
    await employee.call('issueCalendarAddress');
    return {};
  },
  async getCalendar({ employee }) {
    const { path } = await employee.call('issueCalendarAddress');
    return { params: { token: path.split('/')[2] } };
  },

  createOpenShift: newShift,
  updateOpenShift: async (workplace) => ({
    ...(await aboutAShift(workplace)),
    body: { needsApproval: false },
  }),
  removeOpenShift: aboutAShift,
  giveOpenShift: async (workplace) => ({
    params: (await forEveryone(workplace)).params,
    body: { memberId: workplace.employee.memberId },
  }),
  listUncoveredShifts: async (workplace) => ({ query: await offSick(workplace) }),
  openUncoveredShifts: async (workplace) => ({ body: await offSick(workplace) }),
  listCandidates: async (workplace) => ({ params: (await forEveryone(workplace)).params }),
  async fillOpenShifts(workplace) {
    const { date } = await forEveryone(workplace);
    return { body: { from: date, to: date } };
  },
  claimOpenShift: async (workplace) => ({ params: (await forEveryone(workplace)).params }),

  listSwapOptions: async (workplace) => ({
    query: { date: await rostered(workplace, workplace.employee) },
  }),
  async createSwap(workplace) {
    // Whoever calls is then in the first team, if there is one.
    const [team] = (await workplace.manager.call('listTeams')).items;
    const input = await newSwap(workplace);
    const params = { id: input.body.withMemberId };
    if (team) await workplace.manager.call('updateMember', { params, body: { teamId: team.id } });
    return input;
  },
  acceptSwap: aboutASwap,
  async approveSwap(workplace) {
    const input = await aboutASwap(workplace);
    await (await partnerOf(workplace)).call('acceptSwap', input);
    return input;
  },
  async approveClaim(workplace) {
    const { params } = await forEveryone(workplace);
    const { id } = await workplace.employee.call('claimOpenShift', { params });
    return { params: { id }, body: {} };
  },
  declineCoverRequest: aboutASwap,
  withdrawCoverRequest: aboutASwap,
};
