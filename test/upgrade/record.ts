// Run on a released commit, as `npx tsx test/upgrade/record.ts <folder>`, to keep what it stores.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@attendance/domain/calendar';
import { takePunch } from '../../app/src/features/clock/kiosk/take-punch';
import { StandInPhone } from '../client/stand-in-phone';
import { startTestServer } from '../support/test-server';
import { metresFromDepo } from '../support/workplace';
import { answerOf } from './answer';
import { liveTwoMonths } from './live-two-months';

const folder = process.argv[2]!;
const server = await startTestServer();
server.clock.stop();
const { manager, employee, kiosk, ipek, people, repeats } = await liveTwoMonths(server);

/** One item to a line, so that the file is short and can still be searched. */
function keep(name, items) {
  mkdirSync(folder, { recursive: true });
  const lines = items.map((item) => JSON.stringify(item));
  writeFileSync(join(folder, name), `[\n${lines.join(',\n')}\n]\n`);
}

async function questions() {
  const asked = [
    ...['getMe', 'getToday', 'getMySchedule', 'listAlerts', 'listRequests', 'getUnreadCounts'].map(
      (name) => [employee, name],
    ),
    ...`listMembers listZones listDisplays listPins listPatterns listSchedules listPayRules
      listHolidays listLockChanges listAlerts listAnnouncements listIssues getReview
      getReviewCounts getPresence getSetup getInvite getCurrentQr`
      .split(/\s+/)
      .map((name) => [manager, name]),
    [manager, 'getRota', { query: { from: '2026-03-02' } }],
    [kiosk, 'listKioskPeople'],
    ...repeats,
  ];
  for (const month of ['2026-02', '2026-03']) {
    for (const name of [
      'getReport',
      'getAttendance',
      'getReportCsv',
      'getPayrollCsv',
      'getWorkbook',
    ])
      asked.push([manager, name, { query: { month } }]);
    for (const { memberId } of people) {
      const input = { query: { month, memberId } };
      asked.push([manager, 'getTimesheet', input], [manager, 'listVoidedShifts', input]);
      for (const { id } of (await manager.call('listShifts', input)).items)
        asked.push([manager, 'getShift', { params: { id } }]);
    }
  }
  for (const { memberId: id } of people) asked.push([manager, 'listRates', { params: { id } }]);
  return asked.map(([{ token }, name, input]) => ({ token, name, input }));
}

async function rows() {
  const pool = server.db.$client;
  const [tables] = await pool.query(
    `select table_name as name, group_concat(column_name) as columns from information_schema.columns
     where table_schema = database() and extra not like '%generated%' group by table_name`,
  );
  const all = [];
  for (const { name, columns } of tables) {
    const sql = 'select ?? from ??';
    const [found] = await pool.query({ sql, dateStrings: true }, [columns.split(','), name]);
    all.push(...found.map((row) => [name, row]));
  }
  return all;
}

/** A phone and a kiosk that lose the network at 09:00, and take punches until 11:00. */
async function devices() {
  const [phone, tablet] = [1, 2].map(() => new StandInPhone(fetch, server.clock.now, server.url));
  await Promise.all([phone.launch(), tablet.launch()]);
  await phone.signIn(employee.userId, employee.token);
  await tablet.client.session.replace({ kind: 'display', token: kiosk.token });
  await tablet.client.api.refresh('checkInDisplay', { body: {} });
  await tablet.client.api.refresh('listKioskPeople');
  for (const device of [phone, tablet]) device.online.set(false);

  phone.position = metresFromDepo(20);
  await phone.client.punch.start();
  await takePunch(tablet.client, ipek.memberId, { kind: 'start' }, null);
  server.clock.advance(2 * HOUR);
  await phone.client.punch.end((await manager.call('getCurrentQr')).payload);
  return [phone, tablet].map(({ disk }) => Object.fromEntries(disk));
}

const answers = [];
for (const question of await questions())
  answers.push({ ...question, answer: await answerOf(server, question) });
keep('answers.json', answers);
keep('devices.json', await devices());
keep('rows.json', await rows());
await server.close();
// The devices would go on trying to send.
process.exit(0);
