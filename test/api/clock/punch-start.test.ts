import { createHmac } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { inTransaction, readCompany, users } from '../../../server/src/db';
import { loadTimecards } from '../../../server/src/features/clock/shifts';
import { dumpDatabase } from '../../support/database-dump';
import { locationStart, punch } from '../../support/punches';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { metresFromDepo, openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const { clock } = server;
const ago = (milliseconds) => toIso(clock.now() - milliseconds);
const qrStart = (qrPayload, fields = metresFromDepo(20)) =>
  punch(server, { method: 'qr', qrPayload, ...fields });

let company, manager, employee, zone, currentQr;
beforeEach(async () => {
  ({ company, manager, employee, zone, currentQr } = await openWorkplace(server));
});

describe('a start by location', () => {
  it('opens a shift in the zone, and keeps no trace of the position', async () => {
    const fix = { lat: 41.00831234, lng: 28.97855678, accuracy: 100 };
    expect(await employee.call('startShift', locationStart(server, fix))).toMatchObject({
      memberId: employee.memberId,
      zoneId: zone.id,
      startAt: TUESDAY_MORNING,
      endAt: null,
      startMethod: 'location',
      state: 'open',
      flags: [],
    });
    expect(await employee.refusal('startShift', locationStart(server, fix))).toBe(
      'already_on_shift',
    );
    const { detail } = await employee.problem(
      'startShift',
      locationStart(server, { ...fix, at: 'now' }),
    );
    expect(detail + server.logLines.join() + (await dumpDatabase(server.db))).not.toMatch(
      /41\.0083|28\.9785/,
    );
  });

  it.each([
    ['outside_zone', metresFromDepo(101)],
    ['outside_zone', metresFromDepo(0, 101)],
    ['location_required', { lat: undefined, lng: undefined, accuracy: undefined }],
    ['invalid_input', { lng: undefined }],
  ])('is refused as %s with %o', async (code, fields) => {
    expect(await employee.refusal('startShift', locationStart(server, fields))).toBe(code);
  });

  it('finds the consent of an account that is being changed', async () => {
    await server.db.transaction(async (tx) => {
      await tx.update(users).set({ language: 'tr' }).where(eq(users.id, employee.userId));
      expect((await employee.call('startShift', locationStart(server))).state).toBe('open');
    });
  });

  it('needs consent, as does any fix', async () => {
    await employee.call('updateMe', { body: { locationConsent: false } });
    expect(await employee.refusal('startShift', locationStart(server))).toBe('consent_required');
    expect(await employee.refusal('startShift', qrStart('nonsense'))).toBe('consent_required');
  });

  it('is flagged when the fix is mocked', async () => {
    expect(
      (await employee.call('startShift', locationStart(server, { mocked: true }))).flags,
    ).toEqual(['mock_location']);
  });
});

describe('a start by QR code', () => {
  it('takes the keyed hash of this minute or the one before', async () => {
    const { qrSecret } = await readCompany(server.db, company.id);
    const token = createHmac('sha256', qrSecret)
      .update(`${company.id}${clock.now() / MINUTE}`)
      .digest('hex');
    const payload = await currentQr();
    expect(payload).toBe(`${company.id}.${token.slice(0, 16)}`);

    clock.advance(2 * MINUTE);
    expect(await employee.refusal('startShift', qrStart(payload))).toBe('qr_invalid');
    clock.advance(-1);
    expect(await employee.call('startShift', qrStart(payload))).toMatchObject({
      startMethod: 'qr',
      zoneId: zone.id,
    });
  });

  it("takes the next minute's code, as a server with a fast clock draws it, for 5 seconds", async () => {
    clock.advance(MINUTE);
    const payload = await currentQr();
    clock.advance(-5001);
    expect(await employee.refusal('startShift', qrStart(payload))).toBe('qr_invalid');
    clock.advance(1);
    expect(await employee.call('startShift', qrStart(payload))).toMatchObject({ flags: [] });
  });

  it('is judged at the time of the scan, and flagged when that was a while ago', async () => {
    const scan = qrStart(await currentQr());
    clock.advance(3 * HOUR);
    expect(await employee.call('startShift', scan)).toMatchObject({
      startAt: TUESDAY_MORNING,
      flags: ['sent_late'],
    });
  });

  it("refuses another company's code, any other text, the other mode's code and a replaced one", async () => {
    expect(
      await employee.refusal(
        'startShift',
        qrStart(await (await openWorkplace(server)).currentQr()),
      ),
    ).toBe('wrong_company');
    const dynamic = await currentQr();
    await manager.call('updateCompany', { body: { qrMode: 'static' } });
    const printed = await currentQr();
    const { payload } = await manager.call('replaceStaticQr');
    for (const stale of ['https://example.com/menu', dynamic, printed]) {
      expect(await employee.refusal('startShift', qrStart(stale))).toBe('qr_invalid');
    }
    clock.advance(30 * DAY);
    expect((await employee.call('startShift', qrStart(payload))).state).toBe('open');
  });

  it.each([
    ['location_required', {}],
    ['outside_zone', metresFromDepo(300)],
  ])(
    'is refused as %s until QR works without location, and then has no zone',
    async (code, fix) => {
      expect(await employee.refusal('startShift', qrStart(await currentQr(), fix))).toBe(code);
      await manager.call('updateCompany', { body: { allowQrWithoutLocation: true } });
      expect(
        (await employee.call('startShift', qrStart(await currentQr(), fix))).zoneId,
      ).toBeNull();
    },
  );
});

describe('the time of a start', () => {
  it.each([
    [
      'a clock that is decades out',
      () => ({ at: '1970-01-02T00:00:00Z', sentAt: '1970-01-02T00:00:30Z' }),
      30 * SECOND,
      [],
    ],
    ['no seconds', () => ({ at: '2026-03-17T08:59+03:00' }), MINUTE, []],
    ['a time still to come', () => ({ at: ago(-HOUR) }), 0, []],
    ['a wait of two minutes', () => ({ at: ago(2 * MINUTE) }), 2 * MINUTE, []],
    ['a wait of twelve hours', () => ({ at: ago(12 * HOUR) }), 12 * HOUR, ['sent_late']],
  ])('is right with %s', async (_, times, age, flags) => {
    expect(await employee.call('startShift', locationStart(server, times()))).toMatchObject({
      startAt: ago(age),
      flags,
    });
  });

  it('is refused after twelve hours, and managers are told once', async () => {
    const start = locationStart(server, { at: ago(12 * HOUR + 1) });
    for (let attempt = 0; attempt < 2; attempt++)
      expect(await employee.refusal('startShift', start)).toBe('too_old');
    expect((await manager.call('listAlerts', { query: {} })).items).toMatchObject([
      { kind: 'punch_refused', at: start.body.at },
    ]);
  });

  it('cannot fall before the end of the last shift, beyond what the network may have moved it', async () => {
    await employee.call('startShift', locationStart(server, { at: ago(HOUR) }));
    const { endAt } = await employee.call('exitZone', punch(server));
    expect(await employee.refusal('startShift', locationStart(server, { at: ago(2 * HOUR) }))).toBe(
      'overlap',
    );
    expect(
      await employee.refusal(
        'startShift',
        locationStart(server, { at: ago(MINUTE), sentAt: ago(0) }),
      ),
    ).toBe('overlap');
    expect(
      (
        await employee.call(
          'startShift',
          locationStart(server, { at: ago(3 * SECOND), sentAt: ago(0) }),
        )
      ).startAt,
    ).toBe(endAt);
  });
});

describe('exactly once', () => {
  const shiftsToday = async () =>
    (await employee.call('listShifts', { query: { month: '2026-03' } })).items;

  it('answers each repeat with the first outcome, even after the shift has ended', async () => {
    const start = locationStart(server);
    const [first, ...repeats] = await Promise.all(
      Array.from({ length: 8 }, () => employee.call('startShift', start)),
    );
    await employee.call('exitZone', punch(server));
    clock.advance(2 * DAY);
    repeats.push(
      await employee.call('startShift', {
        body: { ...start.body, id: start.body.id.toUpperCase() },
      }),
    );
    for (const repeat of repeats) expect(repeat).toEqual(first);
    expect(await shiftsToday()).toHaveLength(1);
  });

  it('remembers a refusal too, and for that member alone', async () => {
    const { body } = locationStart(server);
    expect(
      await employee.refusal('startShift', { body: { ...body, ...metresFromDepo(300) } }),
    ).toBe('outside_zone');
    expect(await employee.refusal('startShift', { body })).toBe('outside_zone');
    expect((await manager.call('startShift', { body })).memberId).toBe(manager.memberId);
  });

  it('holds for a batch from several companies, which locks only its own people', async () => {
    const other = await openWorkplace(server);
    const people = [employee, other.employee, manager, other.manager];
    const starts = people.map(() => locationStart(server));
    const startAll = () =>
      Promise.all(people.map((person, index) => person.call('startShift', starts[index])));
    const first = await startAll();
    expect(await startAll()).toEqual(first);

    const keys = people.map(({ memberId }, index) => ({
      companyId: index % 2 ? other.company.id : company.id,
      memberId,
    }));
    const scope = { now: clock.now(), since: clock.now(), skipBusy: true };
    const shiftsFound = async (tx, sought) =>
      (await loadTimecards(tx, sought, scope)).flatMap((card) => card.shifts.map(({ id }) => id));
    await inTransaction(server.db, async (holder) => {
      const held = await shiftsFound(holder, keys.slice(0, 2));
      const free = await inTransaction(server.db, (tx) => shiftsFound(tx, keys));
      expect(new Set(held)).toEqual(new Set([first[0].id, first[1].id]));
      expect(new Set(free)).toEqual(new Set([first[2].id, first[3].id]));
    });
  });

  it('opens one shift of many started at once, and the database itself refuses a second', async () => {
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => employee.send('startShift', locationStart(server))),
    );
    expect(replies.filter((reply) => reply.ok)).toHaveLength(1);
    const second = server.db.$client.query(
      `insert into shifts (company_id, member_id, id, start_at, start_method, flags, needs_review, voided, revision)
       values (?, ?, 'second', 1, 'qr', 0, 0, 0, 1)`,
      [company.id, employee.memberId],
    );
    await expect(second).rejects.toThrow(/one_open_shift/);
  });
});
