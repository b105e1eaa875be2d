import type { Instant } from '@attendance/domain/calendar';
import type { CompanyRow, Transaction } from '#db';
import { withEmploymentFlag } from './employment-flag';
import { lockedUntilFor } from './locked-until';
import { withTimecards } from './with-timecards';

const CARDS_AT_ONCE = 100;

/** After members' dates of employment have changed, flags their unlocked shifts afresh. */
export async function recheckEmployment(
  tx: Transaction,
  company: CompanyRow,
  memberIds: readonly string[],
  now: Instant,
): Promise<void> {
  const waiting = memberIds.map((memberId) => ({ companyId: company.id, memberId }));
  const since = lockedUntilFor(company, { lockedUntil: null });
  while (waiting.length > 0)
    await withTimecards(tx, waiting.splice(0, CARDS_AT_ONCE), { now, since }, (cards) => {
      for (const card of cards) {
        const stale = card.shifts.filter(
          (shift) =>
            shift.startAt >= lockedUntilFor(company, card.member) &&
            withEmploymentFlag(shift, card.member, company.timeZone) !== shift,
        );
        for (const shift of stale)
          card.change(shift, {}, { action: 'rechecked', actor: { kind: 'server', id: null } });
      }
    });
}
