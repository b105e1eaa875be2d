import { randomUUID } from 'node:crypto';
import { MINUTE } from '@attendance/domain/calendar';
import { ApiCaller } from '../../dev/api-caller';
import type { TestServer } from './test-server';
import type { Workplace } from './workplace';

export const PIN = '2580';

/** A tablet paired to the workplace's zone. */
export async function pairDisplay(
  server: Pick<TestServer, 'nobody' | 'url' | 'clock'>,
  { manager, zone }: Workplace,
  { kiosk = false } = {},
) {
  const { id } = await manager.call('addDisplay', {
    body: { name: 'Front door', zoneId: zone.id, kiosk },
  });
  const { code } = await manager.call('issuePairingCode', { params: { id } });
  const { token } = await server.nobody.call('pairDisplay', { body: { code } });
  const display = new ApiCaller(server.url, token);
  let received: string | undefined;

  return Object.assign(display, {
    id,
    async checkIn() {
      const door = await display.call('checkInDisplay', { body: { received } });
      received = door.issuedAt;
      return door;
    },
    /** Fetches the reserve, and returns a function that reads it at the server's time. */
    async stockUp() {
      const { prefix, from, tokens } = await display.call('getReserveCodes');
      return () => prefix + tokens[Math.floor((server.clock.now() - Date.parse(from)) / MINUTE)];
    },
  });
}

export function givePin({ manager }: Workplace, memberId: string, pin = PIN) {
  return manager.call('setPin', { params: { id: memberId }, body: { pin } });
}

export function kioskPunch(memberId: string, kind: 'start' | 'end', fields = {}) {
  return { body: { id: randomUUID(), memberId, kind, pin: PIN, ...fields } };
}
