import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';
import { freePort } from '../../dev/server-process';

/** The folder that holds mysqld, mysql and mysqldump. */
export const { MYSQL_BIN } = process.env;

const run = (program, ...args) =>
  promisify(execFile)(join(MYSQL_BIN, program), ['--no-defaults', ...args]);

/** A new MySQL server on loopback that a test may stop. It has not been started. A copy has the same certificate. */
export async function createOwnMysql(original?) {
  const folder = await mkdtemp(join(tmpdir(), 'attendance-mysql-'));
  const port = await freePort();
  const files = [`--user=${userInfo().username}`, `--datadir=${folder}/data`];
  if (original) await cp(`${original.folder}/data`, `${folder}/data`, { recursive: true });
  else await run('mysqld', ...files, '--initialize-insecure', '--innodb-redo-log-capacity=8M');
  // It holds the server's UUID, and is made again.
  await rm(`${folder}/data/auto.cnf`, { force: true });

  const asClient = (program, ...args) =>
    run(program, '-h127.0.0.1', `-P${port}`, '-uroot', ...args);
  const query = async (sql) => (await asClient('mysql', '-Ne', sql)).stdout.trim();
  let mysqld, exit;
  async function kill() {
    mysqld?.kill('SIGKILL');
    await exit;
  }

  return {
    folder,
    port,
    asClient,
    query,
    kill,
    async start(defaults = '--no-defaults', ...options) {
      const network = [`--port=${port}`, `--socket=${folder}/socket`, '--bind-address=127.0.0.1'];
      const args = [defaults, ...files, ...network, '--mysqlx=OFF', ...options];
      mysqld = spawn(join(MYSQL_BIN, 'mysqld'), args, {
        stdio: process.env.SHOW_SERVER_LOG ? 'inherit' : 'ignore',
      });
      exit = once(mysqld, 'exit');
      await vi.waitFor(() => query('select 1'), { timeout: 90_000, interval: 250 });
    },
    async remove() {
      await kill();
      await rm(folder, { recursive: true });
    },
  };
}
