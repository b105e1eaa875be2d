import type { Workplace } from '../../support/workplace';
import type { Driver } from '../driver';

/** Pairs a fresh install as the workplace's kiosk. */
export async function openKiosk(app: Driver, { manager, zone }: Workplace) {
  const { id } = await manager.call('addDisplay', {
    body: { name: 'Front door', zoneId: zone.id, kiosk: true },
  });
  const { code } = await manager.call('issuePairingCode', { params: { id } });
  await app.tap('Use this device as a door display');
  await app.type('Pairing code', code);
  await app.tap('Pair this device');
  await app.see('No phone? Punch here');
}
