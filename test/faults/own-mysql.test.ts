import { readFile } from 'node:fs/promises';
import { createConnection } from 'mysql2/promise';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { startServerProcess } from '../../dev/server-process';
import { isDatabaseAway, openDatabase } from '../../server/src/db';
import { dumpDatabase } from '../support/database-dump';
import { createOwnMysql, MYSQL_BIN } from '../support/own-mysql';
import { workShift } from '../support/punches';
import { startTestServer } from '../support/test-server';
import { openSite } from './site';

// These stop a MySQL server, change its settings and use its tools, so they need one of their own.
describe.runIf(MYSQL_BIN)('with a MySQL server of its own', () => {
  let mysql;

  async function createDatabase(name) {
    await mysql.query(`create database ${name}`);
    return `mysql://root@127.0.0.1:${mysql.port}/${name}`;
  }

  beforeAll(async () => {
    mysql = await createOwnMysql();
    await mysql.start();
  });
  afterAll(() => mysql.remove());

  it('keeps every acknowledged punch through a crash and restart of the database', async () => {
    const site = await openSite({ databaseUrl: await createDatabase('crashing') });
    const punching = site.keepPunching([await site.startServer()]);
    await punching.goesOn();
    await mysql.kill();
    await mysql.start();
    await punching.goesOn();
    await punching.expectEachPunchOnce();
    expect(punching.statuses).toContain(503);
  });

  async function createGuardedDatabase(name) {
    const url = (await createDatabase(name)).replace('root', `${name}:secret`);
    await mysql.query(
      `create user ${name} identified by 'secret'; grant all on ${name}.* to ${name}`,
    );
    return url;
  }

  async function expectHealthy(DATABASE_URL) {
    const server = await startServerProcess({ DATABASE_URL });
    onTestFinished(() => server.stop().then());
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  }

  it('answers 503, and is unhealthy, for as long as the database is read-only', async () => {
    const site = await openSite({ databaseUrl: await createDatabase('demoted') });
    const server = await site.startServer();
    const phone = server.as(site.crew[0]);
    const start = site.scan();
    const statuses = async () => [
      (await fetch(`${server.url}/health`)).status,
      (await phone.send('startShift', start)).status,
      (await phone.send('updateMe', { body: { displayName: 'Ayşe' } })).ok,
      (await phone.send('getMe')).status,
    ];

    await mysql.query('set global super_read_only = on');
    onTestFinished(() => mysql.query('set global read_only = off'));
    expect(await statuses()).toEqual([503, 503, false, 200]);
    expect(server.output()).not.toContain('"status":500');
    await mysql.query('set global read_only = off');
    expect(await statuses()).toEqual([200, 200, true, 200]);
  });

  it.each([
    ['one_account', 'alter user one_account with max_user_connections 2'],
    ['each_account', 'set global max_user_connections = 2'],
    ['whole_server', 'set global max_connections = 3'],
  ])('makes do with the connections that it has, under a limit for %s', async (name, limit) => {
    const DATABASE_URL = await createGuardedDatabase(name);
    const db = openDatabase(DATABASE_URL);
    const admin = await createConnection(DATABASE_URL.replace(`${name}:secret`, 'root'));
    onTestFinished(async () => {
      await admin.query('set global max_connections = default, max_user_connections = default');
      await Promise.all([admin.end(), db.$client.end()]);
    });
    await admin.query(limit);
    await Promise.all([db.$client.query('select 1'), db.$client.query('select 1')]);

    const atOnce = Array.from({ length: 40 }, () =>
      db.$client.query('select connection_id() as id'),
    );
    const ids = (await Promise.all(atOnce)).map(([[{ id }]]) => id);
    expect(new Set(ids).size).toBe(2);

    const latecomer = openDatabase(DATABASE_URL).$client;
    expect(await latecomer.query('select 1').catch(isDatabaseAway)).toBe(true);
    await latecomer.end();
  });

  it('signs in with a password on loopback, with no option', async () => {
    await expectHealthy(await createGuardedDatabase('nearby'));
  });

  it('signs in with a password as compose.yaml does, and names the option that this needs', async () => {
    // Still loopback, but in a spelling that the server takes for another machine.
    const DATABASE_URL = (await createGuardedDatabase('guarded')).replace('127.0.0.1', '127.1');
    const [, option] = /DATABASE_URL: .*\/attendance(\?.+)/.exec(
      await readFile('compose.yaml', 'utf8'),
    );

    await expect(startServerProcess({ DATABASE_URL })).rejects.toThrow(option);
    await expectHealthy(DATABASE_URL + option);
  });

  it('restores a backup made as the operations guide says', async () => {
    const { office, workplace } = await openSite({
      databaseUrl: await createDatabase('attendance'),
    });
    const { manager, employee } = workplace;
    await employee.call('updateMe', { body: { displayName: 'Ayşe Işık 🌷' } });
    await manager.call('setRate', {
      params: { id: employee.memberId },
      body: { hourlyRate: '100.125' },
    });
    await workShift(office, workplace, '2026-03-03T06:00:00.123Z', '2026-03-03T16:00:00Z');
    office.clock.set('2026-04-02T06:00:00Z');
    await manager.call('setLock', { body: { through: '2026-03-31' } });

    const backup = `${mysql.folder}/backup.sql`;
    await mysql.asClient(
      'mysqldump',
      '--single-transaction',
      '--no-tablespaces',
      `--result-file=${backup}`,
      'attendance',
    );
    const databaseUrl = await createDatabase('restored');
    await mysql.asClient('mysql', 'restored', '-e', `source ${backup}`);

    const restored = await startTestServer({ databaseUrl, clock: office.clock });
    onTestFinished(() => restored.close());
    expect(await dumpDatabase(restored.db)).toBe(await dumpDatabase(office.db));
    const { rows } = await new ApiCaller(restored.url, manager.token).call('getReport', {
      query: { month: '2026-03' },
    });
    expect(rows).toMatchObject([{ employee: 'Ayşe Işık 🌷', workedMinutes: 600, pay: '2002.50' }]);
  });
});
