import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { dumpDatabase } from '../support/database-dump';
import { openPaidWorkplace } from '../support/paid-workplace';
import { serverForFile } from '../support/server-for-file';
import { weekOfHours } from '../support/working-hours';

const server = await serverForFile();

/** Two hours of overtime in February, and one in March. */
async function withOvertime(terms) {
  const workplace = await openPaidWorkplace(server, terms);
  await workplace.addShift('02-10T09:00', '02-10T19:00');
  await workplace.addShift('03-10T09:00', '03-10T18:00');
  const preview = (body) => workplace.manager.call('previewCost', { body });
  return { ...workplace, preview, memberId: workplace.employee.memberId };
}

it('shows whose pay a backdated raise moves, and saves nothing', async () => {
  const { company, hire, preview, memberId } = await withOvertime();
  await hire('Can');
  const stored = await dumpDatabase(server.db, company.id);

  const { unlocked } = await preview({ rate: { memberId, hourlyRate: '120', from: '2026-03-01' } });
  expect(unlocked).toMatchObject({
    from: '2026-03-01',
    to: '2026-03-17',
    difference: '30.00',
    rows: [{ employee: 'Ayşe', before: { pay: '150.00' }, after: { pay: '180.00' } }],
  });
  expect(await dumpDatabase(server.db, company.id)).toBe(stored);
});

it('shows what future rules would have done to last month, locked or not', async () => {
  const { manager, preview, lock } = await withOvertime();
  await lock('2026-02-28');
  expect(await preview({ payRules: { ...PRESETS.us_federal, from: '2026-04-01' } })).toMatchObject({
    unlocked: null,
    lastMonth: { from: '2026-02-01', difference: '-300.00' },
  });
  const body = { payRules: { ...PRESETS.us_federal, from: '2026-02-28' } };
  expect(await manager.refusal('previewCost', { body })).toBe('period_locked');
});

it('follows a first rate and a first schedule back past their date', async () => {
  const { preview, memberId, setRate } = await withOvertime({ days: null, hourlyRate: null });
  expect(await preview({ rate: { memberId, hourlyRate: '100' } })).toMatchObject({
    unlocked: { difference: '3800.00', rows: [{ before: { pay: null } }] },
    lastMonth: null,
  });
  await setRate({ hourlyRate: '100' });
  expect((await preview({ schedule: { days: weekOfHours() } })).unlocked.difference).toBe(
    '-3350.00',
  );
});

it("prices a holiday, a member's own hours, and taking a term back", async () => {
  const { manager, preview, memberId } = await withOvertime();
  const difference = async (change) => (await preview(change)).unlocked.difference;
  const from = '2026-03-01';
  const days = weekOfHours({ start: '09:00', end: '13:00' });
  expect(await difference({ schedule: { memberIds: [memberId], from, days } })).toBe('600.00');

  const holiday = { date: '2026-03-10', name: 'Şenlik' };
  expect(await difference({ holidays: [holiday] })).toBe('1650.00');
  await manager.call('addHoliday', { body: holiday });
  expect(await difference({ removeHoliday: holiday })).toBe('-1650.00');

  await manager.call('setPayRules', { body: { rules: [], from } });
  expect(await difference({ removePayRules: { from } })).toBe('1800.00');
  const { unlocked } = await preview({ removeRate: { memberId, from: '2026-02-02' } });
  expect(unlocked.rows).toMatchObject([{ after: { pay: null }, difference: null }]);
});
