import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { alertReads } from '../../../server/src/db';
import { dumpDatabase } from '../../support/database-dump';
import { locationStart } from '../../support/punches';
import { phoneOf } from '../../support/pushes';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { addShiftOn, reportRows } from '../../support/staff';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile({ signsUpByMail: true });

/** An employee who has used every feature, with one mark in all that was written by or about them. */
async function busyEmployee() {
  server.clock.set('2026-02-02T06:00:00Z');
  const workplace = await openWorkplace(server);
  server.clock.set(TUESDAY_MORNING);
  const { manager, employee } = workplace;
  const mark = randomUUID();
  const params = { id: employee.memberId };
  await employee.call('updateMe', { body: { displayName: mark } });
  await manager.call('updateMember', {
    params,
    body: { payrollId: mark, email: `${mark}@work.example` },
  });
  await manager.call('setRate', { params, body: { hourlyRate: '100' } });
  await manager.call('drawPins', { body: { memberIds: [employee.memberId] } });

  const { id } = await addShiftOn(manager, employee.memberId, '2026-02-10');
  await manager.call('correctShift', { params: { id }, body: { reason: mark } });
  await manager.call('setLock', { body: { through: '2026-02-28' } });
  const request = await employee.call('createRequest', {
    body: {
      kind: 'missing_shift',
      startAt: '2026-03-09T06:00:00Z',
      endAt: '2026-03-09T07:00:00Z',
      reason: mark,
    },
  });
  await manager.call('approveRequest', { params: { id: request.id }, body: { note: mark } });

  const phone = await phoneOf(server, employee);
  await employee.call('setReminders', { body: { notStarted: false } });
  await employee.call('reportIssue', { body: { title: mark, body: mark } });
  const notice = await manager.call('publishAnnouncement', { body: { title: 'Hi', body: 'All' } });
  await employee.call('markAnnouncementRead', { params: { id: notice.id } });
  const [alert] = (await employee.call('listAlerts')).items;
  await employee.call('markAlertsRead', { params: { id: alert.id } });
  await employee.call('startShift', locationStart(server));
  server.clock.set('2026-03-17T08:00:00Z');
  return { ...workplace, mark, phone };
}

const tablesHolding = async (text) =>
  Object.entries(JSON.parse(await dumpDatabase(server.db)))
    .filter(([, rows]) => JSON.stringify(rows).includes(text))
    .map(([name]) => name);

it('erases all that is personal on deleting an account, and keeps the totals', async () => {
  const { manager, employee, mark, phone } = await busyEmployee();
  const rival = await openWorkplace(server);
  await rival.manager.call('addMember', {
    body: { displayName: 'Applicant', email: employee.email },
  });
  const secondPhone = await server.nobody.signIn(server.mailbox, employee.email);

  await employee.call('deleteAccount');

  for (const personal of [mark, employee.email, phone.token])
    expect(await tablesHolding(personal)).toEqual([]);
  expect(await tablesHolding(`"${employee.userId}"`)).toEqual([]);
  expect(new Set(await tablesHolding(`"${employee.memberId}"`))).toEqual(
    new Set([
      'alerts',
      'audit_entries',
      'employments',
      'locked_figures',
      'members',
      'punches',
      'pushes',
      'rates',
      'shifts',
      'shift_history',
      'shift_requests',
    ]),
  );
  expect(await reportRows(manager, '2026-02')).toEqual([['Former employee', 240, '800.00']]);
  expect(await reportRows(manager)).toEqual([['Former employee', 180, '600.00']]);
  expect(await phone.pushes()).toEqual([]);

  expect(await secondPhone.refusal('getMe')).toBe('unauthenticated');
  await expect(server.nobody.signIn(server.mailbox, employee.email)).rejects.toThrow('no_account');
  const restore = { params: { id: employee.memberId }, body: { status: 'active' } };
  expect(await manager.refusal('updateMember', restore)).toBe('account_deleted');
});

it('erases someone from the companies that they left too, as one row for each person', async () => {
  const { manager, employee, hire } = await openWorkplace(server);
  const can = await hire('Can');
  await employee.call('leaveCompany');
  await Promise.all([employee.call('deleteAccount'), can.call('deleteAccount')]);
  expect((await reportRows(manager)).map(([name]) => name)).toEqual([
    'Former employee',
    'Former employee',
  ]);
});

it("hands over all of a person's data, with no secret and nothing of anyone else", async () => {
  const { manager, employee, hire, mark, phone } = await busyEmployee();
  const can = await hire('Can Demir');
  await addShiftOn(manager, can.memberId, '2026-03-10');
  await employee.call('leaveCompany');

  const text = Buffer.from((await employee.call('downloadMyData')).bytes).toString();
  const { account, companies } = JSON.parse(text);
  expect(account.users).toMatchObject([
    { email: employee.email, createdAt: '2026-02-02T06:00:00.000Z' },
  ]);
  expect(companies).toMatchObject([
    {
      name: 'Atölye',
      members: [{ payrollId: mark, status: 'removed' }],
      shifts: [{ startAt: '2026-02-10T06:00:00.000Z' }, {}, { startMethod: 'location' }],
      issues: [{ body: mark }],
    },
  ]);

  const handedOver = Object.entries({ ...account, ...companies[0] })
    .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
    .map(([name]) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
  for (const id of [employee.userId, employee.memberId])
    expect(handedOver).toEqual(expect.arrayContaining(await tablesHolding(`"${id}"`)));
  for (const notTheirs of [can.memberId, manager.email, phone.token, 'Hash', 'salt'])
    expect(text).not.toContain(notTheirs);
});

it("erases every row of a company after 30 days, but no account and nothing of another's", async () => {
  const [{ company, manager, employee }, rival] = [await busyEmployee(), await busyEmployee()];
  await manager.call('deleteCompany');
  server.clock.set('2026-03-19T08:00:00Z');
  await server.runJobs();
  server.clock.set('2026-04-16T07:59:59.999Z');
  await server.runJobs();
  expect(await tablesHolding(company.id)).toContain('shifts');
  const rivalBefore = await dumpDatabase(server.db, rival.company.id);
  server.clock.set('2026-04-16T08:00:00Z');
  await server.runJobs();

  expect(await tablesHolding(company.id)).toEqual(['deleted_companies']);
  expect(await dumpDatabase(server.db, rival.company.id)).toBe(rivalBefore);
  expect(await employee.call('getMe')).toMatchObject({ membership: null, company: null });
  await manager.call('deleteAccount');
});

it('erases a large company in batches', async () => {
  const { company, manager } = await busyEmployee();
  await server.runJobs();
  const many = Array.from({ length: 21_000 }, (_, index) => ({
    companyId: company.id,
    memberId: `m${index}`,
    throughAlertId: 'a',
  }));
  await server.db.insert(alertReads).values(many);
  await manager.call('publishAnnouncement', { body: { title: 'Closing', body: 'Goodbye' } });
  await manager.call('deleteCompany');
  for (const day of ['17', '18']) {
    server.clock.set(`2026-04-${day}T06:00:00Z`);
    await server.runJobs();
  }
  expect(await dumpDatabase(server.db, company.id)).not.toContain(company.id);
  expect(await tablesHolding(company.id)).not.toContain('deleted_companies');
});

it('lists every table on the privacy page', async () => {
  const page = await readFile(new URL('../../../docs/privacy.md', import.meta.url), 'utf8');
  const tables = Object.keys(JSON.parse(await dumpDatabase(server.db)));
  expect(tables.filter((table) => !page.includes(`\`${table}\``))).toEqual([]);
});
