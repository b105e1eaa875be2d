import { and, eq, inArray } from 'drizzle-orm';
import { inTransaction, shifts } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { mend } from '../corrections';
import { withTimecards } from '../shifts';
import { readCompanyUpToDate } from '../timesheets';
import { readFlaggedShifts } from './read-matters';
import { weighMatters } from './weigh-matters';

/** Shifts are priced before anyone is held, so one that has changed since is left for another look. */
export const acceptShifts: UseCase<'acceptShifts'> = async (services, { caller, body }) => {
  const { db, clock } = services;
  const company = await readCompanyUpToDate(services, caller.companyId);
  const isNamed = inArray(shifts.id, body.shiftIds);
  const known = await db.$count(shifts, and(eq(shifts.companyId, company.id), isNamed));
  if (known < new Set(body.shiftIds).size) throw new Refusal('not_found');

  const flagged = await readFlaggedShifts(db, company.id, isNamed);
  const items = await weighMatters(db, company, flagged, clock());
  const harmless = flagged.filter(({ id, shift }) => {
    const item = items.find((candidate) => candidate.id === id);
    return shift.endAt !== null && item?.kind === 'shift' && item.earns.overtimeMinutes <= 0;
  });
  if (harmless.length === 0) return { accepted: 0 };

  const pricedRevision = new Map(harmless.map(({ shift }) => [shift.id, shift.revision]));
  const scope = { now: clock(), since: Math.min(...harmless.map(({ at }) => at)) };
  const owners = harmless.map(({ shift }) => shift);
  return inTransaction(db, (tx) =>
    withTimecards(tx, owners, scope, (cards) => {
      const accepted = cards.flatMap((card) =>
        card.shifts
          .filter(({ id, revision }) => pricedRevision.get(id) === revision)
          .map(({ id }) => mend(card, { shiftId: id }, caller.memberId, body.reason)),
      );
      return { accepted: accepted.length };
    }),
  );
};
