import { THE_START } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { startsInWeek } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();

it('lets a change that is backdated past the day of the first entry last', async () => {
  const { manager, employee, addShift, setRate, report } = await openPaidWorkplace(server, {
    days: null,
    hourlyRate: null,
  });
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  expect(await setRate({ hourlyRate: '100' })).toMatchObject({ from: THE_START });
  await setRate({ hourlyRate: '120', from: '2026-03-12' });
  const days = weekOfHours({ start: '10:00', end: '18:00' });
  await manager.call('setSchedule', { body: { days, from: '2026-03-12' } });

  server.clock.set('2026-03-20T09:00:00Z');
  for (const day of ['11', '13', '19']) await addShift(`03-${day}T09:00`, `03-${day}T18:00`);
  expect((await report('2026-03')).pay).toBe('510.00');
  expect(await startsInWeek(manager, employee, '2026-03-09')).toBe(
    '09:00 09:00 09:00 10:00 10:00 off off',
  );
  expect(await startsInWeek(manager, employee, '2026-03-16')).toBe(
    '10:00 10:00 10:00 10:00 10:00 off off',
  );
});

it('keeps a raise on the day of the first rate out of a month that is unlocked again', async () => {
  const { manager, addShift, setRate, lock, report } = await openPaidWorkplace(server, {
    hourlyRate: null,
  });
  await addShift('02-10T09:00', '02-10T20:00');
  await setRate({ hourlyRate: '80.50' });
  await lock('2026-02-28');
  await setRate({ hourlyRate: '120' });

  expect((await manager.call('previewUnlock', { query: {} })).items).toEqual([]);
  await lock(null);
  expect((await report('2026-02')).pay).toBe('362.25');
});

it('shows whose figures an unlock would move, exactly as it then does', async () => {
  const { manager, addShift, setRate, lock, report } = await openPaidWorkplace(server, {
    hourlyRate: null,
  });
  await addShift('02-10T09:00', '02-10T20:00');
  await setRate({ hourlyRate: '80.50', from: '2026-03-02' });
  await lock('2026-02-28');
  await setRate({ hourlyRate: '120', from: '2026-03-02' });

  const preview = async (through) =>
    (await manager.call('previewUnlock', { query: { through } })).items;
  expect(await preview('2026-02-10')).toEqual([]);
  expect(await preview('2026-01-31')).toMatchObject([
    {
      from: '2026-02-01',
      rows: [{ employee: 'Ayşe', before: { pay: '362.25' }, after: { pay: '540.00' } }],
    },
  ]);
  await lock('2026-01-31');
  expect((await report('2026-02')).pay).toBe('540.00');
});

it('corrects a first rate behind a lock only for someone with no locked day', async () => {
  const { manager, employee, hire, setRate, lock } = await openPaidWorkplace(server);
  await lock('2026-02-28');
  const can = await hire('Can');
  await setRate({ hourlyRate: '1000' }, can);
  const body = { hourlyRate: '110', from: THE_START };
  await setRate(body, can);

  expect((await manager.call('listRates', { params: { id: can.memberId } })).items).toMatchObject([
    { hourlyRate: '110.00' },
  ]);
  expect(await manager.refusal('setRate', { params: { id: employee.memberId }, body })).toBe(
    'period_locked',
  );
});
