import { HOUR } from '@attendance/domain/calendar';
import { sumAmounts } from '@attendance/domain/money';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { StandInPhone } from '../client/stand-in-phone';
import { csvRecordsOf } from '../support/exported-files';
import { TUESDAY_MORNING } from '../support/server-for-file';
import { startTestServer } from '../support/test-server';
import { metresFromDepo } from '../support/workplace';
import { answerOf } from './answer';
import { MIGRATIONS, RELEASED_FORMATS, restoreDatabase } from './released-formats';

async function upgrade(format) {
  const database = await restoreDatabase(format);
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(() => server.close().then(database.drop));
  server.clock.stop();
  server.clock.set(TUESDAY_MORNING);
  const { token } = format.answers.find(({ name }) => name === 'getReview');
  return { server, manager: new ApiCaller(server.url, token) };
}

async function launchOffline(server, stored) {
  const device = new StandInPhone(fetch, server.clock.now, server.url);
  for (const [key, value] of Object.entries(stored)) device.disk.set(key, value);
  device.online.set(false);
  onTestFinished(() => device.online.set(false));
  await device.launch();
  return device;
}

/** Only a locked period keeps the order that its names had. */
const isInTodaysAlphabet = ({ name, input }) =>
  name === 'listMembers' || input?.query?.month === '2026-03';

const byPerson = (answer) =>
  JSON.parse(JSON.stringify(answer), (_, value) => {
    const nameOf = (row) => row?.displayName ?? row?.employee ?? row?.Employee ?? '';
    if (Array.isArray(value)) return value.sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
    return typeof value === 'string' ? value.split('\r\n').sort().join('\n') : value;
  });

/** The workbook's Days now notes each no-show: in a new row, or in that of the previous night's end. */
function withoutNoShows(answer) {
  const Days = answer.reply?.Days?.flatMap((row) => {
    if (!row.Notes?.endsWith('No-show')) return row;
    return row['Worked hours']
      ? { ...row, Notes: row.Notes.replace(/(; )?No-show$/, '') || null }
      : [];
  });
  return Days ? { ...answer, reply: { ...answer.reply, Days } } : answer;
}

describe.each(RELEASED_FORMATS)('what format $version stored', (format) => {
  it('was made by migrations that have not been edited since', () => {
    const hashes = MIGRATIONS.slice(0, format.applied.length).map(({ hash }) => hash);
    expect(hashes).toEqual(format.applied.map(({ hash }) => hash));
  });

  it('gives the answers that it gave, apart from new fields', async () => {
    const { server } = await upgrade(format);
    for (const { answer, ...question } of format.answers) {
      const label = `${question.name} ${JSON.stringify(question.input)}`;
      const tidy = isInTodaysAlphabet(question) ? byPerson : (same) => same;
      expect
        .soft(tidy(withoutNoShows(await answerOf(server, question))), label)
        .toMatchObject(tidy(answer));
    }
  });

  it('gives its locked days the gross that their payroll file adds up to', async () => {
    const { manager } = await upgrade(format);
    const query = { month: '2026-02' };
    const { rows, lockedThrough } = await manager.call('getReport', { query });
    expect(lockedThrough >= '2026-02-28').toBe(true);
    const lines = csvRecordsOf(await manager.call('getPayrollCsv', { query }));
    expect(lines.map((line) => line.pay_code)).toContain('ordinary');
    for (const { memberId, gross } of rows) {
      const priced = lines.filter((line) => line.member_id === memberId && line.multiplier);
      expect(gross).toBe(sumAmounts(priced.map(({ amount }) => amount || null)));
    }
  });

  it('leaves each member the rights that they had, and in no team', async () => {
    const { server, manager } = await upgrade(format);
    const { items } = await manager.call('listMembers');
    expect(items.filter(({ teamId, supervises }) => teamId || supervises.length > 0)).toEqual([]);

    const released = format.answers.find(({ name }) => name === 'listMembers').answer.reply.items;
    const roles = [];
    for (const token of new Set(format.answers.map((answer) => answer.token))) {
      const person = new ApiCaller(server.url, token);
      const { membership } = await (await person.send('getMe')).json();
      const role = released.find(({ id }) => id === membership?.id)?.role;
      const admits = async (name) => (await person.send(name, { query: { month: '2026-03' } })).ok;
      roles.push(role);
      expect(await admits('getTimesheet')).toBe(Boolean(role));
      for (const name of [
        'listMembers',
        'getPresence',
        'getReview',
        'getReportCsv',
        'getCurrentQr',
      ])
        expect(await admits(name), name).toBe(role === 'manager');
    }
    expect(roles).toEqual(expect.arrayContaining(['manager', 'employee']));
  });

  it('has employees working shifts and managers not, with everyone on the payroll', async () => {
    const { manager } = await upgrade(format);
    const { items } = await manager.call('listMembers');
    expect(new Set(items.map(({ role }) => role))).toEqual(new Set(['manager', 'employee']));
    for (const member of items)
      expect(member).toMatchObject({
        worksShifts: member.role === 'employee',
        onPayroll: true,
        hiredOn: null,
        leftOn: member.status === 'active' ? null : expect.stringMatching(/^2026-/),
      });
  });

  it("hands in a kiosk's saved punch once, at its true time", async () => {
    const { server, manager } = await upgrade(format);
    server.clock.advance(3 * HOUR);
    const tablet = await launchOffline(server, format.devices[1]);
    expect(tablet.client.queue.get().waiting).toHaveLength(1);

    tablet.online.set(true);
    await tablet.client.sender.flush();
    await tablet.launch();
    expect(tablet.client.queue.get().waiting).toEqual([]);
    const { items } = await manager.call('getReview');
    expect(items.filter(({ at }) => at >= TUESDAY_MORNING)).toMatchObject([
      { employee: 'İpek Oral', request: { punch: { edge: 'start', at: TUESDAY_MORNING } } },
    ]);
  });

  it('lets a phone punch before it has a network, and then sends all that waits', async () => {
    const { server } = await upgrade(format);
    server.clock.advance(3 * HOUR);
    const phone = await launchOffline(server, format.devices[0]);
    phone.position = metresFromDepo(20);
    expect(await phone.client.punch.start()).toHaveProperty('saved');

    phone.online.set(true);
    await phone.client.sender.flush();
    expect(phone.client.queue.get()).toMatchObject({ waiting: [], refused: [] });
    expect((await phone.client.api.call('getToday')).shifts).toMatchObject([
      { startAt: '2026-03-17T06:00:00.000Z', endAt: '2026-03-17T08:00:00.000Z' },
      { startAt: '2026-03-17T09:00:00.000Z', endAt: null },
    ]);
  });
});
