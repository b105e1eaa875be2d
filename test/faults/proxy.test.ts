import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { StandInPhone } from '../client/stand-in-phone';
import { addCrowd } from '../support/crowd';
import { fillGate } from '../support/full-gate';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
import { secondServer } from '../support/second-server';
import { startTestServer } from '../support/test-server';
import { startNginx } from './nginx';

const portOf = ({ url }) => new URL(url).port;

async function openOffice() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  server.clock.set(inIstanbul('03-17T09:00'));
  return { server, ...(await openPaidWorkplace(server)) };
}

/** Passes on only so many bytes of each answer and then closes, as a server that is killed does. */
async function dieAfter(bytes: number, port: string) {
  const listener = createServer((near) => {
    const far = connect(Number(port), '127.0.0.1');
    let left = bytes;
    near
      .on('error', () => {})
      .on('close', () => far.destroy())
      .pipe(far);
    far.on('error', () => {}).on('end', () => near.end());
    far.on('data', (chunk: Buffer) => {
      if (left > 0) near.write(chunk.subarray(0, left));
      if ((left -= chunk.length) <= 0) near.end();
    });
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return listener.address().port;
}

describe.runIf(process.env.NGINX)('behind nginx', () => {
  it('gives a file whole, or fails, packed or not', async () => {
    const { server, manager, company } = await openOffice();
    await addCrowd(server.db, company.id, 1500, server.clock.now());
    const [sound, dying] = [
      await startNginx([portOf(server)]),
      await startNginx([await dieAfter(3000, portOf(server))]),
    ];

    for (const encoding of ['gzip', 'identity']) {
      const headers = { authorization: `Bearer ${manager.token}`, 'accept-encoding': encoding };
      const get = (url) =>
        fetch(`${url}/reports/csv?month=2026-03`, { headers }).then((reply) => reply.text());
      const whole = await get(sound);
      expect(whole.split('\n').length).toBeGreaterThan(1500);
      expect(whole).toBe(await get(server.url));
      await expect(get(dying)).rejects.toThrow(/terminated|fetch failed/);
    }
  });

  it('never commits a lock after its 504, and sees one through for the app', async () => {
    const { server, manager, report } = await openOffice();
    const second = await secondServer(server);
    const lock = { body: { through: '2026-02-28' } };
    const open = [fillGate(server), fillGate(second)];

    // Its usual wait is a minute.
    const hasty = await startNginx([portOf(server)], 'proxy_read_timeout 1s;');
    expect((await new ApiCaller(hasty, manager.token).send('setLock', lock)).status).toBe(504);
    await vi.waitUntil(() => server.logLines.join().includes('Work was stopped'), 20_000);

    const phone = new StandInPhone(
      fetch,
      undefined,
      await startNginx([server, second].map(portOf)),
    );
    await phone.launch();
    const { client } = phone;
    await client.session.replace({ kind: 'user', token: manager.token, userId: manager.userId });
    const locking = client.api.writer()('setLock', { ...lock, revision: undefined });
    await vi.waitUntil(
      () => client.tasks.get().some(({ route }) => route.path === '/lock'),
      20_000,
    );
    for (const each of open) each();
    expect(await locking).toEqual(lock.body);
    expect((await report('2026-02')).lockedThrough).toBe('2026-02-28');

    const upload = client.api.call('previewImport', { body: Buffer.alloc(2 ** 21, 'Name\n') });
    await expect(upload).rejects.toMatchObject({ code: 'too_large' });
    expect(client.connection.get()).toBe('online');
  });
});
