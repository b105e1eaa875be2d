import { PRESETS } from '@attendance/domain/pay';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { lockedFigures } from '../../../server/src/db';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { textOf } from '../../support/exported-files';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart, punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();

const fileOf = (...rows) =>
  ['\uFEFFemployee,month,worked_hours,overtime_hours,pay,currency', ...rows, ''].join('\r\n');

const csvOf = async ({ manager }, query = { month: '2026-02' }) =>
  textOf(await manager.call('getReportCsv', { query }));

it("keeps every byte of a locked month's CSV, until an account is deleted", async () => {
  const workplace = await openPaidWorkplace(server, { days: null });
  const { manager, employee, hire, addShift, setRate, lock, currentQr } = workplace;
  const importing = (...rows) =>
    manager.call('importMembers', {
      body: Buffer.from(['Name,Payroll ID,Hourly rate', ...rows].join('\n')),
    });
  const change = ({ memberId: id }, body) => manager.call('updateMember', { params: { id }, body });

  server.clock.set(inIstanbul('02-03T09:00'));
  const [can, zeynep] = [await hire('Can'), await hire('Zeynep')];
  const { id: listedId } = await manager.call('addMember', {
    body: { displayName: 'Can Demir', payrollId: 'P-1', hourlyRate: '90' },
  });
  server.clock.set(inIstanbul('02-28T20:00'));
  await addShift('02-10T09:00', '02-10T13:00', { memberId: listedId });
  await employee.call('startShift', locationStart(server));
  server.clock.set(inIstanbul('02-28T23:20'));
  await employee.call('exitZone', punch(server));
  server.clock.set(inIstanbul('03-01T08:00'));
  await lock('2026-02-28');

  const others = ['Can,2026-02,0.00,0.00,0.00,TRY', 'Can Demir,2026-02,4.00,4.00,720.00,TRY'];
  const [figures, last] = ['2026-02,3.33,3.33,666.67,TRY', 'Zeynep,2026-02,0.00,0.00,0.00,TRY'];
  const lastNight = { at: inIstanbul('02-28T23:00') };
  const events = {
    nothing: () => {},
    'a late start': () => zeynep.refusal('startShift', locationStart(server, lastNight)),
    'a late end': async () =>
      employee.refusal('endShift', punch(server, { ...lastNight, qrPayload: await currentQr() })),
    'a raise': () => setRate({ hourlyRate: '500' }),
    'a first rate': () => setRate({ hourlyRate: '70' }, zeynep),
    'a first schedule': () => manager.call('setSchedule', { body: { days: weekOfHours() } }),
    'new rules': () =>
      manager.call('setPayRules', {
        body: { ...PRESETS.us_federal, overnight: 'whole', roundToMinutes: 15 },
      }),
    'a new joiner': () => hire('Ali'),
    'a rename': () => employee.call('updateMe', { body: { displayName: 'Zehra' } }),
    'a promotion': () => change(zeynep, { role: 'manager' }),
    'a removal': () => change(employee, { status: 'removed' }),
    'a return': () => change(employee, { status: 'active' }),
    'an import': () => importing('Can Öztürk,P-1,95', 'Berk,P-2,60'),
    'a link': () =>
      manager.call('linkMember', { params: { id: listedId }, body: { memberId: can.memberId } }),
    'a new currency': () => manager.refusal('updateCompany', { body: { currency: 'EUR' } }),
    'a later lock': () => {
      server.clock.set(inIstanbul('03-17T09:00'));
      return lock('2026-03-15');
    },
    'unlocking the next month': () => lock('2026-02-28'),
  };
  for (const [name, happen] of Object.entries(events)) {
    await happen();
    expect(await csvOf(workplace), name).toBe(fileOf(`Ayşe,${figures}`, ...others, last));
  }

  await zeynep.call('deleteAccount');
  expect(await csvOf(workplace)).toBe(
    fileOf(`Ayşe,${figures}`, ...others, last.replace('Zeynep', 'Former employee')),
  );
});

it('keeps the file of half a month while the rest is locked, unlocked and locked again', async () => {
  const workplace = await openPaidWorkplace(server);
  const { employee, hire, addShift, setRate, lock } = workplace;
  await addShift('02-15T22:00', '02-16T09:00');
  await lock('2026-02-15');
  await employee.call('updateMe', { body: { displayName: 'Ayşe Kaya' } });
  await setRate({ hourlyRate: '200', from: '2026-02-16' });
  await addShift('02-17T09:00', '02-17T12:00', await hire('Can'));

  for (const through of ['2026-02-15', '2026-02-28', '2026-02-15', '2026-02-20', '2026-02-28']) {
    await lock(through);
    expect(await csvOf(workplace, { from: '2026-02-01', to: '2026-02-15' })).toBe(
      fileOf('Ayşe,2026-02-01/2026-02-15,2.00,2.00,400.00,TRY'),
    );
  }
  expect(await csvOf(workplace)).toBe(
    fileOf('Ayşe Kaya,2026-02,11.00,3.00,700.00,TRY', 'Can,2026-02,3.00,0.00,0.00,TRY'),
  );
});

it('brings what a kiosk saved on a locked day to Review, and pays it only after an unlock', async () => {
  const workplace = await openPaidWorkplace(server);
  const { manager, employee, lock } = workplace;
  const kiosk = await pairDisplay(server, workplace, { kiosk: true });
  await givePin(workplace, employee.memberId);
  await lock('2026-02-28');
  for (const [kind, time] of Object.entries({ start: '02-27T09:00', end: '02-27T18:00' })) {
    const times = { at: inIstanbul(time), sentAt: server.clock.iso() };
    await kiosk.call('handInKioskPunch', kioskPunch(employee.memberId, kind, times));
  }

  const { items } = await manager.call('getReview');
  expect(items).toMatchObject([{ locked: true }, { locked: true }]);
  const approval = { params: { id: items[0].id }, body: {} };
  expect(await manager.refusal('approveRequest', approval)).toBe('period_locked');
  expect(await csvOf(workplace)).toBe(fileOf('Ayşe,2026-02,0.00,0.00,0.00,TRY'));

  await lock('2026-02-26');
  expect((await manager.call('getReview')).items).toMatchObject([
    { request: { kind: 'kiosk_punch' }, fix: { effect: { pay: '150.00' } } },
  ]);
  await manager.call('approveRequest', approval);
  await lock('2026-02-28');
  expect(await csvOf(workplace)).toBe(fileOf('Ayşe,2026-02,9.00,1.00,150.00,TRY'));
});

// Months that are already locked hold rows like this one: change the code, never this test.
it('gives the same bytes from figures that the first release stored', async () => {
  const workplace = await openPaidWorkplace(server);
  await workplace.lock('2026-02-28');
  const days = [
    { date: '2026-02-02', hasRow: true },
    { date: '2026-02-03', hasRow: true, workedMinutes: 475 },
    { date: '2026-02-04', hasRow: true, workedMinutes: 500, overtimeMinutes: 20, pay: '1234.50' },
  ];
  await server.db
    .update(lockedFigures)
    .set({ displayName: '=Öz, "Ayşe"', days: sql`${JSON.stringify(days)}`, sums: null })
    .where(eq(lockedFigures.companyId, workplace.company.id));
  expect(await csvOf(workplace)).toBe(fileOf(`"'=Öz, ""Ayşe""",2026-02,16.25,0.33,1234.50,TRY`));
});
