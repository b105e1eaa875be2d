import type { Instant, LocalDate } from '@attendance/domain/calendar';
import { and, eq, isNotNull } from 'drizzle-orm';
import { inList, members, type CompanyRow, type Transaction } from '#db';
import { groupBy } from '../../../lib/group-by';
import { briefFiguresOf } from '../figures';

type LastLockedDays = Map<string, { nightEndsAt: Instant | null }>;

/** Tells the write path for shifts how far past midnight each member's last locked day runs. */
export async function markLockedNights(
  tx: Transaction,
  companyId: string,
  lastDays: LastLockedDays,
): Promise<void> {
  const ofCompany = eq(members.companyId, companyId);
  await tx
    .update(members)
    .set({ lockedUntil: null })
    .where(and(ofCompany, isNotNull(members.lockedUntil)));

  const crews = groupBy(lastDays.keys(), (memberId) => lastDays.get(memberId)?.nightEndsAt);
  crews.delete(null);
  for (const [lockedUntil, ids] of crews)
    await tx
      .update(members)
      .set({ lockedUntil })
      .where(and(ofCompany, inList(members.id, ids)));
}

export async function unlockNightsAfter(
  tx: Transaction,
  company: CompanyRow,
  through: LocalDate | null,
): Promise<void> {
  const lastDays: LastLockedDays = new Map();
  const everyone = through ? briefFiguresOf(tx, company, { from: through, to: through }) : [];
  for await (const { member, days } of everyone)
    for (const day of days) lastDays.set(member.id, day);
  await markLockedNights(tx, company.id, lastDays);
}
