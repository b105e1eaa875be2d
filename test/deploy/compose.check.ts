import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { promisify } from 'node:util';
import { SERVER_TIME_HEADER } from '@attendance/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { freePort, startServerProcess } from '../../dev/server-process';
import { scripts } from '../../package.json';
import { createOwnMysql, MYSQL_BIN } from '../support/own-mysql';
import { adapted, runDuringTest, scratchFolder } from './programs';

const run = promisify(execFile);
const PASSWORD = String.raw`it's 100% "şifre" \n @:/?#$HOME`;
const PASSWORD_IN_ENV_FILE = String.raw`'it\'s 100% "şifre" \n @:/?#$HOME'`;

async function servicesGiven(envFile) {
  const cwd = await scratchFolder();
  await copyFile('compose.yaml', `${cwd}/compose.yaml`);
  await writeFile(`${cwd}/.env`, `MYSQL_PASSWORD=${PASSWORD_IN_ENV_FILE}\n${envFile}`);
  const { stdout } = await run('docker-compose', ['config', '--format=json'], {
    cwd,
    env: { PATH: process.env.PATH },
  });
  // What it prints is a compose file again, in which a dollar is written twice.
  return JSON.parse(stdout.replaceAll('$$', '$')).services;
}

it('starts the image as `npm start` starts the server', async () => {
  const dockerfile = (await readFile('Dockerfile', 'utf8')).replaceAll('\\\n', '');
  const [setting, command] = scripts.start.split(' exec ');
  expect(JSON.parse(/^CMD (.+)/m.exec(dockerfile)[1])).toEqual(command.split(' '));
  expect(dockerfile).toContain(setting);
});

it('starts no proxy, and trusts none, unless TLS is asked for', async () => {
  const services = await servicesGiven('');
  expect(Object.keys(services)).toEqual(['mysql', 'server']);
  expect(services.server.environment.TRUSTED_PROXIES).toBe('');
});

// With no Docker engine, each service's own program runs with what compose would give it.
it('serves HTTPS through Caddy, from a MySQL account with any password', async () => {
  const services = await servicesGiven('COMPOSE_PROFILES=tls\nDOMAIN=localhost\n');
  expect(services.server.environment.DATABASE_PASSWORD).toBe(PASSWORD);

  const mysql = await createOwnMysql();
  onTestFinished(mysql.remove);
  await mysql.start();
  await mysql.query(`create database ${services.mysql.environment.MYSQL_DATABASE}`);
  // Read last, so it overrules any socket that this machine's own option files name.
  await writeFile(`${mysql.folder}/.my.cnf`, `[client]\nsocket=${mysql.folder}/socket\n`);
  await run('deploy/create-account.sh', {
    env: {
      ...services.mysql.environment,
      PATH: `${MYSQL_BIN}:${process.env.PATH}`,
      HOME: mysql.folder,
    },
  });

  const { environment } = services.server;
  const server = await startServerProcess({
    ...environment,
    DATABASE_URL: environment.DATABASE_URL.replace('mysql:3306', `127.0.0.1:${mysql.port}`),
    HOST: '127.0.0.1',
    PORT: '0',
  });
  onTestFinished(() => server.stop().then());

  const folder = await scratchFolder();
  const [httpPort, port] = [await freePort(), await freePort()];
  const config = await adapted('Caddyfile', {
    'server:3000': new URL(server.url).host,
    'admin off': `admin off\ndefault_bind 127.0.0.1\nhttp_port ${httpPort}\nhttps_port ${port}`,
  });
  await writeFile(`${folder}/Caddyfile`, config);
  await runDuringTest('caddy', ['run', '--config', `${folder}/Caddyfile`], {
    ...services.tls.environment,
    XDG_DATA_HOME: folder,
    XDG_CONFIG_HOME: folder,
  });

  const reply = await vi.waitFor(
    async () => {
      const ca = await readFile(`${folder}/caddy/pki/authorities/local/root.crt`);
      const asking = request({ host: 'localhost', family: 4, port, path: '/me', ca }).end();
      return (await once(asking, 'response'))[0].resume();
    },
    { timeout: 60_000, interval: 250 },
  );
  expect(reply.statusCode).toBe(401);
  expect(reply.headers).toHaveProperty(SERVER_TIME_HEADER);
  const plain = await fetch(`http://localhost:${httpPort}/app/`, { redirect: 'manual' });
  expect(plain.headers.get('location')).toMatch(/^https:\/\/localhost/);
});
