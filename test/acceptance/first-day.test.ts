import { expect, it } from 'vitest';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { readQr } from './browser/read-qr';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

const query = { month: '2026-03' };
const STAFF = ['Can Demir', 'Elif Şahin', ...Array.from({ length: 198 }, (_, n) => `Usta ${n}`)];

async function importStaff(desk) {
  await desk.open('/team/import');
  const rows = ['Ad Soyad;Saatlik Ücret', ...STAFF.map((name) => `${name};120,50`)];
  await desk.giveFile('Choose a file', 'staff.csv', Buffer.from(rows.join('\n')));
  await desk.tap('Import 200 people');
  await desk.see('200 added, 0 changed');
}

async function punchAtKiosk(door, name, pin, action, ...receipt) {
  await door.tap('No phone? Punch here');
  if (action === 'Start shift') await door.tap(name[0]);
  else await door.type('Search', name.slice(0, 3).toLowerCase());
  await door.tap(name);
  if (!pin) await door.see('No PIN while offline');
  for (const digit of pin ?? '') await door.tap(digit);
  await door.tap(action);
  await door.see(...receipt);
  await door.page.reload();
}

it('gets every shift right on a first day when the door display is cut off for an hour', async () => {
  const { manager, employee, zone, currentQr } = await openWorkplace(server);
  await manager.call('setRate', { params: { id: employee.memberId }, body: { hourlyRate: '100' } });
  const desk = await stage.as(manager, DESK);
  const door = await stage.freshInstall({ ...DESK, serviceWorkers: 'allow' });
  const timeIs = (time) => {
    server.clock.set(`2026-03-17T${time}:50+03:00`);
    return door.page.clock.setFixedTime(server.clock.now());
  };
  // The phone shows a punch before it is sent, and the clock must not leap while it is on its way.
  const untilPhoneShiftIs = (state) =>
    expect.poll(() => employee.call('listShifts', { query })).toMatchObject({ items: [{ state }] });

  await timeIs('09:00');
  await importStaff(desk);

  await desk.open('/setup/displays');
  await desk.tap('Add a display');
  await desk.tap('Get a pairing code');
  const code = await desk.read(/^\w{5}-\w{5}$/);
  await desk.tap('Kiosk');
  await desk.tap('Kiosk PINs');
  await desk.tap('Make PINs');
  await desk.see('202 new PINs, shown only this once');
  await desk.expectAccessible();
  const slips = await desk.page.getByRole('main').last().innerText();
  const pinOf = (name) => new RegExp(`${name}\\s+(\\d{4})`).exec(slips)[1];

  await door.open('/pair');
  await door.type('Pairing code', code.toLowerCase());
  await door.tap('Pair this device');
  await door.see('Atölye', '09:00', 'Tuesday 17 March');
  expect(await readQr(door)).toBe(await currentQr());
  await door.page.evaluate(() => navigator.serviceWorker.ready);
  await punchAtKiosk(door, 'Can Demir', pinOf('Can Demir'), 'Start shift', 'Started at 09:00');

  await door.setOffline(true);
  await timeIs('09:20');
  await punchAtKiosk(
    door,
    'Elif Şahin',
    null,
    'Start shift',
    'Start at 09:20 saved',
    /a manager approves/,
  );
  await door.see('This display is offline', /it has codes until 21:15/);
  const phone = await stage.as(employee);
  await phone.standAt(metresFromDepo(10));
  await phone.scan('Scan QR to start', await readQr(door));
  await untilPhoneShiftIs('open');
  await timeIs('09:55');
  await punchAtKiosk(door, 'Can Demir', null, 'End shift', 'End at 09:55 saved');
  await door.see(/2 punches are saved here/);

  await timeIs('10:00');
  await door.setOffline(false);
  await door.dontSee(/saved here/);
  await timeIs('17:00');
  await punchAtKiosk(
    door,
    'Elif Şahin',
    pinOf('Elif Şahin'),
    'End shift',
    /left your hours unclear/,
  );
  await expect.poll(() => readQr(door)).toBe(await currentQr());
  await phone.scan('Scan QR to end', await currentQr());
  await untilPhoneShiftIs('closed');

  await desk.open('/review');
  await desk.see('3 to decide');
  for (const decision of [/^Approve: .*09:55$/, 'Approve: 09:20–17:00', 'Accept as it is']) {
    await desk.tap(decision);
    await desk.dontSee(decision);
  }
  await desk.see('Nothing needs a decision');

  const { rows } = await manager.call('getReport', { query });
  const worked = rows.filter((row) => row.workedMinutes > 0);
  expect(rows).toHaveLength(201);
  expect(worked.map((row) => [row.employee, row.workedMinutes])).toEqual([
    ['Ayşe', 460],
    ['Can Demir', 55],
    ['Elif Şahin', 460],
  ]);
  const shifts = await Promise.all(
    worked.map(({ memberId }) => manager.call('listShifts', { query: { ...query, memberId } })),
  );
  const settled = { zoneId: zone.id, state: 'closed', needsReview: false };
  expect(shifts.flatMap(({ items }) => items)).toMatchObject([
    { ...settled, startMethod: 'qr', flags: ['offline_code'] },
    { ...settled, startMethod: 'kiosk' },
    settled,
  ]);
});
