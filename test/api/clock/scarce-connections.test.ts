import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { locationStart } from '../../support/punches';
import { startTestServer } from '../../support/test-server';
import { openWorkplace } from '../../support/workplace';

/** MySQL's greeting when it is full: error 1040. */
const TOO_MANY_CONNECTIONS = Buffer.from('\x07\0\0\0\xff\x10\x04Full', 'latin1');

/** The same database with room for one connection. Its refusals overtake each other, as MySQL's can. */
async function withOneConnection(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  let holder: Socket | undefined;
  let refused = 0;
  const proxy = createServer((socket) => {
    socket.on('error', () => {});
    if (holder && !holder.destroyed)
      return void setTimeout(() => socket.end(TOO_MANY_CONNECTIONS), 200 / ++refused);
    holder = socket;
    const database = connect(Number(port || 3306), hostname).on('error', () => {});
    socket.pipe(database).pipe(socket);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  const host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return Object.assign(new URL(databaseUrl), { host }).href;
}

it('takes a start when MySQL allows one connection', async () => {
  const roomy = await startTestServer();
  onTestFinished(() => roomy.close());
  const { employee, zone } = await openWorkplace(roomy);
  const databaseUrl = await withOneConnection(roomy.databaseUrl);
  const cramped = await startTestServer({ databaseUrl, clock: roomy.clock });
  onTestFinished(() => cramped.close());

  // The connection that looked for migrations takes a moment to close.
  await expect.poll(async () => (await fetch(`${cramped.url}/health`)).status).toBe(200);

  const phone = new ApiCaller(cramped.url, employee.token);
  const shift = await phone.call('startShift', locationStart(cramped));
  expect(shift).toMatchObject({ zoneId: zone.id, endAt: null });
});
