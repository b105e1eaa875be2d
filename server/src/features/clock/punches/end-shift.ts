import type { UseCase } from '../../../feature';
import { closeShift, shiftToClose } from './apply-punch';
import { judgeScan } from './judge-scan';
import { submitPunch } from './submit-punch';

export const endShift: UseCase<'endShift'> = (services, { caller, body }) =>
  submitPunch(services, { kind: 'end', member: caller, body }, async (circumstances) => {
    const { locationConsent } = circumstances.card.member;
    const scanFlags = await judgeScan(circumstances, body.qrPayload);
    // Without consent the end still counts, and nothing is kept of where it was made.
    const flags = { ...scanFlags, ended_outside: locationConsent && body.insideZone === false };
    return closeShift(circumstances, shiftToClose(circumstances), 'qr', flags);
  });
