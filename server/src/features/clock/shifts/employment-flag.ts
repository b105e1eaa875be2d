import { isInSpells } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { ShiftRow } from '#db';
import { spellsOf, type SpellDates } from '../../company/memberships';

/** Flagged if it began on no day of employment, and otherwise not. It is the same object if it was right already. */
export function withEmploymentFlag(
  shift: ShiftRow,
  member: SpellDates,
  timeZone: string,
): ShiftRow {
  const isOutside =
    (member.hiredOn !== null || member.leftOn !== null) &&
    !isInSpells(spellsOf(member), wallClockOf(timeZone).dateAt(shift.startAt));
  if (shift.voided || isOutside === shift.flags.includes('not_employed')) return shift;
  if (isOutside) return { ...shift, flags: [...shift.flags, 'not_employed'], needsReview: true };
  const flags = shift.flags.filter((flag) => flag !== 'not_employed');
  return { ...shift, flags, needsReview: shift.needsReview && flags.length > 0 };
}
