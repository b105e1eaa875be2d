import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { givePin, kioskPunch, pairDisplay, PIN } from '../../support/door';
import { locationStart, punch, workShift } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
/** "17 18:00" is that time on Tuesday 17 March. */
const iso = (moment) => new Date(`2026-03-${moment.replace(' ', 'T')}:00+03:00`).toISOString();
const at = (moment) => server.clock.set(iso(moment));

let workplace, manager, employee;
beforeEach(async () => {
  workplace = await openWorkplace(server);
  ({ manager, employee } = workplace);
  const days = [
    { weekday: 2, start: '18:00', end: '22:00' },
    { weekday: 3, start: '09:00', end: '17:00' },
    { weekday: 4, start: '09:00', end: '13:00' },
    { weekday: 4, start: '14:00', end: '18:00' },
    { weekday: 5, start: '06:00', end: '20:00' },
  ];
  await manager.call('setSchedule', { body: { days } });
});

function start(moment, fields) {
  at(moment);
  return employee.call('startShift', locationStart(server, fields));
}
function stop(moment, route = 'exitZone') {
  at(moment);
  return employee.call(route, punch(server, { insideZone: true }));
}
const scan = async (fields) => punch(server, { qrPayload: await workplace.currentQr(), ...fields });
const shifts = async () =>
  (await employee.call('listShifts', { query: { month: '2026-03' } })).items;
const requests = async () => (await employee.call('listRequests', { query: {} })).items;
const review = async () => (await manager.call('getReview')).items;
const approve = async () =>
  manager.call('approveRequest', { params: { id: (await requests())[0].id }, body: {} });
const answer = (during, endAt, fields) => ({
  body: { id: randomUUID(), during: iso(during), endAt: endAt && iso(endAt), ...fields },
});

describe('an unlikely end', () => {
  it.each([
    ['17 18:00', '18 08:55', '17 22:00'],
    ['17 18:00', '18 09:30', '17 22:00'],
    ['18 09:00', '18 21:01', '18 17:00'],
    ['20 05:30', '20 20:30', '20 20:00'],
    ['21 17:30', '22 08:55', null],
  ])('from %s to %s is overlong, and is likely %s', async (from, to, likely) => {
    expect((await workShift(server, workplace, iso(from), iso(to))).flags).toEqual(['overlong']);
    expect(await review()).toContainEqual(
      expect.objectContaining({
        kind: 'shift',
        fix: likely && expect.objectContaining({ endAt: iso(likely) }),
      }),
    );
  });

  it.each([
    ['18 09:00', '18 21:00'],
    ['19 09:00', '19 18:00'],
    ['20 06:00', '20 20:00'],
    ['21 08:00', '21 21:00'],
  ])('from %s to %s is not', async (from, to) => {
    expect((await workShift(server, workplace, iso(from), iso(to))).flags).toEqual([]);
  });

  it('is flagged after an exit too, until a manager gives the end', async () => {
    await start('17 18:00');
    const { id, flags } = await stop('18 08:00');
    expect(flags).toEqual(['overlong']);
    const body = { endAt: iso('17 22:00'), reason: 'Went home' };
    expect((await manager.call('correctShift', { params: { id }, body })).flags).toEqual([]);
  });

  it.each([
    ['static', false, undefined, ['end_unconfirmed']],
    ['static', false, true, []],
    ['static', false, false, ['ended_outside']],
    ['static', true, undefined, []],
    ['dynamic', false, undefined, []],
  ])(
    'by a %s code, QR without location %s, inside %s',
    async (qrMode, allowQrWithoutLocation, insideZone, flags) => {
      await manager.call('updateCompany', { body: { qrMode, allowQrWithoutLocation } });
      await start('18 09:00');
      at('18 19:00');
      expect((await employee.call('endShift', await scan({ insideZone }))).flags).toEqual(flags);
      const fixes = (await review()).flatMap(({ fix }) => fix?.endAt ?? []);
      expect(fixes).toEqual(flags.map(() => iso('18 17:00')));
    },
  );
});

describe('arriving with a shift left open', () => {
  beforeEach(() => start('17 18:00'));
  const closedAndStarted = [
    {
      endAt: iso('17 22:00'),
      endMethod: 'next_start',
      flags: ['end_forgotten'],
      needsReview: true,
    },
    { startAt: iso('18 08:55'), state: 'open' },
  ];

  it('starts at once, but only when the person has said so, and only once', async () => {
    at('18 08:55');
    expect(await employee.refusal('startShift', locationStart(server))).toBe('already_on_shift');
    await start('18 08:55', { answered: true });
    at('18 09:00');
    expect(await employee.refusal('startShift', locationStart(server, { answered: true }))).toBe(
      'already_on_shift',
    );
    expect(await shifts()).toMatchObject(closedAndStarted);
  });

  it('counts when it is sent after the 16-hour close', async () => {
    await start('18 12:00', { answered: true, at: iso('18 08:55') });
    expect(await shifts()).toMatchObject(closedAndStarted);
  });

  it.each(['17 22:00', '17 23:10'])(
    'asks for a week, and makes one request of the answer %s',
    async (left) => {
      await start('18 08:55', { answered: true });
      await stop('18 17:00');
      at('25 09:00');
      expect((await employee.call('getToday')).looseEnds).toMatchObject([
        { kind: 'forgotten', dueAt: iso('17 22:00') },
      ]);
      for (let tries = 0; tries < 3; tries++)
        await employee.call('giveActualEnd', answer('17 20:00', left));
      expect(await employee.call('getToday')).toMatchObject({
        looseEnds: [],
        endRequests: [{ status: 'open' }],
      });

      await approve();
      expect((await shifts())[0]).toMatchObject({ endAt: iso(left), needsReview: false });
      expect((await employee.call('getToday')).endRequests).toMatchObject([{ status: 'approved' }]);
      at('30 09:00');
      expect(await employee.call('getToday')).toMatchObject({ looseEnds: [], endRequests: [] });
    },
  );

  it('asks again once the answer is withdrawn, and refuses one that runs into the next shift', async () => {
    await start('18 08:55', { answered: true });
    await stop('18 17:00');
    at('25 09:00');
    expect(await employee.refusal('giveActualEnd', answer('17 20:00', '18 10:00'))).toBe('overlap');
    await employee.call('giveActualEnd', answer('17 20:00', '17 23:00'));
    await employee.call('withdrawRequest', { params: { id: (await requests())[0].id } });
    expect((await employee.call('getToday')).looseEnds).toHaveLength(1);
  });

  it('makes a request of a late answer only if it differs from the end that a manager gave', async () => {
    at('18 12:00');
    const body = { endAt: iso('17 22:30'), reason: 'Locked up' };
    await manager.call('correctShift', { params: { id: (await shifts())[0].id }, body });
    await employee.call('giveActualEnd', answer('17 18:05', '17 22:30'));
    expect(await requests()).toEqual([]);
    await employee.call('giveActualEnd', answer('17 18:05', '17 23:00'));
    expect(await requests()).toMatchObject([{ kind: 'correction' }]);
  });

  it('is asked about at a kiosk, whichever button was pressed', async () => {
    const { memberId } = employee;
    const kiosk = await pairDisplay(server, workplace, { kiosk: true });
    await givePin(workplace, memberId);
    at('18 08:55');
    for (const kind of ['start', 'end'])
      expect(
        await kiosk.refusal('punchAtKiosk', kioskPunch(memberId, kind, { answered: false })),
      ).toBe('direction_unclear');
    const { forgotten } = await kiosk.call(
      'punchAtKiosk',
      kioskPunch(memberId, 'start', { answered: true }),
    );
    expect(forgotten).toMatchObject({ startAt: iso('17 18:00'), backAt: iso('18 08:55') });
    expect(await shifts()).toMatchObject(closedAndStarted);

    const withPin = (pin) => answer('17 20:00', '17 22:30', { memberId, pin });
    expect(await kiosk.refusal('giveActualEndAtKiosk', withPin('0000'))).toBe('pin_wrong');
    await kiosk.call('giveActualEndAtKiosk', withPin(PIN));
    expect(await requests()).toMatchObject([{ kind: 'correction', endAt: iso('17 22:30') }]);
  });

  it('at an offline kiosk closes the old shift, so that approving the start begins a new one', async () => {
    const kiosk = await pairDisplay(server, workplace, { kiosk: true });
    at('18 09:20');
    await kiosk.call(
      'handInKioskPunch',
      kioskPunch(employee.memberId, 'start', { at: iso('18 08:55') }),
    );
    await approve();
    expect(await shifts()).toMatchObject(closedAndStarted);
  });
});

describe('after a shift was cut short', () => {
  beforeEach(async () => {
    await manager.call('updateCompany', { body: { allowBreaks: true } });
    await start('18 09:00');
  });

  it.each([
    ['exitZone', '18 09:12'],
    ['takeBreak', '18 16:30'],
  ])('by %s at %s, leaving asks once for the time between', async (route, moment) => {
    await stop(moment, route);
    at('18 17:01');
    const leaving = await scan({ answered: true });
    for (const sent of [leaving, leaving, await scan({ answered: true })])
      expect(await employee.refusal('endShift', sent)).toBe('sent_for_approval');
    expect(await requests()).toMatchObject([{ kind: 'gap' }]);
    await approve();
    expect(await shifts()).toMatchObject([{ startAt: iso('18 09:00'), endAt: iso('18 17:01') }]);
  });

  it('asks until the person says that they did leave, which troubles no manager', async () => {
    await stop('18 09:12');
    await start('18 11:00');
    await stop('18 17:00');
    at('23 09:00');
    expect((await employee.call('getToday')).looseEnds).toMatchObject([
      { kind: 'exit_and_return', backAt: iso('18 11:00') },
    ]);
    await employee.call('giveActualEnd', answer('18 09:06'));
    expect((await employee.call('getToday')).looseEnds).toEqual([]);
    expect(await requests()).toEqual([]);
  });
});
