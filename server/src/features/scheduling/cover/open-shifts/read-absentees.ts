import type { LocalDate } from '@attendance/domain/calendar';
import { isInSpells } from '@attendance/domain/pay';
import { inList, matching, members, type MemberRow, type Queryable } from '#db';
import { spellColumns, spellsOf, type SpellDates } from '../../../company/memberships';

type Absentee = SpellDates & Pick<MemberRow, 'id' | 'displayName' | 'status' | 'worksShifts'>;

export async function readAbsentees(
  db: Queryable,
  companyId: string,
  ids: readonly string[],
): Promise<Absentee[]> {
  if (ids.length === 0) return [];
  const { id, displayName, status, worksShifts } = members;
  return db
    .select({ id, displayName, status, worksShifts, ...spellColumns })
    .from(members)
    .where(matching(members, { companyId }, inList(id, ids)));
}

/** Someone who has been removed cannot clock in, even on their last day. */
export function hasLeftBy(person: Absentee, date: LocalDate): boolean {
  return person.status !== 'active' || !isInSpells(spellsOf(person), date);
}
