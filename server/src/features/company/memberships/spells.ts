import { addDays, type OpenSpan, type WallClock } from '@attendance/domain/calendar';
import type { EmploymentSpell } from '@attendance/domain/pay';
import { matching, members, prepared, type MemberRow, type Queryable, type Slots } from '#db';
import type { MemberKey } from '../../../callers';
import { found } from '../../../refusal';

export type SpellDates = Pick<MemberRow, 'hiredOn' | 'leftOn' | 'earlierSpells'>;

export const spellColumns = {
  hiredOn: members.hiredOn,
  leftOn: members.leftOn,
  earlierSpells: members.earlierSpells,
};

/** Oldest first. */
export function spellsOf({ hiredOn, leftOn, earlierSpells }: SpellDates): EmploymentSpell[] {
  return [...(earlierSpells ?? []), { hiredOn, leftOn }];
}

const readDates = prepared((db, { companyId, id }: Slots<'companyId' | 'id'>) =>
  db
    .select({ id: members.id, ...spellColumns })
    .from(members)
    .where(matching(members, { companyId, id })),
);

export async function readSpells(
  db: Queryable,
  { companyId, memberId }: MemberKey,
): Promise<EmploymentSpell[]> {
  return spellsOf(found(await readDates(db, { companyId, id: memberId })));
}

/** Where a removal is stored with no last day, it was the day of the removal. */
export function lastDayOf(
  { leftOn, inactiveSince }: Pick<MemberRow, 'leftOn' | 'inactiveSince'>,
  wallClock: WallClock,
): MemberRow['leftOn'] {
  return leftOn ?? (inactiveSince ? wallClock.dateAt(inactiveSince) : null);
}

/** The parts of a span that lie on days of employment. */
export function withinSpells(span: OpenSpan, dates: SpellDates, wallClock: WallClock): OpenSpan[] {
  if (!dates.hiredOn && !dates.leftOn) return [span];
  return spellsOf(dates).flatMap(({ hiredOn, leftOn }) => {
    const startAt = Math.max(span.startAt, hiredOn ? wallClock.startOf(hiredOn) : 0);
    const endAt = Math.min(
      span.endAt ?? Infinity,
      leftOn ? wallClock.startOf(addDays(leftOn, 1)) : Infinity,
    );
    return startAt < endAt ? { startAt, endAt: endAt === Infinity ? null : endAt } : [];
  });
}
