import { HOUR, MINUTE, SECOND } from '@attendance/domain/calendar';
import { beforeEach, expect, it } from 'vitest';
import { readDisplaysOfCodes } from '../../../server/src/features/clock/displays/reserve-codes';
import { pairDisplay } from '../../support/door';
import { locationStart, punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
let workplace, employee, display, reserveCode;

beforeEach(async () => {
  workplace = await openWorkplace(server);
  ({ employee } = workplace);
  display = await pairDisplay(server, workplace);
  reserveCode = await display.stockUp();
  await stayInContact(2 * MINUTE);
});

async function stayInContact(duration) {
  for (let passed = 0; passed < duration; passed += 30 * SECOND) {
    await display.checkIn();
    server.clock.advance(30 * SECOND);
  }
}
const scan = (qrPayload) => locationStart(server, { method: 'qr', qrPayload });

it('refuses a reserve code while the display is in contact, even as the minute turns', async () => {
  expect(server.clock.now() % MINUTE).toBe(0);
  expect(await employee.refusal('startShift', scan(reserveCode()))).toBe('qr_invalid');
});

it('takes both ordinary codes that a display is handed, with no flag', async () => {
  const { payloads } = await display.checkIn();
  await employee.call('startShift', scan(payloads[0]));
  server.clock.advance(MINUTE);
  const shift = await employee.call('endShift', punch(server, { qrPayload: payloads[1] }));
  expect(shift).toMatchObject({ state: 'closed', flags: [] });
});

it('flags a shift that starts on a reserve code, whatever it ends on', async () => {
  server.clock.advance(12 * HOUR);
  await employee.call('startShift', scan(reserveCode()));
  server.clock.advance(HOUR);
  const shift = await employee.call(
    'endShift',
    punch(server, { qrPayload: await workplace.currentQr() }),
  );
  expect(shift).toMatchObject({ flags: ['offline_code'], needsReview: true });
});

it("takes the last minute's reserve code for an end, and none older or still to come", async () => {
  await employee.call('startShift', locationStart(server));
  server.clock.advance(HOUR);
  const qrPayload = reserveCode();
  for (const step of [-MINUTE, 3 * MINUTE]) {
    server.clock.advance(step);
    expect(await employee.refusal('endShift', punch(server, { qrPayload }))).toBe('qr_invalid');
  }
  server.clock.advance(-MINUTE);
  expect((await employee.call('endShift', punch(server, { qrPayload }))).flags).toEqual([
    'offline_code',
  ]);
});

it('judges a scan that arrives after the outage by whether its own minute was in it', async () => {
  const backdated = scan(reserveCode());
  server.clock.advance(HOUR + 5 * SECOND);
  const justBeforeReconnecting = scan(reserveCode());
  server.clock.advance(5 * SECOND);
  await stayInContact(3 * MINUTE);

  expect(await employee.refusal('startShift', backdated)).toBe('qr_invalid');
  expect(await employee.refusal('startShift', scan(reserveCode()))).toBe('qr_invalid');
  expect((await employee.call('startShift', justBeforeReconnecting)).flags).toEqual([
    'sent_late',
    'offline_code',
  ]);
});

it('counts a display whose replies are all lost as out of contact', async () => {
  const { issuedAt: received } = await display.checkIn();
  for (let minute = 0; minute < 4; minute++) {
    server.clock.advance(MINUTE);
    await display.call('checkInDisplay', { body: { received } });
  }
  expect((await employee.call('startShift', scan(reserveCode()))).flags).toEqual(['offline_code']);
});

it("does not let a silent display vouch for another's codes", async () => {
  const silent = await pairDisplay(server, workplace);
  const relabelled = reserveCode().replace(display.id, silent.id);
  expect(await employee.refusal('startShift', scan(relabelled))).toBe('qr_invalid');
});

it.each([
  ['the display is revoked', (manager, params) => manager.call('revokeDisplay', { params })],
  [
    'another device is paired',
    async (manager, params) =>
      server.nobody.call('pairDisplay', {
        body: await manager.call('issuePairingCode', { params }),
      }),
  ],
  [
    'the company uses a static code',
    (manager) => manager.call('updateCompany', { body: { qrMode: 'static' } }),
  ],
])('voids the reserve once %s', async (_, change) => {
  await change(workplace.manager, { id: display.id });
  server.clock.advance(HOUR);
  expect(await employee.refusal('startShift', scan(reserveCode()))).toBe('qr_invalid');
});

it("calls another company's reserve code by its name", async () => {
  const { employee: stranger } = await openWorkplace(server);
  server.clock.advance(HOUR);
  expect(await stranger.refusal('startShift', scan(reserveCode()))).toBe('wrong_company');
});

it('needs no database to tell that an ordinary code is no reserve code', async () => {
  const scan = { companyId: workplace.company.id, qrPayload: await workplace.currentQr() };
  expect(await readDisplaysOfCodes(null, [scan])).toEqual([]);
});
