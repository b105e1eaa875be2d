import type { DateRange, Instant } from '@attendance/domain/calendar';
import { isNotNull } from 'drizzle-orm';
import { inList, matching, members, type Transaction } from '#db';
import { raiseAlerts } from '../../messaging/alerts';

/** Tells those of the members who have an account to read it with. */
export async function tellOfPeriod(
  tx: Transaction,
  kind: 'confirm_hours' | 'statement_ready',
  { companyId, memberIds }: { companyId: string; memberIds: readonly string[] },
  details: DateRange,
  now: Instant,
): Promise<void> {
  const readers = await tx
    .select({ memberId: members.id })
    .from(members)
    .where(
      matching(
        members,
        { companyId, status: 'active' },
        isNotNull(members.userId),
        inList(members.id, memberIds),
      ),
    );
  const alert = { companyId, kind, shiftId: null, at: now, details };
  await raiseAlerts(
    tx,
    readers.map((reader) => ({ ...alert, ...reader })),
    now,
  );
}
