import { MINUTE } from '@attendance/domain/calendar';
import { beforeEach, expect, it } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { dumpDatabase } from '../../support/database-dump';
import { pairDisplay } from '../../support/door';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
let workplace, manager;

beforeEach(async () => {
  workplace = await openWorkplace(server);
  ({ manager } = workplace);
});

async function newCode() {
  const params = await manager.call('addDisplay', {
    body: { name: 'Gate', zoneId: workplace.zone.id },
  });
  return (await manager.call('issuePairingCode', { params })).code;
}
const refusalOf = (body) => server.nobody.refusal('pairDisplay', { body });

it('pairs one device with a code, however it is typed, and stores neither code nor credential', async () => {
  const code = await newCode();
  const whileUnused = await dumpDatabase(server.db, workplace.company.id);
  const body = { code: ` ${code.toLowerCase().replace('-', ' ')} ` };

  const responses = await Promise.all(
    [1, 2, 3].map(() => server.nobody.send('pairDisplay', { body })),
  );
  const paired = responses.filter((response) => response.ok);
  expect(paired).toHaveLength(1);

  const { token } = await paired[0].json();
  const door = await new ApiCaller(server.url, token).call('checkInDisplay', { body: {} });
  expect(door).toMatchObject({ name: 'Gate', kiosk: false, company: { name: 'Atölye' } });
  expect(door.payloads[0]).toBe(await workplace.currentQr());
  expect(whileUnused).not.toContain(code.slice(0, 5));
  expect(await dumpDatabase(server.db, workplace.company.id)).not.toContain(token);
});

it('lets a code expire after ten minutes', async () => {
  const code = await newCode();
  server.clock.advance(10 * MINUTE);
  expect(await refusalOf({ code })).toBe('pairing_code_invalid');
});

it('still pairs after many wrong codes', async () => {
  const code = await newCode();
  const wrong = ['-', ...Array.from({ length: 40 }, (_, n) => `AAAAAAAA${n}`)];
  const refusals = await Promise.all(wrong.map((guess) => refusalOf({ code: guess })));
  expect(new Set(refusals)).toEqual(new Set(['pairing_code_invalid']));
  expect((await server.nobody.send('pairDisplay', { body: { code } })).status).toBe(200);
});

it('signs out whoever used the device, but only when the pairing succeeds', async () => {
  const code = await newCode();
  await refusalOf({ code: 'WRONG', sessionToken: manager.token });
  expect((await manager.send('getMe')).status).toBe(200);

  await server.nobody.call('pairDisplay', { body: { code, sessionToken: manager.token } });
  expect((await manager.send('getMe')).status).toBe(401);
});

it('tells when a display was last heard from, until it is revoked', async () => {
  const display = await pairDisplay(server, workplace);
  server.clock.advance(5 * MINUTE);
  await display.checkIn();
  server.clock.advance(5 * MINUTE);
  expect((await manager.call('listDisplays')).items).toMatchObject([
    { name: 'Front door', zoneName: 'Depo', lastSeenAt: '2026-03-17T06:05:00.000Z' },
  ]);

  await manager.call('revokeDisplay', { params: { id: display.id } });
  expect(await display.refusal('checkInDisplay', { body: {} })).toBe('unauthenticated');
  expect((await manager.call('listDisplays')).items).toEqual([]);
});

it('keeps the old device working until another takes its place', async () => {
  const old = await pairDisplay(server, workplace);
  const { code } = await manager.call('issuePairingCode', { params: { id: old.id } });
  await old.checkIn();
  await server.nobody.call('pairDisplay', { body: { code } });
  expect(await old.refusal('checkInDisplay', { body: {} })).toBe('unauthenticated');
});
