import { monthOf } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq, min } from 'drizzle-orm';
import { readCompany, shifts, type Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { assertSpellsMayChange } from '../employment';
import type { PlannedRow } from './plan-update';
import type { Problems } from './reading/problems';

/** Notes each new hire date that cannot stand, and gives the members whose shifts one may bear on. */
export async function checkHireDates(
  db: Queryable,
  companyId: string,
  rows: readonly PlannedRow[],
  problems: Problems,
): Promise<string[]> {
  const changed = rows.filter(({ before }) => 'hiredOn' in before);
  if (changed.length === 0) return [];
  const company = await readCompany(db, companyId);
  const wallClock = wallClockOf(company.timeZone);
  const firstShifts = await db
    .select({ memberId: shifts.memberId, startAt: min(shifts.startAt) })
    .from(shifts)
    .where(eq(shifts.companyId, companyId))
    .groupBy(shifts.companyId, shifts.memberId);
  const firstStartOf = new Map(firstShifts.map(({ memberId, startAt }) => [memberId, startAt]));

  const memberIds: string[] = [];
  for (const { row, member, hiredOn } of changed) {
    if (!member || !hiredOn) continue;
    if (hiredOn > (member.leftOn ?? hiredOn)) {
      problems.add(row, 'hiredOn', 'left_before_hired', member.displayName);
      continue;
    }
    // Most dates lie before all records, and so spare the working out of locked days.
    const recordedSince = Math.min(member.joinedAt, firstStartOf.get(member.id) ?? Infinity);
    const recordedFrom = `${monthOf(wallClock.dateAt(recordedSince))}-01`;
    if (hiredOn <= recordedFrom && (member.hiredOn ?? recordedFrom) <= recordedFrom) continue;

    memberIds.push(member.id);
    await assertSpellsMayChange(db, company, member, { ...member, hiredOn }).catch(
      (error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        problems.add(row, 'hiredOn', 'hire_date_locked', member.displayName);
      },
    );
  }
  return memberIds;
}
