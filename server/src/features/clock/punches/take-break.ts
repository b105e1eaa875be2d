import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { closeShift, shiftToClose } from './apply-punch';
import { submitPunch } from './submit-punch';

export const takeBreak: UseCase<'takeBreak'> = (services, { caller, body }) =>
  submitPunch(services, { kind: 'break', member: caller, body }, (circumstances) => {
    const { card } = circumstances;
    const running = shiftToClose(circumstances);
    if (!card.company.allowBreaks) throw new Refusal('breaks_off');
    // With no code scanned, only a fix shows that the person was still at work until now.
    return closeShift(circumstances, running, 'break', {
      break_unconfirmed: !(card.member.locationConsent && body.insideZone),
    });
  });
