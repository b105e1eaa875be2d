import { routes, scopeOf } from '@attendance/contract';
import { MINUTE, toIso } from '@attendance/domain/calendar';
import { partnerOf } from './cover';
import { givePin, pairDisplay } from './door';
import { locationStart, punch } from './punches';
import { sampleInput } from './samples';
import { signUp } from './workplace';

async function onShift({ manager, employee, currentQr }, server) {
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  await employee.call('startShift', locationStart(server));
  return { body: { qrPayload: await currentQr() } };
}

async function checkedOut({ employee }, server) {
  const minutesAgo = (minutes) => ({ at: toIso(server.clock.now() - minutes * MINUTE) });
  await employee.call('startShift', locationStart(server, minutesAgo(90)));
  await employee.call('exitZone', punch(server, minutesAgo(30)));
}

/** The caller, state and fields without which a route would refuse even its sample. */
const PREPARATIONS = {
  endShift: onShift,
  exitZone: onShift,
  takeBreak: onShift,
  switchJob: onShift,
  pingPresence: onShift,
  giveActualEnd: checkedOut,
  giveActualEndAtKiosk: checkedOut,
  createCompany: async (_, server) => ({ caller: await signUp(server, 'Can') }),
  joinCompany: async ({ manager }, server) => ({
    caller: await signUp(server, 'Can'),
    body: await manager.call('getInvite'),
  }),
  async verifyCode({ employee: { email } }, server) {
    await server.nobody.call('requestCode', { body: { email } });
    return { body: { code: server.mailbox.latestCodeFor(email) } };
  },
  async pairDisplay(workplace, server) {
    const { id } = await pairDisplay(server, workplace);
    return { body: await workplace.manager.call('issuePairingCode', { params: { id } }) };
  },
  restoreCompany: ({ manager }) => manager.call('deleteCompany').then(() => ({ caller: manager })),
  acceptSwap: async (workplace) => ({ caller: await partnerOf(workplace) }),
  declineCoverRequest: ({ manager }) => ({ caller: manager }),
  printTimesheet: ({ manager }) => ({ caller: manager }),
  removePin: (workplace) => givePin(workplace, workplace.employee.memberId),
  async acceptShifts(workplace, server) {
    const { manager, employee, currentQr } = workplace;
    await employee.call(
      'startShift',
      locationStart(server, { at: toIso(server.clock.now() - 90 * MINUTE) }),
    );
    await employee.call('endShift', punch(server, { qrPayload: await currentQr() }));
    await manager.call('setPayRules', { body: { from: '2026-03-01', rules: [] } });
    const { items } = await manager.call('getReview');
    return { body: { shiftIds: items.filter(({ kind }) => kind === 'shift').map(({ id }) => id) } };
  },
  acceptOffer: ({ employee }) => employee.call('leaveCompany'),
  async confirmTakeover({ manager }, server) {
    const claimant = await signUp(server, 'Can');
    const { email, displayName } = claimant;
    const { id } = await manager.call('addMember', { body: { email, displayName } });
    await manager.call('addShift', await sampleInput('addShift', { employee: { memberId: id } }));
    await claimant.call('acceptOffer', { params: { id } });
    return { params: { id } };
  },
};

/** A caller and an input that the route will grant, once. */
export async function grantedCall(name, workplace, server) {
  const { access } = routes[name];
  const isForEmployees = ['user', 'member'].includes(access);
  const admitted =
    access === 'display'
      ? await pairDisplay(server, workplace, { kiosk: true })
      : ({ anyone: server.nobody }[access] ??
        workplace[isForEmployees || scopeOf('employee', access) ? 'employee' : 'manager']);
  const prepared = await PREPARATIONS[name]?.(workplace, server);
  const sample = await sampleInput(name, workplace, server);
  const { caller = admitted, params = sample.params, body } = prepared ?? {};
  return {
    caller,
    sample: { ...sample, params, body: body ? { ...sample.body, ...body } : sample.body },
  };
}
