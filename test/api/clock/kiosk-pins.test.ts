import { DAY, MINUTE } from '@attendance/domain/calendar';
import { beforeEach, expect, it } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { kioskPins } from '../../../server/src/db';
import { givePin, kioskPunch, pairDisplay, PIN } from '../../support/door';
import { serverForFile } from '../../support/server-for-file';
import { startTestServer } from '../../support/test-server';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
let workplace, manager, kiosk, memberId;

beforeEach(async () => {
  workplace = await openWorkplace(server);
  ({ manager } = workplace);
  ({ memberId } = workplace.employee);
  kiosk = await pairDisplay(server, workplace, { kiosk: true });
  await givePin(workplace, memberId);
});

const start = (pin = PIN, id = memberId) => kioskPunch(id, 'start', { pin });
const tryWrongPins = (count, id = memberId) =>
  Promise.all(
    Array.from({ length: count }, () => kiosk.refusal('punchAtKiosk', start('0000', id))),
  );
const isLetIn = async (...attempt) => (await kiosk.send('punchAtKiosk', start(...attempt))).ok;

async function addWithPin(body) {
  const { id } = await manager.call('addMember', { body });
  await givePin(workplace, id);
  return id;
}

it('allows a person five wrong PINs in 15 minutes and ten in a day, over all displays', async () => {
  const other = await pairDisplay(server, workplace, { kiosk: true });
  expect((await tryWrongPins(8)).filter((code) => code === 'pin_wrong')).toHaveLength(5);
  const locked = await other.send('punchAtKiosk', start());
  expect([locked.status, locked.headers.get('retry-after')]).toEqual([429, '900']);

  server.clock.advance(15 * MINUTE);
  expect(await tryWrongPins(5)).toEqual(Array(5).fill('pin_wrong'));
  server.clock.advance(15 * MINUTE);
  expect(await kiosk.refusal('punchAtKiosk', start())).toBe('rate_limited');
  server.clock.advance(DAY);
  expect(await isLetIn()).toBe(true);
});

it('lets a locked-out person in once a manager resets the PIN', async () => {
  await tryWrongPins(5);
  await givePin(workplace, memberId, '0007');
  expect(await kiosk.refusal('punchAtKiosk', start())).toBe('pin_wrong');
  expect(await isLetIn('0007')).toBe(true);
});

it('lets everyone else in after 30 wrong PINs at a display', async () => {
  for (const letter of 'ABCDEF') await tryWrongPins(5, await addWithPin({ displayName: letter }));
  expect(await isLetIn()).toBe(true);
});

it('tells the manager that a saved punch had been tried with a wrong PIN', async () => {
  const { body } = start('0000');
  expect(await kiosk.refusal('punchAtKiosk', { body })).toBe('pin_wrong');
  await kiosk.call('handInKioskPunch', { body: { ...body, at: server.clock.iso() } });
  const { items } = await manager.call('listRequests', { query: { memberId } });
  expect(items).toMatchObject([{ kind: 'kiosk_wrong_pin', status: 'open' }]);
});

it('takes the same punch again with the right PIN', async () => {
  const { body } = start('0000');
  await kiosk.refusal('punchAtKiosk', { body });
  expect(await kiosk.call('punchAtKiosk', { body: { ...body, pin: PIN } })).toMatchObject({
    endAt: null,
  });
});

it('numbers namesakes whom no payroll id tells apart, alike on the kiosk and the slips', async () => {
  const ids = [];
  for (const payrollId of [undefined, 'A-0001', 'B-0001']) {
    const { memberId: id } = await workplace.hire('Can Işık');
    if (payrollId) await manager.call('updateMember', { params: { id }, body: { payrollId } });
    ids.push(id);
    server.clock.advance(MINUTE);
  }
  const { items: slips } = await manager.call('drawPins', { body: { memberIds: ids } });
  const { items } = await kiosk.call('listKioskPeople');
  for (const list of [slips, items])
    expect(ids.map((id) => list.find((person) => person.id === id).hint)).toEqual([
      '#1',
      '#2',
      '#3',
    ]);
});

it("stores PINs salted, and useless without the server's secret", async () => {
  await givePin(workplace, manager.memberId);
  const hashes = (await server.db.select().from(kioskPins)).map(({ pinHash }) => pinHash);
  expect(new Set(hashes).size).toBe(hashes.length);

  const { databaseUrl, clock } = server;
  const copy = await startTestServer({
    databaseUrl,
    clock,
    services: { secret: 'another secret' },
  });
  const refusal = await new ApiCaller(copy.url, kiosk.token)
    .refusal('punchAtKiosk', start())
    .finally(() => copy.close());
  expect(refusal).toBe('pin_wrong');
});

it.each(['123', '12345', '12a4'])('refuses %s as a PIN', async (pin) => {
  const { errors } = await manager.problem('setPin', { params: { id: memberId }, body: { pin } });
  expect(errors).toMatchObject([{ field: 'pin', reason: 'not_a_pin' }]);
});

it('draws working PINs for those named, and leaves the rest alone', async () => {
  const { items } = await manager.call('drawPins', { body: { memberIds: [manager.memberId] } });
  expect(items).toMatchObject([{ displayName: 'Meral Yılmaz' }]);
  expect(await isLetIn(items[0].pin, manager.memberId)).toBe(true);
  expect(await isLetIn()).toBe(true);
});

it('lists only people with a PIN, and adds a hint only to tell namesakes apart', async () => {
  await manager.call('removePin', { params: { id: memberId } });
  await addWithPin({ displayName: 'Can Işık', payrollId: 'TR-100001' });
  await addWithPin({ displayName: 'Can Işık', payrollId: 'TR-100002' });
  await addWithPin({ displayName: 'Elif', payrollId: 'TR-100003' });

  const { items } = await kiosk.call('listKioskPeople');
  expect(new Set(items.map(({ displayName, hint = '' }) => displayName + hint))).toEqual(
    new Set(['Can Işık0001', 'Can Işık0002', 'Elif']),
  );
  expect((await manager.call('listPins', { query: { memberId } })).items).toEqual([
    { memberId, hasPin: false },
  ]);
});
