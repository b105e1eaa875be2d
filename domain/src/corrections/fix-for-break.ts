import { floorToMinute, type OpenSpan, type Span } from '../calendar';
import { wasNeverEnded } from '../shifts';
import { fixOf, type Evidence, type LoosePunch, type SuggestedFix } from './fix';

/** From each loose end inside a shift to the loose start that follows it. */
export function looseBreaksIn(shift: OpenSpan, punches: readonly LoosePunch[]): Span[] {
  const inside = punches.filter(({ at }) => shift.startAt < at && at < (shift.endAt ?? Infinity));
  return inside.flatMap((left, index) => {
    const back = inside[index + 1];
    return left.edge === 'end' && back?.edge === 'start' && floorToMinute(back.at) > left.at
      ? { startAt: left.at, endAt: back.at }
      : [];
  });
}

/** Takes the break that a punch begins or ends out of a shift that has ended since. */
export function fixForBreak(
  { at }: LoosePunch,
  { shifts, punches }: Evidence,
): SuggestedFix | null {
  const shift = shifts.find(({ startAt, endAt }) => startAt < at && at < (endAt ?? at));
  if (!shift || wasNeverEnded(shift)) return null;
  const away = looseBreaksIn(shift, punches).find(
    ({ startAt, endAt }) => at === startAt || at === endAt,
  );
  return away
    ? { ...fixOf(shift, 'punched', { endAt: away.startAt }), resumedAt: away.endAt }
    : null;
}
