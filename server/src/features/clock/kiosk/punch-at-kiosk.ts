import { toIso } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, gte } from 'drizzle-orm';
import { shiftRequests } from '../../../db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { fileKioskRequest } from '../corrections';
import {
  assertOffShift,
  closeShift,
  openShift,
  shiftToClose,
  submitPunch,
  type Circumstances,
} from '../punches';
import { isOpenRequest } from '../requests';
import { checkPin } from './check-pin';
import { readKiosk } from './read-kiosk';

export const punchAtKiosk: UseCase<'punchAtKiosk'> = async (services, { caller, body }) => {
  const { id, kind, memberId, pin } = body;
  const member = { companyId: caller.companyId, memberId };
  const display = await readKiosk(services.db, caller);
  await checkPin(services, display.id, member, pin);

  const at = services.clock();
  const actor = { kind: 'display', id: display.id } as const;
  const submission = { kind, member, actor, body: { id, at: toIso(at) } };
  return submitPunch(services, submission, async (circumstances) => {
    const { zoneId } = display;
    if (await restsOnUndecidedPunch(circumstances)) {
      await fileKioskRequest(circumstances.tx, { ...member, zoneId, punch: kind, at }, at);
      throw new Refusal('sent_for_approval');
    }
    if (kind === 'end') return closeShift(circumstances, shiftToClose(circumstances), 'kiosk');
    assertOffShift(circumstances);
    const isZoneInUse = circumstances.zones.some((zone) => zone.id === zoneId);
    return openShift(circumstances, 'kiosk', isZoneInUse ? zoneId : null);
  });
};

/**
 * While a punch made offline waits for a manager, nobody knows which shift is running. A later
 * punch that depends on the answer waits with it, rather than be refused or end the wrong shift.
 */
async function restsOnUndecidedPunch({ tx, punch, card }: Circumstances): Promise<boolean> {
  if (punch.kind === 'start' && !card.openShift) return false;
  const since = card.openShift?.startAt ?? punch.happenedAt - MAX_OPEN_SHIFT;
  const undecided = and(
    isOpenRequest(punch.companyId),
    eq(shiftRequests.memberId, punch.memberId),
    eq(shiftRequests.kind, 'kiosk_punch'),
    gte(shiftRequests.punchAt, since),
  );
  return (await tx.$count(shiftRequests, undecided)) > 0;
}
