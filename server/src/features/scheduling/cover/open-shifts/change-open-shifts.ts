import type { Instant, LocalDate } from '@attendance/domain/calendar';
import { identicalBlocks, withoutNotes, type Block } from '@attendance/domain/schedules';
import { lockCompany, newId, type CompanyRow, type OpenShiftRow, type Transaction } from '#db';
import type { MemberCaller } from '../../../../callers';
import type { UseCase, WriteRequest } from '../../../../feature';
import { invalidInput, Refusal } from '../../../../refusal';
import { assertTeams } from '../../../company/teams';
import { assertSeen, writeOnce } from '../../../identity/writes';
import { assertPlaces } from '../../schedules';
import { tellOfOffers } from './offer-open-shifts';
import {
  deleteOpenShift,
  findOpenShift,
  hasEnded,
  insertOpenShifts,
  saveOpenShift,
} from './open-shift-rows';

type ShiftCall = WriteRequest<MemberCaller> & { params: { id: string } };

export function newOpenShift(
  { id: companyId }: CompanyRow,
  shift: { date: LocalDate; block: Block; teamId: string | null },
  { offered, needsApproval = true }: { offered?: boolean; needsApproval?: boolean },
  now: Instant,
): OpenShiftRow {
  return {
    ...shift,
    companyId,
    id: newId(now),
    needsApproval,
    status: offered ? 'offered' : 'draft',
    takerId: null,
    claimId: null,
    absenteeId: null,
    absentFrom: null,
    revision: 1,
  };
}

export const createOpenShift: UseCase<'createOpenShift'> = async (services, request) => ({
  id: await writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const now = services.clock();
    const company = await lockCompany(tx, caller.companyId);
    const { teamIds } = caller.reach;
    const teamId = body.teamId ?? (teamIds?.length === 1 ? teamIds[0] : null) ?? null;
    const shift = newOpenShift(company, { date: body.date, block: body.block, teamId }, body, now);
    await assertValid(tx, company, caller, shift, now);
    await insertOpenShifts(tx, company, [shift], now);
    await tellOfOffers(tx, company, [shift], caller.memberId, now);
    return shift.id;
  }),
});

export const updateOpenShift: UseCase<'updateOpenShift'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const now = services.clock();
    const { company, shift } = await holdToChange(tx, request);
    const { date = shift.date, block = shift.block, teamId = shift.teamId } = body;
    const { needsApproval = shift.needsApproval, offered = shift.status === 'offered' } = body;
    const status = offered ? 'offered' : 'draft';
    await assertValid(tx, company, caller, { date, block, teamId }, now);

    const isSameOffer =
      status === shift.status &&
      date === shift.date &&
      teamId === shift.teamId &&
      identicalBlocks(withoutNotes([block]), withoutNotes([shift.block]));
    const changed = await saveOpenShift(tx, shift, {
      date,
      block,
      teamId,
      needsApproval,
      status,
      takerId: null,
      claimId: isSameOffer ? shift.claimId : null,
      absenteeId: date === shift.date ? shift.absenteeId : null,
    });
    if (!isSameOffer) await tellOfOffers(tx, company, [changed], caller.memberId, now);
  });

export const removeOpenShift: UseCase<'removeOpenShift'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { shift } = await holdToChange(tx, request);
    await deleteOpenShift(tx, shift);
  });

/** Locks the company, and reads one that is still open and as the caller saw it. */
export async function holdOpenShift(
  tx: Transaction,
  call: ShiftCall,
): Promise<{ company: CompanyRow; shift: OpenShiftRow }> {
  const company = await lockCompany(tx, call.caller.companyId);
  const { shift, isOpen } = await findOpenShift(tx, company, call.caller.reach, call.params.id);
  assertSeen(shift, call);
  if (!isOpen) throw new Refusal('already_taken');
  return { company, shift };
}

export function mayChangeOpenShift({ scope }: MemberCaller, { teamId }: OpenShiftRow): boolean {
  return scope === 'company' || teamId !== null;
}

async function holdToChange(tx: Transaction, call: ShiftCall): ReturnType<typeof holdOpenShift> {
  const held = await holdOpenShift(tx, call);
  if (!mayChangeOpenShift(call.caller, held.shift)) throw new Refusal('forbidden');
  return held;
}

async function assertValid(
  tx: Transaction,
  company: CompanyRow,
  { reach: { teamIds } }: MemberCaller,
  shift: Pick<OpenShiftRow, 'date' | 'block' | 'teamId'>,
  now: Instant,
): Promise<void> {
  const { teamId, block } = shift;
  if (teamId) await assertTeams(tx, company.id, [teamId]);
  if (teamId && teamIds && !teamIds.includes(teamId)) throw new Refusal('not_found');
  if (!teamId && teamIds)
    throw invalidInput({
      field: 'teamId',
      reason: 'team_required',
      message: 'Name one of the teams that you supervise',
    });
  await assertPlaces(tx, company.id, [block]);
  if (hasEnded(company, shift, now))
    throw invalidInput({ field: 'date', reason: 'shift_over', message: 'Those hours are over' });
}
