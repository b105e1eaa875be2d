import { HOUR, MINUTE, overlapOf, toIso } from '@attendance/domain/calendar';
import type { Dice } from './plan-month';

const NEAR_ENOUGH = 15 * MINUTE;
const reason = 'Asked them';

/** The first button on an item's card. */
function tapLikelyFix(manager, { kind, id, memberId, fix, request }) {
  const { shift, startAt, endAt, resumedAt, basis } = fix;
  if (kind === 'request')
    return manager.send('approveRequest', {
      params: { id },
      body: { startAt, endAt, shiftRevision: shift?.revision ?? 0 },
      revision: request.revision,
    });
  if (basis === 'recorded') return manager.send('dismissRefusedPunch', { params: { id } });
  return shift
    ? correct(manager, shift, { startAt, endAt: endAt ?? undefined, resumedAt })
    : manager.send('addShift', { body: { memberId, startAt, endAt, reason } });
}

const correct = (manager, { id, revision }, times) =>
  manager.send('correctShift', { params: { id }, body: { ...times, reason }, revision });

/** The manager asks the person. If the end was wrong, they put that whole day right. */
async function decideFlagged(manager, item, { days }) {
  const { id, memberId, shift, fix } = item;
  const { worked } = days.findLast(({ block }) => block.startAt - HOUR < Date.parse(shift.startAt));
  const stretch = worked.find((span) => overlapOf(span, spanOf(shift)) > 0);
  const isTrue = (times) =>
    stretch && times && Math.abs(Date.parse(times.endAt) - stretch.endAt) <= NEAR_ENOUGH;
  if (isTrue(shift)) return correct(manager, shift, {});

  const reply = await (stretch
    ? isTrue(fix)
      ? tapLikelyFix(manager, item)
      : correct(manager, shift, { endAt: toIso(stretch.endAt) })
    : manager.send('voidShift', { params: { id }, body: { reason }, revision: shift.revision }));
  // The stretches that are on record already are refused as overlaps.
  for (const { startAt, endAt } of worked)
    await manager.send('addShift', {
      body: { memberId, startAt: toIso(startAt), endAt: toIso(endAt), reason },
    });
  return reply;
}

/** The manager checks the times on a card and no others, and believes one that says they are on record. */
function decide(manager, item, person) {
  const { kind, fix, shift } = item;
  if (kind === 'shift') return shift.endAt && decideFlagged(manager, item, person);
  if (!fix?.endAt) return null;
  const span = spanOf(fix);
  const unworked = person.worked.reduce(
    (left, each) => left - overlapOf(each, span),
    span.endAt - span.startAt,
  );
  return fix.basis === 'recorded' || unworked <= NEAR_ENOUGH ? tapLikelyFix(manager, item) : null;
}

const spanOf = ({ startAt, endAt }) => ({ startAt: Date.parse(startAt), endAt: Date.parse(endAt) });

/** Both open Review at once, and the second taps the likely fix of whatever the first has just decided. */
export async function reviewTogether([first, second], people, dice: Dice) {
  const tally = { decided: 0, stale: 0 };
  const { items } = await first.call('getReview');
  for (const item of items.filter(({ kind }) => kind !== 'missing_rate')) {
    const person = people.find(({ account }) => account.memberId === item.memberId);
    if (!dice.chance(0.7) || !(await decide(first, item, person))?.ok) continue;
    tally.decided++;
    if (item.fix && !(await tapLikelyFix(second, item)).ok) tally.stale++;
  }
  return tally;
}
