import type { MemberChanges, MemberStatus } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import type { MemberRow } from '#db';
import { invalidInput } from '../../../refusal';
import type { SpellDates } from '../../company/memberships';

/** The dates and the status that a change leaves a member with. A removed one comes with their last day set. */
export function planSpells(
  before: SpellDates & Pick<MemberRow, 'status' | 'inactiveBecause'>,
  changes: Pick<MemberChanges, 'status' | 'hiredOn' | 'leftOn'>,
  today: LocalDate,
): SpellDates & { status: MemberStatus } {
  const { hiredOn = before.hiredOn, leftOn = before.leftOn, status = before.status } = changes;
  const { earlierSpells, leftOn: lastDay } = before;
  if (before.status === 'active' || lastDay === null)
    return { hiredOn, leftOn, earlierSpells, status };

  const isLastDayPutOff =
    !changes.status && before.inactiveBecause === 'last_day_passed' && (leftOn ?? today) >= today;
  if (status === 'removed' && !isLastDayPutOff) {
    if (leftOn) return { hiredOn, leftOn, earlierSpells, status };
    const message = 'Someone who was removed has a last day. Restore them instead';
    throw invalidInput({ field: 'leftOn', reason: 'last_day_required', message });
  }

  const hasBeenAway = changes.status && today > addDays(lastDay, 1);
  const backOn = changes.hiredOn === undefined && hasBeenAway ? today : hiredOn;
  // Someone who left before they had begun has no spell to keep.
  const endsSpell = backOn !== null && backOn > lastDay && (before.hiredOn ?? lastDay) <= lastDay;
  return {
    status: 'active',
    hiredOn: backOn,
    leftOn: changes.leftOn ?? null,
    earlierSpells: endsSpell
      ? [...(earlierSpells ?? []), { hiredOn: before.hiredOn, leftOn: lastDay }]
      : earlierSpells,
  };
}
