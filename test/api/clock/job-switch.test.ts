import { expect, it } from 'vitest';
import { openCafe, wednesday } from '../../support/cafe';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { locationStart, punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const at = (time) => server.clock.set(wednesday(time));
const dayOf = async (person) =>
  (await person.call('getTimesheet', { query: { from: '2026-03-18', to: '2026-03-18' } })).days[0];

async function startAsBarista(settings, time = '09:00') {
  const cafe = await openCafe(server, settings);
  const { employee, currentQr } = cafe;
  at(time);
  await employee.call('startShift', locationStart(server, { jobId: cafe.barista }));
  return {
    ...cafe,
    switchAt: (when, jobId) => (at(when), employee.call('switchJob', punch(server, { jobId }))),
    endAt: async (when) => (
      at(when),
      employee.call('endShift', punch(server, { qrPayload: await currentQr() }))
    ),
  };
}

async function kioskOf(cafe) {
  await givePin(cafe, cafe.employee.memberId);
  return pairDisplay(server, cafe, { kiosk: true });
}

it('offers the jobs that a person has a rate for, and their base rate if none pays that', async () => {
  const { manager, employee, hire, barista, kitchen } = await openCafe(server);
  const namesFor = async (person) => (await person.call('getToday')).jobs.map(({ name }) => name);
  expect(await namesFor(employee)).toEqual(['Barista', 'Kitchen']);

  const can = await hire('Can');
  const body = { jobId: kitchen, hourlyRate: '20', from: '2026-03-18' };
  await manager.call('setRate', { params: { id: can.memberId }, body });
  expect(await namesFor(can)).toEqual([]);
  at('08:00');
  expect(await namesFor(can)).toEqual(['Kitchen']);

  await manager.call('updateJob', { params: { id: barista }, body: { archived: true } });
  expect(await namesFor(employee)).toEqual([null, 'Kitchen']);
});

it('pays each job for its own minutes, with no flag, however late and often the switch is sent', async () => {
  const { employee, zone, barista, kitchen, endAt } = await startAsBarista();
  at('11:00:40');
  const { body } = punch(server, { jobId: kitchen });
  at('12:00');
  const resend = () =>
    employee.call('switchJob', { body: { ...body, sentAt: server.clock.iso() } });
  expect(await resend()).toEqual(await resend());
  await endAt('13:00');

  expect(await dayOf(employee)).toMatchObject({
    workedMinutes: 240,
    gross: '84.00',
    shifts: [
      { jobId: barista, endAt: wednesday('11:00:40'), endMethod: 'job_switch', flags: [] },
      { jobId: kitchen, startAt: wednesday('11:00:40'), zoneId: zone.id, flags: [] },
    ],
  });
});

it('splits a shift that was ended elsewhere while the switch waited', async () => {
  const { employee, kitchen, endAt } = await startAsBarista();
  await endAt('13:00');
  await employee.call('switchJob', punch(server, { jobId: kitchen, at: wednesday('11:00') }));
  expect(await dayOf(employee)).toMatchObject({
    gross: '84.00',
    shifts: [{}, { endMethod: 'qr' }],
  });
  expect(await employee.refusal('switchJob', punch(server, { jobId: null }))).toBe('not_on_shift');
});

it.each(['08:55', '09:05', '16:55', '17:05'])(
  'loses no minute to grace or rounding by a switch at %s',
  async (time) => {
    const { employee, kitchen, switchAt, endAt } = await startAsBarista(
      { graceMinutes: 10, roundToMinutes: 6, paidBreakMinutes: 0 },
      '08:00',
    );
    await switchAt(time, kitchen);
    await endAt('18:00');
    expect((await dayOf(employee)).workedMinutes).toBe(600);
  },
);

it('takes a switch in the first minute, or to the same job, without a second shift', async () => {
  const { employee, kitchen, switchAt } = await startAsBarista();
  await switchAt('09:00:20', kitchen);
  await switchAt('10:00', kitchen);
  expect((await dayOf(employee)).shifts).toMatchObject([{ jobId: kitchen, state: 'open' }]);
});

it('still flags an unlikely day that a switch ends, or divides', async () => {
  const forgetful = await startAsBarista();
  await forgetful.switchAt('22:00', forgetful.kitchen);
  expect((await dayOf(forgetful.employee)).shifts[0].flags).toEqual(['overlong']);

  const { kitchen, switchAt, endAt } = await startAsBarista();
  await switchAt('19:00', kitchen);
  expect((await endAt('22:00')).flags).toEqual(['overlong']);
});

it('starts a job and switches it at a kiosk', async () => {
  const cafe = await openCafe(server);
  const { employee, barista, kitchen } = cafe;
  const kiosk = await kioskOf(cafe);
  expect((await kiosk.call('listKioskPeople')).items[0].jobs).toEqual([
    { id: barista, name: 'Barista' },
    { id: kitchen, name: 'Kitchen' },
  ]);
  for (const [time, kind, jobId] of [
    ['09:00', 'start', barista],
    ['11:00', 'switch', kitchen],
    ['13:00', 'end'],
  ]) {
    at(time);
    await kiosk.call('punchAtKiosk', kioskPunch(employee.memberId, kind, { jobId }));
  }
  expect(await dayOf(employee)).toMatchObject({ gross: '84.00', shiftsToReview: 0 });
});

it.each([
  ['oldest', 0],
  ['newest', -1],
])("keeps the jobs of an offline kiosk's punches, approved %s first", async (_, place) => {
  const cafe = await openCafe(server);
  const { manager, employee, barista, kitchen } = cafe;
  const kiosk = await kioskOf(cafe);
  at('14:00');
  for (const [time, kind, jobId] of [
    ['09:00', 'start', barista],
    ['11:00', 'switch', kitchen],
    ['13:00', 'end'],
  ])
    await kiosk.call(
      'handInKioskPunch',
      punch(server, { memberId: employee.memberId, kind, jobId, at: wednesday(time) }),
    );

  for (;;) {
    const { items } = await employee.call('listRequests', { query: { status: 'open' } });
    if (items.length === 0) break;
    const request = items.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).at(place);
    await manager.call('approveRequest', { params: request, body: {} });
  }
  expect(await dayOf(employee)).toMatchObject({
    gross: '84.00',
    shifts: [{ jobId: barista }, { jobId: kitchen }],
  });
});

it("has the end of an offline kiosk's switch approved before its start", async () => {
  const cafe = await startAsBarista();
  const { manager, employee, kitchen } = cafe;
  const kiosk = await kioskOf(cafe);
  at('11:00');
  await kiosk.call(
    'handInKioskPunch',
    punch(server, { memberId: employee.memberId, kind: 'switch', jobId: kitchen }),
  );
  const { items } = await employee.call('listRequests');
  const approval = (edge) => ({ params: items.find((item) => item.punch.edge === edge), body: {} });

  expect(await manager.refusal('approveRequest', approval('start'))).toBe('earlier_end_first');
  await manager.call('approveRequest', approval('end'));
  await manager.call('approveRequest', approval('start'));
  expect((await dayOf(employee)).shifts[1]).toMatchObject({ jobId: kitchen, state: 'open' });
});

it('shows and prices the job of a missing shift before it is approved', async () => {
  const { manager, employee, kitchen } = await openCafe(server);
  at('14:00');
  const times = { startAt: wednesday('09:00'), endAt: wednesday('11:00') };
  const request = await employee.call('createRequest', {
    body: { kind: 'missing_shift', ...times, jobId: kitchen, reason: 'Dead phone' },
  });
  expect((await manager.call('getReview')).items).toMatchObject([
    { request: { jobId: kitchen }, fix: { effect: { gross: '48.00' } } },
  ]);
  await manager.call('approveRequest', { params: request, body: {} });
  expect((await dayOf(employee)).gross).toBe('48.00');
});
