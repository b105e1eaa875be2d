import { randomUUID } from 'node:crypto';
import { toIso } from '@attendance/domain/calendar';
import type { PlannedPunch } from './plan-punches';
import { DEMO_PIN, type DemoCast } from './set-up-company';

export async function makePunch(cast: DemoCast, planned: PlannedPunch): Promise<unknown> {
  const { person, kind, by } = planned;
  const { id: memberId, device } = cast.member(person);
  if (by === 'kiosk')
    return device.call('punchAtKiosk', {
      body: { id: randomUUID(), memberId, kind, pin: DEMO_PIN },
    });

  const at = toIso(planned.at);
  const qrPayload = by === 'qr' ? (await cast.manager.call('getCurrentQr')).payload : undefined;
  if (kind === 'start') {
    const { lat, lng } = person.zone;
    return device.call('startShift', {
      body: { at, method: by, qrPayload, lat, lng, accuracy: 15 },
    });
  }
  return qrPayload
    ? device.call('endShift', { body: { at, qrPayload, insideZone: true } })
    : device.call('exitZone', { body: { at } });
}
