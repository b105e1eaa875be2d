import { toIso } from '@attendance/domain/calendar';
import type { UseCase } from '../../../feature';
import { submitPunch } from '../punches';
import { checkPin } from './check-pin';
import { readKiosk } from './read-kiosk';

export const punchAtKiosk: UseCase<'punchAtKiosk'> = async (services, { caller, body }) => {
  const { id, kind, memberId, pin } = body;
  const member = { companyId: caller.companyId, memberId };
  const display = await readKiosk(services.db, caller);
  await checkPin(services, display.id, member, pin);

  const sent = { id, at: toIso(services.clock()), kiosk: display };
  return submitPunch(services, member, sent, { kind, method: 'kiosk' });
};
