import type { UseCase } from '../../feature';
import { assertValidQr } from '../qr';
import { closeShift, shiftToClose } from './apply-punch';
import { submitPunch } from './submit-punch';

export const endShift: UseCase<'endShift'> = (services, { caller, body }) =>
  submitPunch(services, { kind: 'end', member: caller, body }, (circumstances) => {
    const { card, punch, locationConsent } = circumstances;
    assertValidQr(card.company, body.qrPayload, punch.happenedAt);
    // Without consent the end still counts, and nothing is kept of where it was made.
    const flags = { ended_outside: locationConsent && body.insideZone === false };
    return closeShift(circumstances, shiftToClose(circumstances), 'qr', flags);
  });
