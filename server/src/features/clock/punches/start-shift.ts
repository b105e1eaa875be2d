import { zoneAt } from '@attendance/domain/zones';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { assertOffShift, openShift } from './apply-punch';
import { judgeScan } from './judge-scan';
import { submitPunch } from './submit-punch';

/** The only code that sees a person's position. It keeps which zone, and nothing else. */
export const startShift: UseCase<'startShift'> = (services, { caller, body }) =>
  submitPunch(services, { kind: 'start', member: caller, body }, async (circumstances) => {
    const { card, zones } = circumstances;
    const { method, qrPayload = '', lat, lng, accuracy = Infinity, mocked } = body;
    const fix = lat === undefined || lng === undefined ? undefined : { lat, lng, accuracy };

    assertOffShift(circumstances);
    if ((fix || method === 'location') && !card.member.locationConsent)
      throw new Refusal('consent_required');
    const scanFlags = method === 'qr' && (await judgeScan(circumstances, qrPayload));

    const zone = fix && zoneAt(zones, fix);
    const needsZone = method === 'location' || !card.company.allowQrWithoutLocation;
    if (needsZone && !zone) throw new Refusal(fix ? 'outside_zone' : 'location_required');
    const flags = { ...scanFlags, mock_location: fix && mocked };
    return openShift(circumstances, method, zone?.id ?? null, flags);
  });
