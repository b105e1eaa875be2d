import { isHarmless } from '@attendance/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { inTransaction, readCompany, shifts, type ShiftRow } from '#db';
import type { UseCase, WriteRequest } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import type { MemberCaller } from '../../../callers';
import { applyCorrection } from '../../clock/corrections';
import { withTimecards } from '../../clock/shifts';
import { assertInReach } from '../../company/memberships';
import { recordingChanges } from '../../identity/writes';
import { priceItems } from './price-items';
import { readFlaggedShifts } from './read-open-items';
import { suggestFixes } from './suggest-fixes';

/** Their owners cannot punch while a transaction holds them. */
const SHIFTS_AT_ONCE = 50;

export const acceptShifts: UseCase<'acceptShifts'> = async (services, request) => {
  const { caller, body } = request;
  const { db, clock } = services;
  const company = await readCompany(db, caller.companyId);
  const isNamed = inArray(shifts.id, body.shiftIds);
  const known = await db
    .select({ memberId: shifts.memberId })
    .from(shifts)
    .where(and(eq(shifts.companyId, company.id), isNamed));
  if (known.length < new Set(body.shiftIds).size) throw new Refusal('not_found');
  for (const { memberId } of known) assertInReach(caller, memberId);

  const flagged = await readFlaggedShifts(db, caller.reach, isNamed);
  const items = await priceItems(db, company, await suggestFixes(db, company, flagged, clock()));
  const harmlessIds = new Set(
    items.flatMap((item) => (item.kind === 'shift' && isHarmless(item) ? item.id : [])),
  );
  const harmless = flagged
    .map(({ shift }) => shift)
    .filter(({ id }) => harmlessIds.has(id))
    .filter(({ id, revision }) => revision === (body.revisions?.[id] ?? revision));

  let accepted = 0;
  while (harmless.length > 0) {
    const batch = harmless.splice(0, SHIFTS_AT_ONCE);
    accepted += await acceptUnchanged(services, batch, request, body.reason);
  }
  return { accepted };
};

/** A shift that has changed since it was priced is left for another look. */
function acceptUnchanged(
  { db, clock }: Services,
  priced: ShiftRow[],
  request: WriteRequest<MemberCaller>,
  reason: string,
): Promise<number> {
  const revisionOf = new Map(priced.map(({ id, revision }) => [id, revision]));
  const scope = { now: clock(), since: Math.min(...priced.map(({ startAt }) => startAt)) };
  return inTransaction(db, (tx) =>
    recordingChanges(tx, request, () =>
      withTimecards(tx, priced, scope, (cards) => {
        let accepted = 0;
        for (const card of cards) {
          for (const { id, revision } of card.shifts) {
            if (revisionOf.get(id) !== revision) continue;
            applyCorrection(card, { shiftId: id }, request.caller.memberId, reason);
            accepted++;
          }
        }
        return accepted;
      }),
    ),
  );
}
