import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback port that passes traffic on to a target until told otherwise. With no target it only listens. */
export async function openUnreliableLink(target?: { host: string; port: number }) {
  const sockets = new Set();
  let state = target ? 'up' : 'silent';

  function track(socket) {
    sockets.add(socket.setNoDelay());
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }
  function relay(from, to) {
    from.on('data', (bytes) => state === 'up' && to.write(bytes)).on('close', () => to.destroy());
  }

  const listener = createServer((near) => {
    track(near);
    if (state === 'down') near.resetAndDestroy();
    if (state !== 'up') return;
    const far = track(connect(target));
    relay(near, far);
    relay(far, near);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: listener.address().port,
    connections: () => sockets.size,
    cut,
    become(next: 'up' | 'down' | 'silent') {
      state = next;
      if (next !== 'silent') cut();
    },
    close() {
      cut();
      listener.close();
    },
  };
}
