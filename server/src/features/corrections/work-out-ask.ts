import type { NewRequest } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { Refusal } from '../../refusal';
import { outcomeOfPunch } from '../punches';
import { shiftsDuring, withTimecard } from '../shifts';
import type { Ask, Asking } from './file-request';
import { assertWithinAYear, earliestOf, givenTimes } from './given-times';
import { readShift } from './hold';
import { mend, type Mending } from './mend';
import { askForRefusedPunch } from './request-punch';

type Body<Kind> = Extract<NewRequest, { kind: Kind }>;

/** Turns what a person sent into what a manager would have to grant. */
export function workOutAsk(asking: Asking, body: NewRequest): Promise<Ask> {
  if (body.kind === 'correction') return askForCorrection(asking, body);
  if (body.kind === 'missing_shift') return askForMissingShift(asking, body);
  return body.kind === 'gap' ? askForGap(asking, body) : askForRefusedPunch(asking, body);
}

async function askForCorrection(asking: Asking, body: Body<'correction'>): Promise<Ask> {
  const { tx, member } = asking;
  const shift = await readShift(tx, member.companyId, body.shiftId);
  if (shift.memberId !== member.memberId) throw new Refusal('forbidden');
  const { startAt, endAt } = givenTimes(body);
  const mending = {
    shiftId: shift.id,
    startAt: startAt === shift.startAt ? null : startAt,
    endAt: endAt === shift.endAt ? null : endAt,
  };
  return askFor(asking, mending, earliestOf(shift.startAt, startAt), body.reason);
}

function askForMissingShift(asking: Asking, body: Body<'missing_shift'>): Promise<Ask> {
  const [startAt, endAt] = [Date.parse(body.startAt), Date.parse(body.endAt)];
  return askFor(asking, { shiftId: null, startAt, endAt }, startAt, body.reason);
}

/** Asks for the shift that an automatic check-out ended to run on until the start that followed. */
async function askForGap(asking: Asking, { punchId }: Body<'gap'>): Promise<Ask> {
  const { tx, member } = asking;
  const start = await outcomeOfPunch(tx, member, punchId);
  if (!start || 'refusal' in start) throw new Refusal('no_gap');

  const backAt = Date.parse(start.shift.startAt);
  const before = await shiftsDuring(tx, member, {
    startAt: backAt - MAX_OPEN_SHIFT,
    endAt: backAt,
  });
  const cutShort = before.at(-1);
  if (cutShort?.endMethod !== 'auto_exit' || cutShort.endAt === backAt) throw new Refusal('no_gap');
  return askFor(asking, { shiftId: cutShort.id, endAt: backAt }, cutShort.startAt);
}

/** Refuses at once what no manager could grant. */
function askFor(
  { tx, member, now }: Asking,
  mending: Mending,
  at: Instant,
  reason?: string,
): Promise<Ask> {
  assertWithinAYear(at, now, 'startAt');
  return withTimecard(tx, member, { now, since: at }, (card) => {
    if (!mend(card.draft(), mending, member.memberId).hasNewTimes)
      throw new Refusal('nothing_to_ask');
    return { ...mending, at, reason };
  });
}
