import { daysAfterMoves } from '@attendance/domain/schedules';
import type { CompanyRow, OpenShiftRow, Queryable, Transaction } from '#db';
import type { UseCase } from '../../../../feature';
import { Refusal } from '../../../../refusal';
import { assertMembers } from '../../../company/memberships';
import { writeOnce } from '../../../identity/writes';
import { saveDrafts, type Publishing } from '../../schedules';
import { readCrew, type Crew } from '../read-crew';
import { publishMoves } from '../make-moves';
import { holdOpenShift } from './change-open-shifts';
import { givesAsDraft, hasEnded, moveTo, saveOpenShift } from './open-shift-rows';

/** Whoever plans may give it to someone from another team. */
export const giveOpenShift: UseCase<'giveOpenShift'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const now = services.clock();
    const { company, shift } = await holdOpenShift(tx, request);
    const { memberId, draft: asDraft = givesAsDraft(shift) } = request.body;
    await assertMembers(tx, company.id, [memberId]);
    if (hasEnded(company, shift, now)) throw new Refusal('shift_over');
    const crew = await readCrewFor(tx, company, shift, [memberId]);
    if (!crew.canMake([moveTo(memberId, shift, crew)], { asDraft })) throw new Refusal('not_free');

    if (asDraft) await draftOpenShift(tx, company, crew, shift, memberId);
    else
      await takeOpenShift(tx, company, crew, shift, memberId, {
        now,
        actorId: request.caller.memberId,
      });
  });

export function readCrewFor(
  db: Queryable,
  company: CompanyRow,
  { date }: OpenShiftRow,
  memberIds: readonly string[] | undefined,
): Promise<Crew> {
  return readCrew(db, company, { from: date, to: date }, { memberIds });
}

export async function draftOpenShift(
  tx: Transaction,
  company: CompanyRow,
  crew: Crew,
  shift: OpenShiftRow,
  takerId: string,
): Promise<void> {
  const move = moveTo(takerId, shift, crew);
  await saveDrafts(tx, company, daysAfterMoves(crew.drafted, [move]));
  // As it was handed over, so that hours which a holiday frees are never taken for it.
  await saveOpenShift(tx, shift, { block: move.blocks[0] ?? shift.block, takerId, claimId: null });
}

export async function takeOpenShift(
  tx: Transaction,
  company: CompanyRow,
  crew: Crew,
  shift: OpenShiftRow,
  takerId: string,
  telling: Publishing,
): Promise<void> {
  await publishMoves(tx, company, crew, [moveTo(takerId, shift, crew)], telling);
  await saveOpenShift(tx, shift, { status: 'taken', takerId, claimId: null });
}
