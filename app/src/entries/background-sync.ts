import { createSendingClient } from '../client/sending-client';
import { createSendingDevice } from '../device/browser/sending-device';

const client = createSendingClient(createSendingDevice(), { sendsForKiosk: false });

/** Runs in the service worker. It rejects while something still waits, so that the browser tries again. */
export async function sendWaiting(): Promise<void> {
  await client.ready;
  await client.session.restore();
  await client.sender.flush();
  if (client.queue.get().waiting.length > 0) throw new Error('Punches are still waiting');
}
