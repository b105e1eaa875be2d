import { MAX_LEAVE_TYPES, type NewLeaveType } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import {
  givenNameOf,
  newLeaveCode,
  unitOf,
  type Accrual,
  type LeaveType,
} from '@attendance/domain/leave';
import { wallClockOf } from '@attendance/domain/time-zones';
import { foldText } from '@attendance/domain/typed';
import {
  balanceSettings,
  leaveTypes,
  lockCompany,
  matching,
  newId,
  stampSharedTerms,
  type LeaveTypeRow,
  type Transaction,
} from '#db';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import { nextRevision, record, recordRows, writeOnce } from '../../identity/writes';
import { loadLeaveTypes, readLeaveType } from './list-leave-types';

export const createLeaveType: UseCase<'createLeaveType'> = async (services, request) => {
  const { companyId } = request.caller;
  const {
    name,
    pay,
    counts = 'working_days',
    kind = 'leave',
    sgkCode = null,
    accrual,
  } = request.body;
  const id = await writeOnce(services, request, async (tx) => {
    const { timeZone } = await lockCompany(tx, companyId);
    const others = await loadLeaveTypes(tx, companyId);
    if (others.length >= MAX_LEAVE_TYPES) throw new Refusal('too_many_leave_types');
    const type = {
      companyId,
      id: newId(services.clock()),
      name,
      pay,
      counts,
      kind,
      sgkCode,
      code: newLeaveCode(
        name,
        others.map(({ code }) => code),
      ),
      accrual: toAccrual(accrual, wallClockOf(timeZone).dateAt(services.clock())),
      archived: false,
    };
    assertNameFree(type, others);
    await stampSharedTerms(tx, companyId);
    await tx.insert(leaveTypes).values(type);
    record(tx, 'leave_type', type);
    return type.id;
  });
  return readLeaveType(services.db, companyId, id);
};

export const updateLeaveType: UseCase<'updateLeaveType'> = async (services, request) => {
  const { companyId } = request.caller;
  const { id } = request.params;
  await writeOnce(services, request, async (tx) => {
    const { timeZone } = await lockCompany(tx, companyId);
    const all = await loadLeaveTypes(tx, companyId);
    const before = found(all.filter((type) => type.id === id));
    const { accrual = before.accrual, ...changes } = request.body;
    const from = before.accrual?.from ?? wallClockOf(timeZone).dateAt(services.clock());
    const after = {
      ...before,
      ...changes,
      accrual: toAccrual(accrual, from),
      revision: nextRevision(before, request),
    };
    assertNameFree(after, all);
    await assertSameUnit(tx, before, after);
    recordRows(tx, 'leave_type', { key: ['id'], before: [before], after: [after] });
    await stampSharedTerms(tx, companyId);
    await tx.insert(leaveTypes).values(after).onDuplicateKeyUpdate({ set: after });
  });
  return readLeaveType(services.db, companyId, id);
};

function toAccrual(given: NewLeaveType['accrual'], from: LocalDate): Accrual | null {
  if (!given) return null;
  const accrual = { ...given, from: given.from ?? from };
  if (accrual.kind === 'yearly')
    accrual.steps = [...accrual.steps].sort((a, b) => a.afterYears - b.afterYears);
  return accrual;
}

/** People pick a type by its name, and two that read alike could pay differently. */
function assertNameFree(type: LeaveType, all: readonly LeaveType[]): void {
  const isNamesake = (other: LeaveType): boolean =>
    other.id !== type.id &&
    !other.archived &&
    foldText(givenNameOf(other) ?? '') === foldText(type.name);
  if (!type.archived && all.some(isNamesake)) throw new Refusal('leave_type_name_taken');
}

/** A balance that was set to 14 days must not come to mean 14 minutes. */
async function assertSameUnit(
  tx: Transaction,
  before: LeaveTypeRow,
  after: LeaveTypeRow,
): Promise<void> {
  const [was, is] = [before, after].map(({ accrual }) => accrual && unitOf(accrual));
  const ofType = matching(balanceSettings, { companyId: before.companyId, typeId: before.id });
  if (was !== is && (await tx.$count(balanceSettings, ofType)))
    throw new Refusal('balance_unit_in_use');
}
