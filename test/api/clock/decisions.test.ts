import { expect, it } from 'vitest';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { march, openNineToFive } from '../../support/mishaps';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const reason = 'From the paper sheet';
const about = ({ id }, body = {}) => ({ params: { id }, body });
const on = (day, start, end) => ({ startAt: march(day, start), endAt: march(day, end) });

async function open() {
  server.clock.stop();
  server.clock.set(march(1, '09:00'));
  const workplace = await openNineToFive(server);
  server.clock.set(march(17, '09:00'));
  const { manager, employee } = workplace;
  const { memberId } = employee;
  const kiosk = await pairDisplay(server, workplace, { kiosk: true });
  await givePin(workplace, memberId);
  const requests = async () => (await employee.call('listRequests')).items;
  return {
    ...workplace,
    requests,
    add: (body) => manager.call('addShift', { body: { memberId, reason, ...body } }),
    ask: (kind, body) => employee.call('createRequest', { body: { kind, reason, ...body } }),
    items: async () => (await manager.call('getReview')).items,
    shifts: async () => (await employee.call('listShifts', { query: { month: '2026-03' } })).items,
    async offline(kind, at) {
      await kiosk.call(
        'handInKioskPunch',
        kioskPunch(memberId, kind, { at, sentAt: server.clock.iso() }),
      );
      return (await requests()).find(({ punch }) => punch?.at === at);
    },
  };
}

it('approves nothing about a voided shift until it is restored', async () => {
  const { manager, add, ask, items, shifts } = await open();
  const shift = await add(on(16, '09:00', '17:00'));
  const request = await ask('correction', { shiftId: shift.id, ...on(16, '08:00', '18:00') });
  await manager.call('voidShift', about(shift, { reason }));
  expect(await items()).toMatchObject([{ fix: null, obstacle: 'shift_voided' }]);
  for (const times of [{}, on(16, '08:30', '17:30')])
    expect(await manager.refusal('approveRequest', about(request, times))).toBe('shift_voided');

  await manager.call('restoreShift', about(shift, { reason }));
  await manager.call('approveRequest', about(request));
  expect(await shifts()).toMatchObject([{ id: shift.id, ...on(16, '08:00', '18:00') }]);
});

it('restores a shift that was voided while open, but never over another', async () => {
  const { manager, start, add } = await open();
  const voided = async (shift) => manager.call('voidShift', about(await shift, { reason }));
  const restore = (shift) => manager.call('restoreShift', about(shift, { reason }));
  const running = await voided(start(march(17, '08:00')));
  expect(await restore(running)).toMatchObject({ state: 'open' });
  await voided(running);

  server.clock.set(march(19, '09:00'));
  const other = await add(on(17, '09:00', '17:00'));
  expect(await manager.refusal('restoreShift', about(running, { reason }))).toBe('overlap');
  await voided(other);
  expect(await restore(running)).toMatchObject({ flags: ['timed_out'], needsReview: true });
});

it('tells the times that were granted, and settles the refused punch behind a request', async () => {
  const { manager, ask, endWithoutStart, items, requests } = await open();
  await endWithoutStart(march(16, '18:00'));
  const request = await ask('missing_shift', on(16, '09:00', '18:00'));
  await manager.call('approveRequest', about(request, { endAt: march(16, '16:00') }));
  expect(await items()).toEqual([]);
  expect((await requests())[0].granted).toEqual({ ...on(16, '09:00', '16:00'), isAsAsked: false });
});

it('settles both halves of a pair that is approved with other times', async () => {
  const { manager, offline, items } = await open();
  const start = await offline('start', march(16, '08:00'));
  await offline('end', march(16, '19:00'));
  await manager.call('approveRequest', about(start, on(16, '09:00', '17:00')));
  expect(await items()).toEqual([]);
});

it('settles a refused punch with other times, or else points to the shift beside it', async () => {
  const { add, endWithoutStart, items } = await open();
  await endWithoutStart(march(13, '19:00'));
  await add({ ...on(13, '09:00', '17:00'), refusedPunchId: (await items())[0].id });
  await endWithoutStart(march(16, '19:00'));
  const { id } = await add(on(16, '09:00', '17:00'));
  expect(await items()).toMatchObject([{ at: march(16, '19:00'), fix: null, related: { id } }]);
});

it('keeps a refused return from a break when the shift before it is entered', async () => {
  const { employee, add, currentQr, items } = await open();
  const body = { method: 'qr', qrPayload: await currentQr(), at: march(13, '12:10') };
  await employee.refusal('startShift', { body });
  await add(on(13, '09:00', '12:00'));
  expect(await items()).toMatchObject([{ fix: on(13, '12:10', '17:00') }]);
});

it('offers no approval that must overlap, on whichever day', async () => {
  const { add, ask, items } = await open();
  const { id: shiftId } = await add(on(9, '09:00', '17:00'));
  await ask('correction', { shiftId, ...on(13, '09:00', '17:00') });
  const { id } = await add(on(13, '12:00', '18:00'));
  expect(await items()).toMatchObject([{ fix: null, obstacle: 'overlap', related: { id } }]);
});

it("decides a kiosk's punches in their order, and discards none", async () => {
  const { manager, start, offline, shifts } = await open();
  await start(march(17, '04:00'));
  const left = await offline('end', march(17, '06:00'));
  const later = [
    await offline('start', march(17, '07:00')),
    await offline('end', march(17, '08:00')),
  ];
  for (const request of later)
    expect(await manager.refusal('approveRequest', about(request))).toBe('earlier_end_first');
  for (const request of [left, ...later]) await manager.call('approveRequest', about(request));
  expect(await shifts()).toMatchObject([on(17, '04:00', '06:00'), on(17, '07:00', '08:00')]);
});

it.each([0, 1])(
  "takes a kiosk's offline lunch out of a shift that has ended since (punch %i)",
  async (which) => {
    const { manager, start, exit, offline, items, shifts, requests } = await open();
    await start(march(16, '09:00'));
    await exit(march(16, '19:00'), undefined, { unconfirmed: true });
    const lunch = [
      await offline('end', march(16, '12:00')),
      await offline('start', march(16, '13:00')),
    ];
    expect(await items()).toMatchObject([
      {
        fix: {
          ...on(16, '09:00', '12:00'),
          resumedAt: march(16, '13:00'),
          effect: { workedMinutes: -60, pay: '-150.00' },
        },
      },
    ]);

    await manager.call('approveRequest', about(lunch[which]));
    expect(await shifts()).toMatchObject([on(16, '09:00', '12:00'), on(16, '13:00', '19:00')]);
    expect((await requests()).map(({ granted }) => granted.isAsAsked)).toEqual([true, true]);
    expect(await items()).toMatchObject([
      { at: march(16, '13:00'), shift: { flags: ['exit_unconfirmed'] } },
    ]);
  },
);

it('keeps each refused break in Review until it is taken out', async () => {
  const { manager, employee, add, currentQr, items, shifts } = await open();
  const late = async (time) => ({
    body: { method: 'qr', qrPayload: await currentQr(), at: march(13, time) },
  });
  for (const [left, back] of [
    ['12:00', '13:00'],
    ['15:00', '15:40'],
  ]) {
    await employee.refusal('takeBreak', await late(left));
    await employee.refusal('startShift', await late(back));
  }
  const whole = await add(on(13, '09:00', '17:00'));
  const outside = { endAt: march(13, '12:00'), resumedAt: march(13, '17:00'), reason };
  expect(await manager.refusal('correctShift', about(whole, outside))).toBe('invalid_input');

  for (const left of [2, 1]) {
    const listed = await items();
    expect(listed).toHaveLength(left);
    const { shift, endAt, resumedAt } = listed[0].fix;
    await manager.call('correctShift', about(shift, { endAt, resumedAt, reason }));
  }
  expect(await items()).toEqual([]);
  expect(await shifts()).toMatchObject([
    on(13, '09:00', '12:00'),
    on(13, '13:00', '15:00'),
    on(13, '15:40', '17:00'),
  ]);
});

it('leaves an offline start running while the person may still be at work', async () => {
  const { manager, offline, end, shifts } = await open();
  const request = await offline('start', march(17, '08:00'));
  server.clock.set(march(17, '17:30'));
  await manager.call('approveRequest', about(request));
  await end(march(17, '19:00'));
  expect(await shifts()).toMatchObject([on(17, '08:00', '19:00')]);
});

it('keeps an end that came in after a running shift was put to the manager', async () => {
  const { manager, offline, items } = await open();
  const request = await offline('start', march(17, '06:00'));
  await offline('end', march(17, '08:00'));
  await manager.call('approveRequest', about(request, { endAt: null }));
  expect(await items()).toMatchObject([
    { fix: { shift: { endAt: null }, endAt: march(17, '08:00') } },
  ]);
});

it('refuses a mistyped year', async () => {
  const { manager, employee, add, ask } = await open();
  const inYear = (year) => ({
    startAt: `${year}-03-17T05:00:00Z`,
    endAt: `${year}-03-17T05:30:00Z`,
    reason,
  });
  const attempts = [
    [employee, 'createRequest', { body: { kind: 'missing_shift', ...inYear(2025) } }],
    [manager, 'correctShift', about(await add(on(13, '09:00', '17:00')), inYear(2025))],
    [
      manager,
      'approveRequest',
      about(await ask('missing_shift', on(16, '09:00', '17:00')), inYear(2025)),
    ],
    [manager, 'addShift', { body: { memberId: employee.memberId, ...inYear(2016) } }],
  ] as const;
  for (const [person, name, input] of attempts)
    expect((await person.problem(name, input)).errors[0].reason, name).toBe('over_a_year');
});

it("counts last year's shifts from a program, and tells of them once, with the year", async () => {
  const { manager, employee, add, items } = await open();
  const lastYear = (day) =>
    add({ startAt: `2025-03-${day}T06:00:00Z`, endAt: `2025-03-${day}T14:00:00Z` });
  const first = await lastYear(13);
  await lastYear(14);
  await add(on(16, '09:00', '17:00'));
  expect((await manager.call('listAlerts')).items).toMatchObject([
    {
      body: 'Ayşe was given a shift on 13 March 2025. Check the year',
      path: `/shifts/${first.id}`,
      unread: true,
    },
  ]);
  expect((await employee.call('listAlerts')).items).toMatchObject([
    ...['16 March', '14 March 2025', '13 March 2025'].map((day) => ({
      body: `A manager changed your hours for ${day}`,
    })),
    { kind: 'schedule_changed' },
  ]);
  expect(await items()).toEqual([]);
});

it('accepts no timed-out shift among others, even one that earns no overtime', async () => {
  const { manager, start } = await open();
  await manager.call('setPayRules', { body: { from: '2026-03-01', rules: [] } });
  const shiftIds = [(await start(march(9, '09:00'))).id, (await start(march(14, '06:00'))).id];
  expect(await manager.call('acceptShifts', { body: { shiftIds, reason } })).toEqual({
    accepted: 0,
  });
});
