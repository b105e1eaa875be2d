import { givePin, kioskPunch, pairDisplay, PIN } from '../../door';
import { actualEnd } from '../../punches';

const ofDisplay = async (workplace, server) => ({
  params: { id: (await pairDisplay(server, workplace)).id },
});

async function start(workplace, server) {
  await givePin(workplace, workplace.employee.memberId);
  return kioskPunch(workplace.employee.memberId, 'start', { at: server.clock.iso() });
}

export default {
  addDisplay: ({ zone }) => ({ body: { name: 'Back door', zoneId: zone.id } }),
  updateDisplay: async (...place) => ({ ...(await ofDisplay(...place)), body: { kiosk: true } }),
  revokeDisplay: ofDisplay,
  issuePairingCode: ofDisplay,
  pairDisplay: () => ({ body: { code: 'AAAAA-AAAAA' } }),
  checkInDisplay: () => ({ body: {} }),
  drawPins: ({ employee }) => ({ body: { memberIds: [employee.memberId] } }),
  setPin: ({ employee }) => ({ params: { id: employee.memberId }, body: { pin: PIN } }),
  removePin: ({ employee }) => ({ params: { id: employee.memberId } }),
  punchAtKiosk: start,
  giveActualEndAtKiosk: async (workplace, server) =>
    actualEnd(server, (await start(workplace, server)).body),
  handInKioskPunch: start,
};
