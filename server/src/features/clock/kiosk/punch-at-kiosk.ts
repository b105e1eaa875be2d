import { toIso } from '@attendance/domain/calendar';
import { insertAll, inTransaction, punches, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { readLooseEnds, settleEnd } from '../loose-ends';
import { submitPunch, toPunchRow } from '../punches';
import { assertMealOver } from './assert-meal-over';
import { isRightPin, wrongTryId } from './check-pin';
import { readKiosk } from './read-kiosk';

export const punchAtKiosk: UseCase<'punchAtKiosk'> = async (services, { caller, body }) => {
  const { db, clock } = services;
  const { id, kind, memberId, pin, answered, jobId } = body;
  const member = { companyId: caller.companyId, memberId };
  const action = { kind, method: 'kiosk' } as const;
  const kiosk = await readKiosk(db, caller);

  if (!(await isRightPin(services, member, pin))) {
    const times = { happenedAt: clock(), arrivedAt: clock(), leewayMs: 0 };
    const tried = { ...member, ...action, ...times, displayId: kiosk.id, clientId: wrongTryId(id) };
    await inTransaction(db, (tx) =>
      insertAll(tx, punches, [toPunchRow(tried, 'pin_wrong')], [punches.verdict]),
    );
    throw new Refusal('pin_wrong');
  }

  if (kind === 'start' && body.endsMealEarly === false) await assertMealOver(db, member, clock());
  const shift = await submitPunch(
    services,
    member,
    { id, at: toIso(clock()), answered, jobId, kiosk },
    action,
  );
  if (kind !== 'start' || answered === undefined) return shift;
  // Someone with no phone has no Today to be asked on.
  const company = await readCompany(db, member.companyId);
  const { looseEnds } = await readLooseEnds(db, company, member, clock());
  return { ...shift, forgotten: looseEnds.findLast((end) => end.kind === 'forgotten') };
};

export const giveActualEndAtKiosk: UseCase<'giveActualEndAtKiosk'> = async (
  services,
  { caller, body },
) => {
  const member = { companyId: caller.companyId, memberId: body.memberId };
  await readKiosk(services.db, caller);
  if (!(await isRightPin(services, member, body.pin))) throw new Refusal('pin_wrong');
  await settleEnd(services, member, body);
};
