import { expect, it } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { openFactory } from '../support/teams';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('leads from an alert to the log, which is narrowed and shared', async () => {
  const { manager, employee, painter, change } = await openFactory(stage.server);
  await change(painter, { role: 'manager' });
  await painter.call('setRate', { params: { id: painter.memberId }, body: { hourlyRate: '400' } });

  const app = await stage.as(manager);
  await app.open('/inbox?show=alerts');
  await app.tap(/Can changed their own pay/);
  await app.see('Can set their own wage', 'Hourly rate: ₺400.00', 'Role: Employee → Manager');
  await app.expectAccessible();
  await app.tap('Topic: All topics');
  await app.tap('Pay');
  await app.dontSee('Role: Employee → Manager');
  const { bytes } = await app.takeFile('Share CSV');
  expect(bytes.toString().trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('Can set their own wage'),
  ]);

  const own = await stage.as(employee);
  await own.open('/settings');
  await own.tap(/^Changes to your record/);
  await own.see('Ayşe joined the company');
  await own.dontSee('Can set their own wage');
});

it('shows a new key once, then its last use, and revokes it', async () => {
  const app = await stage.as((await openFactory(stage.server)).manager);
  await app.open('/settings');
  await app.tap(/^API keys/);
  await app.tap('Make a key');
  await app.type('Name', 'Payroll');
  await app.tap('Make a key');
  const token = await app.read(/^esa_[\w-]+$/);
  const key = new ApiCaller(stage.server.url, token);
  await key.call('getPayrollCsv', { query: { month: '2026-03' } });

  await app.tap('Done');
  await app.see('Payroll', /^Last used/);
  await app.dontSee(token);
  expect(
    await app.page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
  ).not.toContain(token);
  await app.expectAccessible();
  await app.tap('Revoke Payroll');
  await app.tap('Revoke');
  await app.see('No API keys');
  expect(await key.refusal('listZones')).toBe('unauthenticated');
});
