import type { NewRequest } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { Refusal } from '../../../refusal';
import { outcomeOfPunch } from '../punches';
import type { RequestDraft, Requester } from '../requests';
import { shiftsDuring, withTimecard } from '../shifts';
import { applyCorrection, type Correction } from './apply-correction';
import { assertWithinAYear, earliestOf, givenTimes } from './given-times';
import { readShift } from './hold';
import { askForRefusedPunch } from './request-punch';

type Body<Kind> = Extract<NewRequest, { kind: Kind }>;

/** Turns what a person sent into what a manager would have to grant. */
export function draftRequest(requester: Requester, body: NewRequest): Promise<RequestDraft> {
  if (body.kind === 'correction') return askForCorrection(requester, body);
  if (body.kind === 'missing_shift') return askForMissingShift(requester, body);
  return body.kind === 'gap' ? askForGap(requester, body) : askForRefusedPunch(requester, body);
}

async function askForCorrection(
  requester: Requester,
  body: Body<'correction'>,
): Promise<RequestDraft> {
  const { tx, member } = requester;
  const shift = await readShift(tx, member.companyId, body.shiftId);
  if (shift.memberId !== member.memberId) throw new Refusal('forbidden');
  const { startAt, endAt } = givenTimes(body);
  const correction = {
    shiftId: shift.id,
    startAt: startAt === shift.startAt ? null : startAt,
    endAt: endAt === shift.endAt ? null : endAt,
  };
  return askFor(requester, correction, earliestOf(shift.startAt, startAt), body.reason);
}

function askForMissingShift(
  requester: Requester,
  body: Body<'missing_shift'>,
): Promise<RequestDraft> {
  const [startAt, endAt] = [Date.parse(body.startAt), Date.parse(body.endAt)];
  return askFor(requester, { shiftId: null, startAt, endAt }, startAt, body.reason);
}

/** Asks for the shift that an automatic check-out ended to run on until the start that followed. */
async function askForGap(requester: Requester, { punchId }: Body<'gap'>): Promise<RequestDraft> {
  const { tx, member } = requester;
  const start = await outcomeOfPunch(tx, member, punchId);
  if (!start || 'refusal' in start) throw new Refusal('no_gap');

  const backAt = start.shift.startAt;
  const before = await shiftsDuring(tx, member, {
    startAt: backAt - MAX_OPEN_SHIFT,
    endAt: backAt,
  });
  const cutShort = before.at(-1);
  if (cutShort?.endMethod !== 'auto_exit' || cutShort.endAt === backAt) throw new Refusal('no_gap');
  return askFor(requester, { shiftId: cutShort.id, endAt: backAt }, cutShort.startAt);
}

/** Refuses at once what no manager could grant. */
function askFor(
  { tx, member, now }: Requester,
  correction: Correction,
  at: Instant,
  reason?: string,
): Promise<RequestDraft> {
  assertWithinAYear(at, now, 'startAt');
  return withTimecard(tx, member, { now, since: at }, (card) => {
    if (!applyCorrection(card.draft(), correction, member.memberId).hasNewTimes)
      throw new Refusal('nothing_to_ask');
    return { ...correction, at, reason };
  });
}
