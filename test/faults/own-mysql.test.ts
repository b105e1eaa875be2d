import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { freePort, startServerProcess } from '../../dev/server-process';
import { dumpDatabase } from '../support/database-dump';
import { workShift } from '../support/punches';
import { startTestServer } from '../support/test-server';
import { openSite } from './site';

const { MYSQL_BIN } = process.env;

// These stop a MySQL server and use its tools, so they need one of their own: MYSQL_BIN names the
// folder that holds mysqld, mysql and mysqldump.
describe.runIf(MYSQL_BIN)('with a MySQL server of its own', () => {
  let folder, port, mysqld;
  const run = (program, ...args) =>
    promisify(execFile)(join(MYSQL_BIN, program), ['--no-defaults', ...args]);
  const asClient = (program, ...args) =>
    run(program, '-h127.0.0.1', `-P${port}`, '-uroot', ...args);
  const serverArgs = () => [`--user=${userInfo().username}`, `--datadir=${folder}/data`];

  async function startMysql() {
    const network = [
      `--port=${port}`,
      `--socket=${folder}/socket`,
      '--bind-address=127.0.0.1',
      '--mysqlx=OFF',
    ];
    mysqld = spawn(join(MYSQL_BIN, 'mysqld'), ['--no-defaults', ...serverArgs(), ...network], {
      stdio: 'ignore',
    });
    await vi.waitFor(() => asClient('mysql', '-e', 'select 1'), { timeout: 90_000, interval: 250 });
  }

  async function killMysql() {
    mysqld.kill('SIGKILL');
    await once(mysqld, 'exit');
  }

  async function createDatabase(name) {
    await asClient('mysql', '-e', `create database ${name}`);
    return `mysql://root@127.0.0.1:${port}/${name}`;
  }

  beforeAll(async () => {
    [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'attendance-mysql-')), freePort()]);
    await run('mysqld', ...serverArgs(), '--initialize-insecure');
    await startMysql();
  });
  afterAll(async () => {
    await killMysql();
    await rm(folder, { recursive: true });
  });

  it('keeps every acknowledged punch through a crash and restart of the database', async () => {
    const site = await openSite({ databaseUrl: await createDatabase('crashing') });
    const punching = site.keepPunching([await site.startServer()]);
    await punching.goesOn();
    await killMysql();
    await startMysql();
    await punching.goesOn();
    await punching.expectEachPunchOnce();
    expect(punching.statuses).toContain(503);
  });

  async function createGuardedDatabase(name) {
    const url = (await createDatabase(name)).replace('root', `${name}:secret`);
    await asClient(
      'mysql',
      '-e',
      `create user ${name} identified by 'secret'; grant all on ${name}.* to ${name}`,
    );
    return url;
  }

  async function expectHealthy(DATABASE_URL) {
    const server = await startServerProcess({ DATABASE_URL });
    onTestFinished(() => server.stop().then());
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  }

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

    const backup = `${folder}/backup.sql`;
    await asClient(
      'mysqldump',
      '--single-transaction',
      '--no-tablespaces',
      `--result-file=${backup}`,
      'attendance',
    );
    const databaseUrl = await createDatabase('restored');
    await asClient('mysql', 'restored', '-e', `source ${backup}`);

    const restored = await startTestServer({ databaseUrl, clock: office.clock });
    onTestFinished(() => restored.close());
    expect(await dumpDatabase(restored.db)).toBe(await dumpDatabase(office.db));
    const { rows } = await new ApiCaller(restored.url, manager.token).call('getReport', {
      query: { month: '2026-03' },
    });
    expect(rows).toMatchObject([{ employee: 'Ayşe Işık 🌷', workedMinutes: 600, pay: '2002.50' }]);
  });
});
