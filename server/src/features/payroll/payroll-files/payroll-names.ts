import type { NameParts } from '@attendance/domain/payroll';
import { inList, insertAll, matching, members, payrollNames, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { nextRevision, watch, writeOnce } from '../../identity/writes';

export const setPayrollName: UseCase<'setPayrollName'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId } = request.caller;
    const isThem = matching(members, { companyId, id: request.params.id, isErased: false });
    const member = found(await tx.select().from(members).where(isThem).for('update'));
    await tx
      .update(members)
      .set({ revision: nextRevision(member, request) })
      .where(isThem);
    await putPayrollNames(tx, companyId, [{ ...request.body, memberId: member.id }]);
  });

export async function putPayrollNames(
  tx: Transaction,
  companyId: string,
  names: readonly (NameParts & { memberId: string })[],
): Promise<void> {
  if (names.length === 0) return;
  const { memberId, firstName, lastName } = payrollNames;
  const isNamed = inList(
    memberId,
    names.map((name) => name.memberId),
  );
  await watch(tx, 'payroll_name', payrollNames, matching(payrollNames, { companyId }, isNamed));
  await insertAll(
    tx,
    payrollNames,
    names.map((name) => ({ ...name, companyId })),
    [firstName, lastName],
  );
}
