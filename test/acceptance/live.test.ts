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
  await app.tap('Sick');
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

/** Twenty people who have been at work since 09:00, and Ayşe, who has not come. */
async function openCrowdedFloor() {
  server.clock.set('2026-03-15T12:00+03:00');
  const workplace = await openWorkplace(server);
  const { manager } = workplace;
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  server.clock.set('2026-03-17T11:00+03:00');
  const shifts = [];
  for (let number = 10; number < 30; number++) {
    const { id } = await manager.call('addMember', { body: { displayName: `Usta ${number}` } });
    const body = { memberId: id, startAt: '2026-03-17T06:00:00Z', endAt: null, reason: 'No phone' };
    shifts.push(await manager.call('addShift', { body }));
  }
  return { ...workplace, shifts };
}

it('fits twenty people on a desk, narrows them by a count, and opens one by keys', async () => {
  const { manager } = await openCrowdedFloor();
  const app = await stage.as(manager, { viewport: { width: 1440, height: 900 } });
  await app.see('No zone · 20', 'Usta 29');
  const row = (name) => app.page.getByRole('button', { name }).filter({ visible: true });
  const { y, height } = await row('Usta 29').boundingBox();
  expect(y + height).toBeLessThan(888);
  await app.expectAccessible();

  await row('Usta 10').focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter'])
    await app.page.keyboard.press(key);
  await app.page.getByRole('heading', { name: 'Usta 11' }).waitFor();
  await app.page.keyboard.press('Escape');
  await app.dontSee('End shift');

  await app.page.getByRole('switch', { name: 'Not arrived 1' }).click();
  await app.dontSee('No zone · 20');
  await app.see('Not arrived · 1');
});

it('keeps a roll call with no network, through a reload, and after someone clocks out', async () => {
  const { manager, shifts } = await openCrowdedFloor();
  const app = await stage.as(manager, { serviceWorkers: 'allow' });
  await app.see('Usta 10');
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);

  await app.setOffline(true);
  await app.tap('Roll call');
  await app.see('20 not accounted for');
  await app.tap('Usta 10');
  await app.tap('Usta 11');
  await app.see('18 not accounted for');
  await app.page.reload();
  await app.see('18 not accounted for', '2 of 20');
  await app.expectAccessible();

  await manager.call('correctShift', {
    params: shifts[2],
    body: { endAt: server.clock.iso(), reason: 'Left' },
  });
  await app.refetch('**/presence?*');
  await app.see('Has clocked out since', '18 not accounted for');
  await app.tap('Finish roll call');
  await app.tap('Clear the ticks');
  await app.see('19 not accounted for');
});
