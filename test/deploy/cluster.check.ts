import { copyFile, writeFile } from 'node:fs/promises';
import { expect, it, onTestFailed, onTestFinished, vi } from 'vitest';
import { freePort } from '../../dev/server-process';
import { openSite } from '../faults/site';
import { createOwnMysql, MYSQL_BIN } from '../support/own-mysql';
import { adapted, runDuringTest, scratchFolder } from './programs';

const addressesOf = (members) =>
  Object.fromEntries(
    members.map(({ port }, index) => [`db${index + 1}.internal:3306`, `127.0.0.1:${port}`]),
  );

const expectOnline = (member, count) =>
  expect
    .poll(
      () =>
        member.query(
          "select count(*) from performance_schema.replication_group_members where member_state = 'ONLINE'",
        ),
      { interval: 500 },
    )
    .toBe(String(count));

async function thePrimaryOf(members) {
  const answers = await Promise.all(members.map(({ query }) => query('select @@read_only')));
  expect(answers.filter((answer) => answer === '0')).toHaveLength(1);
  return members[answers.indexOf('0')];
}

/** The steps of docs/cluster.md, with the files that it names. */
async function startGroup(folder) {
  const original = await createOwnMysql();
  const created = [original, await createOwnMysql(original), await createOwnMysql(original)];
  for (const { remove } of created) onTestFinished(remove);
  await writeFile(`${folder}/group.cnf`, await adapted('cluster/group.cnf', addressesOf(created)));
  const members = created.map((member, index) => ({
    ...member,
    start: () =>
      member.start(
        `--defaults-file=${folder}/group.cnf`,
        `--server-id=${index + 1}`,
        '--report-host=127.0.0.1',
        `--group-replication-local-address=127.0.0.1:${member.port}`,
        '--innodb-redo-log-capacity=64M',
      ),
  }));

  await Promise.all(
    members.map(async ({ start, query }) => {
      await start();
      await query(await adapted('cluster/prepare-member.sql'));
    }),
  );
  const [first, ...others] = members;
  await first.query(await adapted('cluster/start-group.sql'));
  for (const { query } of others) await query('start group_replication');
  await expectOnline(first, 3);
  await first.query(`
    create database attendance;
    create user attendance identified by 'secret' require ssl;
    grant all on attendance.* to attendance;
    create user haproxy identified by 'check'`);
  return members;
}

async function startHaproxy(folder, members) {
  const port = await freePort();
  await copyFile('deploy/cluster/is-primary.sh', `${folder}/is-primary.sh`);
  await writeFile(`${folder}/check.cnf`, '[client]\nuser = haproxy\npassword = check\n');
  const config = await adapted('cluster/haproxy.cfg', {
    ...addressesOf(members),
    ':6446': `:${port}`,
    '/etc/haproxy': folder,
    '/usr/bin': `${MYSQL_BIN}:/usr/bin`,
  });
  await writeFile(`${folder}/${port}.cfg`, config);
  await runDuringTest('haproxy', ['-db', '-f', `${folder}/${port}.cfg`]);
  return `mysql://attendance:secret@127.0.0.1:${port}/attendance`;
}

it('loses and doubles no punch, and serves again unaided, when the primary is killed or moved', async () => {
  const folder = await scratchFolder();
  const members = await startGroup(folder);
  const urls = [await startHaproxy(folder, members), await startHaproxy(folder, members)];
  const NODE_EXTRA_CA_CERTS = `${members[0].folder}/data/ca.pem`;

  // This process cannot take on an authority, so its own connections go unverified.
  const databaseUrl = `${urls[0]}?ssl={"rejectUnauthorized":false}`;
  const site = await vi.waitFor(() => openSite({ databaseUrl }), {
    timeout: 240_000,
    interval: 1000,
  });
  const servers = await Promise.all(
    urls.map((url) => site.startServer({ DATABASE_URL: `${url}?ssl={}`, NODE_EXTRA_CA_CERTS })),
  );
  onTestFailed(() => servers.forEach(({ output }) => process.stdout.write(output().slice(-4000))));
  const punching = site.keepPunching(servers);

  async function survive(mishap, cause) {
    await punching.goesOn();
    punching.takeLongestPause();
    await cause();
    await punching.goesOn();
    for (const { url } of servers)
      await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(200);
    process.stdout.write(`${mishap}: punches paused for ${punching.takeLongestPause()} ms\n`);
  }

  const [killed, ...survivors] = members;
  await survive('Primary killed', killed.kill);
  expect(punching.statuses).toContain(503);

  await killed.start();
  const successor = await thePrimaryOf(survivors);
  await punching.whileResting(() => expectOnline(successor, 3));
  const uuid = await killed.query('select @@server_uuid');
  await survive('Primary moved', () =>
    successor.query(`select group_replication_set_as_primary('${uuid}')`),
  );

  expect(await thePrimaryOf(members)).toBe(killed);
  await punching.expectEachPunchOnce();
});
