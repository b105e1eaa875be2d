import { HOUR } from '@attendance/domain/calendar';
import { isMistypedYear } from '@attendance/domain/corrections';
import { gt } from 'drizzle-orm';
import { alerts, matching, type ShiftRow, type Transaction } from '#db';
import type { Timecard } from '../shifts';

/**
 * A shift of a year ago is either history that a program loads or a mistyped year, so it counts and
 * the managers are told: once an hour for a person, which is once for a whole load.
 */
export async function tellOfOldShift(
  tx: Transaction,
  card: Timecard,
  shift: ShiftRow,
): Promise<void> {
  if (!isMistypedYear(shift.startAt, card.now)) return;
  const { companyId, memberId } = shift;
  const kind = 'old_shift_added';
  const isRecent = matching(
    alerts,
    { companyId, memberId, kind },
    gt(alerts.raisedAt, card.now - HOUR),
  );
  if ((await tx.$count(alerts, isRecent)) === 0) card.alert(kind, shift.startAt, shift);
}
