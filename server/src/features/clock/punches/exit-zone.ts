import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { closeShift, shiftToClose } from './apply-punch';
import { submitPunch } from './submit-punch';

export const exitZone: UseCase<'exitZone'> = (services, { caller, body }) =>
  submitPunch(services, { kind: 'exit', member: caller, body }, (circumstances) => {
    const { card, punch } = circumstances;
    const running = shiftToClose(circumstances);
    if (!card.member.locationConsent) throw new Refusal('consent_required');
    const shift = closeShift(circumstances, running, 'auto_exit', {
      exit_unconfirmed: body.unconfirmed,
    });
    card.alert('auto_exit', punch.happenedAt, shift);
    return shift;
  });
