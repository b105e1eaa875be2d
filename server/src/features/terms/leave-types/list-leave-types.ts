import {
  STANDARD_LEAVE_TYPES,
  takesPlaceOf,
  type Accrual,
  type LeaveType,
} from '@attendance/domain/leave';
import {
  companyRead,
  leaveTypes,
  ofCompany,
  type CompanySlots,
  type LeaveTypeRow,
  type Queryable,
} from '#db';
import type { UseCase } from '../../../feature';
import { found, invalidInput } from '../../../refusal';

export type AccruingType = LeaveType & { accrual: Accrual };

const readStored = companyRead((db, which: CompanySlots) =>
  db
    .select()
    .from(leaveTypes)
    .where(ofCompany(which, leaveTypes.companyId))
    .orderBy(leaveTypes.companyId, leaveTypes.id),
);

export const listLeaveTypes: UseCase<'listLeaveTypes'> = async ({ db }, { caller }) => ({
  items: await loadLeaveTypes(db, caller.companyId),
});

/** The company's own, oldest first, and then the standard ones. */
export async function loadLeaveTypes(db: Queryable, companyId: string): Promise<LeaveTypeRow[]> {
  const stored = await readStored(db, { companyId });
  const unchanged = Object.values(STANDARD_LEAVE_TYPES)
    .filter((standard) => !stored.some(({ id }) => id === standard.id))
    .map((standard) => {
      const archived = stored.some((own) => takesPlaceOf(standard, own));
      return { ...standard, companyId, revision: 1, archived };
    });
  return [...stored, ...unchanged];
}

export async function readLeaveType(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<LeaveTypeRow> {
  return found((await loadLeaveTypes(db, companyId)).filter((type) => type.id === id));
}

export function hasBalance<Type extends LeaveType>(type: Type): type is Type & AccruingType {
  return type.accrual !== null && !type.archived;
}

export async function readAccruingType(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<AccruingType> {
  const type = await readLeaveType(db, companyId, id);
  if (hasBalance(type)) return type;
  throw invalidInput({
    field: 'typeId',
    reason: 'no_balance',
    message: 'This type of leave has no such balance',
  });
}
