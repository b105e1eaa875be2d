import { expect, it } from 'vitest';
import { locationStart, workShift } from '../support/punches';
import { weekOfHours } from '../support/working-hours';
import { openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

it('shows who is late, missing or near overtime, and lets a manager act on it', async () => {
  server.clock.set('2026-03-15T12:00+03:00');
  const workplace = await openWorkplace(server);
  const { manager, employee, hire } = workplace;
  await hire('Can Demir');
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('setPayRules', {
    body: { rules: [{ kind: 'weekly', mult: '1.5', afterMinutes: 2400 }] },
  });
  await workShift(server, workplace, '2026-03-16T09:00+03:00', '2026-03-16T20:00+03:00');
  server.clock.set('2026-03-17T09:24+03:00');
  await employee.call('startShift', locationStart(server, { mocked: true }));
  server.clock.set('2026-03-17T14:42+03:00');

  const app = await stage.as(manager);
  await app.see(
    '1 on shift · updated 14:42',
    'Since 09:24 · location',
    '24 min late',
    'Due at 09:00',
    '1 item needs review',
  );
  await app.expectAccessible();

  await app.tap('1 person is heading into weekly overtime');
  await app.see('+2 h 36 min');
  await app.expectAccessible();
  await app.tap('Back');

  await app.tap('Can Demir');
  await app.tap('Mark as sick today');
  await app.see('Off sick');

  await app.tap('Ayşe');
  await app.see('Simulated location', /^Ending the shift also accepts it/);
  await app.type('End time', '14.30');
  await app.expectAccessible();
  await app.tap('End shift');
  await app.see('Nobody on shift');
  const { items } = await employee.call('listShifts', { query: { month: '2026-03' } });
  expect(items.at(-1)).toMatchObject({ endAt: '2026-03-17T11:30:00.000Z', endMethod: 'manager' });

  await app.setOffline(true);
  await app.see('Last updated 14:42', 'Can Demir');
});
